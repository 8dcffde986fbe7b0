import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Header, readableColumnStyle, Screen } from '@/components/layout';
import { IconButton, QueryState } from '@/components/ui';
import { usePosts } from '@/lib/hooks/query/posts';
import { spacing } from '@/theme';
import { FeedItem } from '../components/FeedItem';

function openEditor(): void {
  router.push('/workboard/new');
}

export function WorkboardScreen(): ReactNode {
  const { t } = useTranslation();
  const posts = usePosts();
  const action = { icon: 'add', label: t('workboard.new'), onPress: openEditor } as const;
  return (
    <Screen
      width="readableList"
      header={
        <Header title={t('destinations.workboard')} leading="menu" actions={<IconButton {...action} />} />
      }
      hasTabBar
    >
      <QueryState
        query={posts}
        empty={{
          icon: 'newspaper-outline',
          title: t('workboard.empty'),
          message: t('workboard.emptyHint'),
          action,
        }}
      >
        {(data) => (
          <FlatList
            data={data}
            renderItem={({ item }) => <FeedItem post={item} />}
            initialNumToRender={5}
            onEndReached={posts.loadMore}
            contentContainerStyle={[readableColumnStyle, styles.list]}
          />
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.md, padding: spacing.md, paddingTop: spacing.xs } });
