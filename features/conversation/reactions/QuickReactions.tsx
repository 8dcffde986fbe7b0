import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui';
import type { Message } from '@/contract/messages';
import { useCurrentMember } from '@/lib/hooks/query/members';
import { spacing, useTheme } from '@/theme';
import { EmojiButton } from './EmojiButton';
import { hasReacted } from './has-reacted';

const QUICK_EMOJIS = ['👍', '❤️', '😂', '🎉', '🙏', '✅'];

interface QuickReactionsProps {
  message: Message;
  onSelect: (emoji: string) => void;
  onOpenPicker: () => void;
}

export function QuickReactions({ message, onSelect, onOpenPicker }: QuickReactionsProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const memberId = useCurrentMember().id;
  return (
    <View style={[styles.row, { borderColor: colors.divider }]}>
      {QUICK_EMOJIS.map((emoji) => (
        <EmojiButton
          key={emoji}
          emoji={emoji}
          label={emoji}
          isSelected={hasReacted(message, emoji, memberId)}
          onPress={() => onSelect(emoji)}
        />
      ))}
      <IconButton
        icon="add-circle-outline"
        label={t('conversation.addReaction')}
        variant="plain"
        onPress={onOpenPicker}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginBottom: spacing.xs,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
  },
});
