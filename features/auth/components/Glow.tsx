import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, radii, useTheme } from '@/theme';

/** The soft light behind the sign-in card. */
export function Glow(): ReactNode {
  const { colors } = useTheme();
  const color = applyOpacity(colors.accent, 0.18);
  return <View style={[styles.glow, { backgroundColor: color, boxShadow: `0 0 140px 110px ${color}` }]} />;
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', inset: 48, borderRadius: radii.pill, pointerEvents: 'none' },
});
