import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Pulse } from '@/components/gestures';
import { Text, Touchable } from '@/components/ui';
import type { Message, Reaction } from '@/contract/messages';
import { useCurrentMember } from '@/lib/hooks/query/members';
import { radii, spacing, useTheme } from '@/theme';
import { useConversationActions } from '../conversation-context';

export function ReactionChip({
  message,
  reaction: { emoji, memberIds },
}: {
  message: Message;
  reaction: Reaction;
}): ReactNode {
  const { colors } = useTheme();
  const { toggleReaction, openOverlay } = useConversationActions();
  const isSelected = memberIds.includes(useCurrentMember().id);
  const count = memberIds.length;

  return (
    <Pulse value={count}>
      <Touchable
        aria-pressed={isSelected}
        accessibilityState={{ selected: isSelected }}
        hitSlop={{ top: spacing.sm, bottom: spacing.sm }}
        onPress={() => toggleReaction(message, emoji)}
        onLongPress={() => openOverlay({ type: 'reactions', messageId: message.id })}
        style={[
          styles.chip,
          isSelected
            ? { backgroundColor: colors.selection, borderColor: colors.accent }
            : { borderColor: colors.divider },
        ]}
      >
        <Text variant="small">{`${emoji} ${count}`}</Text>
      </Touchable>
    </Pulse>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 28,
    paddingHorizontal: 9,
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});
