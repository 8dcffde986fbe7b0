import { and, eq, ne, not } from 'drizzle-orm';
import { ApiError } from '../../errors/api-error';
import { members } from '../members/members.tables';
import type { RoomWriter } from '../rooms/room-writer';
import { roomMembers } from '../rooms/rooms.tables';

/** Decides whose devices ring when `callerId` starts a call. The other members see the join banner. */
export async function selectMembersToRing({ tx, room }: RoomWriter, callerId: string): Promise<string[]> {
  if (room.type === 'channel') return [];
  const recipients = await tx
    .select({ id: members.id, notificationLevel: roomMembers.notificationLevel })
    .from(roomMembers)
    .innerJoin(members, and(eq(members.id, roomMembers.memberId), eq(members.status, 'active')))
    .where(and(eq(roomMembers.roomId, room.id), not(roomMembers.hasLeft), ne(members.id, callerId)));
  if (recipients.length === 0)
    throw new ApiError('no_call_recipients', 'The room has no other active member.');
  return recipients
    .filter(({ notificationLevel }) => room.type === 'direct' || notificationLevel !== 'muted')
    .map(({ id }) => id);
}
