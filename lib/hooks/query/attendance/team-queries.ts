import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getTeamWeek, listMembersNearLimit } from '@/api/attendance/attendance.api';
import type { StatusFilter, TeamMemberWeek, TeamQuery, TeamWeek } from '@/contract/attendance';
import { invalidateQueries } from '@/lib/query';
import { attendanceKeys } from './keys';

function mergePages({ pages }: { pages: TeamWeek[] }): TeamWeek {
  return { ...(pages[0] as TeamWeek), members: pages.flatMap(({ members }) => members) };
}

export function useTeamWeek(
  query: Required<TeamQuery>,
  filter: StatusFilter,
): UseInfiniteQueryResult<TeamWeek> {
  return useInfiniteQuery({
    queryKey: attendanceKeys.getTeam(query, filter),
    queryFn: ({ pageParam: after }) => getTeamWeek({ ...query, filter, after }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: mergePages,
    placeholderData: keepPreviousData,
    staleTime: 0,
    subscribed: useIsFocused(),
  });
}

export function useMembersNearLimit(query: Required<TeamQuery>): UseQueryResult<TeamMemberWeek[]> {
  return useQuery({
    queryKey: attendanceKeys.getTeam(query, 'nearLimit'),
    queryFn: () => listMembersNearLimit(query),
    placeholderData: keepPreviousData,
    staleTime: 0,
    subscribed: useIsFocused(),
  });
}

export function invalidateTeam(): Promise<void> {
  return invalidateQueries(attendanceKeys.team);
}
