import { useEffect } from 'react';
import type { AttendancePolicy, TeamMemberWeek, TeamQuery } from '@/contract/attendance';
import { presenceEvent } from '@/contract/presence';
import { useChatServices } from '@/lib/hooks/chat/useChatServices';
import { invalidateTeam, useMembersNearLimit, useTeamWeek } from '@/lib/hooks/query/attendance';
import { createPageLoader } from '@/lib/hooks/query/paged-list';
import { combineSubscriptions } from '@/services/socket';
import { noop, throttle } from '@/tree-shaken/es-toolkit';
import type { TeamFilter } from '../team-filters';

const STATUS_REFETCH_INTERVAL_MS = 5000;

export type Team = {
  members: TeamMemberWeek[];
  /** `nearLimit` is absent until its own request returns. */
  countByFilter: Partial<Record<TeamFilter, number>>;
  policy: AttendancePolicy;
  loadMore: () => void;
};

/** The server counts and filters by status, so a status change refetches the team. */
function useRefetchOnStatusChange(): void {
  const { socket } = useChatServices();
  useEffect(() => {
    const scheduleRefetch = throttle(invalidateTeam, STATUS_REFETCH_INTERVAL_MS);
    return combineSubscriptions(
      scheduleRefetch.cancel,
      socket.subscribeToEvent(presenceEvent, ({ updates }) => {
        if (updates.some(({ attendanceStatus }) => attendanceStatus)) scheduleRefetch();
      }),
    );
  }, [socket]);
}

/** Fits `QueryState`. The other filters do not wait for `nearLimit`, which sums the hours of the whole team. */
export function useTeam(
  query: Required<TeamQuery>,
  filter: TeamFilter,
): { data: Team | undefined; error: Error | null; refetch: () => unknown } {
  const pageQuery = useTeamWeek(query, filter === 'nearLimit' ? 'all' : filter);
  const nearLimitQuery = useMembersNearLimit(query);
  useRefetchOnStatusChange();

  const loadMore = filter === 'nearLimit' ? noop : createPageLoader(pageQuery);
  const week = pageQuery.data;
  const members = filter === 'nearLimit' ? nearLimitQuery.data : week?.members;
  const countByFilter = { ...week?.countByFilter, nearLimit: nearLimitQuery.data?.length };
  return {
    data: week && members && { members, countByFilter, policy: week.policy, loadMore },
    error: pageQuery.error ?? nearLimitQuery.error,
    refetch: invalidateTeam,
  };
}
