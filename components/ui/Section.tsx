import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '@/theme';
import { Text } from './Text';

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="caption"
      weight="semibold"
      color="mutedText"
      style={styles.title}
    >
      {children}
    </Text>
  );
}

export function Divider(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.divider }]} />;
}

const styles = StyleSheet.create({
  title: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  divider: { height: 1 },
});
