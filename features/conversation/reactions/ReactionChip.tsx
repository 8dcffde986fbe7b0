import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Pulse } from '@/components/gestures';
import { Text, Touchable } from '@/components/ui';
import { getTooltipProps } from '@/components/ui/desktop-props';
import type { Message, Reaction } from '@/contract/messages';
import { formatMemberNames } from '@/lib/chat/member-names';
import { useCurrentMember, useDirectoryValue } from '@/lib/hooks/query/members';
import { radii, spacing, useTheme } from '@/theme';
import { useConversationActions } from '../conversation-context';

const MAX_TOOLTIP_NAME_COUNT = 10;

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
  const names = useDirectoryValue((membersById) =>
    formatMemberNames(memberIds.slice(0, MAX_TOOLTIP_NAME_COUNT), count, membersById),
  );

  return (
    <Pulse value={count}>
      <Touchable
        {...getTooltipProps(names)}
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
