import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Panel, SelectSheet, SwitchRow } from '@/components/ui';
import { NOTIFICATION_LEVELS } from '@/contract/rooms';
import { RoomFilesSheet } from '@/features/files';
import { useMembership, useUpdateMembership } from '@/lib/hooks/chat';
import { spacing } from '@/theme';
import { PinnedMessagesSheet } from './PinnedMessagesSheet';

/** What every member has in every room: its pinned messages, its files and their own preferences. */
export function RoomOptionsPanel({ roomId }: { roomId: string }): ReactNode {
  const { t } = useTranslation();
  const membership = useMembership(roomId);
  const { mutate: updateMembership } = useUpdateMembership(roomId);
  const [openSheet, setOpenSheet] = useState<'pins' | 'files' | 'notifications' | null>(null);
  if (!membership) return null;

  return (
    <Panel padding={spacing.xs}>
      <ListRow
        icon="search-outline"
        title={t('chats.searchRoom')}
        hasChevron
        onPress={() => router.push(`/search?room=${roomId}`)}
      />
      <ListRow
        icon="pin-outline"
        title={t('chats.details.pins')}
        hasChevron
        onPress={() => setOpenSheet('pins')}
      />
      <ListRow
        icon="documents-outline"
        title={t('files.title')}
        hasChevron
        onPress={() => setOpenSheet('files')}
      />
      <ListRow
        icon={membership.muted ? 'notifications-off-outline' : 'notifications-outline'}
        title={t('chats.details.notifications')}
        subtitle={t(`chats.details.levels.${membership.notificationLevel}`)}
        hasChevron
        onPress={() => setOpenSheet('notifications')}
      />
      <SwitchRow
        icon="star-outline"
        title={t('chats.details.favorite')}
        value={membership.isFavorite}
        onChange={(isFavorite) => updateMembership({ isFavorite })}
      />
      {openSheet === 'pins' && <PinnedMessagesSheet roomId={roomId} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'files' && <RoomFilesSheet roomId={roomId} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'notifications' && (
        <SelectSheet
          title={t('chats.details.notifications')}
          options={NOTIFICATION_LEVELS.map((value) => ({ value, label: t(`chats.details.levels.${value}`) }))}
          value={membership.notificationLevel}
          onChange={(notificationLevel) => updateMembership({ notificationLevel })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Panel>
  );
}
