import { range, sum, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DEFAULT_ATTENDANCE_POLICY } from '@/contract/attendance';
import { resolveShiftTimes } from '@/contract/attendance-corrections';
import { calculateWorkedMinutes, getLimitLevel, selectEffectiveRecords } from '@/contract/attendance-hours';
import { summarizeWeek } from '@/contract/attendance-week';
import { addDays } from '@/contract/calendar-dates';
import {
  addMinutes,
  buildShift,
  buildTimesheet,
  instantArbitrary,
  PROPERTY_OPTIONS,
  timeZoneArbitrary,
} from './arbitraries';

const LATER = new Date('2030-01-01T00:00:00Z');
const durationArbitrary = fc.integer({ min: 1, max: 16 * 60 });

function summarizeRecords(records, timeZone, weekDate) {
  return summarizeWeek(buildTimesheet({ records, timeZone }), weekDate, DEFAULT_ATTENDANCE_POLICY, LATER);
}

test('a shift counts its elapsed time on the local date of its clock-in', () => {
  const property = fc.property(
    instantArbitrary,
    durationArbitrary,
    timeZoneArbitrary,
    (clockIn, minutes, timeZone) => {
      const expectedDate = new Date(clockIn).toLocaleDateString('sv-SE', { timeZone });
      const { days } = summarizeRecords(
        [buildShift(clockIn, addMinutes(clockIn, minutes), timeZone)],
        timeZone,
        expectedDate,
      );
      expect(days.filter((day) => day.workedMinutes > 0)).toMatchObject([
        { date: expectedDate, workedMinutes: minutes },
      ]);
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('consecutive weeks count every shift exactly once', () => {
  const durationsArbitrary = fc.array(durationArbitrary, { minLength: 1, maxLength: 12 });
  const property = fc.property(
    instantArbitrary,
    durationsArbitrary,
    timeZoneArbitrary,
    (start, durations, timeZone) => {
      const records = durations.map((minutes, index) => {
        const clockIn = addMinutes(start, index * 17 * 60);
        return buildShift(clockIn, addMinutes(clockIn, minutes), timeZone);
      });
      const weeks = [0, 7, 14].map((dayCount) =>
        summarizeRecords(records, timeZone, addDays(records[0]!.date, dayCount)),
      );
      expect(sumBy(weeks, (week) => week.workedMinutes)).toBe(sum(durations));
    },
  );
  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 100 });
});

test('overlapping shifts count each minute once', () => {
  const intervalsArbitrary = fc.array(fc.tuple(fc.nat(600), fc.nat(300)), { maxLength: 6 });
  const property = fc.property(instantArbitrary, intervalsArbitrary, (start, intervals) => {
    const records = intervals.map(([offset, length]) =>
      buildShift(addMinutes(start, offset), addMinutes(start, offset + length)),
    );
    const expectedMinutes = new Set(intervals.flatMap(([offset, length]) => range(offset, offset + length)))
      .size;
    expect(calculateWorkedMinutes(records, DEFAULT_ATTENDANCE_POLICY, LATER)).toBe(expectedMinutes);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('seconds are ignored, so that the total agrees with the displayed times', () => {
  const records = [buildShift('2027-03-08T09:00:50Z', '2027-03-08T18:00:10Z')];
  expect(calculateWorkedMinutes(records, DEFAULT_ATTENDANCE_POLICY, LATER)).toBe(540);
});

test.each([
  ['2027-03-08T08:00:00Z', 0],
  ['2027-03-08T11:30:00Z', 150],
  ['2027-03-09T02:59:00Z', 1079],
  ['2027-03-09T03:00:00Z', 0],
])('at %s, a shift from 09:00 without a clock-out counts %i minutes', (now, expectedMinutes) => {
  const records = [buildShift('2027-03-08T09:00:00Z', null)];
  expect(calculateWorkedMinutes(records, DEFAULT_ATTENDANCE_POLICY, new Date(now))).toBe(expectedMinutes);
});

test.each([
  [60, 120],
  [240, 0],
])(
  'a break of %i minutes leaves %i minutes of two 90-minute shifts',
  (dailyBreakMinutes, expectedMinutes) => {
    const records = [
      buildShift('2027-03-08T09:00:00Z', '2027-03-08T10:30:00Z'),
      buildShift('2027-03-08T14:00:00Z', '2027-03-08T15:30:00Z'),
    ];
    expect(calculateWorkedMinutes(records, { ...DEFAULT_ATTENDANCE_POLICY, dailyBreakMinutes }, LATER)).toBe(
      expectedMinutes,
    );
  },
);

test.each([
  [46 * 60, 'within'],
  [47 * 60, 'near'],
  [52 * 60, 'near'],
  [52 * 60 + 1, 'over'],
])('a week of %i minutes is %s the limit', (weekMinutes, expectedLevel) => {
  expect(getLimitLevel(weekMinutes, DEFAULT_ATTENDANCE_POLICY)).toBe(expectedLevel);
});

test('an API record overrides the app records of its date only', () => {
  const overridden = buildShift('2027-03-08T09:00:00Z', '2027-03-08T18:00:00Z');
  const apiRecord = { ...buildShift('2027-03-08T10:00:00Z', null), source: 'api' as const };
  const nextDayRecord = buildShift('2027-03-09T09:00:00Z', null);
  expect(selectEffectiveRecords([overridden, apiRecord, nextDayRecord])).toEqual([apiRecord, nextDayRecord]);
});

test('a correction keeps an unchanged time in the hour that daylight saving repeats', () => {
  const stored = buildShift('2027-10-30T22:00:00+02:00', '2027-10-31T02:30:00+01:00', 'Europe/Madrid');
  const times = resolveShiftTimes({ clockInTime: '21:00', clockOutTime: '02:30' }, stored, 'Europe/Madrid');
  expect(times.clockOut).toBe(stored.clockOut);
});

test('a correction after a change of time zone does not move the shift to another day', () => {
  const stored = buildShift('2027-03-08T09:00:00+09:00', '2027-03-08T13:00:00+09:00', 'Asia/Seoul');
  const times = resolveShiftTimes(
    { clockInTime: '16:00', clockOutTime: '21:00' },
    stored,
    'America/Los_Angeles',
  );
  expect(times.clockIn).toBe(stored.clockIn);
});
