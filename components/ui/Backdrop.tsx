import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/theme';

interface BackdropProps {
  onPress: () => void;
  isTransparent?: boolean;
}

/** The area around an overlay. It uses the responder system because a `Pressable` would take keyboard focus. */
export function Backdrop({ onPress, isTransparent = false }: BackdropProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={(event) => {
        // A touch browser would otherwise click the element below the closed overlay.
        event.preventDefault();
        onPress();
      }}
      style={[StyleSheet.absoluteFill, !isTransparent && { backgroundColor: colors.backdrop }]}
    />
  );
}
