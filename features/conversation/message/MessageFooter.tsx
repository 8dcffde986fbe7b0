import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable, type IconName } from '@/components/ui';
import type { Message } from '@/contract/messages';
import { useHasNewReplies } from '@/lib/hooks/chat';
import { radii, spacing, useTheme } from '@/theme';
import { useConversationActions } from '../conversation-context';
import { ReactionChip } from '../reactions/ReactionChip';

function ThreadLink({ parent, onPress }: { parent: Message; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasNewReplies = useHasNewReplies(parent);
  return (
    <Touchable hitSlop={spacing.sm} onPress={onPress} style={[styles.tag, styles.threadLink]}>
      <Icon name="chatbubble-outline" size={14} color="accentText" />
      <Text variant="small" weight="semibold" color="accentText">
        {t('conversation.replyCount', { count: parent.replyCount })}
      </Text>
      {hasNewReplies && (
        <View
          role="img"
          aria-label={t('conversation.newReplies')}
          style={[styles.dot, { backgroundColor: colors.warning }]}
        />
      )}
    </Touchable>
  );
}

function Tag({ icon, label }: { icon: IconName; label: string }): ReactNode {
  return (
    <View style={styles.tag}>
      <Icon name={icon} size={12} color="mutedText" />
      <Text variant="caption" color="mutedText">
        {label}
      </Text>
    </View>
  );
}

/** Below a bubble: its reactions, its thread, and whether it was pinned, forwarded or edited. */
export function MessageFooter({ message, isOwn }: { message: Message; isOwn: boolean }): ReactNode {
  const { t } = useTranslation();
  const { openThread } = useConversationActions();
  const tags = [
    message.pinnedAt && <Tag key="pinned" icon="pin" label={t('conversation.pinned')} />,
    message.isForwarded && <Tag key="forwarded" icon="arrow-redo" label={t('conversation.forwarded')} />,
    message.editedAt && <Tag key="edited" icon="pencil" label={t('conversation.edited')} />,
  ];
  const items = [
    ...message.reactions.map((reaction) => (
      <ReactionChip key={reaction.emoji} message={message} reaction={reaction} />
    )),
    openThread && message.replyCount > 0 && (
      <ThreadLink key="thread" parent={message} onPress={() => openThread(message.id)} />
    ),
    ...(message.deletedAt ? [] : tags),
  ].filter(Boolean);

  if (items.length === 0) return null;
  return <View style={[styles.footer, isOwn && styles.ownFooter]}>{items}</View>;
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6, paddingVertical: 1 },
  ownFooter: { justifyContent: 'flex-end' },
  tag: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.xs },
  threadLink: { minHeight: 28, borderRadius: radii.sm },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});
