import { desc, eq, lt, not, sql } from 'drizzle-orm';
import type { AlertPage } from '@/contract/integrations';
import type { Database } from '../../db/database';
import { splitPage } from '../../db/pages';
import { messageColumns, messages } from '../messages/messages.tables';
import { roomMembers } from '../rooms/rooms.tables';

const PAGE_SIZE = 30;

/** Reads at most one page of index entries for each of the member's rooms, whatever the history's length. */
export async function listAlerts(
  db: Database,
  memberId: string,
  before = Number.MAX_SAFE_INTEGER,
): Promise<AlertPage> {
  const newestFirst = sql`order by ordinal desc limit ${PAGE_SIZE + 1}`;
  const newestOrdinals = sql`
    select ordinal from ${roomMembers} cross join lateral (
      select ordinal from ${messages}
      where ${eq(messages.roomId, roomMembers.roomId)} and kind = 'integration' and ${lt(messages.ordinal, before)}
      ${newestFirst}
    ) as newest
    where ${eq(roomMembers.memberId, memberId)} and ${not(roomMembers.hasLeft)}
    ${newestFirst}`;
  const rows = await db
    .select({ ordinal: messages.ordinal, message: messageColumns })
    .from(messages)
    .where(sql`${messages.ordinal} = any(array(${newestOrdinals}))`)
    .orderBy(desc(messages.ordinal));
  const { page, nextCursor } = splitPage(rows, PAGE_SIZE, ({ ordinal }) => ordinal);
  return { messages: page.map(({ message }) => message), nextCursor };
}
