import { and, eq } from 'drizzle-orm';
import { type AddressedSignal, signalReceivedEvent } from '@/contract/call-signals';
import type { CallAccess, MediaState } from '@/contract/calls';
import type { ServerContext, SocketActor } from '../../context';
import { createNotFoundError } from '../../errors/api-error';
import { emitEvent } from '../../realtime/broadcast';
import {
  findOwnParticipant,
  findRoomCall,
  getOwnParticipant,
  listCallsInProgress,
  serializeCall,
} from './call-access';
import { applyCapacityRules, filterMembers, updateParticipant } from './call-rules';
import { changeCall } from './call-transaction';
import { callParticipants, calls } from './calls.tables';
import { createIceConfig } from './ice-config';

/** Does nothing unless the call is ringing for the actor, so it is safe to repeat. */
export async function declineCall(
  context: ServerContext,
  { memberId }: SocketActor,
  callId: string,
): Promise<void> {
  const [ringingCall] = await listCallsInProgress(context.db, eq(calls.id, callId));
  if (!ringingCall) return;
  await changeCall(context, ringingCall.roomId, (call, writer) => {
    if (call.id !== callId || !call.ringingMemberIds.includes(memberId)) return call;
    writer.addSystemMessage(memberId, { type: 'call_declined', callId, mode: call.mode });
    const next = filterMembers(call, (id) => id !== memberId);
    const isDeclinedByAll = next.state === 'ringing' && next.ringingMemberIds.length === 0;
    return isDeclinedByAll ? { ...next, state: 'ended' } : next;
  });
}

/** Safe to repeat. */
export async function leaveCall(
  context: ServerContext,
  actor: SocketActor,
  participantId: string,
): Promise<void> {
  const participant = await findOwnParticipant(context.db, actor, participantId);
  if (!participant) return;
  await changeCall(context, participant.roomId, (call) => ({
    ...call,
    participants: call.participants.filter(({ id }) => id !== participantId),
  }));
}

export async function updateMedia(
  context: ServerContext,
  actor: SocketActor,
  participantId: string,
  media: MediaState,
): Promise<void> {
  const { roomId } = await getOwnParticipant(context.db, actor, participantId);
  await changeCall(context, roomId, (call) =>
    applyCapacityRules(updateParticipant(call, participantId, media)),
  );
}

/** Also returns the call, which repairs any state event that the device missed. */
export async function recordHeartbeat(
  context: ServerContext,
  actor: SocketActor,
  participantId: string,
): Promise<CallAccess> {
  const { roomId } = await getOwnParticipant(context.db, actor, participantId);
  await context.db
    .update(callParticipants)
    .set({ lastSeenAt: context.clock.now().toISOString() })
    .where(eq(callParticipants.id, participantId));
  const call = await findRoomCall(context.db, roomId);
  if (!call) throw createNotFoundError('Participant');
  return { call: serializeCall(call), iceConfig: createIceConfig(context, actor.memberId) };
}

/** Delivers a signal only between two participants of the same call. */
export async function relaySignal(
  context: ServerContext,
  actor: SocketActor,
  message: AddressedSignal,
): Promise<void> {
  const { callId } = await getOwnParticipant(context.db, actor, message.participantId);
  const [recipient] = await context.db
    .select({ sessionId: callParticipants.sessionId })
    .from(callParticipants)
    .where(and(eq(callParticipants.id, message.recipientId), eq(callParticipants.callId, callId)));
  if (!recipient) throw createNotFoundError('Participant');
  emitEvent(context, 'session', [recipient.sessionId], signalReceivedEvent, message);
}
