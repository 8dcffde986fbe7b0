import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { StyleSheet, View } from 'react-native';

/** The web `Modal` is a child of `document.body` with a z-index of 9999, above everything in the app's root. */
export function ToastLayer({ children }: { children: ReactNode }): ReactNode {
  return createPortal(<View style={styles.layer}>{children}</View>, document.body);
}

const styles = StyleSheet.create({ layer: { zIndex: 10_000 } });
