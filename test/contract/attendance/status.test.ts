import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findLastClockEvent, getLiveStatus, getStatusExpiry } from '@/contract/attendance-status';
import { addDays } from '@/contract/calendar-dates';
import { VACATION_PARTS } from '@/contract/vacations';
import { getLocalDate } from '@/contract/zoned-time';
import {
  addMinutes,
  buildShift,
  buildTimesheet,
  buildVacation,
  instantArbitrary,
  PROPERTY_OPTIONS,
  timeZoneArbitrary,
} from './arbitraries';

test.each([
  ['full', '2027-03-07T23:59:00+09:00', 'off'],
  ['full', '2027-03-08T00:00:00+09:00', 'vacation'],
  ['full', '2027-03-09T00:00:00+09:00', 'off'],
  ['am', '2027-03-08T13:29:00+09:00', 'vacation'],
  ['am', '2027-03-08T13:30:00+09:00', 'off'],
  ['pm', '2027-03-08T13:29:00+09:00', 'off'],
  ['pm', '2027-03-08T13:30:00+09:00', 'vacation'],
] as const)('with a %s vacation on 8 March in Seoul, the status at %s is %s', (part, now, expectedStatus) => {
  const timesheet = buildTimesheet({
    timeZone: 'Asia/Seoul',
    vacations: [buildVacation('2027-03-08', part)],
  });
  expect(getLiveStatus(timesheet, new Date(now))).toBe(expectedStatus);
});

test.each([
  ['full', 'vacation'],
  ['am', 'working'],
] as const)('a shift during a %s vacation gives the status %s', (part, expectedStatus) => {
  const timesheet = buildTimesheet({
    records: [buildShift('2027-03-08T12:00:00Z', null)],
    vacations: [buildVacation('2027-03-08', part)],
  });
  expect(getLiveStatus(timesheet, new Date('2027-03-08T12:30:00Z'))).toBe(expectedStatus);
});

test('a night shift stays working after midnight', () => {
  const timesheet = buildTimesheet({ records: [buildShift('2027-03-08T21:00:00Z', null)] });
  expect(getLiveStatus(timesheet, new Date('2027-03-09T04:00:00Z'))).toBe('working');
});

test('a forgotten clock-out is not a clock-out event', () => {
  const timesheet = buildTimesheet({ records: [buildShift('2027-03-08T09:00:00Z', null)] });
  expect(findLastClockEvent(timesheet, new Date('2027-03-10T00:00:00Z'))?.action).toBe('in');
});

test('the status stays the same until its expiry', () => {
  const scenarioArbitrary = fc.record({
    now: instantArbitrary,
    timeZone: timeZoneArbitrary,
    shifts: fc.array(fc.tuple(fc.integer({ min: -1500, max: 1500 }), fc.option(fc.nat(900))), {
      maxLength: 2,
    }),
    vacations: fc.array(fc.tuple(fc.integer({ min: -1, max: 1 }), fc.constantFrom(...VACATION_PARTS)), {
      maxLength: 2,
    }),
    elapsedPercent: fc.nat(99),
  });
  const property = fc.property(scenarioArbitrary, ({ now, timeZone, shifts, vacations, elapsedPercent }) => {
    const timesheet = buildTimesheet({
      timeZone,
      records: shifts.map(([offset, length]) =>
        buildShift(
          addMinutes(now, offset),
          length === null ? null : addMinutes(now, offset + length),
          timeZone,
        ),
      ),
      vacations: vacations.map(([dayCount, part]) =>
        buildVacation(addDays(getLocalDate(now, timeZone), dayCount), part),
      ),
    });
    const nowMs = Date.parse(now);
    const validityMs = Date.parse(getStatusExpiry(timesheet, new Date(now))) - nowMs;
    const expectedStatus = getLiveStatus(timesheet, new Date(now));
    expect(validityMs).toBeGreaterThan(0);
    expect(getLiveStatus(timesheet, new Date(nowMs + (validityMs * elapsedPercent) / 100))).toBe(
      expectedStatus,
    );
    expect(getLiveStatus(timesheet, new Date(nowMs + validityMs - 1))).toBe(expectedStatus);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
