import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui';
import { useTypingMemberIds } from '@/lib/hooks/chat';
import { useDisplayName } from '@/lib/hooks/query/members';
import type { TimelineRef } from '@/services/sync';
import { spacing } from '@/theme';

/** Keeps its height while nobody types, so the list does not move. */
export function TypingIndicator({ roomId, parentId }: TimelineRef): ReactNode {
  const { t } = useTranslation();
  const memberIds = useTypingMemberIds(roomId, parentId);
  const name = useDisplayName(memberIds[0]);
  const secondName = useDisplayName(memberIds[1]);
  return (
    <Text variant="caption" color="mutedText" numberOfLines={1} style={styles.text}>
      {memberIds.length === 1 && t('conversation.oneTyping', { name })}
      {memberIds.length === 2 && t('conversation.twoTyping', { name, secondName })}
      {memberIds.length > 2 && t('conversation.severalTyping')}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: 20, paddingHorizontal: spacing.sm, paddingVertical: 2 },
});
