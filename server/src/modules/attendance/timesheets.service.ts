import { and, between, eq, getTableColumns, gte, lte, type SQL, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import { selectEffectiveRecords } from '@/contract/attendance-hours';
import type { Timesheet } from '@/contract/attendance-status';
import { addDays, type DateRange } from '@/contract/calendar-dates';
import type { Vacation } from '@/contract/vacations';
import { getLocalDate } from '@/contract/zoned-time';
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

/** Returns the vacations that overlap `range`, earliest first. `memberCondition` filters `members`. */
export function listVacations(
  executor: Executor,
  memberCondition: SQL | undefined,
  range: DateRange,
): Promise<Vacation[]> {
  return executor
    .select(getTableColumns(vacations))
    .from(vacations)
    .innerJoin(members, eq(members.id, vacations.memberId))
    .where(
      and(memberCondition, gte(vacations.endDate, range.startDate), lte(vacations.startDate, range.endDate)),
    )
    .orderBy(vacations.startDate, vacations.part);
}

/** Loads `range` for all members that match `memberCondition`, in three queries. */
export async function loadTimesheets(
  executor: Executor,
  memberCondition: SQL | undefined,
  range: DateRange,
): Promise<Timesheet[]> {
  const memberRows = await executor
    .select({ memberId: members.id, timeZone: MEMBER_TIME_ZONE, workHours: members.workHours })
    .from(members)
    .innerJoin(workspaces, eq(workspaces.id, members.workspaceId))
    .where(memberCondition);
  const records = await executor
    .select(getTableColumns(attendanceRecords))
    .from(attendanceRecords)
    .innerJoin(members, eq(members.id, attendanceRecords.memberId))
    .where(and(memberCondition, between(attendanceRecords.date, range.startDate, range.endDate)))
    .orderBy(attendanceRecords.clockIn);
  const vacationRows = await listVacations(executor, memberCondition, range);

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
  return getFirstRow(await loadTimesheets(executor, eq(members.id, memberId), range));
}
