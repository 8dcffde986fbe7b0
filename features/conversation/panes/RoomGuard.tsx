import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen } from '@/components/layout';
import { EmptyState, ErrorState, LoadingState } from '@/components/ui';
import { useChatServices, useRoomState, useSyncStatus } from '@/lib/hooks/chat';
import { useIsOnline } from '@/lib/hooks/useIsOnline';

function MissingRoom(): ReactNode {
  const { t } = useTranslation();
  const { resumeServices } = useChatServices();
  const syncStatus = useSyncStatus();
  const isOnline = useIsOnline();

  if (syncStatus === 'synced') {
    return (
      <EmptyState
        icon="lock-closed-outline"
        title={t('conversation.unavailableTitle')}
        message={t('conversation.unavailableMessage')}
        action={{ label: t('conversation.backToChats'), onPress: () => router.dismissTo('/') }}
        secondaryAction={{ label: t('chats.browse.title'), onPress: () => router.push('/chats/browse') }}
      />
    );
  }
  const hasFailed = syncStatus === 'failed' || (syncStatus === 'cached' && !isOnline);
  return hasFailed ? <ErrorState onRetry={resumeServices} /> : <LoadingState />;
}

/** Renders `children` only while the device holds the room. */
export function RoomGuard({ roomId, children }: { roomId: string; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const hasRoom = useRoomState(roomId, () => true);
  if (hasRoom) return children;
  return (
    <Screen width="full" header={<Header title={t('conversation.title')} leading="backOnPhone" />}>
      <MissingRoom />
    </Screen>
  );
}
