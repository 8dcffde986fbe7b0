import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui';
import type { Post } from '@/contract/posts';
import { getPostPath } from '@/lib/post-path';
import { spacing } from '@/theme';
import { PostCard } from './PostCard';

/** Up to 500 characters that end with the body, else at a line break, else at a space, else anywhere. */
const PREVIEW_PATTERN = /^(?:.{0,500}$|.{150,500}\n|.{150,500}\s|.{0,500})/su;

export function FeedItem({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const [preview = ''] = post.body.match(PREVIEW_PATTERN) ?? [];
  const commentsLabel =
    post.commentCount > 0
      ? t('workboard.commentCount', { count: post.commentCount })
      : t('workboard.comment');

  function openPost(): void {
    router.push(getPostPath(post.id));
  }

  const footer = (
    <View style={styles.footer}>
      <Button variant="text" icon="chatbubble-outline" label={commentsLabel} onPress={openPost} />
      {preview !== post.body && <Button variant="text" label={t('workboard.readMore')} onPress={openPost} />}
    </View>
  );
  return <PostCard post={post} body={preview} footer={footer} onOpen={openPost} />;
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: -spacing.sm,
    marginBottom: -spacing.sm,
  },
});
