import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getPolicy, getToday, getWeek } from '@/api/attendance/attendance.api';
import { listVacations } from '@/api/attendance/vacations.api';
import type { AttendancePolicy, AttendanceToday, AttendanceWeek } from '@/contract/attendance';
import type { DateRange } from '@/contract/calendar-dates';
import type { Vacation } from '@/contract/vacations';
import { useMemberPresence } from '@/lib/hooks/chat/presence-hooks';
import { invalidateQueries, queryClient } from '@/lib/query';
import { attendanceKeys } from './keys';

/** The server's clock counts a shift in progress, so a visible total is refetched rather than counted here. */
const TOTAL_REFETCH_INTERVAL_MS = 60_000;

export function useAttendanceToday(
  memberId: string,
  refetchIntervalMs = TOTAL_REFETCH_INTERVAL_MS,
): UseQueryResult<AttendanceToday> {
  const liveStatus = useMemberPresence(memberId)?.attendanceStatus;

  // Only the member gets a `changed` event. Colleagues receive a change through `presence`.
  useEffect(() => {
    const queryKey = attendanceKeys.getToday(memberId);
    const cachedStatus = queryClient.getQueryData<AttendanceToday>(queryKey)?.status;
    if (liveStatus && cachedStatus && liveStatus !== cachedStatus) void invalidateQueries(queryKey);
  }, [memberId, liveStatus]);

  return useQuery({
    queryKey: attendanceKeys.getToday(memberId),
    queryFn: () => getToday(memberId),
    staleTime: 0,
    refetchInterval: refetchIntervalMs,
    subscribed: useIsFocused(),
  });
}

export function useAttendanceWeek(memberId: string, weekDate: string): UseQueryResult<AttendanceWeek> {
  return useQuery({
    queryKey: attendanceKeys.getWeek(memberId, weekDate),
    queryFn: () => getWeek(memberId, weekDate),
    staleTime: 0,
    refetchInterval: TOTAL_REFETCH_INTERVAL_MS,
    subscribed: useIsFocused(),
  });
}

export function useVacations(memberId: string, range: DateRange): UseQueryResult<Vacation[]> {
  return useQuery({
    queryKey: attendanceKeys.getVacations(memberId, range),
    queryFn: () => listVacations(memberId, range),
    placeholderData: keepPreviousData,
  });
}

export function useAttendancePolicy(): UseQueryResult<AttendancePolicy> {
  return useQuery({ queryKey: attendanceKeys.policy, queryFn: getPolicy });
}
