import { create } from 'zustand';
import { session } from '@/api/session';
import type { RoomFilter } from '@/lib/chat';

type ChatListState = { filter: RoomFilter; scrollOffset: number };

/** On PC the Chats tab and the room routes each mount the list, which must look like one. */
export const useChatListStore = create<ChatListState>(() => ({ filter: 'all', scrollOffset: 0 }));

session.store.subscribe(({ storage }, previous) => {
  if (storage !== previous.storage) useChatListStore.setState(useChatListStore.getInitialState());
});
