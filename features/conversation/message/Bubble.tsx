import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '@/theme';

interface BubbleProps {
  isOwn: boolean;
  /** An outline without a fill, for a deleted message. */
  isEmpty?: boolean;
  children: ReactNode;
}

export function Bubble({ isOwn, isEmpty = false, children }: BubbleProps): ReactNode {
  const { colors } = useTheme();
  const fillStyle = isOwn
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.bubble, borderColor: colors.divider };
  return (
    <View
      style={[
        styles.bubble,
        isOwn ? styles.own : styles.other,
        isEmpty ? { borderColor: colors.edge } : fillStyle,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 9,
    borderWidth: 1,
    borderRadius: radii.bubble,
  },
  own: { borderTopRightRadius: 6 },
  other: { borderTopLeftRadius: 6 },
});
