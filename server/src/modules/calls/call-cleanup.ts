import { isEqual } from 'es-toolkit';
import { callStateEvent } from '@/contract/calls';
import type { ServerContext } from '../../context';
import { emitEvent } from '../../realtime/broadcast';
import type { MemberRow } from '../members/members.tables';
import type { RoomChange } from '../rooms/rooms.events';
import { findRoomCall, listCallsInProgress, listMemberCalls, serializeCall } from './call-access';
import { applyTimeouts, filterMembers } from './call-rules';
import { changeCall } from './call-transaction';

/** Runs on every node and reads only the database, so it also ends the calls of a node that crashed. */
export async function expireCalls(context: ServerContext): Promise<void> {
  const timestamp = context.clock.now().toISOString();
  for (const storedCall of await listCallsInProgress(context.db)) {
    if (isEqual(storedCall, applyTimeouts(storedCall, timestamp))) continue;
    await changeCall(context, storedCall.roomId, (call, writer) => applyTimeouts(call, writer.timestamp));
  }
}

/** Follows a change of a room's members or its archiving, both of which put `room` in the patch. */
export async function applyRoomChanges(context: ServerContext, changes: RoomChange[]): Promise<void> {
  for (const { room, patch } of changes) {
    if (!patch.room || !(await findRoomCall(context.db, room.id))) continue;
    await changeCall(context, room.id, (call, { tx, memberIds, room: { archived } }) => {
      // A member who was just added has not received the call yet.
      tx.afterCommit(() => emitEvent(context, 'member', [...memberIds], callStateEvent, serializeCall(call)));
      return archived ? { ...call, state: 'ended' } : filterMembers(call, (id) => memberIds.has(id));
    });
  }
}

export async function removeDeactivatedMember(context: ServerContext, member: MemberRow): Promise<void> {
  if (member.status !== 'deactivated') return;
  for (const { roomId } of await listMemberCalls(context.db, member.id)) {
    await changeCall(context, roomId, (call) => filterMembers(call, (id) => id !== member.id));
  }
}
