import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { Text, Touchable } from '@/components/ui';
import type { Message, Reaction } from '@/contract/messages';
import { useCurrentMember } from '@/lib/hooks/query/members';
import { radii, spacing, useTheme } from '@/theme';
import { useConversationActions } from '../conversation-context';

const PULSE_SCALE = 1.18;
const PULSE_TIMING = { duration: 110 };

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
  const previousCount = useRef(count);
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (count === previousCount.current) return;
    previousCount.current = count;
    scale.set(withSequence(withTiming(PULSE_SCALE, PULSE_TIMING), withTiming(1, PULSE_TIMING)));
  }, [count, scale]);

  return (
    <Animated.View style={pulseStyle}>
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
    </Animated.View>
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
