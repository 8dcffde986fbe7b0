import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DEFAULT_NOTIFICATION_SETTINGS, type NotificationSettings } from '@/contract/notifications';
import { getOffHours, getOffHoursExpiry, type OffHoursSchedule } from '@/contract/off-hours';
import type { Vacation } from '@/contract/vacations';
import { convertToInstant } from '@/contract/zoned-time';

// A local time is written `DD HH:mm` in March 2027. The 8th is a Monday, and the United States change to summer
// time on Sunday the 14th.

type Scenario = {
  clock?: ['in' | 'out', string];
  /** The first day, the last day and the part of the day. */
  vacations?: [string, string, Vacation['part']?][];
  settings?: Partial<NotificationSettings>;
  shift?: { start: string; end: string };
};

const TIME_ZONES = [
  'Asia/Seoul',
  'Europe/Madrid',
  'America/Los_Angeles',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
];
const QUIET = { holdsInQuietHours: true, quietHours: { start: '22:00', end: '07:00' } };
const NIGHT_SHIFT = { start: '22:00', end: '06:00' };

function parseLocalTime(localTime: string, timeZone: string) {
  const [day, time] = localTime.split(' ');
  return convertToInstant(`2027-03-${day}`, time!, timeZone);
}

function buildSchedule(
  { clock, vacations = [], settings, shift }: Scenario,
  timeZone: string,
): OffHoursSchedule {
  return {
    timeZone,
    workHours: { start: '09:00', end: '18:00', weekdays: [1, 2, 3, 4, 5], ...shift },
    settings: { ...DEFAULT_NOTIFICATION_SETTINGS, ...settings },
    lastClockEvent: clock ? { action: clock[0], at: parseLocalTime(clock[1], timeZone) } : null,
    vacations: vacations.map(
      ([first, last, part = 'full']) =>
        ({ startDate: `2027-03-${first}`, endDate: `2027-03-${last}`, part }) as Vacation,
    ),
  };
}

/** The title, the scenario, the current time, and the expected reason and end. */
const CASES: [string, Scenario, string, [string, string] | null][] = [
  ['no clock event', {}, '08 23:00', null],
  ['a clock-in without a clock-out', { clock: ['in', '08 09:00'] }, '10 03:00', null],
  ['an evening after a clock-out', { clock: ['out', '08 18:00'] }, '08 21:00', ['clockedOut', '09 09:00']],
  ['the start of the next work hours', { clock: ['out', '08 18:00'] }, '09 09:00', null],
  ['the evening after a day without a clock-in', { clock: ['out', '08 18:00'] }, '09 21:00', null],
  ['a clock-out after midnight', { clock: ['out', '09 01:00'] }, '09 02:00', ['clockedOut', '09 09:00']],
  ['a weekend', { clock: ['out', '12 18:00'] }, '13 12:00', ['clockedOut', '15 09:00']],
  [
    'the clock-out switch off',
    { clock: ['out', '08 18:00'], settings: { holdsAfterClockOut: false } },
    '08 21:00',
    null,
  ],
  [
    'a clock-out before a vacation',
    { clock: ['out', '08 18:00'], vacations: [['09', '10']] },
    '08 19:00',
    ['clockedOut', '11 09:00'],
  ],
  ['a vacation that ends on Friday', { vacations: [['11', '12']] }, '13 12:00', ['vacation', '15 09:00']],
  [
    'two vacations around a weekend',
    {
      vacations: [
        ['12', '12'],
        ['15', '15'],
      ],
    },
    '12 10:00',
    ['vacation', '16 09:00'],
  ],
  ['the day before a vacation', { vacations: [['11', '12']] }, '10 23:59', null],
  [
    'the vacation switch off',
    { vacations: [['11', '12']], settings: { holdsOnVacation: false } },
    '11 12:00',
    null,
  ],
  [
    'the third of several mornings off',
    { vacations: [['09', '12', 'am']] },
    '11 10:00',
    ['vacation', '11 13:30'],
  ],
  ['an afternoon between two mornings off', { vacations: [['09', '12', 'am']] }, '10 15:00', null],
  ['a morning off', { vacations: [['09', '09', 'am']] }, '09 10:00', ['vacation', '09 13:30']],
  ['the morning before an afternoon off', { vacations: [['09', '09', 'pm']] }, '09 10:00', null],
  [
    'an afternoon off without a clock-out',
    { clock: ['in', '09 09:00'], vacations: [['09', '09', 'pm']] },
    '09 14:00',
    ['vacation', '10 09:00'],
  ],
  [
    'a clock-in during a vacation',
    { clock: ['in', '09 10:00'], vacations: [['08', '11']] },
    '09 11:00',
    null,
  ],
  [
    'a forgotten clock-out during a vacation',
    { clock: ['in', '09 10:00'], vacations: [['08', '11']] },
    '10 11:00',
    ['vacation', '12 09:00'],
  ],
  ['quiet hours before midnight', { settings: QUIET }, '08 22:00', ['quietHours', '09 07:00']],
  ['quiet hours after midnight', { settings: QUIET }, '14 06:59', ['quietHours', '14 07:00']],
  ['the end of quiet hours', { settings: QUIET }, '09 07:00', null],
  ['a clock-in during quiet hours', { clock: ['in', '09 06:00'], settings: QUIET }, '09 06:30', null],
  [
    'quiet hours within one day',
    { settings: { ...QUIET, quietHours: { start: '12:00', end: '13:00' } } },
    '09 12:30',
    ['quietHours', '09 13:00'],
  ],
  [
    'quiet hours that outlast a clock-out',
    { clock: ['out', '08 18:00'], settings: { ...QUIET, quietHours: { start: '22:00', end: '10:00' } } },
    '08 19:00',
    ['clockedOut', '09 10:00'],
  ],
  [
    'the day after a night shift',
    { clock: ['out', '09 06:00'], shift: NIGHT_SHIFT },
    '09 12:00',
    ['clockedOut', '09 22:00'],
  ],
  ['the night shift before a vacation', { vacations: [['09', '09']], shift: NIGHT_SHIFT }, '09 03:00', null],
];

describe.each(TIME_ZONES)('getOffHours in %s', (timeZone) => {
  test.each(CASES)('%s', (_title, scenario, now, expected) => {
    const offHours = getOffHours(buildSchedule(scenario, timeZone), new Date(parseLocalTime(now, timeZone)));
    expect(offHours).toEqual(
      expected && { reason: expected[0], until: parseLocalTime(expected[1], timeZone), timeZone },
    );
  });
});

test.each([
  ['Asia/Seoul', '2027-03-29T00:00:00.000Z'],
  ['Asia/Bangkok', '2027-03-29T02:00:00.000Z'],
  ['Europe/Madrid', '2027-03-29T07:00:00.000Z'],
  ['America/Los_Angeles', '2027-03-29T16:00:00.000Z'],
])('the weekend of the European time change ends in %s at %s', (timeZone, expected) => {
  const schedule = buildSchedule({ clock: ['out', '26 18:00'] }, timeZone);
  expect(getOffHours(schedule, new Date('2027-03-27T12:00:00Z'))?.until).toBe(expected);
});

test('the off hours do not change before their expiry', () => {
  const property = fc.property(
    fc.constantFrom(...CASES),
    fc.constantFrom(...TIME_ZONES),
    fc.double({ min: 0, max: 0.999, noNaN: true }),
    ([, scenario, localTime], timeZone, fraction) => {
      const schedule = buildSchedule(scenario, timeZone);
      const now = new Date(parseLocalTime(localTime, timeZone));
      const expiryMs = Date.parse(getOffHoursExpiry(schedule, now) ?? '2027-06-01');
      const later = new Date(now.getTime() + (expiryMs - now.getTime()) * fraction);
      expect(getOffHours(schedule, later)).toEqual(getOffHours(schedule, now));
    },
  );
  fc.assert(property, { seed: 1 });
});
