import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FileAttachment } from '@/components/files';
import { MarkdownText } from '@/components/markdown';
import { Panel, StatusChip, Text, Touchable } from '@/components/ui';
import type { Post } from '@/contract/posts';
import { spacing } from '@/theme';
import { Byline } from './Byline';
import { PostMenu } from './PostMenu';

export interface PostCardProps {
  post: Post;
  /** Defaults to the whole body. */
  body?: string;
  footer?: ReactNode;
  /** Makes the title a link. */
  onOpen?: () => void;
}

export function PostCard({ post, body = post.body, footer, onOpen }: PostCardProps): ReactNode {
  const { t } = useTranslation();
  const { authorId, title, createdAt, updatedAt, fileIds, files } = post;
  const heading = (
    <Text variant="heading" role="heading" aria-level={2}>
      {title}
    </Text>
  );
  return (
    <Panel role="article" aria-label={title} padding={spacing.lg} style={styles.card}>
      <Byline
        authorId={authorId}
        createdAt={createdAt}
        note={updatedAt > createdAt ? t('workboard.edited') : undefined}
      >
        {post.pinned && <StatusChip label={t('workboard.pinned')} icon="pin" tone="accent" />}
        <PostMenu post={post} />
      </Byline>
      <View style={styles.texts}>
        {onOpen ? (
          <Touchable role="link" hitSlop={spacing.sm} onPress={onOpen} style={styles.link}>
            {heading}
          </Touchable>
        ) : (
          heading
        )}
        <MarkdownText>{body}</MarkdownText>
      </View>
      {fileIds.length > 0 && (
        <View style={styles.attachments}>
          {fileIds.map((fileId) => (
            <FileAttachment
              key={fileId}
              file={files.find(({ id }) => id === fileId) ?? null}
              gallery={files}
            />
          ))}
        </View>
      )}
      {footer}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  texts: { gap: spacing.xs },
  link: { borderRadius: spacing.xs },
  attachments: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: spacing.sm },
});
