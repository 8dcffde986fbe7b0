import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '@/theme';
import { getKeyProps } from './desktop-props';
import { HitArea } from './HitArea';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** Set for a solid accent or danger background, which darkens on hover and press. */
  isFilled?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** The base of every control: a button role with hover, pressed, focus and disabled states. */
export function Touchable({
  isFilled = false,
  role = 'button',
  style,
  children,
  ...props
}: TouchableProps): ReactNode {
  const { colors } = useTheme();
  const borderRadius = StyleSheet.flatten(style)?.borderRadius;
  const hoverColor = isFilled ? colors.filledHover : colors.hover;
  const pressedColor = isFilled ? colors.filledPressed : colors.pressed;

  return (
    <Pressable
      {...getKeyProps(role)}
      {...props}
      role={role}
      style={[{ outlineColor: colors.accentText }, style, props.disabled && styles.disabled]}
    >
      {({ hovered, pressed }) => (
        <>
          {props.hitSlop ? <HitArea hitSlop={props.hitSlop} /> : null}
          {(hovered || pressed) && !props.disabled && (
            <View
              style={[
                styles.stateLayer,
                { borderRadius, backgroundColor: pressed ? pressedColor : hoverColor },
              ]}
            />
          )}
          {children}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  stateLayer: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
  disabled: { opacity: 0.45 },
});
