import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import type { AttendanceRecord } from '@/contract/attendance';
import type { Timesheet } from '@/contract/attendance-status';
import { addDays } from '@/contract/calendar-dates';
import type { Vacation } from '@/contract/vacations';
import { getLocalDate } from '@/contract/zoned-time';

export const PROPERTY_OPTIONS = { seed: 20270308, numRuns: 300 };

/** Includes both extreme offsets, 45-minute offsets, a 30-minute transition and transitions at midnight. */
export const timeZoneArbitrary = fc.constantFrom(
  'UTC',
  'Asia/Seoul',
  'Asia/Kathmandu',
  'Europe/Madrid',
  'America/New_York',
  'America/Santiago',
  'America/Havana',
  'Australia/Lord_Howe',
  'Pacific/Chatham',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);

/** The daylight saving transitions of those zones, two ends of year and a leap day. */
const BOUNDARY_DATES = [
  '2026-12-31',
  '2027-03-14',
  '2027-03-28',
  '2027-04-04',
  '2027-09-05',
  '2027-09-26',
  '2027-10-03',
  '2027-10-31',
  '2027-11-07',
  '2027-12-31',
  '2028-02-29',
];

export function addMinutes(instant: string, minuteCount: number) {
  return new Date(Date.parse(instant) + minuteCount * 60_000).toISOString();
}

export const dateArbitrary = fc
  .tuple(fc.constantFrom(...BOUNDARY_DATES), fc.integer({ min: -3, max: 3 }))
  .map(([date, dayCount]) => addDays(date, dayCount));

export const instantArbitrary = fc
  .tuple(fc.constantFrom(...BOUNDARY_DATES), fc.integer({ min: -24 * 60, max: 36 * 60 }))
  .map(([date, minuteCount]) => addMinutes(date, minuteCount));

export function buildShift(clockIn: string, clockOut: string | null, timeZone = 'UTC'): AttendanceRecord {
  return {
    id: randomUUID(),
    memberId: 'member',
    date: getLocalDate(clockIn, timeZone),
    clockIn,
    clockOut,
    status: clockOut ? 'off' : 'working',
    source: 'app',
    isCorrected: false,
  };
}

export function buildVacation(date: string, part: Vacation['part'] = 'full'): Vacation {
  return {
    id: randomUUID(),
    memberId: 'member',
    startDate: date,
    endDate: date,
    kind: 'annual',
    part,
    source: 'app',
  };
}

export function buildTimesheet(fields: Partial<Timesheet>): Timesheet {
  const workHours = { start: '09:00', end: '18:00', weekdays: [1, 2, 3, 4, 5] };
  return { memberId: 'member', timeZone: 'UTC', workHours, records: [], vacations: [], ...fields };
}
