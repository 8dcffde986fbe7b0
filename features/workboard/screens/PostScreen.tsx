import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Header, readableColumnStyle, Screen } from '@/components/layout';
import { spacing } from '@/theme';
import { CommentBar } from '../components/CommentBar';
import { CommentList } from '../components/CommentList';
import { PostCard } from '../components/PostCard';
import { PostLoader } from '../components/PostLoader';

export function PostScreen(): ReactNode {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);

  function scrollToNewComment(): void {
    requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
  }

  return (
    <PostLoader title={t('workboard.post')}>
      {(post) => (
        <Screen
          width="readableList"
          header={<Header title={t('workboard.post')} leading="back" backHref="/workboard" />}
          footer={<CommentBar postId={post.id} onCreated={scrollToNewComment} />}
        >
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[readableColumnStyle, styles.content]}
          >
            <PostCard post={post} />
            <CommentList post={post} />
          </ScrollView>
        </Screen>
      )}
    </PostLoader>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
