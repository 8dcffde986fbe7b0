import type { UseInfiniteQueryResult } from '@tanstack/react-query';

/** Fits `QueryState`. Call `loadMore` when the list reaches its end. */
export type PagedList<Item> = {
  data: Item[] | undefined;
  error: Error | null;
  refetch: () => unknown;
  hasMore: boolean;
  loadMore: () => void;
};

/** Returns the `loadMore` function of `query`. */
export function createPageLoader(query: UseInfiniteQueryResult): () => Promise<void> {
  const { hasNextPage, isFetchingNextPage, isRefetching, refetch, fetchNextPage } = query;
  return async () => {
    if (!hasNextPage || isFetchingNextPage) return;
    // Joins a refetch in progress. Cancelling it would leave the loaded pages stale.
    if (isRefetching) await refetch({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  };
}

export function createPagedList<Item>(query: UseInfiniteQueryResult<Item[]>): PagedList<Item> {
  const { data, error, refetch, hasNextPage } = query;
  return { data, error, refetch, hasMore: hasNextPage, loadMore: createPageLoader(query) };
}
