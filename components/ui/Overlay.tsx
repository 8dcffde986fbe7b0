import { Portal } from '@gorhom/portal';
import { useEffect, useId, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useIsOverlayCovered } from './overlay-stack';

export interface OverlayProps {
  /** The accessible name. */
  label: string;
  /** Called for Android Back, Esc and the screen reader's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * A layer above the whole app; later overlays cover earlier ones.
 * It is a portal because iOS cannot present sibling `Modal`s, and a `Modal` would cover toasts.
 */
export function Overlay({ label, onRequestClose, children }: OverlayProps): ReactNode {
  const id = useId();
  const isCovered = useIsOverlayCovered();
  const requestClose = useLatestCallback(onRequestClose);

  useEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    // Subscribing once keeps the handlers in opening order, and BackHandler calls the last one first.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [requestClose]);

  return (
    <Portal>
      <View
        // The portal host renders all overlays as one array.
        key={id}
        role="dialog"
        aria-modal={!isCovered}
        aria-hidden={isCovered}
        aria-label={label}
        onAccessibilityEscape={onRequestClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  );
}
