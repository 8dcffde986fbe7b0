import { useInfiniteQuery, useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { countUnreadAlerts, listAlerts, markAlertsRead } from '@/api/integrations/integrations.api';
import type { AlertItem } from '@/contract/integrations';
import { patchEvents } from '@/contract/sync';
import { useChatServices } from '@/lib/hooks/chat';
import { createPagedList, type PagedList } from '../paged-list';
import { useLiveRefetch } from '../useLiveRefetch';
import { integrationKeys } from './keys';

function useRefetchOnAlert(refetch: () => unknown): void {
  const { socket } = useChatServices();
  useLiveRefetch(refetch, (scheduleRefetch) =>
    socket.subscribeToEvent(patchEvents.messageNew, ({ messages }) => {
      if (messages.some(({ kind }) => kind === 'integration')) scheduleRefetch();
    }),
  );
}

/** The alerts of the member's rooms, newest first. */
export function useAlerts(): PagedList<AlertItem> {
  const query = useInfiniteQuery({
    queryKey: integrationKeys.feed,
    queryFn: ({ pageParam }) => listAlerts(pageParam),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
  useRefetchOnAlert(query.refetch);
  return createPagedList(query);
}

export function useUnreadAlertCount(): number {
  const { data = 0, refetch } = useQuery({
    queryKey: integrationKeys.unreadCount,
    queryFn: countUnreadAlerts,
  });
  useRefetchOnAlert(refetch);
  return data;
}

/** A failure shows no toast: the alerts stay unread until the feed's next load. */
export function useMarkAlertsRead(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: markAlertsRead, meta: { isErrorHandled: true } });
}
