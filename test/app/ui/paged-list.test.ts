import { InfiniteQueryObserver, QueryClient } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import { createPagedList } from '@/lib/hooks/query/paged-list';

test('loading more during a refetch keeps the refetched page and adds the next', async () => {
  let version = 'old';
  const observer = new InfiniteQueryObserver(new QueryClient(), {
    queryKey: ['items'],
    queryFn: async ({ pageParam }) => `${version} ${pageParam}`,
    initialPageParam: 1,
    getNextPageParam: (_page, pages) => pages.length + 1,
    select: ({ pages }) => pages,
  });
  await observer.refetch();
  version = 'new';

  void observer.refetch();
  observer.updateResult();
  await createPagedList(observer.getCurrentResult()).loadMore();

  expect(observer.getCurrentResult().data).toEqual(['new 1', 'new 2']);
});
