import { eq, sql } from 'drizzle-orm';
import type { ThreadRead } from '@/contract/messages';
import type { Membership, MembershipUpdate, NotificationLevel } from '@/contract/rooms';
import { membershipChangedEvent } from '@/contract/sync';
import { MAX_BADGE_COUNT } from '@/contract/unread';
import type { Actor, ServerContext } from '../../context';
import { bindIds } from '../../db/arrays';
import { definePerConnection, type Executor } from '../../db/database';
import { createNotFoundError } from '../../errors/api-error';
import { emitEvent } from '../../realtime/broadcast';
import { messages, messageTargets } from '../messages/messages.tables';
import { matchMembership } from './room-access';
import { NEXT_MEMBERSHIP_REV, roomMembers, rooms } from './rooms.tables';

/** `isCountedInBadge` of the contract, for the `messages` above the marker of a `room_members` row. */
export const IS_UNREAD_MESSAGE = sql`
  ${messages.roomId} = ${roomMembers.roomId}
  and ${messages.seq} > ${roomMembers.lastReadSeq}
  and ${messages.parentId} is null
  and ${messages.senderId} is distinct from ${roomMembers.memberId}
  and (${messages.kind} <> 'system' or ${messages.systemEvent} ->> 'type' = 'call_missed')`;

const UNREAD_COUNT = sql<number>`(
  select count(*)::int from (
    select from ${messages} where ${IS_UNREAD_MESSAGE} order by ${messages.seq} limit ${MAX_BADGE_COUNT}
  ) as unread
)`;

const MENTION_COUNT = sql<number>`(
  select count(*)::int from (
    select from ${messageTargets}
    where ${messageTargets.targetId} = any(array[${roomMembers.memberId}, ${roomMembers.roomId}])
      and ${messageTargets.roomId} = ${roomMembers.roomId}
      and ${messageTargets.seq} > ${roomMembers.lastReadSeq}
      and (select ${IS_UNREAD_MESSAGE} from ${messages} where ${messages.ordinal} = ${messageTargets.ordinal})
    limit ${MAX_BADGE_COUNT}
  ) as mentions
)`;

const KEY_TABLE = sql`unnest(${bindIds(sql.placeholder('roomIds'))}, ${bindIds(sql.placeholder('memberIds'))}) as key(room_id, member_id)`;

const getMembershipsQuery = definePerConnection((connection) =>
  connection
    .select({
      roomId: roomMembers.roomId,
      memberId: roomMembers.memberId,
      lastReadSeq: roomMembers.lastReadSeq,
      joinedSeq: roomMembers.joinedSeq,
      notificationLevel: roomMembers.notificationLevel,
      muted: sql<boolean>`${roomMembers.notificationLevel} = 'muted'`,
      isFavorite: roomMembers.isFavorite,
      unreadCount: UNREAD_COUNT,
      mentionCount: MENTION_COUNT,
      countedSeq: rooms.lastSeq,
      membershipRev: roomMembers.membershipRev,
    })
    .from(roomMembers)
    .innerJoin(rooms, eq(rooms.id, roomMembers.roomId))
    .innerJoin(KEY_TABLE, matchMembership(sql`key.member_id`, sql`key.room_id`))
    .prepare('list_memberships'),
);

/** The current memberships among the distinct `keys`, with their badge counts. */
export function listMemberships(
  executor: Executor,
  keys: Pick<Membership, 'roomId' | 'memberId'>[],
): Promise<Membership[]> {
  return getMembershipsQuery(executor.$client).execute({
    roomIds: keys.map(({ roomId }) => roomId),
    memberIds: keys.map(({ memberId }) => memberId),
  });
}

export function publishMembership(
  context: ServerContext,
  membership: Membership,
  threadReads: ThreadRead[] = [],
): void {
  emitEvent(context, 'member', [membership.memberId], membershipChangedEvent, { membership, threadReads });
}

function resolveNotificationLevel({
  notificationLevel,
  muted,
}: MembershipUpdate): NotificationLevel | undefined {
  if (notificationLevel !== undefined || muted === undefined) return notificationLevel;
  return muted ? 'muted' : 'all';
}

/** Preferences are private, so they take neither the room's lock nor one of its revisions. */
export async function updateMembership(
  context: ServerContext,
  actor: Actor,
  roomId: string,
  update: MembershipUpdate,
): Promise<Membership> {
  await context.db
    .update(roomMembers)
    .set({
      notificationLevel: resolveNotificationLevel(update),
      isFavorite: update.isFavorite,
      membershipRev: NEXT_MEMBERSHIP_REV,
    })
    .where(matchMembership(actor.memberId, roomId));
  const [membership] = await listMemberships(context.db, [{ roomId, memberId: actor.memberId }]);
  if (!membership) throw createNotFoundError('Room');
  publishMembership(context, membership);
  return membership;
}
