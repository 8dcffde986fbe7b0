import { range, sumBy } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { createMemberStorage } from '@/api/storage/member-storage';
import { createRoomCache, getRoomSummary, LATEST_SEQ } from '@/services/sync';
import { MAX_CACHE_CHARACTER_COUNT, MAX_ROOM_CHARACTER_COUNT } from '@/services/sync/room-cache';
import { applySyncResponse } from '@/services/sync/sync-reducer';
import { createMemoryDeviceStorage } from '../../fakes/memory-device-storage';
import { buildMessages, buildResetResponse, ROOM_ID, type RoomFixture } from '../../support/chat-fixtures';

const LONG_TEXT = { body: 'x'.repeat(10_000) };

async function saveRooms(...fixtures: RoomFixture[]) {
  const deviceStorage = createMemoryDeviceStorage();
  const cache = createRoomCache(createMemberStorage(deviceStorage, 'server', 'member').cache);
  const rooms = applySyncResponse({}, buildResetResponse(...fixtures));
  await cache.saveRooms(rooms);
  const characterCount = sumBy([...deviceStorage.items.values()], (value) => value.length);
  return { cache, rooms, deviceStorage, characterCount };
}

test('a long room keeps its cursor and its newest messages, and records that older ones exist', async () => {
  const { cache } = await saveRooms({ messages: buildMessages(1, 80) });
  expect((await cache.loadRooms())[ROOM_ID]).toMatchObject({
    rev: 80,
    messages: buildMessages(31, 80),
    loadedRanges: { main: [{ fromSeq: 31, toSeq: LATEST_SEQ }] },
  });
});

test('the badge still counts the unread messages that were not stored', async () => {
  const { cache } = await saveRooms({ messages: buildMessages(1, 80) });
  expect(getRoomSummary((await cache.loadRooms())[ROOM_ID]!).unreadCount).toBe(80);
});

test('a room of long messages stores fewer of them', async () => {
  const { cache, characterCount } = await saveRooms({ messages: buildMessages(1, 50, LONG_TEXT) });
  expect(characterCount).toBeLessThan(MAX_ROOM_CHARACTER_COUNT);
  expect((await cache.loadRooms())[ROOM_ID]?.messages).toHaveLength(10);
});

test('the least recently active rooms are left out when the cache is full', async () => {
  const fixtures = range(12).map((index) => ({
    room: { id: `room-${index}` },
    messages: buildMessages(index + 1, index + 20, LONG_TEXT),
  }));
  const { cache, characterCount } = await saveRooms(...fixtures);
  const roomIds = Object.keys(await cache.loadRooms());
  expect(characterCount).toBeLessThan(MAX_CACHE_CHARACTER_COUNT);
  expect(roomIds).toContain('room-11');
  expect(roomIds).not.toContain('room-0');
});

test('a room that the member is no longer in is erased', async () => {
  const { cache, deviceStorage } = await saveRooms({});
  await cache.saveRooms({});
  expect(deviceStorage.items.size).toBe(0);
});

test('an unchanged room is not written again', async () => {
  const { cache, rooms, deviceStorage } = await saveRooms({});
  const setItem = vi.spyOn(deviceStorage, 'setItem');
  await cache.saveRooms(rooms);
  expect(setItem).not.toHaveBeenCalled();
});

test.each(['{"version":', '{"version":0,"state":{}}'])('the stored value %s is ignored', async (value) => {
  const { cache, deviceStorage } = await saveRooms({});
  for (const key of deviceStorage.items.keys()) deviceStorage.items.set(key, value);
  expect(await cache.loadRooms()).toEqual({});
});
