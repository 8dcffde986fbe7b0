import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/theme';
import { Icon, type IconName } from './Icon';
import { getToneColors, type Tone } from './tone';

export interface IconTileProps {
  icon: IconName;
  size?: number;
  tone?: Tone;
}

export function IconTile({ icon, size = 38, tone = 'accent' }: IconTileProps): ReactNode {
  const { backgroundColor, textColor } = getToneColors(tone, useTheme().colors);
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.47)} color={textColor} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
