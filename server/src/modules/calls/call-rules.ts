import { getMaxParticipantCount, PARTICIPANT_TIMEOUT_MS, RING_TIMEOUT_MS } from '@/contract/calls';
import { ApiError } from '../../errors/api-error';
import type { StoredCall } from './call-access';
import type { ParticipantRow } from './calls.tables';

export function isPastRingTimeout(call: StoredCall, timestamp: string): boolean {
  return Date.parse(timestamp) - Date.parse(call.startedAt) >= RING_TIMEOUT_MS;
}

/** Makes the call a video meeting once anyone sends video. Throws `call_full` above that mode's limit. */
export function applyCapacityRules(call: StoredCall): StoredCall {
  const hasVideo = call.participants.some(({ isCameraOn, isSharingScreen }) => isCameraOn || isSharingScreen);
  const next: StoredCall = hasVideo ? { ...call, mode: 'video' } : call;
  const maxCount = getMaxParticipantCount(next);
  if (next.participants.length <= maxCount) return next;
  throw new ApiError('call_full', `A ${next.mode} call holds at most ${maxCount} participants.`);
}

export function updateParticipant(
  call: StoredCall,
  participantId: string,
  fields: Partial<ParticipantRow>,
): StoredCall {
  const participants = call.participants.map((row) =>
    row.id === participantId ? { ...row, ...fields } : row,
  );
  return { ...call, participants };
}

/** Stops both the participation and the ringing of every member that `isRetained` rejects. */
export function filterMembers(call: StoredCall, isRetained: (memberId: string) => boolean): StoredCall {
  return {
    ...call,
    participants: call.participants.filter(({ memberId }) => isRetained(memberId)),
    ringingMemberIds: call.ringingMemberIds.filter(isRetained),
  };
}

export function applyTimeouts(call: StoredCall, timestamp: string): StoredCall {
  const participants = call.participants.filter(
    ({ lastSeenAt }) => Date.parse(timestamp) - Date.parse(lastSeenAt) < PARTICIPANT_TIMEOUT_MS,
  );
  if (!isPastRingTimeout(call, timestamp)) return { ...call, participants };
  return {
    ...call,
    participants,
    ringingMemberIds: [],
    state: call.state === 'ringing' ? 'ended' : call.state,
  };
}
