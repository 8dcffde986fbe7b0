import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '@/theme';
import { ListRow, type ListRowProps } from './ListRow';

export interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'disabled' | 'style'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so it has one accessible name and a large target. */
export function SwitchRow({ value, onChange, ...props }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  const track = (
    <View
      style={[
        styles.track,
        value && styles.trackOn,
        { backgroundColor: value ? colors.accent : colors.edge },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: colors.onAccent }]} />
    </View>
  );
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={track}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 46, padding: 3, borderRadius: radii.pill },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.35)' },
});
