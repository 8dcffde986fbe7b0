import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MessageText } from '@/components/message-text/MessageText';
import { Button, confirmAction, IconButton, Panel, QueryState, SectionTitle } from '@/components/ui';
import type { Post, PostComment } from '@/contract/posts';
import { useCurrentMember } from '@/lib/hooks/query/members';
import { useComments, useDeleteComment } from '@/lib/hooks/query/posts';
import { radii, spacing } from '@/theme';
import { Byline } from './Byline';

function CommentRow({ comment }: { comment: PostComment }): ReactNode {
  const { t } = useTranslation();
  const member = useCurrentMember();
  const deletion = useDeleteComment();

  async function handleDelete(): Promise<void> {
    const options = {
      title: t('workboard.deleteCommentTitle'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    };
    if (await confirmAction(options)) deletion.mutate(comment);
  }

  return (
    <Panel radius={radii.bubble} padding={spacing.md} style={styles.comment}>
      <Byline authorId={comment.authorId} createdAt={comment.createdAt}>
        {(member.id === comment.authorId || member.role === 'admin') && (
          <IconButton
            icon="trash-outline"
            variant="plain"
            label={t('workboard.deleteComment')}
            onPress={handleDelete}
          />
        )}
      </Byline>
      <MessageText body={comment.body} isOwn={false} isSelectable />
    </Panel>
  );
}

export function CommentList({ post: { id, commentCount } }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const comments = useComments(id);
  return (
    <>
      <SectionTitle>
        {commentCount > 0 ? t('workboard.commentCount', { count: commentCount }) : t('workboard.noComments')}
      </SectionTitle>
      <QueryState query={comments}>
        {(data) => (
          <>
            {comments.hasMore && (
              <Button variant="text" label={t('workboard.earlierComments')} onPress={comments.loadMore} />
            )}
            {data.map((comment) => (
              <CommentRow key={comment.id} comment={comment} />
            ))}
          </>
        )}
      </QueryState>
    </>
  );
}

const styles = StyleSheet.create({ comment: { gap: spacing.sm } });
