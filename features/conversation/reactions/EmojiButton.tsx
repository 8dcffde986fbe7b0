import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Text, Touchable } from '@/components/ui';
import { radii, sizes, useTheme } from '@/theme';

interface EmojiButtonProps {
  emoji: string;
  label: string;
  isSelected?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function EmojiButton({ emoji, label, isSelected, onPress, style }: EmojiButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={[styles.button, isSelected && { backgroundColor: colors.selection }, style]}
    >
      <Text allowFontScaling={false} style={styles.emoji}>
        {emoji}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  emoji: { fontSize: 24, lineHeight: 32 },
});
