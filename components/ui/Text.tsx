import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import {
  FONT_FAMILY,
  fontWeights,
  typography,
  useTheme,
  type ColorName,
  type FontWeightName,
  type TextVariant,
} from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeightName;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      {...props}
      style={[
        styles.base,
        styles[variant],
        { color: colors[color], textAlign: align },
        weight && { fontWeight: fontWeights[weight] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ base: { fontFamily: FONT_FAMILY }, ...typography });
