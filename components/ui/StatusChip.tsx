import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { getToneColors, type Tone } from './tone';

export interface StatusChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function StatusChip({ label, tone = 'neutral', icon }: StatusChipProps): ReactNode {
  const { textColor, ...surfaceStyle } = getToneColors(tone, useTheme().colors);
  return (
    <View style={[styles.chip, surfaceStyle]}>
      {icon && <Icon name={icon} size={13} color={textColor} />}
      <Text variant="caption" weight="semibold" color={textColor} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
