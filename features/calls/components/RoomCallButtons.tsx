import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { CALL_MODES } from '@/contract/calls';
import { usePeerId, useRoom } from '@/lib/hooks/chat';
import { useMember } from '@/lib/hooks/query/members';
import { useIsOnline } from '@/lib/hooks/useIsOnline';
import { useJoinCall } from '../hooks/useJoinCall';

/** The voice call and video meeting buttons of a room's header. */
export function RoomCallButtons({ roomId }: { roomId: string }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const joinCall = useJoinCall();
  const room = useRoom(roomId);
  const peer = useMember(usePeerId(roomId));
  if (!room || room.archived || (room.type === 'direct' && peer?.status !== 'active')) return null;

  return CALL_MODES.map((mode) => (
    <IconButton
      key={mode}
      icon={mode === 'video' ? 'videocam-outline' : 'call-outline'}
      label={t(`calls.${mode}`)}
      disabled={!isOnline}
      onPress={() => joinCall({ roomId, mode })}
    />
  ));
}
