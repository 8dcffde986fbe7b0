import type { AttendanceToday, AttendanceWeek } from '@/contract/attendance';
import { calculateWorkedMinutes, isClockOutMissing, listShifts } from '@/contract/attendance-hours';
import {
  findCurrentShift,
  getLiveStatus,
  isManagedByApi,
  listRecordsOnDate,
} from '@/contract/attendance-status';
import { summarizeWeek } from '@/contract/attendance-week';
import { addDays, getWeekRange } from '@/contract/calendar-dates';
import { getLocalDate } from '@/contract/zoned-time';
import type { Actor, ServerContext } from '../../context';
import { canViewTeam, getAttendanceMember, getMemberWithHistory } from './attendance-access.service';
import { getPolicy } from './policy.service';
import { loadTimesheet } from './timesheets.service';

const MISSING_CLOCK_OUT_LOOKBACK_DAYS = 31;
const VACATION_LOOKAHEAD_DAYS = 366;
const MAX_UPCOMING_VACATION_COUNT = 5;

export async function getToday(
  context: ServerContext,
  actor: Actor,
  memberId: string,
): Promise<AttendanceToday> {
  const { timeZone, canViewHistory } = await getAttendanceMember(context.db, actor, memberId);
  const now = context.clock.now();
  const date = getLocalDate(now, timeZone);
  const policy = await getPolicy(context.db, actor.workspaceId);
  const timesheet = await loadTimesheet(context.db, memberId, {
    startDate: addDays(date, -MISSING_CLOCK_OUT_LOOKBACK_DAYS),
    endDate: addDays(date, VACATION_LOOKAHEAD_DAYS),
  });
  const currentShift = findCurrentShift(timesheet, now);
  // A night shift remains "today's hours" after midnight, until it ends.
  const records = listRecordsOnDate(timesheet, currentShift?.date ?? date);
  return {
    date,
    timeZone,
    status: getLiveStatus(timesheet, now),
    currentShift: currentShift
      ? { clockIn: currentShift.clockIn, isAway: currentShift.status === 'away' }
      : null,
    shifts: listShifts(records).map(({ clockIn, clockOut }) => ({ clockIn, clockOut })),
    workedMinutes: calculateWorkedMinutes(records, policy, now),
    isManagedByApi: isManagedByApi(timesheet, now),
    vacations: timesheet.vacations
      .filter(({ endDate }) => endDate >= date)
      .slice(0, MAX_UPCOMING_VACATION_COUNT)
      .map((vacation) => ({ ...vacation, kind: canViewHistory ? vacation.kind : null })),
    canViewHistory,
    canViewTeam: await canViewTeam(context.db, actor),
    missingClockOuts: canViewHistory
      ? timesheet.records.filter((record) => isClockOutMissing(record, now))
      : [],
  };
}

export async function getWeek(
  context: ServerContext,
  actor: Actor,
  memberId: string,
  requestedDate: string | undefined,
): Promise<AttendanceWeek> {
  const { timeZone } = await getMemberWithHistory(context.db, actor, memberId);
  const now = context.clock.now();
  const weekDate = requestedDate ?? getLocalDate(now, timeZone);
  const timesheet = await loadTimesheet(context.db, memberId, getWeekRange(weekDate));
  return summarizeWeek(timesheet, weekDate, await getPolicy(context.db, actor.workspaceId), now);
}
