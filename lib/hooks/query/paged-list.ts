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
  return {
    data,
    error,
    refetch,
    hasMore: hasNextPage,
    loadMore() {
      if (hasNextPage && !isFetchingNextPage) void fetchNextPage();
    },
  };
}
