import { and, between, eq, exists, inArray, or, type SQL } from 'drizzle-orm';
import { chunk, sum, sumBy } from 'es-toolkit';
import type { AttendancePolicy, TeamMemberWeek, TeamWeek } from '@/contract/attendance';
import { calculateWorkedMinutes, isClockOutMissing } from '@/contract/attendance-hours';
import { listRecordsOnDate, listVacationHalves, type Timesheet } from '@/contract/attendance-status';
import { type DateRange, getWeekRange, listDates } from '@/contract/calendar-dates';
import { getLocalDate } from '@/contract/zoned-time';
import type { Actor, ServerContext } from '../../context';
import type { Executor } from '../../db/database';
import { ApiError } from '../../errors/api-error';
import { members } from '../members/members.tables';
import { getWorkspace } from '../workspaces/workspaces.service';
import { canViewTeam, isInTeamOf } from './attendance-access.service';
import { attendanceRecords } from './attendance.tables';
import { getLiveStatuses } from './live-status.service';
import { getPolicy } from './policy.service';
import { loadTimesheets } from './timesheets.service';

/** Bounds how long a large team's report blocks the event loop at a time. */
const REPORT_BATCH_SIZE = 500;

export type TeamReportRow = Omit<TeamMemberWeek, 'status'> & {
  timeZone: string;
  dailyMinutes: number[];
  vacationDays: number;
};
export type TeamReport = {
  range: DateRange;
  dates: string[];
  policy: AttendancePolicy;
  rows: TeamReportRow[];
};

/** A condition on `members`. An invited or deactivated member appears only in weeks with records. */
function isReportedIn(executor: Executor, { startDate, endDate }: DateRange): SQL | undefined {
  const recordsInRange = executor
    .select({ id: attendanceRecords.id })
    .from(attendanceRecords)
    .where(
      and(eq(attendanceRecords.memberId, members.id), between(attendanceRecords.date, startDate, endDate)),
    );
  return or(eq(members.status, 'active'), exists(recordsInRange));
}

function buildReportRow(
  timesheet: Timesheet,
  dates: string[],
  policy: AttendancePolicy,
  now: Date,
): TeamReportRow {
  const dailyMinutes = dates.map((date) =>
    calculateWorkedMinutes(listRecordsOnDate(timesheet, date), policy, now),
  );
  return {
    memberId: timesheet.memberId,
    timeZone: timesheet.timeZone,
    dailyMinutes,
    workedMinutes: sum(dailyMinutes),
    vacationDays: sumBy(dates, (date) => listVacationHalves(timesheet, date).length / 2),
    missingClockOutCount: timesheet.records.filter((record) => isClockOutMissing(record, now)).length,
  };
}

/** Reports the week of `requestedDate`, which defaults to today in the workspace's time zone. */
export async function buildTeamReport(
  { db, clock }: ServerContext,
  actor: Actor,
  requestedDate: string | undefined,
): Promise<TeamReport> {
  if (!(await canViewTeam(db, actor))) {
    throw new ApiError('forbidden', 'The team view requires an admin or a department head.');
  }
  const now = clock.now();
  const { timeZone } = await getWorkspace(db, actor.workspaceId);
  const range = getWeekRange(requestedDate ?? getLocalDate(now, timeZone));
  const dates = listDates(range.startDate, range.endDate);
  const policy = await getPolicy(db, actor.workspaceId);
  const teamMembers = await db
    .select({ id: members.id })
    .from(members)
    .where(and(isInTeamOf(actor), isReportedIn(db, range)));
  const memberIds = teamMembers.map(({ id }) => id);

  const rows: TeamReportRow[] = [];
  for (const batchIds of chunk(memberIds, REPORT_BATCH_SIZE)) {
    const timesheets = await loadTimesheets(db, inArray(members.id, batchIds), range);
    rows.push(...timesheets.map((timesheet) => buildReportRow(timesheet, dates, policy, now)));
  }
  return { range, dates, policy, rows };
}

export async function getTeamWeek(
  context: ServerContext,
  actor: Actor,
  requestedDate: string | undefined,
): Promise<TeamWeek> {
  const { policy, rows } = await buildTeamReport(context, actor, requestedDate);
  const statusByMemberId = await getLiveStatuses(context.db, actor.workspaceId);
  const teamMembers = rows.map(({ memberId, workedMinutes, missingClockOutCount }) => ({
    memberId,
    status: statusByMemberId[memberId] ?? 'off',
    workedMinutes,
    missingClockOutCount,
  }));
  return { policy, members: teamMembers };
}
