import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen } from '@/components/layout';
import { PanelList } from '@/components/layout/PanelList';
import { ErrorState, IconButton, QueryState } from '@/components/ui';
import type { AlertItem } from '@/contract/integrations';
import { MessageLinkRow } from '@/features/chats/deferred';
import { useRoomTitle } from '@/lib/hooks/chat';
import { useCurrentMember } from '@/lib/hooks/useSession';
import { useAlertFeed } from '../hooks/useAlertFeed';

function AlertRow({ message, isUnread }: AlertItem): ReactNode {
  const roomTitle = useRoomTitle(message.roomId);
  // A room of private notices has its sender's name.
  return (
    <MessageLinkRow
      message={message}
      caption={roomTitle === message.senderLabel ? undefined : roomTitle}
      isUnread={isUnread}
    />
  );
}

export function AlertFeedScreen(): ReactNode {
  const { t } = useTranslation();
  const feed = useAlertFeed();
  const isAdmin = useCurrentMember().role === 'admin';
  const manageAction = isAdmin
    ? { label: t('integrations.manage'), onPress: () => router.navigate('/admin/integrations') }
    : undefined;

  return (
    <Screen
      header={
        <Header
          title={t('destinations.integrations')}
          leading="backOnPhone"
          backHref="/more"
          actions={manageAction && <IconButton icon="options-outline" {...manageAction} />}
        />
      }
    >
      <QueryState
        query={feed}
        empty={{
          icon: 'extension-puzzle-outline',
          title: t('integrations.emptyFeedTitle'),
          message: t('integrations.emptyFeedMessage'),
          action: manageAction,
        }}
      >
        {(items) => (
          <PanelList
            data={items}
            keyExtractor={({ message }) => message.id}
            renderItem={({ item }) => <AlertRow {...item} />}
            onEndReached={feed.loadMore}
            ListFooterComponent={
              feed.hasMore && feed.error ? <ErrorState error={feed.error} onRetry={feed.loadMore} /> : null
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
