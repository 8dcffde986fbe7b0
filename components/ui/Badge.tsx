import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '@/theme';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

export interface BadgeProps {
  /** Nothing renders for 0. */
  count: number;
  /** The accessible name, such as "3 unread messages". */
  label?: string;
  isMuted?: boolean;
}

export function Badge({ count, label, isMuted = false }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  if (count <= 0) return null;
  return (
    <View
      role={label ? 'img' : undefined}
      aria-label={label}
      style={[styles.badge, { backgroundColor: isMuted ? colors.edge : colors.accent }]}
    >
      <Text variant="caption" weight="bold" color={isMuted ? 'text' : 'onAccent'}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 22,
    minHeight: 22,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
