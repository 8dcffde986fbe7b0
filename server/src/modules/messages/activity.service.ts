import { and, desc, eq, lt, not, type SQLWrapper, sql } from 'drizzle-orm';
import { isMemberMentioned } from '@/contract/mentions';
import type { ActivityItem } from '@/contract/messages';
import type { Database } from '../../db/database';
import { splitPage } from '../../db/pages';
import { matchMembership } from '../rooms/room-access';
import { roomMembers } from '../rooms/rooms.tables';
import { messageColumns, messages, messageTargets, threadReads } from './messages.tables';

type ActivityQuery = { before?: number; limit: number };

/** Reads at most `limit` index entries for the member and for each of their rooms, whatever the history's length. */
function selectNewestOrdinals(
  memberId: string,
  { before = Number.MAX_SAFE_INTEGER, limit }: ActivityQuery,
): SQLWrapper {
  const isOnPage = lt(messageTargets.ordinal, before);
  const newestFirst = sql`order by ordinal desc limit ${limit}`;
  const ownTargets = sql`
    select ordinal from ${messageTargets}
    where ${eq(messageTargets.targetId, memberId)} and ${isOnPage}
      and exists (select from ${roomMembers} where ${matchMembership(memberId, messageTargets.roomId)})
    ${newestFirst}`;
  const roomTargets = sql`
    select ordinal from ${roomMembers} cross join lateral (
      select ordinal, seq from ${messageTargets}
      where ${eq(messageTargets.targetId, roomMembers.roomId)} and ${isOnPage}
        and (select sender_id from ${messages} where ${eq(messages.ordinal, messageTargets.ordinal)}) is distinct from ${memberId}
      ${newestFirst}
    ) as target
    where ${eq(roomMembers.memberId, memberId)} and ${not(roomMembers.hasLeft)} and target.seq > ${roomMembers.joinedSeq}`;
  return sql`(${ownTargets}) union (${roomTargets}) ${newestFirst}`;
}

export async function listActivity(
  db: Database,
  memberId: string,
  { before, limit }: ActivityQuery,
): Promise<{ items: ActivityItem[]; nextCursor: number | null }> {
  const readSeq = sql`case when ${messages.parentId} is null then ${roomMembers.lastReadSeq} else greatest(${threadReads.lastReadSeq}, ${roomMembers.joinedSeq}) end`;
  const rows = await db
    .select({
      ordinal: messages.ordinal,
      message: messageColumns,
      isUnread: sql<boolean>`${messages.seq} > ${readSeq}`,
    })
    .from(messages)
    .innerJoin(roomMembers, matchMembership(memberId, messages.roomId))
    .leftJoin(
      threadReads,
      and(eq(threadReads.parentId, messages.parentId), eq(threadReads.memberId, memberId)),
    )
    .where(
      sql`${messages.ordinal} = any(array(${selectNewestOrdinals(memberId, { before, limit: limit + 1 })}))`,
    )
    .orderBy(desc(messages.ordinal));
  const { page, nextCursor } = splitPage(rows, limit, ({ ordinal }) => ordinal);
  return {
    items: page.map(({ message, isUnread }) => ({
      reason: isMemberMentioned(message, memberId) ? 'mention' : 'reply',
      message,
      isUnread,
    })),
    nextCursor,
  };
}
