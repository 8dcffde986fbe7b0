import type { AttendanceRecord, AttendanceStatus } from './attendance';
import {
  getShiftEndMs,
  isClockOutMissing,
  isShiftInProgress,
  listShifts,
  type Shift,
} from './attendance-hours';
import { addDays, containsDate } from './calendar-dates';
import type { WorkHours } from './members';
import type { Vacation } from './vacations';
import { convertToInstant, getLocalDate } from './zoned-time';

/** One member's effective records and vacations for some range of dates. */
export type Timesheet = {
  memberId: string;
  timeZone: string;
  workHours: WorkHours;
  records: AttendanceRecord[];
  vacations: Vacation[];
};

export type WorkCalendar = Pick<Timesheet, 'timeZone' | 'workHours' | 'vacations'>;

export type ClockEvent = { action: 'in' | 'out'; at: string };

export function listRecordsOnDate({ records }: Timesheet, date: string): AttendanceRecord[] {
  return records.filter((record) => record.date === date);
}

export function listVacationsOnDate({ vacations }: WorkCalendar, date: string): Vacation[] {
  return vacations.filter((vacation) => containsDate(vacation, date));
}

/** Returns the halves of `date` that a vacation covers. */
export function listVacationHalves(calendar: WorkCalendar, date: string): ('am' | 'pm')[] {
  const parts = listVacationsOnDate(calendar, date).map(({ part }) => part);
  return (['am', 'pm'] as const).filter((half) => parts.includes(half) || parts.includes('full'));
}

/** The morning ends halfway through the usual work hours, or at noon if those cross midnight. */
export function getMiddayMs({ workHours, timeZone }: WorkCalendar, date: string): number {
  const getTimeMs = (time: string): number => Date.parse(convertToInstant(date, time, timeZone));
  if (workHours.end <= workHours.start) return getTimeMs('12:00');
  return (getTimeMs(workHours.start) + getTimeMs(workHours.end)) / 2;
}

export function findCurrentShift({ records }: Timesheet, now: Date): Shift | undefined {
  return listShifts(records).findLast((shift) => isShiftInProgress(shift, now));
}

/** Whether open API records would override a clock action made in the app at `now`. */
export function isManagedByApi(timesheet: Timesheet, now: Date): boolean {
  const date = findCurrentShift(timesheet, now)?.date ?? getLocalDate(now, timesheet.timeZone);
  return listRecordsOnDate(timesheet, date).some(({ source }) => source === 'api');
}

/** In order of precedence: a full day of vacation, a shift in progress, a half day, a status without times. */
export function getLiveStatus(timesheet: Timesheet, now: Date): AttendanceStatus {
  const today = getLocalDate(now, timesheet.timeZone);
  const vacationHalves = listVacationHalves(timesheet, today);
  if (vacationHalves.length === 2) return 'vacation';

  const currentShift = findCurrentShift(timesheet, now);
  // The open API can send a whole shift, with its final status `off`, before that shift ends.
  if (currentShift) return currentShift.status === 'off' ? 'working' : currentShift.status;

  if (vacationHalves.length === 1) {
    const currentHalf = now.getTime() < getMiddayMs(timesheet, today) ? 'am' : 'pm';
    if (vacationHalves.includes(currentHalf)) return 'vacation';
  }
  return listRecordsOnDate(timesheet, today).find(({ clockIn }) => clockIn === null)?.status ?? 'off';
}

/** Returns the live status for today, and for any other date the status with which it ends. */
export function getDayStatus(timesheet: Timesheet, date: string, now: Date): AttendanceStatus {
  if (date === getLocalDate(now, timesheet.timeZone)) return getLiveStatus(timesheet, now);
  const vacationHalves = listVacationHalves(timesheet, date);
  if (vacationHalves.length === 2) return 'vacation';

  const records = listRecordsOnDate(timesheet, date);
  const lastRecord = listShifts(records).at(-1) ?? records[0];
  if (lastRecord) return isClockOutMissing(lastRecord, now) ? 'off' : lastRecord.status;
  return vacationHalves.length === 1 ? 'vacation' : 'off';
}

/** Returns the first instant after `now` at which the live status can change without a write. */
export function getStatusExpiry(timesheet: Timesheet, now: Date): string {
  const today = getLocalDate(now, timesheet.timeZone);
  const transitionTimesMs = [
    Date.parse(convertToInstant(addDays(today, 1), '00:00', timesheet.timeZone)),
    ...listShifts(timesheet.records).flatMap((shift) => [Date.parse(shift.clockIn), getShiftEndMs(shift)]),
  ];
  if (listVacationHalves(timesheet, today).length === 1)
    transitionTimesMs.push(getMiddayMs(timesheet, today));
  return new Date(Math.min(...transitionTimesMs.filter((timeMs) => timeMs > now.getTime()))).toISOString();
}

/** Returns the latest clock-in or clock-out up to `now`. A forgotten clock-out is not a clock-out. */
export function findLastClockEvent({ records }: Timesheet, now: Date): ClockEvent | undefined {
  const hasPassed = (instant: string): boolean => Date.parse(instant) <= now.getTime();
  const shift = listShifts(records).findLast(({ clockIn }) => hasPassed(clockIn));
  if (!shift) return undefined;
  if (shift.clockOut !== null && hasPassed(shift.clockOut)) return { action: 'out', at: shift.clockOut };
  return { action: 'in', at: shift.clockIn };
}
