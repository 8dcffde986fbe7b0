import type { UseInfiniteQueryResult } from '@tanstack/react-query';

/** Fits `QueryState`. Call `loadMore` when the list reaches its end. */
export type PagedList<Item> = {
  data: Item[] | undefined;
  error: Error | null;
  refetch: () => unknown;
  hasMore: boolean;
  loadMore: () => void;
};

export function createPagedList<Item>(query: UseInfiniteQueryResult<Item[]>): PagedList<Item> {
  const { data, error, refetch, hasNextPage, isFetchingNextPage, fetchNextPage } = query;

  async function loadMore(): Promise<void> {
    if (!hasNextPage || isFetchingNextPage) return;
    // Joins a refetch in progress. Cancelling it would leave the loaded pages stale.
    if (query.isRefetching) await refetch({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  }

  return { data, error, refetch, hasMore: hasNextPage, loadMore };
}
