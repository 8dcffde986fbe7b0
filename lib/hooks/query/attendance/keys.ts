import { ATTENDANCE_TOPIC, type StatusFilter, type TeamQuery } from '@/contract/attendance';
import { type DateRange, getWeekRange } from '@/contract/calendar-dates';

export const attendanceKeys = {
  getToday: (memberId: string) => [ATTENDANCE_TOPIC, 'today', memberId] as const,
  getWeek: (memberId: string, date: string) =>
    [ATTENDANCE_TOPIC, 'week', memberId, getWeekRange(date)] as const,
  getVacations: (memberId: string, range: DateRange) =>
    [ATTENDANCE_TOPIC, 'vacations', memberId, range] as const,
  team: [ATTENDANCE_TOPIC, 'team'] as const,
  getTeam: ({ week, q }: Required<TeamQuery>, filter: StatusFilter | 'nearLimit') =>
    [ATTENDANCE_TOPIC, 'team', getWeekRange(week).startDate, q, filter] as const,
  policy: [ATTENDANCE_TOPIC, 'policy'] as const,
};
