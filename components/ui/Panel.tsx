import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { radii, spacing, useTheme, type ThemeColors } from '@/theme';

const SHEEN_COLORS = [
  'rgba(255, 255, 255, 0.12)',
  'rgba(255, 255, 255, 0.03)',
  'rgba(255, 255, 255, 0)',
] as const;
const SHEEN_LOCATIONS = [0, 0.4, 1] as const;

export interface PanelProps extends ViewProps {
  radius?: number;
  /** Use `spacing.xs` around list rows, which have their own padding. */
  padding?: number;
}

export function getPanelStyle(colors: ThemeColors): ViewStyle {
  return {
    backgroundColor: colors.panel,
    borderColor: colors.edge,
    borderWidth: 1,
    boxShadow: `0 4px 14px ${colors.shadow}`,
  };
}

/** The highlight that makes a dark panel look frosted. It fills its parent. */
export function Sheen({ radius }: { radius: number }): ReactNode {
  const { isDark } = useTheme();
  if (!isDark) return null;
  return (
    <LinearGradient
      colors={SHEEN_COLORS}
      locations={SHEEN_LOCATIONS}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.sheen, { borderRadius: radius }]}
    />
  );
}

export function Panel({
  radius = radii.card,
  padding = spacing.lg,
  style,
  children,
  ...props
}: PanelProps): ReactNode {
  const { colors } = useTheme();
  // Unflattened, the inline `padding` would override a style sheet's `paddingLeft` on the web.
  const panelStyle = StyleSheet.flatten([getPanelStyle(colors), { borderRadius: radius, padding }, style]);
  return (
    <View {...props} style={panelStyle}>
      <Sheen radius={radius - 1} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ sheen: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' } });
