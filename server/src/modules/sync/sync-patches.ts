import { groupBy } from 'es-toolkit';
import { RESET_MESSAGE_COUNT, type RoomPatch } from '@/contract/sync';
import type { Transaction } from '../../db/database';
import { serializeRoom } from '../rooms/room-access';
import type { RoomRow } from '../rooms/rooms.tables';
import { MAX_PATCH_MESSAGE_COUNT } from './sync-plan';
import {
  listChangedMembers,
  listChangedMessages,
  listCurrentMembers,
  listNewestMessages,
} from './sync-queries';

function groupByRoomId<Row extends { roomId: string }>(rows: Row[]): Record<string, Row[]> {
  return groupBy(rows, ({ roomId }) => roomId);
}

/** The rows above each `fromRev`. A room that is too far behind gets no patch. */
export async function readIncrementalPatches(
  tx: Transaction,
  knownRooms: { room: RoomRow; fromRev: number }[],
): Promise<RoomPatch[]> {
  const ranges = knownRooms.map(({ room, fromRev }) => ({
    roomId: room.id,
    rev: fromRev,
    isLarge: room.isLarge,
  }));
  const messagesByRoomId = groupByRoomId(await listChangedMessages(tx, ranges, MAX_PATCH_MESSAGE_COUNT + 1));
  const membersByRoomId = groupByRoomId(
    await listChangedMembers(
      tx,
      ranges.filter(({ isLarge }) => !isLarge),
    ),
  );
  const patches = knownRooms.map(({ room, fromRev }) => ({
    roomId: room.id,
    fromRev,
    toRev: room.rev,
    lastSeq: room.lastSeq,
    room: room.detailsRev > fromRev ? serializeRoom(room) : undefined,
    members: membersByRoomId[room.id] ?? [],
    messages: messagesByRoomId[room.id] ?? [],
  }));
  return patches.filter(({ messages }) => messages.length <= MAX_PATCH_MESSAGE_COUNT);
}

export async function readResetPatches(tx: Transaction, rooms: RoomRow[]): Promise<RoomPatch[]> {
  const roomIds = rooms.map(({ id }) => id);
  const smallRoomIds = rooms.filter(({ isLarge }) => !isLarge).map(({ id }) => id);
  const messagesByRoomId = groupByRoomId(await listNewestMessages(tx, roomIds, RESET_MESSAGE_COUNT + 1));
  const membersByRoomId = groupByRoomId(await listCurrentMembers(tx, smallRoomIds));
  return rooms.map((room) => {
    const messages = messagesByRoomId[room.id] ?? [];
    return {
      roomId: room.id,
      fromRev: 0,
      toRev: room.rev,
      lastSeq: room.lastSeq,
      room: serializeRoom(room),
      members: membersByRoomId[room.id] ?? [],
      messages: messages.slice(-RESET_MESSAGE_COUNT),
      reset: { hasOlder: messages.length > RESET_MESSAGE_COUNT },
    };
  });
}
