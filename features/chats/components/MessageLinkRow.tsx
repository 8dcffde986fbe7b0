import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getAlertAppearance } from '@/components/chat/alert-appearance';
import { MemberAvatar } from '@/components/members';
import { Icon, IconTile, Text, Touchable } from '@/components/ui';
import type { Message } from '@/contract/messages';
import { formatMessagePreview, getMessagePath, getSenderName } from '@/lib/chat';
import { useMembersById } from '@/lib/hooks/query/members';
import { radii, spacing } from '@/theme';
import { ListTimestamp } from './ListTimestamp';

const AVATAR_SIZE = 40;

export interface MessageLinkRowProps {
  message: Message;
  caption?: string;
  isUnread?: boolean;
  onOpen?: () => void;
}

/** A message outside its room. Pressing it opens the room at that message. */
export function MessageLinkRow({
  message,
  caption,
  isUnread = false,
  onOpen,
}: MessageLinkRowProps): ReactNode {
  const { t } = useTranslation();
  const membersById = useMembersById();

  function openMessage(): void {
    onOpen?.();
    router.navigate(getMessagePath(message));
  }

  return (
    <Touchable onPress={openMessage} style={styles.row}>
      {message.senderId ? (
        <MemberAvatar memberId={message.senderId} size={AVATAR_SIZE} />
      ) : (
        <IconTile {...getAlertAppearance(message.alert)} size={AVATAR_SIZE} />
      )}
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Text variant="label" numberOfLines={1} style={styles.sender}>
            {getSenderName(message, membersById)}
          </Text>
          <ListTimestamp instant={message.createdAt} />
          {isUnread && <Icon name="ellipse" size={10} color="accentText" label={t('chats.filters.unread')} />}
        </View>
        {caption !== undefined && (
          <Text variant="caption" color="accentText" numberOfLines={1}>
            {caption}
          </Text>
        )}
        <Text variant="small" color={isUnread ? 'text' : 'mutedText'} numberOfLines={3}>
          {formatMessagePreview(message, membersById)}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.md, borderRadius: radii.bubble },
  texts: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  sender: { flexShrink: 1 },
});
