import { desc, eq, lt, not, type SQL, sql } from 'drizzle-orm';
import { type AlertPage, UNREAD_ALERTS_TOPIC } from '@/contract/integrations';
import { MAX_BADGE_COUNT } from '@/contract/unread';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { splitPage } from '../../db/pages';
import { publishChange } from '../../realtime/change-notices';
import { getReadableMessage } from '../messages/message-access';
import { messageColumns, messages } from '../messages/messages.tables';
import { matchMembership } from '../rooms/room-access';
import { roomMembers } from '../rooms/rooms.tables';
import { alertFeedReads } from './integrations.tables';

const PAGE_SIZE = 30;

/** A condition on `messages` joined with the member's `roomMembers` row: the message is above both markers. */
function matchUnread(memberId: string): SQL<boolean> {
  const lastReadOrdinal = sql`
    select ${alertFeedReads.lastReadOrdinal} from ${alertFeedReads} where ${eq(alertFeedReads.memberId, memberId)}`;
  return sql`(${messages.ordinal} > coalesce((${lastReadOrdinal}), 0) and ${messages.seq} > ${roomMembers.lastReadSeq})`;
}

/** A condition on `messages`: the newest `limit` alerts in the member's rooms that satisfy `condition`. */
function matchNewestAlerts(memberId: string, condition: SQL, limit: number): SQL {
  // The inner limit bounds the rows read for each room, whatever the history's length.
  const newestFirst = sql`order by ordinal desc limit ${limit}`;
  const newestOrdinals = sql`
    select ordinal from ${roomMembers} cross join lateral (
      select ordinal from ${messages}
      where ${eq(messages.roomId, roomMembers.roomId)} and kind = 'integration' and ${condition}
      ${newestFirst}
    ) as newest
    where ${eq(roomMembers.memberId, memberId)} and ${not(roomMembers.hasLeft)}
    ${newestFirst}`;
  return sql`${messages.ordinal} = any(array(${newestOrdinals}))`;
}

export async function listAlerts(
  db: Database,
  memberId: string,
  before = Number.MAX_SAFE_INTEGER,
): Promise<AlertPage> {
  const rows = await db
    .select({ ordinal: messages.ordinal, message: messageColumns, isUnread: matchUnread(memberId) })
    .from(messages)
    .innerJoin(roomMembers, matchMembership(memberId, messages.roomId))
    .where(matchNewestAlerts(memberId, lt(messages.ordinal, before), PAGE_SIZE + 1))
    .orderBy(desc(messages.ordinal));
  const { page, nextCursor } = splitPage(rows, PAGE_SIZE, ({ ordinal }) => ordinal);
  return { items: page.map(({ message, isUnread }) => ({ message, isUnread })), nextCursor };
}

export async function countUnreadAlerts(db: Database, memberId: string): Promise<number> {
  return db.$count(messages, matchNewestAlerts(memberId, matchUnread(memberId), MAX_BADGE_COUNT));
}

export async function markAlertsRead(
  context: ServerContext,
  memberId: string,
  messageId: string,
): Promise<void> {
  const { db } = context;
  await getReadableMessage(db, memberId, messageId);
  const ordinal = db.select({ ordinal: messages.ordinal }).from(messages).where(eq(messages.id, messageId));
  await db
    .insert(alertFeedReads)
    .values({ memberId, lastReadOrdinal: sql`(${ordinal})` })
    .onConflictDoUpdate({
      target: alertFeedReads.memberId,
      set: { lastReadOrdinal: sql`greatest(${alertFeedReads.lastReadOrdinal}, excluded.last_read_ordinal)` },
    });
  publishChange(context, 'member', memberId, UNREAD_ALERTS_TOPIC);
}
