import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, sizes, useTheme } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CHIP_HEIGHT = 34;
const HIT_SLOP = (sizes.touchTarget - CHIP_HEIGHT) / 2;

export interface FilterChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** `checkbox` where several chips can be selected. */
  role?: 'radio' | 'checkbox';
}

export function FilterChip({ label, isSelected, onPress, role = 'checkbox' }: FilterChipProps): ReactNode {
  const { colors } = useTheme();
  const surfaceStyle = isSelected
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { borderColor: colors.divider };
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      isFilled={isSelected}
      hitSlop={{ top: HIT_SLOP, bottom: HIT_SLOP }}
      onPress={onPress}
      style={[styles.chip, surfaceStyle]}
    >
      <Text variant="small" color={isSelected ? 'onAccent' : 'mutedText'}>
        {label}
      </Text>
    </Touchable>
  );
}

export interface FilterChipsProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** A single choice among a few options. The chips wrap when their labels are long. */
export function FilterChips<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: FilterChipsProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option) => (
        <FilterChip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingVertical: HIT_SLOP },
  chip: {
    minHeight: CHIP_HEIGHT,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 12,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});
