import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '@/components/layout';
import { EmptyState } from '@/components/ui';
import { spacing, useIsWide } from '@/theme';
import { ChatListPane } from '../list/ChatListPane';
import { ChatPanes } from '../list/ChatPanes';

export function ChatsScreen(): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  if (!isWide) return <ChatListPane />;
  return (
    <ChatPanes>
      <Screen width="full" header={<View style={styles.bannerMargin} />}>
        <EmptyState
          icon="chatbubble-ellipses-outline"
          title={t('chats.selectTitle')}
          message={t('chats.selectMessage')}
        />
      </Screen>
    </ChatPanes>
  );
}

const styles = StyleSheet.create({ bannerMargin: { height: spacing.md } });
