import { eq } from 'drizzle-orm';
import type { CallAccess, JoinRequest } from '@/contract/calls';
import type { ServerContext, SocketActor } from '../../context';
import { getFirstRow } from '../../db/database';
import { ApiError, createFieldError } from '../../errors/api-error';
import { defineRateLimit } from '../../rate-limits/rate-limit';
import { changeRoom } from '../rooms/room-transaction';
import type { RoomWriter } from '../rooms/room-writer';
import { findRoomCall, serializeCall, type StoredCall } from './call-access';
import { applyCapacityRules, filterMembers, isPastRingTimeout } from './call-rules';
import { commitCall } from './call-transaction';
import { callParticipants, calls } from './calls.tables';
import { createIceConfig } from './ice-config';
import { selectMembersToRing } from './ringing';

const joinLimit = defineRateLimit({
  name: 'call-joins-per-member',
  maxCount: 20,
  windowSeconds: 60,
  store: 'database',
  isScaled: true,
});

function addParticipant(
  writer: RoomWriter,
  call: StoredCall,
  actor: SocketActor,
  request: JoinRequest,
): StoredCall {
  const { memberId, sessionId } = actor;
  // Joining from a second device moves the member's part in the call to that device.
  const { participants, ringingMemberIds } = filterMembers(call, (id) => id !== memberId);
  const participant = {
    ...request.media,
    id: request.participantId,
    callId: call.id,
    memberId,
    sessionId,
    joinedRev: call.rev,
    feedId: null,
    lastSeenAt: writer.timestamp,
  };
  return applyCapacityRules({ ...call, ringingMemberIds, participants: [...participants, participant] });
}

async function startCall(
  context: ServerContext,
  writer: RoomWriter,
  actor: SocketActor,
  request: JoinRequest,
): Promise<StoredCall> {
  const isChannel = writer.room.type === 'channel';
  const ringingMemberIds = await selectMembersToRing(writer, actor.memberId);
  const row = await writer.tx
    .insert(calls)
    .values({
      roomId: request.roomId,
      mode: request.mode,
      state: isChannel ? 'active' : 'ringing',
      transport: context.config.JANUS_URL ? 'janus' : 'mesh',
      startedBy: actor.memberId,
      startedAt: writer.timestamp,
      answeredAt: isChannel ? writer.timestamp : null,
      ringingMemberIds: [],
      attendeeIds: [actor.memberId],
    })
    .returning()
    .then(getFirstRow);
  writer.addSystemMessage(actor.memberId, { type: 'call_started', callId: row.id, mode: row.mode });
  const emptyCall = { ...row, participants: [] };
  const call = addParticipant(writer, { ...emptyCall, ringingMemberIds }, actor, request);
  return commitCall(context, writer, emptyCall, call);
}

/** The first attendee after the caller answers the call. One who comes after the ringing is reported as late. */
function recordAttendee(writer: RoomWriter, call: StoredCall, memberId: string): StoredCall {
  if (call.attendeeIds.includes(memberId)) return call;
  if (isPastRingTimeout(call, writer.timestamp)) {
    writer.addSystemMessage(memberId, { type: 'call_joined', callId: call.id, mode: call.mode });
  }
  const answeredAt = call.answeredAt ?? writer.timestamp;
  return { ...call, state: 'active', answeredAt, attendeeIds: [...call.attendeeIds, memberId] };
}

export async function joinCall(
  context: ServerContext,
  actor: SocketActor,
  request: JoinRequest,
): Promise<CallAccess> {
  await joinLimit.consumePoint(context, actor.memberId);
  const joinedCall = await changeRoom(context, request.roomId, async (writer) => {
    writer.assertMember(actor.memberId);
    writer.assertNotArchived();
    const isIdInUse =
      (await writer.tx.$count(callParticipants, eq(callParticipants.id, request.participantId))) > 0;
    if (isIdInUse) throw createFieldError({ participantId: 'invalid' });

    const call = await findRoomCall(writer.tx, request.roomId);
    if (request.callId && request.callId !== call?.id)
      throw new ApiError('call_ended', 'The call has ended.');
    if (!call) return startCall(context, writer, actor, request);
    const changed = recordAttendee(writer, addParticipant(writer, call, actor, request), actor.memberId);
    return commitCall(context, writer, call, changed);
  });
  return { call: serializeCall(joinedCall), iceConfig: createIceConfig(context, actor.memberId) };
}
