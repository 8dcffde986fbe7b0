import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { QueryState } from '@/components/ui';
import type { ActivityItem } from '@/contract/messages';
import { useRoomTitle } from '@/lib/hooks/chat';
import { ChatsSubscreen } from '../components/ChatsSubscreen';
import { MessageLinkRow } from '../components/MessageLinkRow';
import { useActivity } from '../hooks/useActivity';

function ActivityRow({ reason, message, isUnread }: ActivityItem): ReactNode {
  const { t } = useTranslation();
  const room = useRoomTitle(message.roomId);
  // The member was removed from the room after the page loaded.
  if (!room) return null;
  return (
    <MessageLinkRow message={message} caption={t(`chats.activity.${reason}`, { room })} isUnread={isUnread} />
  );
}

export function ActivityScreen(): ReactNode {
  const { t } = useTranslation();
  const activity = useActivity();
  return (
    <ChatsSubscreen title={t('chats.activity.title')}>
      <QueryState
        query={activity}
        empty={{
          icon: 'at',
          title: t('chats.activity.emptyTitle'),
          message: t('chats.activity.emptyMessage'),
        }}
      >
        {(items) => (
          <FlatList
            data={items}
            keyExtractor={({ message }) => message.id}
            renderItem={({ item }) => <ActivityRow {...item} />}
            onEndReached={activity.loadMore}
          />
        )}
      </QueryState>
    </ChatsSubscreen>
  );
}
