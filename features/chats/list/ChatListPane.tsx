import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Header, Screen } from '@/components/layout';
import { FilterChips, IconButton } from '@/components/ui';
import { ChatListNotices } from '@/features/notifications';
import type { RoomFilter } from '@/lib/chat';
import { useSyncState } from '@/lib/hooks/chat';
import { spacing } from '@/theme';
import { useChatListStore } from './chat-list-store';
import { NewChatButton } from './NewChatButton';
import { RoomList } from './RoomList';
import { UnsentMessageRow } from './UnsentMessageRow';

const ACTIVE_ROOM_FILTERS: RoomFilter[] = ['all', 'unread', 'channels', 'direct'];

export function ChatListPane(): ReactNode {
  const { t } = useTranslation();
  const hasArchivedRooms = useSyncState(({ rooms }) =>
    Object.values(rooms).some(({ room }) => room.archived),
  );
  const filters: RoomFilter[] = hasArchivedRooms ? [...ACTIVE_ROOM_FILTERS, 'archived'] : ACTIVE_ROOM_FILTERS;
  const filter = useChatListStore((state) => (filters.includes(state.filter) ? state.filter : 'all'));

  const actions = (
    <>
      <IconButton
        icon="at"
        label={t('chats.activity.title')}
        onPress={() => router.navigate('/chats/activity')}
      />
      <NewChatButton />
    </>
  );
  return (
    <Screen
      hasTabBar
      width="full"
      header={<Header title={t('destinations.chats')} leading="menu" actions={actions} />}
    >
      <ChatListNotices />
      <FilterChips
        label={t('chats.filterLabel')}
        options={filters.map((value) => ({ value, label: t(`chats.filters.${value}`) }))}
        value={filter}
        onChange={(value) => useChatListStore.setState({ filter: value, scrollOffset: 0 })}
        style={styles.filters}
      />
      <UnsentMessageRow />
      <RoomList key={filter} filter={filter} />
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: spacing.md } });
