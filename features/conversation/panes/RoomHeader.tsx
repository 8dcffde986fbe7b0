import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/layout';
import { IconButton } from '@/components/ui';
import { RoomCallButtons } from '@/features/calls';
import { useMemberPresence, usePeerId, useRoom, useRoomTitle } from '@/lib/hooks/chat';
import { useMember } from '@/lib/hooks/query/members';
import { useIsWide } from '@/theme';

interface RoomHeaderProps {
  roomId: string;
  onOpenDetails: () => void;
}

export function RoomHeader({ roomId, onOpenDetails }: RoomHeaderProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const room = useRoom(roomId);
  const title = useRoomTitle(roomId);
  const peer = useMember(usePeerId(roomId));
  const presence = useMemberPresence(peer?.id);
  if (!room) return null;

  const subtitleParts =
    room.type === 'direct'
      ? [presence?.isOnline && t('rooms.online'), peer?.title]
      : [t('rooms.memberCount', { count: room.memberCount }), isWide && room.topic];

  return (
    <Header
      title={isWide && room.isPublic ? `# ${title}` : title}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      leading="backOnPhone"
      actions={
        <>
          <RoomCallButtons roomId={roomId} />
          <IconButton icon="people-outline" label={t('conversation.details')} onPress={onOpenDetails} />
        </>
      }
    />
  );
}
