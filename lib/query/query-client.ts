import { QueryClient } from '@tanstack/react-query';
import { isTransientError } from '@/api/http/api-error';
import { connectivityStore } from '@/api/http/connectivity-store';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isPersisted?: boolean };
    mutationMeta: {
      /** Suppresses the error toast, for a form that shows the failure itself. */
      isErrorHandled?: boolean;
      /** Suppresses the toast only for an error of this field, which the form shows beside it. */
      handledField?: string;
    };
  }
}

const STALE_TIME_MS = 60_000;
const MAX_RETRY_COUNT = 2;

/** Spread into a query's options to keep its data readable offline and after a restart. */
export const PERSISTED_QUERY = { meta: { isPersisted: true }, gcTime: Infinity } as const;

function shouldRetryQuery(failureCount: number, error: unknown): boolean {
  const { isNetworkAvailable } = connectivityStore.getState();
  return isNetworkAvailable && isTransientError(error) && failureCount < MAX_RETRY_COUNT;
}

/** With `networkMode: 'always'`, a call made offline fails visibly instead of pausing behind a spinner. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: STALE_TIME_MS,
      retry: shouldRetryQuery,
    },
    mutations: { networkMode: 'always' },
  },
});

/** Refetches the queries of a `changed` topic. A query key's first segment is its topic. */
export function invalidateTopic(topic: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [topic] });
}
