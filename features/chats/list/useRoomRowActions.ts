import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { ActionMenuProps } from '@/components/ui';
import { getRoomPath } from '@/lib/chat';
import { useChatServices, useUpdateMembership } from '@/lib/hooks/chat';
import type { RoomSummary } from '@/services/sync';
import { useLeaveRoom } from '../hooks/useLeaveRoom';

export function useRoomRowActions({
  room,
  membership,
  lastMessage,
  unreadCount,
}: RoomSummary): ActionMenuProps['actions'] {
  const { t } = useTranslation();
  const { sync } = useChatServices();
  const { mutate: updateMembership } = useUpdateMembership(room.id);
  const leaveRoom = useLeaveRoom(room);
  const { isFavorite, muted } = membership;

  return [
    unreadCount > 0 && {
      label: t('chats.row.markRead'),
      icon: 'checkmark-done',
      onPress: () => sync.markTimelineRead({ roomId: room.id }, lastMessage?.seq ?? 0),
    },
    {
      label: t(isFavorite ? 'chats.row.removeFavorite' : 'chats.row.addFavorite'),
      icon: isFavorite ? 'star' : 'star-outline',
      onPress: () => updateMembership({ isFavorite: !isFavorite }),
    },
    {
      label: t(muted ? 'chats.row.unmute' : 'chats.row.mute'),
      icon: muted ? 'notifications-outline' : 'notifications-off-outline',
      onPress: () => updateMembership({ muted: !muted }),
    },
    {
      label: t('chats.details.title'),
      icon: 'information-circle-outline',
      onPress: () => router.push(`${getRoomPath(room.id)}/details`),
    },
    room.type !== 'direct' && {
      label: t('chats.details.leave'),
      icon: 'exit-outline',
      isDestructive: true,
      onPress: leaveRoom,
    },
  ];
}
