import { and, eq, gt, lt, type SQL, sql } from 'drizzle-orm';
import { bindCounters, bindIds, matchIds } from '../../../db/arrays';
import type { Database } from '../../../db/database';
import { messages } from '../../messages/messages.tables';
import { rooms } from '../../rooms/rooms.tables';
import { searchCursors } from '../search.tables';
import { type IndexableMessage, storeTerms } from './message-terms.service';

const BATCH_SIZE = 1000;

type RoomCursor = typeof searchCursors.$inferSelect;
type ChangedMessage = Omit<IndexableMessage, 'workspaceId'>;
/** `message` is `null` for a room whose new revisions changed no message, such as receipts. */
type PendingRow = { workspaceId: string; roomId: string; roomRev: number; message: ChangedMessage | null };

/** One statement, so that a room's `rev` and its changed messages come from the same snapshot. */
function listPendingRows(db: Database, roomCondition: SQL | undefined): Promise<PendingRow[]> {
  const cursorRev = sql`coalesce(${searchCursors.rev}, 0)`;
  const changed = db
    .select({ ordinal: messages.ordinal, rev: messages.rev, body: messages.body })
    .from(messages)
    .where(and(eq(messages.roomId, rooms.id), gt(messages.rev, cursorRev)))
    .orderBy(messages.rev)
    .limit(BATCH_SIZE)
    .as('changed');
  return db
    .select({
      workspaceId: rooms.workspaceId,
      roomId: rooms.id,
      roomRev: rooms.rev,
      message: { ordinal: changed.ordinal, rev: changed.rev, body: changed.body },
    })
    .from(rooms)
    .leftJoin(searchCursors, eq(searchCursors.roomId, rooms.id))
    .leftJoinLateral(changed, sql`true`)
    .where(and(gt(rooms.rev, cursorRev), roomCondition))
    .orderBy(rooms.id, changed.rev)
    .limit(BATCH_SIZE);
}

/** A full batch may end in the middle of its last room, whose cursor then stops at its last message. */
function computeCursors(rows: PendingRow[]): RoomCursor[] {
  const revByRoomId = new Map(rows.map(({ roomId, roomRev }) => [roomId, roomRev]));
  const lastRow = rows[BATCH_SIZE - 1];
  if (lastRow?.message) revByRoomId.set(lastRow.roomId, lastRow.message.rev);
  return Array.from(revByRoomId, ([roomId, rev]) => ({ roomId, rev }));
}

async function saveCursors(db: Database, cursors: RoomCursor[]): Promise<void> {
  const roomIds = bindIds(cursors.map(({ roomId }) => roomId));
  const revs = bindCounters(cursors.map(({ rev }) => rev));
  const newRev = sql`excluded.rev`;
  await db
    .insert(searchCursors)
    .select(sql`select * from unnest(${roomIds}, ${revs})`)
    .onConflictDoUpdate({
      target: searchCursors.roomId,
      set: { rev: newRev },
      setWhere: lt(searchCursors.rev, newRev),
    });
}

/**
 * Indexes one batch of the messages that changed since each room's cursor, in `roomIds` or in all rooms.
 * The cursors move last, so a crash only repeats work. Returns whether more may be pending.
 */
async function indexMessageBatch(db: Database, roomIds?: string[]): Promise<boolean> {
  const rows = await listPendingRows(db, roomIds && matchIds(rooms.id, roomIds));
  if (rows.length === 0) return false;
  await storeTerms(
    db,
    rows.flatMap(({ workspaceId, message }) => (message ? { ...message, workspaceId } : [])),
  );
  await saveCursors(db, computeCursors(rows));
  return rows.length === BATCH_SIZE;
}

/** Indexes until nothing is pending or `maxBatchCount` is reached. */
export async function indexPendingMessages(
  db: Database,
  maxBatchCount: number,
  roomIds?: string[],
): Promise<void> {
  for (let batchCount = 0; batchCount < maxBatchCount; batchCount++) {
    if (!(await indexMessageBatch(db, roomIds))) return;
  }
}
