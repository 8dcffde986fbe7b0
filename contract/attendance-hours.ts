import type { AttendancePolicy, AttendanceRecord } from './attendance';

const MS_PER_MINUTE = 60_000;

/** Long enough for a double shift, and short enough to end before the next morning's clock-in. */
export const MAX_OPEN_SHIFT_MS = 18 * 60 * MS_PER_MINUTE;

const NEAR_LIMIT_RATIO = 0.9;

export type Shift = AttendanceRecord & { clockIn: string };
export type ShiftTimes = Pick<Shift, 'clockIn' | 'clockOut'>;
export type LimitLevel = 'within' | 'near' | 'over';

/** Drops the app's records on every date that has open API records. `records` belong to one member. */
export function selectEffectiveRecords(records: AttendanceRecord[]): AttendanceRecord[] {
  const apiDates = new Set(records.filter(({ source }) => source === 'api').map(({ date }) => date));
  return records.filter(({ source, date }) => source === 'api' || !apiDates.has(date));
}

/** Returns the records that have a clock-in, earliest first. */
export function listShifts(records: AttendanceRecord[]): Shift[] {
  return records
    .filter((record): record is Shift => record.clockIn !== null)
    .sort((first, second) => Date.parse(first.clockIn) - Date.parse(second.clockIn));
}

/** Returns the time of the clock-out or, without one, the time at which it counts as forgotten. */
export function getShiftEndMs({ clockIn, clockOut }: ShiftTimes): number {
  return clockOut === null ? Date.parse(clockIn) + MAX_OPEN_SHIFT_MS : Date.parse(clockOut);
}

export function isShiftInProgress(shift: ShiftTimes, now: Date): boolean {
  return Date.parse(shift.clockIn) <= now.getTime() && now.getTime() < getShiftEndMs(shift);
}

export function isClockOutMissing({ clockIn, clockOut }: AttendanceRecord, now: Date): boolean {
  return clockIn !== null && clockOut === null && getShiftEndMs({ clockIn, clockOut }) <= now.getTime();
}

/**
 * Returns the counted part of a shift in whole minutes since the epoch, so that totals agree with the
 * displayed times. A shift in progress counts until `now`; one with a forgotten clock-out is empty.
 */
export function getCountedInterval(shift: ShiftTimes, now: Date): { startMinute: number; endMinute: number } {
  const end = shift.clockOut ?? (isShiftInProgress(shift, now) ? now.toISOString() : shift.clockIn);
  return {
    startMinute: Math.floor(Date.parse(shift.clockIn) / MS_PER_MINUTE),
    endMinute: Math.floor(Date.parse(end) / MS_PER_MINUTE),
  };
}

/** Sums one date's effective `records`. Overlapping time counts once, and the break is deducted once. */
export function calculateWorkedMinutes(
  records: AttendanceRecord[],
  policy: AttendancePolicy,
  now: Date,
): number {
  let totalMinutes = 0;
  let countedUntilMinute = -Infinity;
  for (const shift of listShifts(records)) {
    const { startMinute, endMinute } = getCountedInterval(shift, now);
    totalMinutes += Math.max(0, endMinute - Math.max(startMinute, countedUntilMinute));
    countedUntilMinute = Math.max(countedUntilMinute, endMinute);
  }
  return Math.max(0, totalMinutes - policy.dailyBreakMinutes);
}

export function getNearLimitMinutes({ weeklyLimitMinutes }: AttendancePolicy): number {
  return weeklyLimitMinutes * NEAR_LIMIT_RATIO;
}

export function getLimitLevel(weekMinutes: number, policy: AttendancePolicy): LimitLevel {
  if (weekMinutes > policy.weeklyLimitMinutes) return 'over';
  return weekMinutes >= getNearLimitMinutes(policy) ? 'near' : 'within';
}
