import {
  useInfiniteQuery,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getUsage, listUsageFiles, removeFiles } from '@/api/usage/usage.api';
import {
  type Usage,
  USAGE_FILES_PAGE_SIZE,
  USAGE_TOPIC,
  type UsageFile,
  type UsageScope,
} from '@/contract/usage';
import { PERSISTED_QUERY } from '@/lib/query';
import { createPagedList, type PagedList } from '../paged-list';
import { useTopicMutation } from '../useTopicMutation';
import { usageKeys } from './keys';

// An upload sends no `changed` event to the whole workspace, so these queries refetch at each mount.

export function useUsage(): UseQueryResult<Usage> {
  return useQuery({
    queryKey: usageKeys.totals,
    queryFn: () => getUsage(),
    staleTime: 0,
    ...PERSISTED_QUERY,
  });
}

export function useUsageFiles(scope: UsageScope): PagedList<UsageFile> {
  const query = useInfiniteQuery({
    queryKey: usageKeys.getFiles(scope),
    queryFn: ({ pageParam }) => listUsageFiles(scope, pageParam),
    initialPageParam: undefined as UsageFile | undefined,
    getNextPageParam: (page) => page[USAGE_FILES_PAGE_SIZE - 1],
    select: ({ pages }) => pages.flat(),
    staleTime: 0,
  });
  return createPagedList(query);
}

export function useRemoveFiles(): UseMutationResult<number, Error, string[]> {
  return useTopicMutation(USAGE_TOPIC, removeFiles);
}
