import { and, desc, eq, gte, isNotNull, isNull, lt, type SQL } from 'drizzle-orm';
import type { HistoryPage, HistoryQuery, Message, ThreadRead } from '@/contract/messages';
import { matchIds } from '../../db/arrays';
import type { Database, Executor } from '../../db/database';
import { createNotFoundError } from '../../errors/api-error';
import { getJoinedRoom } from '../rooms/room-access';
import { getReadableMessage } from './message-access';
import { messageColumns, messages, threadReadColumns, threadReads } from './messages.tables';

/** The member's markers in the threads of `parents`. */
export async function listThreadReads(
  executor: Executor,
  memberId: string,
  parents: Message[],
): Promise<ThreadRead[]> {
  const parentIds = parents.filter(({ replyCount }) => replyCount > 0).map(({ id }) => id);
  if (parentIds.length === 0) return [];
  return executor
    .select(threadReadColumns)
    .from(threadReads)
    .where(and(matchIds(threadReads.parentId, parentIds), eq(threadReads.memberId, memberId)));
}

/** A page is `olderCount` messages below `pivotSeq` and `newerCount` messages from it on. */
function getPageBounds({ before, after, around, limit }: HistoryQuery): {
  pivotSeq: number;
  olderCount: number;
  newerCount: number;
} {
  if (after !== undefined) return { pivotSeq: after + 1, olderCount: 0, newerCount: limit };
  if (around !== undefined)
    return { pivotSeq: around, olderCount: Math.floor(limit / 2), newerCount: Math.ceil(limit / 2) };
  return { pivotSeq: before ?? Number.MAX_SAFE_INTEGER, olderCount: limit, newerCount: 0 };
}

async function readPage(
  db: Database,
  scope: SQL | undefined,
  query: HistoryQuery,
): Promise<Omit<HistoryPage, 'threadReads'>> {
  const { pivotSeq, olderCount, newerCount } = getPageBounds(query);
  const [older, newer] = await Promise.all([
    db
      .select(messageColumns)
      .from(messages)
      .where(and(scope, lt(messages.seq, pivotSeq)))
      .orderBy(desc(messages.seq))
      .limit(olderCount + 1),
    db
      .select(messageColumns)
      .from(messages)
      .where(and(scope, gte(messages.seq, pivotSeq)))
      .orderBy(messages.seq)
      .limit(newerCount + 1),
  ]);
  return {
    messages: [...older.slice(0, olderCount).reverse(), ...newer.slice(0, newerCount)],
    hasOlder: older.length > olderCount,
    hasNewer: newer.length > newerCount,
  };
}

export async function listMessages(
  db: Database,
  memberId: string,
  roomId: string,
  query: HistoryQuery,
): Promise<HistoryPage> {
  await getJoinedRoom(db, memberId, roomId);
  const page = await readPage(db, and(eq(messages.roomId, roomId), isNull(messages.parentId)), query);
  return { ...page, threadReads: await listThreadReads(db, memberId, page.messages) };
}

export async function listReplies(
  db: Database,
  memberId: string,
  parentId: string,
  query: HistoryQuery,
): Promise<HistoryPage & { parent: Message }> {
  const parent = await getReadableMessage(db, memberId, parentId);
  if (parent.parentId !== null) throw createNotFoundError('Thread');
  const page = await readPage(db, eq(messages.parentId, parentId), query);
  return { ...page, parent, threadReads: await listThreadReads(db, memberId, [parent]) };
}

export async function listPinnedMessages(db: Database, memberId: string, roomId: string): Promise<Message[]> {
  await getJoinedRoom(db, memberId, roomId);
  return db
    .select(messageColumns)
    .from(messages)
    .where(and(eq(messages.roomId, roomId), isNotNull(messages.pinnedAt)))
    .orderBy(desc(messages.pinnedAt));
}
