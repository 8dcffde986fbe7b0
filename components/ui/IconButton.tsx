import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, sizes, useTheme, type ColorName } from '@/theme';
import { getTooltipProps } from './desktop-props';
import { Icon, type IconName } from './Icon';
import { getPanelStyle, Sheen } from './Panel';
import { Touchable, type TouchableProps } from './Touchable';

type IconButtonVariant = 'panel' | 'plain' | 'primary' | 'danger';

const VARIANTS: Record<IconButtonVariant, { icon: ColorName; fill?: ColorName }> = {
  panel: { icon: 'text' },
  plain: { icon: 'mutedText' },
  primary: { icon: 'onAccent', fill: 'accent' },
  danger: { icon: 'onAccent', fill: 'danger' },
};

export interface IconButtonProps extends Omit<TouchableProps, 'children' | 'isFilled'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  variant?: IconButtonVariant;
  color?: ColorName;
  size?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'panel',
  color,
  size = sizes.touchTarget,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const { icon: iconColor, fill } = VARIANTS[variant];
  return (
    <Touchable
      {...getTooltipProps(label)}
      {...props}
      aria-label={label}
      isFilled={fill !== undefined}
      hitSlop={Math.max(0, (sizes.touchTarget - size) / 2)}
      style={[
        styles.button,
        { width: size, height: size },
        variant === 'panel' && getPanelStyle(colors),
        fill && { backgroundColor: colors[fill] },
        style,
      ]}
    >
      {variant === 'panel' && <Sheen radius={radii.pill} />}
      <Icon name={icon} size={Math.max(18, Math.round(size * 0.48))} color={color ?? iconColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
