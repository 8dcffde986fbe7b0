import { setImmediate } from 'node:timers/promises';
import { QueryObserver } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { invalidateTopic, queryClient } from '@/lib/query';

const queryKey = ['posts', 'feed'];

function createQueryFunction() {
  return vi.fn().mockReturnValueOnce(setImmediate('before the change')).mockResolvedValue('after the change');
}

function observeQuery(queryFn) {
  onTestFinished(new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(noop));
}

afterEach(() => queryClient.clear());

test('a change during a query’s first fetch refetches it', async () => {
  observeQuery(createQueryFunction());
  await invalidateTopic('posts');
  expect(queryClient.getQueryData(queryKey)).toBe('after the change');
});

test('a change during the first fetch of an unobserved query leaves it stale', async () => {
  void queryClient.prefetchQuery({ queryKey, queryFn: createQueryFunction() });
  await invalidateTopic('posts');
  expect(queryClient.getQueryState(queryKey)).toMatchObject({
    data: 'before the change',
    isInvalidated: true,
  });
});

test('a change refetches a loaded query once', async () => {
  const queryFn = createQueryFunction();
  queryClient.setQueryData(queryKey, 'cached');
  observeQuery(queryFn);
  await invalidateTopic('posts');
  expect(queryFn).toHaveBeenCalledOnce();
});
