import { useIsFocused, useRoute } from '@react-navigation/native';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { isEqual } from '@/tree-shaken/es-toolkit';
import type { PushParams } from './useParamsHistory';

/** Outlives the screen, which the stack unmounts while its route is deep in the history. */
const entryByRouteKey = new Map<string, { state: unknown; paramNames: string[] }>();

/**
 * Returns a `router.setParams` that adds a browser history entry, so that Back and Forward undo and redo it.
 * The router adds an entry only for a new screen, which would lose the scroll position of this one.
 */
export function useParamsHistory(): PushParams {
  const routeKey = useRoute().key;
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return undefined;

    function restoreParams(event: PopStateEvent): void {
      const entry = entryByRouteKey.get(routeKey);
      if (!entry || !isEqual(event.state, entry.state)) return;
      // The router would treat the entry as a new link and reset every screen.
      event.stopImmediatePropagation();
      const query = new URLSearchParams(window.location.search);
      router.setParams(
        Object.fromEntries(entry.paramNames.map((name) => [name, query.get(name) ?? undefined])),
      );
    }

    window.addEventListener('popstate', restoreParams, { capture: true });
    return () => window.removeEventListener('popstate', restoreParams, { capture: true });
  }, [routeKey, isFocused]);

  return (params) => {
    entryByRouteKey.set(routeKey, { state: window.history.state, paramNames: Object.keys(params) });
    window.history.pushState(window.history.state, '');
    router.setParams(params);
  };
}
