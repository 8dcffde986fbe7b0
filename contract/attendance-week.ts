import { sumBy } from '@/tree-shaken/es-toolkit';
import type { AttendanceDay, AttendancePolicy, AttendanceWeek } from './attendance';
import { calculateWorkedMinutes, getLimitLevel, isClockOutMissing } from './attendance-hours';
import { getDayStatus, listRecordsOnDate, listVacationsOnDate, type Timesheet } from './attendance-status';
import { getWeekRange, listDates } from './calendar-dates';

function summarizeDay(
  timesheet: Timesheet,
  date: string,
  policy: AttendancePolicy,
  now: Date,
): AttendanceDay {
  const records = listRecordsOnDate(timesheet, date);
  return {
    date,
    status: getDayStatus(timesheet, date, now),
    workedMinutes: calculateWorkedMinutes(records, policy, now),
    records: records.map((record) => ({ ...record, isClockOutMissing: isClockOutMissing(record, now) })),
    vacations: listVacationsOnDate(timesheet, date),
  };
}

/** Summarises the Monday-to-Sunday week that contains `weekDate`. */
export function summarizeWeek(
  timesheet: Timesheet,
  weekDate: string,
  policy: AttendancePolicy,
  now: Date,
): AttendanceWeek {
  const { startDate, endDate } = getWeekRange(weekDate);
  const days = listDates(startDate, endDate).map((date) => summarizeDay(timesheet, date, policy, now));
  const workedMinutes = sumBy(days, (day) => day.workedMinutes);
  return { days, workedMinutes, overLimit: getLimitLevel(workedMinutes, policy) === 'over', policy };
}
