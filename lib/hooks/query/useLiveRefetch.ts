import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import useLatestCallback from 'use-latest-callback';
import { combineSubscriptions, type Unsubscribe } from '@/services/socket';
import { throttle } from '@/tree-shaken/es-toolkit';

const REFETCH_THROTTLE_MS = 2000;

/** Calls `refetch` when the screen gains focus, and for the changes that arrive while it has focus. */
export function useLiveRefetch(
  refetch: () => unknown,
  subscribeToChanges: (scheduleRefetch: () => void) => Unsubscribe,
): void {
  const subscribe = useLatestCallback(subscribeToChanges);
  useFocusEffect(
    useCallback(() => {
      const scheduleRefetch = throttle(() => void refetch(), REFETCH_THROTTLE_MS);
      scheduleRefetch();
      return combineSubscriptions(scheduleRefetch.cancel, subscribe(scheduleRefetch));
    }, [subscribe, refetch]),
  );
}
