import type { AttendanceRecord, ShiftCorrection } from './attendance';
import { getCountedInterval, isShiftInProgress, type ShiftTimes } from './attendance-hours';
import { addDays } from './calendar-dates';
import type { FieldErrors } from './field-errors';
import { convertToInstant, getLocalDate, getLocalTime } from './zoned-time';

type StoredTimes = Partial<Pick<AttendanceRecord, 'clockIn' | 'clockOut'>> & { date: string };

/** Converts the local times of `correction` to instants on the day on which `stored` starts. */
export function resolveShiftTimes(
  { clockInTime, clockOutTime }: Omit<ShiftCorrection, 'reason'>,
  stored: StoredTimes,
  timeZone: string,
): ShiftTimes {
  // An unchanged time keeps its stored instant, because the hour that daylight saving repeats is ambiguous.
  function resolveInstant(date: string, time: string, storedInstant?: string | null): string {
    const isUnchanged =
      storedInstant &&
      getLocalDate(storedInstant, timeZone) === date &&
      getLocalTime(storedInstant, timeZone) === time;
    return isUnchanged ? storedInstant : convertToInstant(date, time, timeZone);
  }

  // After a change of time zone, the stored clock-in can fall on another local date than `stored.date`.
  const clockInDate = stored.clockIn ? getLocalDate(stored.clockIn, timeZone) : stored.date;
  const clockIn = resolveInstant(clockInDate, clockInTime, stored.clockIn);
  if (clockOutTime === null) return { clockIn, clockOut: null };
  const clockOutDate = clockOutTime < clockInTime ? addDays(clockInDate, 1) : clockInDate;
  return { clockIn, clockOut: resolveInstant(clockOutDate, clockOutTime, stored.clockOut) };
}

function areOverlapping(firstShift: ShiftTimes, secondShift: ShiftTimes, now: Date): boolean {
  if (isShiftInProgress(firstShift, now) && isShiftInProgress(secondShift, now)) return true;
  const first = getCountedInterval(firstShift, now);
  const second = getCountedInterval(secondShift, now);
  return first.startMinute < second.endMinute && second.startMinute < first.endMinute;
}

/** Returns why `shift` cannot be stored beside `otherShifts`, or `undefined` if it can. */
export function findShiftErrors(
  shift: ShiftTimes,
  otherShifts: ShiftTimes[],
  now: Date,
): FieldErrors | undefined {
  const clockInMs = Date.parse(shift.clockIn);
  if (clockInMs > now.getTime()) return { clockInTime: 'in_future' };
  if (shift.clockOut === null) {
    if (!isShiftInProgress(shift, now)) return { clockOutTime: 'required' };
  } else {
    const clockOutMs = Date.parse(shift.clockOut);
    if (clockOutMs > now.getTime()) return { clockOutTime: 'in_future' };
    if (clockOutMs <= clockInMs) return { clockOutTime: 'before_start' };
  }
  const hasOverlap = otherShifts.some((otherShift) => areOverlapping(shift, otherShift, now));
  return hasOverlap ? { clockInTime: 'overlapping' } : undefined;
}
