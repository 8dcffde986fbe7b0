import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { listAuditEntries } from '@/api/audit/audit.api';
import { AUDIT_PAGE_SIZE, type AuditEntry } from '@/contract/audit';
import { auditKeys } from './keys';

/** Another member's action sends no `changed` event here, so each mount refetches. */
export function useAuditEntries(): UseInfiniteQueryResult<AuditEntry[]> {
  return useInfiniteQuery({
    queryKey: auditKeys.list,
    queryFn: ({ pageParam }) => listAuditEntries(pageParam),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: (page) => page[AUDIT_PAGE_SIZE - 1]?.id,
    select: ({ pages }) => pages.flat(),
    staleTime: 0,
  });
}
