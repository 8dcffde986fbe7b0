import { and, eq, isNull, ne, not, or } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { ApiError, createFieldError } from '../../errors/api-error';
import { type MemberRow, members } from '../members/members.tables';
import { matchMembership } from './room-access';
import { changeRoom } from './room-transaction';
import type { RoomWriter } from './room-writer';
import { roomMembers, rooms } from './rooms.tables';

export function assertManager({ room }: RoomWriter, memberId: string): void {
  if (room.managerId !== memberId)
    throw new ApiError('forbidden', "This change requires the room's manager.");
}

export function assertNotDirect({ room }: RoomWriter): void {
  if (room.type === 'direct')
    throw new ApiError('forbidden', "A direct chat's members and details are fixed.");
}

/** The room's active members, earliest to join first. */
async function listCandidateIds({ tx, room }: RoomWriter): Promise<string[]> {
  const rows = await tx
    .select({ id: members.id })
    .from(roomMembers)
    .innerJoin(members, eq(members.id, roomMembers.memberId))
    .where(and(eq(roomMembers.roomId, room.id), not(roomMembers.hasLeft), eq(members.status, 'active')))
    .orderBy(roomMembers.joinedSeq, members.joinedAt, members.id);
  return rows.map(({ id }) => id);
}

async function setManager(
  writer: RoomWriter,
  actorId: string | null,
  managerId: string | null,
): Promise<void> {
  if (managerId === writer.room.managerId) return;
  await writer.updateRoom({ managerId });
  if (managerId !== null) writer.addSystemMessage(actorId, { type: 'manager_changed', memberId: managerId });
}

export async function transferManager(writer: RoomWriter, actorId: string, managerId: string): Promise<void> {
  const candidateIds = await listCandidateIds(writer);
  if (!candidateIds.includes(managerId)) throw createFieldError({ managerId: 'invalid' });
  await setManager(writer, actorId, managerId);
}

/** Replaces a manager who is not an active member of the room with the candidate who joined first. */
export async function ensureActiveManager(writer: RoomWriter): Promise<void> {
  const candidateIds = await listCandidateIds(writer);
  if (candidateIds.some((id) => id === writer.room.managerId)) return;
  await setManager(writer, null, candidateIds[0] ?? null);
}

/** A deactivated member's rooms get a new manager, and a newly active member takes rooms that have none. */
export async function reassignManagers(context: ServerContext, member: MemberRow): Promise<void> {
  const affectedRooms = await context.db
    .select({ id: rooms.id })
    .from(rooms)
    .innerJoin(roomMembers, matchMembership(member.id, rooms.id))
    .where(and(ne(rooms.type, 'direct'), or(eq(rooms.managerId, member.id), isNull(rooms.managerId))));
  for (const { id } of affectedRooms) await changeRoom(context, id, ensureActiveManager);
}
