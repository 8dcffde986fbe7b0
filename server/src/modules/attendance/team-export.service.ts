import { stringify } from 'csv-stringify/sync';
import { eq } from 'drizzle-orm';
import { chunk, round } from 'es-toolkit';
import { type AttendancePolicy, getTeamExportFileName } from '@/contract/attendance';
import { getLimitLevel } from '@/contract/attendance-hours';
import { departments, members } from '../members/members.tables';
import { addWeekTotals, REPORT_BATCH_SIZE, type TeamReportRow, type TeamScope } from './team-report.service';

const MEMBER_COLUMNS = ['name', 'email', 'department', 'time_zone'];
const TOTAL_COLUMNS = ['total_hours', 'total_minutes', 'weekly_limit', 'vacation_days', 'missing_clock_outs'];

/** Excel evaluates a cell that starts with `=`, `+`, `-` or `@`. */
const SPREADSHEET_OPTIONS = { escape_formulas: true, quoted_string: true, record_delimiter: 'windows' };

type ExportRow = TeamReportRow & { name: string; email: string; department: string | null };

function convertToHours(minutes: number): number {
  return round(minutes / 60, 2);
}

function listCells(row: ExportRow, policy: AttendancePolicy): (string | number | null)[] {
  return [
    row.name,
    row.email,
    row.department,
    row.timeZone,
    ...row.dailyMinutes.map(convertToHours),
    convertToHours(row.workedMinutes),
    row.workedMinutes,
    getLimitLevel(row.workedMinutes, policy),
    row.vacationDays,
    row.missingClockOutCount,
  ];
}

/** Returns one row per member of the team, with the decimal hours of each date. */
export async function exportTeamWeek(scope: TeamScope): Promise<{ fileName: string; csv: string }> {
  const teamMembers = await scope.db
    .select({ memberId: members.id, name: members.name, email: members.email, department: departments.name })
    .from(members)
    .leftJoin(departments, eq(departments.id, members.departmentId))
    .where(scope.isTeamMember)
    .orderBy(members.name, members.email);

  const header = [...MEMBER_COLUMNS, ...scope.dates, ...TOTAL_COLUMNS];
  // Excel reads UTF-8 only after a byte-order mark.
  let csv = stringify([header], { ...SPREADSHEET_OPTIONS, bom: true });
  for (const batch of chunk(teamMembers, REPORT_BATCH_SIZE)) {
    const rows = await addWeekTotals(scope, batch);
    csv += stringify(
      rows.map((row) => listCells(row, scope.policy)),
      SPREADSHEET_OPTIONS,
    );
  }
  return { fileName: getTeamExportFileName(scope.range.startDate), csv };
}
