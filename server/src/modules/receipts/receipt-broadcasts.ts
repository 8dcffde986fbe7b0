import { asyncNoop } from 'es-toolkit';
import { definePerServer, type ServerContext } from '../../context';
import { runTransaction } from '../../db/database';
import { changeRooms } from '../rooms/room-transaction';

/** A broadcast costs one frame per member, so a bigger room coalesces for longer. */
const DELAY_PER_MEMBER_MS = 2;

const getDueTimeByRoomId = definePerServer(() => new Map<string, number>());

export function scheduleReceiptBroadcast(context: ServerContext, roomId: string, memberCount: number): void {
  const dueTimeByRoomId = getDueTimeByRoomId(context);
  if (dueTimeByRoomId.has(roomId)) return;
  dueTimeByRoomId.set(roomId, performance.now() + DELAY_PER_MEMBER_MS * memberCount);
}

/** Broadcasts, in one transaction, the receipts of the rooms that are due by `maxDueTimeMs`. */
export async function broadcastReceipts(
  context: ServerContext,
  maxDueTimeMs = performance.now(),
): Promise<void> {
  const dueTimeByRoomId = getDueTimeByRoomId(context);
  const dueEntries = [...dueTimeByRoomId].filter(([, dueTimeMs]) => dueTimeMs <= maxDueTimeMs);
  const roomIds = dueEntries.map(([roomId]) => roomId);
  if (roomIds.length === 0) return;
  for (const roomId of roomIds) dueTimeByRoomId.delete(roomId);
  try {
    // Any change publishes its room's deferred receipts, even an empty one.
    await runTransaction(context.db, (tx) => changeRooms(context, tx, roomIds, asyncNoop));
  } catch (error) {
    context.logger.warn({ err: error }, 'Receipt broadcast failed; the next change or sync delivers it');
  }
}
