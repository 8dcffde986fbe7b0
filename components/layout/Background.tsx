import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { useTheme } from '@/theme';

/** Fills its parent with the app's gradient. */
export function Background({ style, ...props }: ViewProps): ReactNode {
  const { colors } = useTheme();
  return (
    <LinearGradient
      {...props}
      colors={[colors.backgroundTop, colors.backgroundBottom]}
      style={[styles.fill, style]}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
