import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Membership, Room } from '@/contract/rooms';
import { countTotalUnread, getPeerId, getRoomTitle, listRoomIds, type RoomFilter } from '@/lib/chat';
import { useMembersById } from '@/lib/hooks/query/members';
import { getRoomSummary, type RoomState, type RoomSummary, type SyncState } from '@/services/sync';
import { useChatServices } from './useChatServices';

/** Renders again only when the selected value changes, comparing arrays and objects one level deep. */
export function useSyncState<T>(selector: (state: SyncState) => T): T {
  return useStore(useChatServices().sync.store, useShallow(selector));
}

/** `undefined` while the device does not hold the room. */
export function useRoomState<T>(roomId: string, selector: (state: RoomState) => T): T | undefined {
  return useSyncState(({ rooms }) => {
    // `roomId` can come from a URL, where "constructor" would find an inherited property.
    const state = Object.hasOwn(rooms, roomId) ? rooms[roomId] : undefined;
    return state && selector(state);
  });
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
  const membersById = useMembersById();
  return useRoomState(roomId, (state) => getRoomTitle(state, membersById)) ?? '';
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
