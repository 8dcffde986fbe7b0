import { stringify } from 'csv-stringify/sync';
import { eq } from 'drizzle-orm';
import { keyBy, round } from 'es-toolkit';
import { getTeamExportFileName } from '@/contract/attendance';
import { getLimitLevel } from '@/contract/attendance-hours';
import type { Actor, ServerContext } from '../../context';
import { departments, members } from '../members/members.tables';
import { isInTeamOf } from './attendance-access.service';
import { buildTeamReport } from './team.service';

const MEMBER_COLUMNS = ['name', 'email', 'department', 'time_zone'];
const TOTAL_COLUMNS = ['total_hours', 'total_minutes', 'weekly_limit', 'vacation_days', 'missing_clock_outs'];

/** Excel reads UTF-8 only after a byte-order mark, and evaluates a cell that starts with `=`, `+`, `-` or `@`. */
const SPREADSHEET_OPTIONS = {
  bom: true,
  escape_formulas: true,
  quoted_string: true,
  record_delimiter: 'windows',
};

function convertToHours(minutes: number): number {
  return round(minutes / 60, 2);
}

/** Returns one row per member of the actor's team, with the decimal hours of each date. */
export async function exportTeamWeek(
  context: ServerContext,
  actor: Actor,
  requestedDate: string | undefined,
): Promise<{ fileName: string; csv: string }> {
  const { range, dates, policy, rows } = await buildTeamReport(context, actor, requestedDate);
  const rowByMemberId = keyBy(rows, (row) => row.memberId);
  const teamMembers = await context.db
    .select({ id: members.id, name: members.name, email: members.email, department: departments.name })
    .from(members)
    .leftJoin(departments, eq(departments.id, members.departmentId))
    .where(isInTeamOf(actor))
    .orderBy(members.name, members.email);

  const csvRows: (string | number | null)[][] = [[...MEMBER_COLUMNS, ...dates, ...TOTAL_COLUMNS]];
  for (const { id, name, email, department } of teamMembers) {
    const row = rowByMemberId[id];
    if (!row) continue;
    csvRows.push([
      name,
      email,
      department,
      row.timeZone,
      ...row.dailyMinutes.map(convertToHours),
      convertToHours(row.workedMinutes),
      row.workedMinutes,
      getLimitLevel(row.workedMinutes, policy),
      row.vacationDays,
      row.missingClockOutCount,
    ]);
  }
  return { fileName: getTeamExportFileName(range.startDate), csv: stringify(csvRows, SPREADSHEET_OPTIONS) };
}
