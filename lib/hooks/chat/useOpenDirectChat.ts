import { router } from 'expo-router';
import { isNoticeRoom } from '@/contract/rooms';
import { getPeerId, getRoomPath } from '@/lib/chat';
import { useCreateRoom } from './room-mutations';
import { useChatServices } from './useChatServices';

type DirectChatOpener = { openDirectChat: (memberId: string) => void; isPending: boolean };

function navigateToRoom(roomId: string): void {
  router.navigate(getRoomPath(roomId));
}

/** Opens the chat with a member, or notes to self for the member's own id. An existing chat also opens offline. */
export function useOpenDirectChat(openRoom = navigateToRoom): DirectChatOpener {
  const { sync } = useChatServices();
  const { mutate, isPending } = useCreateRoom();

  function openDirectChat(memberId: string): void {
    const existing = Object.values(sync.store.getState().rooms)
      .filter(({ room }) => room.type === 'direct' && !isNoticeRoom(room))
      .find((state) => (getPeerId(state) ?? state.membership.memberId) === memberId);
    if (existing) openRoom(existing.room.id);
    else mutate({ type: 'direct', memberIds: [memberId] }, { onSuccess: ({ id }) => openRoom(id) });
  }

  return { openDirectChat, isPending };
}
