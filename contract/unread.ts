import { isMemberMentioned } from './mentions';
import type { Message } from './messages';
import type { Membership, RoomMember } from './rooms';

/** Counting stops here, so a badge costs the same for any backlog. The app shows this value as "99+". */
export const MAX_BADGE_COUNT = 100;

export type RoomBadge = Pick<Membership, 'unreadCount' | 'mentionCount'>;

/** The members who have not read `message`. The list's length is the number shown beside it. */
export function listUnreadMemberIds(
  message: Pick<Message, 'seq' | 'senderId'>,
  roomMembers: RoomMember[],
  isMemberActive: (memberId: string) => boolean,
): string[] {
  return roomMembers
    .filter(({ hasLeft, lastReadSeq }) => !hasLeft && lastReadSeq < message.seq)
    .map(({ memberId }) => memberId)
    .filter((memberId) => memberId !== message.senderId && isMemberActive(memberId));
}

/** A badge counts others' top-level messages. Of the system events, only a missed call counts. */
export function isCountedInBadge(message: Message, memberId: string): boolean {
  if (message.parentId !== null || message.senderId === memberId) return false;
  return message.kind !== 'system' || message.systemEvent?.type === 'call_missed';
}

/** The server's counts plus those of `messages` that arrived after the server counted. */
export function getRoomBadge(membership: Membership, messages: Message[]): RoomBadge {
  const { memberId, lastReadSeq, countedSeq } = membership;
  const counted = lastReadSeq < countedSeq ? membership : { unreadCount: 0, mentionCount: 0 };
  const unread = messages.filter(
    (message) => message.seq > Math.max(lastReadSeq, countedSeq) && isCountedInBadge(message, memberId),
  );
  const mentions = unread.filter((message) => isMemberMentioned(message, memberId));
  return {
    unreadCount: Math.min(counted.unreadCount + unread.length, MAX_BADGE_COUNT),
    mentionCount: Math.min(counted.mentionCount + mentions.length, MAX_BADGE_COUNT),
  };
}

/** Whether `parent` shows the "new replies" dot. `threadReadSeq` is the member's marker in that thread. */
export function hasNewReplies(
  parent: Pick<Message, 'lastReply'>,
  membership: Pick<Membership, 'memberId' | 'joinedSeq'>,
  threadReadSeq = 0,
): boolean {
  if (parent.lastReply === null || parent.lastReply.senderId === membership.memberId) return false;
  return parent.lastReply.seq > Math.max(threadReadSeq, membership.joinedSeq);
}
