import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '@/theme';

export interface MeterProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. Values outside that range are clamped. */
  ratio: number;
  tone?: 'brand' | 'warning' | 'danger';
  height?: number;
}

export function Meter({ label, ratio, tone = 'brand', height = 8 }: MeterProps): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, ratio)) * 100);
  const fillColors: [string, string] =
    tone === 'brand' ? [colors.brandStart, colors.brandEnd] : [colors[tone], colors[tone]];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { height, backgroundColor: colors.divider }]}
    >
      <LinearGradient
        colors={fillColors}
        start={[0, 0]}
        end={[1, 0]}
        style={[styles.fill, { width: `${percent}%` }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill },
});
