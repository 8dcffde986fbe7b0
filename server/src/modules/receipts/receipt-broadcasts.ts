import { asyncNoop } from 'es-toolkit';
import { definePerServer, type ServerContext } from '../../context';
import { changeRoom } from '../rooms/room-transaction';
import type { RoomRow } from '../rooms/rooms.tables';

const BASE_DELAY_MS = 100;
/** A broadcast costs one frame per member, so a bigger room coalesces for longer. */
const DELAY_PER_MEMBER_MS = 2;

const getTimerByRoomId = definePerServer(() => new Map<string, NodeJS.Timeout>());

async function broadcastReceipts(context: ServerContext, roomId: string): Promise<void> {
  const timerByRoomId = getTimerByRoomId(context);
  clearTimeout(timerByRoomId.get(roomId));
  timerByRoomId.delete(roomId);
  try {
    // Any change that is not deferred publishes the room's deferred receipts, even an empty one.
    await changeRoom(context, roomId, asyncNoop);
  } catch (error) {
    context.logger.warn(
      { err: error, roomId },
      'Receipt broadcast failed; the next change or sync delivers it',
    );
  }
}

export function scheduleReceiptBroadcast(context: ServerContext, { id, memberCount }: RoomRow): void {
  const timerByRoomId = getTimerByRoomId(context);
  if (timerByRoomId.has(id)) return;
  const delayMs = BASE_DELAY_MS + DELAY_PER_MEMBER_MS * memberCount;
  timerByRoomId.set(id, setTimeout(broadcastReceipts, delayMs, context, id));
}

export async function flushReceiptBroadcasts(context: ServerContext): Promise<void> {
  const roomIds = [...getTimerByRoomId(context).keys()];
  await Promise.all(roomIds.map((roomId) => broadcastReceipts(context, roomId)));
}
