import { and, between, eq, gte, lte, type SQL, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import { selectEffectiveRecords } from '@/contract/attendance-hours';
import type { Timesheet } from '@/contract/attendance-status';
import { addDays, type DateRange } from '@/contract/calendar-dates';
import type { Vacation } from '@/contract/vacations';
import { getLocalDate } from '@/contract/zoned-time';
import { matchIds } from '../../db/arrays';
import { type Executor, getFirstRow } from '../../db/database';
import { members } from '../members/members.tables';
import { workspaces } from '../workspaces/workspaces.tables';
import { attendanceRecords, vacations } from './attendance.tables';

/** For a query that joins `members` and `workspaces`. */
export const MEMBER_TIME_ZONE = sql<string>`coalesce(${members.timeZone}, ${workspaces.timeZone})`;

/** Returns a range that holds today, and the start of any shift in progress, in every time zone. */
export function getLiveRange(now: Date): DateRange {
  const utcDate = getLocalDate(now, 'UTC');
  return { startDate: addDays(utcDate, -3), endDate: addDays(utcDate, 1) };
}

export function matchRecordDates({ startDate, endDate }: DateRange): SQL {
  return between(attendanceRecords.date, startDate, endDate);
}

/** Returns the vacations that overlap `range`, earliest first. */
export function listVacations(
  executor: Executor,
  memberIds: string[],
  range: DateRange,
): Promise<Vacation[]> {
  return executor
    .select()
    .from(vacations)
    .where(
      and(
        matchIds(vacations.memberId, memberIds),
        gte(vacations.endDate, range.startDate),
        lte(vacations.startDate, range.endDate),
      ),
    )
    .orderBy(vacations.startDate, vacations.part);
}

/** Loads `range` for each of `memberIds`, in three queries. */
export async function loadTimesheets(
  executor: Executor,
  memberIds: string[],
  range: DateRange,
): Promise<Timesheet[]> {
  const memberRows = await executor
    .select({ memberId: members.id, timeZone: MEMBER_TIME_ZONE, workHours: members.workHours })
    .from(members)
    .innerJoin(workspaces, eq(workspaces.id, members.workspaceId))
    .where(matchIds(members.id, memberIds));
  const records = await executor
    .select()
    .from(attendanceRecords)
    .where(and(matchIds(attendanceRecords.memberId, memberIds), matchRecordDates(range)))
    .orderBy(attendanceRecords.clockIn);
  const vacationRows = await listVacations(executor, memberIds, range);

  const recordsByMemberId = groupBy(records, (record) => record.memberId);
  const vacationsByMemberId = groupBy(vacationRows, (vacation) => vacation.memberId);
  return memberRows.map((member) => ({
    ...member,
    records: selectEffectiveRecords(recordsByMemberId[member.memberId] ?? []),
    vacations: vacationsByMemberId[member.memberId] ?? [],
  }));
}

export async function loadTimesheet(
  executor: Executor,
  memberId: string,
  range: DateRange,
): Promise<Timesheet> {
  return getFirstRow(await loadTimesheets(executor, [memberId], range));
}
