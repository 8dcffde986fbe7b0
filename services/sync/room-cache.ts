import type { StorageArea } from '@/api/storage/member-storage';
import { readJson } from '@/api/storage/read-json';
import { orderBy } from '@/tree-shaken/es-toolkit';
import { compactRoom } from './compact-room';
import { getRoomSummary } from './room-selectors';
import type { RoomState, RoomStates } from './room-state';

const KEY_PREFIX = 'room:';
/** Increment when `RoomState` or a row in it changes shape. */
const CACHE_VERSION = 1;
/** Tried in order until the room fits in `MAX_ROOM_CHARACTER_COUNT`. */
const MESSAGE_COUNT_LIMITS = [50, 10, 1];

/** AsyncStorage holds about 5 MB in all, and 2 MB in one value on Android. */
export const MAX_ROOM_CHARACTER_COUNT = 250_000;
export const MAX_CACHE_CHARACTER_COUNT = 2_000_000;

type StoredRoom = { version: number; state: RoomState };

export type RoomCache = {
  loadRooms: () => Promise<RoomStates>;
  /** Stores the most recently active rooms that fit and removes all others. Rejects if storage is full. */
  saveRooms: (rooms: RoomStates) => Promise<void>;
};

function serializeRoom(state: RoomState): string | undefined {
  for (const messageCount of MESSAGE_COUNT_LIMITS) {
    const storedRoom: StoredRoom = { version: CACHE_VERSION, state: compactRoom(state, messageCount) };
    const json = JSON.stringify(storedRoom);
    if (json.length <= MAX_ROOM_CHARACTER_COUNT) return json;
  }
  return undefined;
}

/** One value holds a room's cursor and rows, so they agree whichever write or browser tab comes last. */
export function createRoomCache(storage: StorageArea): RoomCache {
  const jsonByState = new WeakMap<RoomState, string | undefined>();
  const savedStates = new WeakSet<RoomState>();

  function selectRoomsWithinLimit(rooms: RoomStates): Map<string, { state: RoomState; json: string }> {
    const states = orderBy(Object.values(rooms), [(state) => getRoomSummary(state).lastActivityAt], ['desc']);
    const roomByKey = new Map<string, { state: RoomState; json: string }>();
    let freeCharacterCount = MAX_CACHE_CHARACTER_COUNT;
    for (const state of states) {
      if (!jsonByState.has(state)) jsonByState.set(state, serializeRoom(state));
      const json = jsonByState.get(state);
      if (!json) continue;
      if (json.length > freeCharacterCount) break;
      roomByKey.set(KEY_PREFIX + state.room.id, { state, json });
      freeCharacterCount -= json.length;
    }
    return roomByKey;
  }

  return {
    async loadRooms() {
      const keys = await storage.listKeys(KEY_PREFIX);
      const rooms: RoomStates = {};
      for (const storedRoom of await Promise.all(keys.map((key) => readJson<StoredRoom>(storage, key)))) {
        if (storedRoom?.version !== CACHE_VERSION) continue;
        rooms[storedRoom.state.room.id] = storedRoom.state;
        savedStates.add(storedRoom.state);
      }
      return rooms;
    },
    async saveRooms(rooms) {
      const roomByKey = selectRoomsWithinLimit(rooms);
      const storedKeys = new Set(await storage.listKeys(KEY_PREFIX));
      for (const key of storedKeys) {
        if (!roomByKey.has(key)) await storage.removeItem(key);
      }
      for (const [key, { state, json }] of roomByKey) {
        if (savedStates.has(state) && storedKeys.has(key)) continue;
        await storage.setItem(key, json);
        savedStates.add(state);
      }
    },
  };
}
