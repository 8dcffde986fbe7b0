import { eq } from 'drizzle-orm';
import { compact, difference, differenceBy, isEqual, omit } from 'es-toolkit';
import { CALLS_TOPIC, callStateEvent, PARTICIPANT_TIMEOUT_MS } from '@/contract/calls';
import { changedEvent } from '@/contract/realtime';
import type { ServerContext } from '../../context';
import { matchIds } from '../../db/arrays';
import type { Transaction } from '../../db/database';
import { publishDomainEvent } from '../../events/domain-events';
import { emitEvent } from '../../realtime/broadcast';
import { serializeRoom } from '../rooms/room-access';
import { changeRoom } from '../rooms/room-transaction';
import type { RoomWriter } from '../rooms/room-writer';
import { findRoomCall, serializeCall, type StoredCall } from './call-access';
import { callRingingEvent } from './calls.events';
import { callParticipants, calls } from './calls.tables';
import { removeJanusFeed, removeJanusRoom } from './janus/janus-rooms';

/** Returns the next state of `call`, without modifying it. */
type CallOperation = (call: StoredCall, writer: RoomWriter) => StoredCall;

function hasTooFewParticipants({ room }: RoomWriter, { state, participants }: StoredCall): boolean {
  const minCount = room.type === 'direct' && state === 'active' ? 2 : 1;
  return participants.length < minCount;
}

/** After a server outage, the call ended when its last participant timed out, and not at the restart. */
function getEndTimeMs(writer: RoomWriter, previous: StoredCall): number {
  const lastSeenMs = Math.max(...previous.participants.map(({ lastSeenAt }) => Date.parse(lastSeenAt)));
  return Math.min(Date.parse(writer.timestamp), lastSeenMs + PARTICIPANT_TIMEOUT_MS);
}

function endCall(writer: RoomWriter, previous: StoredCall, call: StoredCall): StoredCall {
  const endTimeMs = getEndTimeMs(writer, previous);
  const fields = { callId: call.id, mode: call.mode };
  const isDeclined = writer.newMessages.some(({ systemEvent }) => systemEvent?.type === 'call_declined');
  if (call.answeredAt) {
    const durationSeconds = Math.max(0, Math.round((endTimeMs - Date.parse(call.answeredAt)) / 1000));
    writer.addSystemMessage(call.startedBy, { type: 'call_ended', ...fields, durationSeconds });
  } else if (!isDeclined) {
    writer.addSystemMessage(call.startedBy, { type: 'call_missed', ...fields });
  }
  const endedAt = new Date(endTimeMs).toISOString();
  return { ...call, state: 'ended', endedAt, ringingMemberIds: [], participants: [] };
}

async function saveCall(
  tx: Transaction,
  previous: StoredCall,
  { participants, ...call }: StoredCall,
): Promise<void> {
  await tx.update(calls).set(call).where(eq(calls.id, call.id));
  const removedIds = differenceBy(previous.participants, participants, ({ id }) => id).map(({ id }) => id);
  if (removedIds.length > 0)
    await tx.delete(callParticipants).where(matchIds(callParticipants.id, removedIds));
  for (const participant of difference(participants, previous.participants)) {
    if (previous.participants.some(({ id }) => id === participant.id)) {
      // Heartbeats write `lastSeenAt` without the room's lock.
      const values = omit(participant, ['lastSeenAt']);
      await tx.update(callParticipants).set(values).where(eq(callParticipants.id, participant.id));
    } else {
      await tx.insert(callParticipants).values(participant);
    }
  }
}

/** What members outside the call see of it. Other changes, such as muting, go only to the participants. */
function summarizeCall({ mode, state, ringingMemberIds, participants }: StoredCall): unknown {
  return [mode, state, ringingMemberIds, participants.map(({ id }) => id)];
}

function publishCall(
  context: ServerContext,
  writer: RoomWriter,
  previous: StoredCall,
  next: StoredCall,
): void {
  const call = serializeCall(next);
  const roomMemberIds = [...writer.memberIds];
  const isInternalChange = isEqual(summarizeCall(previous), summarizeCall(next));
  const recipientIds = isInternalChange ? next.participants.map(({ memberId }) => memberId) : roomMemberIds;
  emitEvent(context, 'member', recipientIds, callStateEvent, call);

  const involvedIds = [
    ...previous.ringingMemberIds,
    ...previous.participants.map(({ memberId }) => memberId),
  ];
  emitEvent(context, 'member', difference(involvedIds, roomMemberIds), changedEvent, { topic: CALLS_TOPIC });

  const memberIds = difference(next.ringingMemberIds, previous.ringingMemberIds);
  if (memberIds.length === 0) return;
  void publishDomainEvent(context, callRingingEvent, { call, room: serializeRoom(writer.room), memberIds });
}

/** Stops the media of removed participants at Janus, even if their devices stay connected. */
function releaseJanusMedia(context: ServerContext, previous: StoredCall, next: StoredCall): void {
  if (next.state === 'ended') {
    void removeJanusRoom(context, next.id);
    return;
  }
  const listFeedIds = (call: StoredCall): string[] => compact(call.participants.map(({ feedId }) => feedId));
  for (const feedId of difference(listFeedIds(previous), listFeedIds(next))) {
    void removeJanusFeed(context, next.id, feedId);
  }
}

/** Saves `changed` in place of `previous`, ends the call if it is over, and publishes after the commit. */
export async function commitCall(
  context: ServerContext,
  writer: RoomWriter,
  previous: StoredCall,
  changed: StoredCall,
): Promise<StoredCall> {
  if (isEqual(previous, changed)) return previous;
  const isOver = changed.state === 'ended' || hasTooFewParticipants(writer, changed);
  const next = { ...(isOver ? endCall(writer, previous, changed) : changed), rev: previous.rev + 1 };
  await saveCall(writer.tx, previous, next);
  writer.tx.afterCommit(() => {
    publishCall(context, writer, previous, next);
    if (next.transport === 'janus') releaseJanusMedia(context, previous, next);
  });
  return next;
}

/** Applies `operation` to the room's call in progress, if any. The room's lock orders changes across nodes. */
export function changeCall(context: ServerContext, roomId: string, operation: CallOperation): Promise<void> {
  return changeRoom(context, roomId, async (writer) => {
    const call = await findRoomCall(writer.tx, roomId);
    if (call) await commitCall(context, writer, call, operation(call, writer));
  });
}
