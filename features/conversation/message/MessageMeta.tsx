import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text, Touchable } from '@/components/ui';
import type { Message } from '@/contract/messages';
import { usePolledUnreadCount, useRoomState, useSyncedUnreadCount } from '@/lib/hooks/chat';
import { formatTime } from '@/lib/i18n';
import { spacing } from '@/theme';
import { useConversationActions } from '../conversation-context';
import { rowStyles } from './row-styles';

interface MessageMetaProps {
  message: Message;
  isOwn: boolean;
}

/** Memoised, because in a large room each new message repeats the count query of up to 20 rows. */
const MessageMetaContent = memo(function MessageMetaContent({
  message,
  isOwn,
  unreadCount,
}: MessageMetaProps & { unreadCount: number }): ReactNode {
  const { t } = useTranslation();
  const { openOverlay } = useConversationActions();
  const time = formatTime(message.createdAt);
  const timeText = (
    <Text color="mutedText" style={[rowStyles.metaText, styles.time]}>
      {time}
    </Text>
  );

  if (unreadCount === 0 || message.deletedAt) return timeText;
  return (
    <Touchable
      aria-label={`${t('conversation.unreadBy', { count: unreadCount })}, ${time}`}
      hitSlop={spacing.sm}
      onPress={() => openOverlay({ type: 'unreadMembers', messageId: message.id })}
      style={[styles.button, isOwn && rowStyles.alignEnd]}
    >
      <Text color="unreadCount" weight="bold" style={rowStyles.metaText}>
        {unreadCount}
      </Text>
      {timeText}
    </Touchable>
  );
});

function PolledMessageMeta(props: MessageMetaProps): ReactNode {
  return <MessageMetaContent {...props} unreadCount={usePolledUnreadCount(props.message)} />;
}

function SyncedMessageMeta(props: MessageMetaProps): ReactNode {
  return <MessageMetaContent {...props} unreadCount={useSyncedUnreadCount(props.message)} />;
}

/** The time beside a message and, above it, how many members have not read it. A receipt re-renders only this. */
export function MessageMeta(props: MessageMetaProps): ReactNode {
  const isLargeRoom = useRoomState(props.message.roomId, ({ room }) => room.isLarge);
  return isLargeRoom ? <PolledMessageMeta {...props} /> : <SyncedMessageMeta {...props} />;
}

const styles = StyleSheet.create({ time: { flexShrink: 0 }, button: { borderRadius: spacing.xs } });
