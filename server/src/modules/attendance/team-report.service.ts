import { and, eq, gt, or, type SQL } from 'drizzle-orm';
import { chunk, keyBy, sum, sumBy } from 'es-toolkit';
import type { AttendancePolicy, TeamMemberWeek } from '@/contract/attendance';
import { calculateWorkedMinutes, isClockOutMissing } from '@/contract/attendance-hours';
import { listRecordsOnDate, listVacationHalves, type Timesheet } from '@/contract/attendance-status';
import { type DateRange, getWeekRange, listDates } from '@/contract/calendar-dates';
import { getLocalDate } from '@/contract/zoned-time';
import type { Actor, ServerContext } from '../../context';
import { matchIds } from '../../db/arrays';
import type { Database } from '../../db/database';
import { ApiError } from '../../errors/api-error';
import { members } from '../members/members.tables';
import { findMemberIds } from '../search/groups/directory-search';
import { getWorkspace } from '../workspaces/workspaces.service';
import { canViewTeam, isInTeamOf } from './attendance-access.service';
import { attendanceRecords } from './attendance.tables';
import { getPolicy } from './policy.service';
import { loadTimesheets, matchRecordDates } from './timesheets.service';

/** Bounds how long a large team's report blocks the event loop at a time. */
export const REPORT_BATCH_SIZE = 200;

/** One week of the members whose attendance an actor may read. */
export type TeamScope = {
  db: Database;
  workspaceId: string;
  /** A condition on `members`. */
  isTeamMember: SQL | undefined;
  range: DateRange;
  dates: string[];
  policy: AttendancePolicy;
  now: Date;
};

export type TeamReportRow = Omit<TeamMemberWeek, 'status'> & { timeZone: string; vacationDays: number };

/** A condition on `members`. An invited or deactivated member appears only in weeks with records. */
function isReportedIn(db: Database, range: DateRange): SQL | undefined {
  // With `exists`, the planner reads the records of all members to answer for the few who are not active.
  const recordCount = db.$count(
    attendanceRecords,
    and(eq(attendanceRecords.memberId, members.id), matchRecordDates(range)),
  );
  return or(eq(members.status, 'active'), gt(recordCount, 0));
}

/** `week` defaults to today in the workspace's time zone. `q` narrows the team as a member search does. */
export async function prepareTeamScope(
  context: ServerContext,
  actor: Actor,
  { week, q: searchText }: { week?: string; q?: string },
): Promise<TeamScope> {
  const { db } = context;
  const { workspaceId } = actor;
  if (!(await canViewTeam(db, actor))) {
    throw new ApiError('forbidden', 'The team view requires an admin or a department head.');
  }
  const now = context.clock.now();
  const range = getWeekRange(week ?? getLocalDate(now, (await getWorkspace(db, workspaceId)).timeZone));
  const isTeamMember = and(
    eq(members.workspaceId, workspaceId),
    isInTeamOf(actor),
    isReportedIn(db, range),
    searchText ? matchIds(members.id, await findMemberIds(context, workspaceId, searchText)) : undefined,
  );
  const dates = listDates(range.startDate, range.endDate);
  return { db, workspaceId, isTeamMember, range, dates, policy: await getPolicy(db, workspaceId), now };
}

function buildReportRow({ dates, policy, now }: TeamScope, timesheet: Timesheet): TeamReportRow {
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

/** Adds the week's totals to each of `teamMembers`, and keeps their order. */
export async function addWeekTotals<Item extends { memberId: string }>(
  scope: TeamScope,
  teamMembers: Item[],
): Promise<(Item & TeamReportRow)[]> {
  const rows: (Item & TeamReportRow)[] = [];
  for (const batch of chunk(teamMembers, REPORT_BATCH_SIZE)) {
    const memberIds = batch.map(({ memberId }) => memberId);
    const timesheets = await loadTimesheets(scope.db, memberIds, scope.range);
    const timesheetByMemberId = keyBy(timesheets, ({ memberId }) => memberId);
    for (const item of batch) {
      rows.push({ ...item, ...buildReportRow(scope, timesheetByMemberId[item.memberId] as Timesheet) });
    }
  }
  return rows;
}
