import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radii, sizes, spacing, useTheme, type ColorName } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'danger' | 'dangerText';

const VARIANTS: Record<ButtonVariant, { label: ColorName; fill?: ColorName; border?: ColorName }> = {
  primary: { label: 'onAccent', fill: 'accent' },
  secondary: { label: 'text', border: 'edge' },
  text: { label: 'accentText' },
  danger: { label: 'onAccent', fill: 'danger' },
  dangerText: { label: 'dangerText' },
};

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'isFilled'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isLoading = false,
  onPress,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { label: labelColor, fill, border } = VARIANTS[variant];
  return (
    <Touchable
      {...props}
      aria-busy={isLoading}
      isFilled={fill !== undefined}
      onPress={isLoading ? undefined : onPress}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {!isLoading && icon && <Icon name={icon} size={18} color={labelColor} />}
      <Text variant="label" color={labelColor} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
