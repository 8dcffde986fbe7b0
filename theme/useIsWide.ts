import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { sizes } from './metrics';

function subscribeToResize(listener: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Whether the window has the PC layout. Re-renders only when the width crosses `minWidth`. */
export function useIsWide(minWidth: number = sizes.wideBreakpoint): boolean {
  return useSyncExternalStore(subscribeToResize, () => Dimensions.get('window').width >= minWidth);
}
