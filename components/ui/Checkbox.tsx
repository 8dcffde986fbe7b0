import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, useTheme } from '@/theme';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface CheckedProps {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  disabled?: boolean;
}

function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  const { colors } = useTheme();
  const surfaceStyle = isChecked
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { borderColor: colors.mutedText };
  return (
    <View style={[styles.mark, surfaceStyle]}>
      {isChecked && <Icon name="checkmark" size={16} color="onAccent" />}
    </View>
  );
}

export interface CheckboxProps extends CheckedProps {
  /** The accessible name. For a visible label, use `CheckboxRow`. */
  label: string;
}

export function Checkbox({ label, isChecked, onChange, disabled }: CheckboxProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onChange(!isChecked)}
      style={styles.target}
    >
      <CheckMark isChecked={isChecked} />
    </Touchable>
  );
}

export type CheckboxRowProps = CheckedProps &
  Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading' | 'isTruncated' | 'style'>;

export function CheckboxRow({ isChecked, onChange, ...props }: CheckboxRowProps): ReactNode {
  return (
    <ListRow
      {...props}
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      trailing={<CheckMark isChecked={isChecked} />}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: 7,
  },
});
