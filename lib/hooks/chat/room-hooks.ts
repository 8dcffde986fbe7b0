import { useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Membership, Room } from '@/contract/rooms';
import { countTotalUnread, getPeerId, getRoomTitle, listRoomIds, type RoomFilter } from '@/lib/chat';
import { directoryStore, type MembersById } from '@/lib/hooks/query/members';
import { combineSubscriptions } from '@/services/socket';
import { getRoomSummary, type RoomState, type RoomSummary, type SyncState } from '@/services/sync';
import { useChatServices } from './useChatServices';

/** Renders again only when the selected value changes, comparing arrays and objects one level deep. */
export function useSyncState<T>(selector: (state: SyncState) => T): T {
  return useStore(useChatServices().sync.store, useShallow(selector));
}

/** `useSyncState` for one room and the directory. `undefined` while the device does not hold the room. */
export function useRoomState<T>(
  roomId: string,
  selector: (state: RoomState, membersById: MembersById) => T,
): T | undefined {
  const { store } = useChatServices().sync;
  const subscribeToStores = useCallback(
    (listener: () => void) =>
      combineSubscriptions(store.subscribe(listener), directoryStore.subscribe(listener)),
    [store],
  );
  const selectValue = useShallow(({ rooms }: SyncState) => {
    // `roomId` can come from a URL, where "constructor" would find an inherited property.
    const state = Object.hasOwn(rooms, roomId) ? rooms[roomId] : undefined;
    return state && selector(state, directoryStore.getState().membersById);
  });
  return useSyncExternalStore(subscribeToStores, () => selectValue(store.getState()));
}

export function useSyncStatus(): SyncState['status'] {
  return useSyncState(({ status }) => status);
}

export function useRoomIds(filter: RoomFilter = 'all'): string[] {
  return useSyncState(({ rooms }) => listRoomIds(rooms, filter));
}

export function useTotalUnreadCount(): number {
  return useSyncState(({ rooms }) => countTotalUnread(rooms));
}

export function useRoom(roomId: string): Room | undefined {
  return useRoomState(roomId, ({ room }) => room);
}

export function useMembership(roomId: string): Membership | undefined {
  return useRoomState(roomId, ({ membership }) => membership);
}

export function useRoomSummary(roomId: string): RoomSummary | undefined {
  return useRoomState(roomId, getRoomSummary);
}

export function useRoomTitle(roomId: string): string {
  // Subscribes to the language, which `getRoomTitle` reads.
  useTranslation();
  return useRoomState(roomId, getRoomTitle) ?? '';
}

/** The other member of a direct chat. */
export function usePeerId(roomId: string): string | undefined {
  return useRoomState(roomId, getPeerId);
}

const NO_MEMBER_IDS: string[] = [];

/** Empty in a large room; `useRoomMemberList` pages those. */
export function useRoomMemberIds(roomId: string): string[] {
  return useRoomState(roomId, ({ members }) => members.map(({ memberId }) => memberId)) ?? NO_MEMBER_IDS;
}
