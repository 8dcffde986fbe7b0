import { type Query, QueryClient, type QueryKey } from '@tanstack/react-query';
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

async function invalidateAfterFetch({ promise, queryKey }: Query): Promise<void> {
  await Promise.allSettled([promise]);
  await queryClient.invalidateQueries({ queryKey, exact: true });
}

/** Refetches the queries whose keys start with `queryKey`. */
export async function invalidateQueries(queryKey: QueryKey = []): Promise<void> {
  // TanStack Query does not restart a query's first fetch, whose response may predate the change.
  const loadingQueries = queryClient
    .getQueryCache()
    .findAll({ queryKey, fetchStatus: 'fetching', predicate: ({ state }) => state.data === undefined });
  await Promise.all([
    queryClient.invalidateQueries({ queryKey }),
    ...loadingQueries.map(invalidateAfterFetch),
  ]);
}

/** Refetches the queries of a `changed` topic. A query key's first segment is its topic. */
export function invalidateTopic(topic: string): Promise<void> {
  return invalidateQueries([topic]);
}
