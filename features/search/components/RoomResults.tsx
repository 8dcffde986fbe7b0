import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RoomAvatar } from '@/components/chat';
import type { SelectOption } from '@/components/ui';
import { getRoomPath } from '@/lib/chat';
import { useRoom } from '@/lib/hooks/chat';
import { RESULT_ICON_SIZE, ResultRow } from './ResultRow';
import { ResultSection } from './ResultSection';

function RoomResult({ roomId, title }: { roomId: string; title: string }): ReactNode {
  const room = useRoom(roomId);
  return (
    <ResultRow
      leading={room && <RoomAvatar room={room} size={RESULT_ICON_SIZE} />}
      heading={{ text: title, ranges: [] }}
      onPress={() => router.push(getRoomPath(roomId))}
    />
  );
}

export function RoomResults({ rooms }: { rooms: SelectOption<string>[] }): ReactNode {
  const { t } = useTranslation();
  if (rooms.length === 0) return null;
  return (
    <ResultSection title={t('destinations.chats')}>
      {rooms.map(({ value, label }) => (
        <RoomResult key={value} roomId={value} title={label} />
      ))}
    </ResultSection>
  );
}
