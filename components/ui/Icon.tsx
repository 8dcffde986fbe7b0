import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';
import { useTheme, type ColorName } from '@/theme';
import { Text } from './Text';

/** An Ionicons name, or `hash` for channels, which Ionicons lacks. */
export type IconName = ComponentProps<typeof Ionicons>['name'] | 'hash';

export interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** The accessible name. Without it the icon is decorative. */
  label?: string;
}

export function loadIconFont(): Promise<void> {
  return Ionicons.loadFont();
}

export function Icon({ name, size = 20, color = 'text', label }: IconProps): ReactNode {
  const { colors } = useTheme();
  const accessibilityProps = label
    ? ({ role: 'img', 'aria-label': label } as const)
    : { 'aria-hidden': true };

  if (name === 'hash') {
    const glyphStyle = { width: size, fontSize: size * 0.9, lineHeight: size };
    return (
      <Text
        {...accessibilityProps}
        color={color}
        weight="bold"
        align="center"
        allowFontScaling={false}
        style={glyphStyle}
      >
        #
      </Text>
    );
  }
  return <Ionicons {...accessibilityProps} name={name} size={size} color={colors[color]} />;
}
