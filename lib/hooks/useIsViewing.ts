import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Whether the app is in the foreground, or its tab is visible. */
export function useIsAppActive(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'active');
}

/** Whether the member can see this screen: it is on top, in a foreground app or a visible tab. */
export function useIsViewing(): boolean {
  const isAppActive = useIsAppActive();
  return useIsFocused() && isAppActive;
}
