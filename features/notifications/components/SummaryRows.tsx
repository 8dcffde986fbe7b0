import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RoomAvatar } from '@/components/chat/RoomAvatar';
import { type IconName, ListRow } from '@/components/ui';
import type { MissedRoom, OffHoursSummary, SummaryCounts } from '@/contract/notifications';
import { getMessagePath } from '@/lib/chat';
import { useRoom, useRoomTitle } from '@/lib/hooks/chat';
import { formatSummaryCounts } from '@/lib/notifications/format-notification';

const TILE_SIZE = 38;

function MissedRoomRow({ roomId, firstMessageId, ...counts }: MissedRoom): ReactNode {
  const { t } = useTranslation();
  const room = useRoom(roomId);
  const title = useRoomTitle(roomId);
  if (!room) return null;
  return (
    <ListRow
      leading={<RoomAvatar room={room} size={TILE_SIZE} />}
      title={title}
      subtitle={formatSummaryCounts(counts, t)}
      hasChevron
      onPress={() => router.push(getMessagePath({ roomId, id: firstMessageId }))}
    />
  );
}

interface DestinationRowProps {
  icon: IconName;
  title: string;
  href: Href;
  counts: Partial<SummaryCounts>;
}

function DestinationRow({ counts, href, ...props }: DestinationRowProps): ReactNode {
  const { t } = useTranslation();
  const subtitle = formatSummaryCounts(counts, t);
  if (!subtitle) return null;
  return <ListRow {...props} subtitle={subtitle} hasChevron onPress={() => router.navigate(href)} />;
}

export function SummaryRows({ summary }: { summary: OffHoursSummary }): ReactNode {
  const { t } = useTranslation();
  const { todoCount, pinnedPostCount, commentCount } = summary.counts;
  return (
    <>
      {summary.rooms.map((room) => (
        <MissedRoomRow key={room.roomId} {...room} />
      ))}
      <DestinationRow
        icon="checkbox-outline"
        title={t('destinations.todos')}
        href="/todos"
        counts={{ todoCount }}
      />
      <DestinationRow
        icon="newspaper-outline"
        title={t('destinations.workboard')}
        href="/workboard"
        counts={{ pinnedPostCount, commentCount }}
      />
    </>
  );
}
