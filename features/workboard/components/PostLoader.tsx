import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen } from '@/components/layout';
import { EmptyState, QueryState } from '@/components/ui';
import type { Post } from '@/contract/posts';
import { usePost } from '@/lib/hooks/query/posts';

export interface PostLoaderProps {
  title: string;
  children: (post: Post) => ReactNode;
}

/** Renders `children` with the route's post, or else a screen with its loading, error or deleted state. */
export function PostLoader({ title, children }: PostLoaderProps): ReactNode {
  const { t } = useTranslation();
  const { postId } = useLocalSearchParams<{ postId: string }>();
  const query = usePost(postId);
  if (query.data) return children(query.data);
  return (
    <Screen header={<Header title={title} leading="back" backHref="/workboard" />}>
      <QueryState query={query}>
        {() => <EmptyState icon="trash-outline" title={t('workboard.deleted')} />}
      </QueryState>
    </Screen>
  );
}
