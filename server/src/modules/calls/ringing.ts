import { and, eq, ne, not } from 'drizzle-orm';
import { decideNotification } from '@/contract/notification-rule';
import { ApiError } from '../../errors/api-error';
import { members } from '../members/members.tables';
import { notificationStates } from '../notifications/notifications.tables';
import { IS_MEMBER_STATE, IS_OFF_HOURS } from '../notifications/recipients';
import type { RoomWriter } from '../rooms/room-writer';
import { roomMembers } from '../rooms/rooms.tables';

/** Decides whose devices ring when `callerId` starts a call. The other members see the join banner. */
export async function selectMembersToRing({ tx, room }: RoomWriter, callerId: string): Promise<string[]> {
  if (room.type === 'channel') return [];
  const recipients = await tx
    .select({ id: members.id, level: roomMembers.notificationLevel, isOffHours: IS_OFF_HOURS })
    .from(roomMembers)
    .innerJoin(members, and(eq(members.id, roomMembers.memberId), eq(members.status, 'active')))
    .leftJoin(notificationStates, IS_MEMBER_STATE)
    .where(and(eq(roomMembers.roomId, room.id), not(roomMembers.hasLeft), ne(members.id, callerId)));
  if (recipients.length === 0)
    throw new ApiError('no_call_recipients', 'The room has no other active member.');
  const reason = room.type === 'direct' ? 'directCall' : 'groupCall';
  return recipients
    .filter(({ level, isOffHours }) => decideNotification({ reason, level, isOffHours }) === 'notify')
    .map(({ id }) => id);
}
