import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RoomState, RoomStates } from './room-state';

export type SyncState = {
  rooms: RoomStates;
  /**
   * `restoring` while the cache is read, then `cached` until the first complete sync, or `failed` if the server
   * refused that sync. Only in `synced` does a missing room mean that the member is not in it.
   */
  status: 'restoring' | 'cached' | 'failed' | 'synced';
};

export type SyncStore = StoreApi<SyncState>;

export function createSyncStore(): SyncStore {
  return createStore<SyncState>(() => ({ rooms: {}, status: 'restoring' }));
}

/** Does nothing, and calls no subscriber, if the room is unknown or `reduceRoom` returns its argument. */
export function updateRoomState(
  store: SyncStore,
  roomId: string,
  reduceRoom: (state: RoomState) => RoomState,
): void {
  const { rooms } = store.getState();
  const state = rooms[roomId];
  if (!state) return;
  const nextState = reduceRoom(state);
  if (nextState !== state) store.setState({ rooms: { ...rooms, [roomId]: nextState } });
}
