import { router, useNavigationContainerRef } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '@/components/ui';
import type { Room } from '@/contract/rooms';
import { useRemoveRoomMember, useRoomTitle } from '@/lib/hooks/chat';
import { useCurrentMember } from '@/lib/hooks/useSession';
import { noop } from '@/tree-shaken/es-toolkit';

/** Returns a function that asks, leaves the room, and closes it if it is open. */
export function useLeaveRoom(room: Room): () => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigationContainerRef();
  const memberId = useCurrentMember().id;
  const title = useRoomTitle(room.id);
  const { mutateAsync: removeMember } = useRemoveRoomMember(room.id);

  function closeRoom(): void {
    const route = navigation.getCurrentRoute() as { params?: { roomId?: string } } | undefined;
    if (route?.params?.roomId === room.id) router.dismissTo('/chats');
  }

  return async () => {
    const isConfirmed = await confirmAction({
      title: t('chats.details.leaveTitle', { name: title }),
      message: t(room.isPublic ? 'chats.details.leavePublicMessage' : 'chats.details.leavePrivateMessage'),
      confirmLabel: t('chats.details.leave'),
      isDestructive: true,
    });
    // Leaving unmounts the caller, which would cancel an `onSuccess` option. A failure shows its own toast.
    if (isConfirmed) await removeMember(memberId).then(closeRoom, noop);
  };
}
