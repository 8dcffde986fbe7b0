import { and, eq, getTableColumns, not, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Room } from '@/contract/rooms';
import type { Executor } from '../../db/database';
import { createNotFoundError } from '../../errors/api-error';
import { roomMembers, type RoomRow, rooms } from './rooms.tables';

/** The condition on `room_members` that `memberId` is in the room now. Either id may be an expression. */
export function matchMembership(memberId: string | SQLWrapper, roomId: string | SQLWrapper): SQL | undefined {
  return and(eq(roomMembers.roomId, roomId), eq(roomMembers.memberId, memberId), not(roomMembers.hasLeft));
}

/** Throws `not_found` unless `memberId` is in the room. Admins have no other access. */
export async function getJoinedRoom(executor: Executor, memberId: string, roomId: string): Promise<RoomRow> {
  const [room] = await executor
    .select(getTableColumns(rooms))
    .from(rooms)
    .innerJoin(roomMembers, matchMembership(memberId, rooms.id))
    .where(eq(rooms.id, roomId));
  if (!room) throw createNotFoundError('Room');
  return room;
}

export function serializeRoom(row: RoomRow): Room {
  const { directKey, lastMessageAt, lastSeq, publishedRev, detailsRev, ...details } = row;
  return { ...details, rev: detailsRev };
}
