import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { containsDate, getIsoWeekday, getWeekRange, listDates } from '@/contract/calendar-dates';
import { convertToInstant, getLocalDate, getLocalTime } from '@/contract/zoned-time';
import { dateArbitrary, instantArbitrary, PROPERTY_OPTIONS, timeZoneArbitrary } from './arbitraries';

/** An independent reference: Swedish formats a date and time as `YYYY-MM-DD HH:mm`. */
function formatWithIntl(instant, timeZone) {
  return new Date(instant).toLocaleString('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
}

afterEach(() => {
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
});

describe.each(['UTC', 'America/New_York', 'Australia/Lord_Howe'])('on a host in %s', (hostTimeZone) => {
  test('local dates and times agree with Intl', () => {
    vi.stubEnv('TZ', hostTimeZone);
    const property = fc.property(instantArbitrary, timeZoneArbitrary, (instant, timeZone) => {
      const actual = `${getLocalDate(instant, timeZone)} ${getLocalTime(instant, timeZone)}`;
      expect(actual).toBe(formatWithIntl(instant, timeZone));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('an existing local time converts to an instant with that local time', () => {
    vi.stubEnv('TZ', hostTimeZone);
    const property = fc.property(instantArbitrary, timeZoneArbitrary, (instant, timeZone) => {
      const expected = formatWithIntl(instant, timeZone);
      const [date, time] = expected.split(' ');
      expect(formatWithIntl(convertToInstant(date!, time!, timeZone), timeZone)).toBe(expected);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

test('a time that daylight saving skips moves forward', () => {
  expect(convertToInstant('2027-03-28', '02:30', 'Europe/Madrid')).toBe('2027-03-28T01:30:00.000Z');
});

test('a time that daylight saving repeats resolves to its first occurrence', () => {
  expect(convertToInstant('2027-10-31', '02:30', 'Europe/Madrid')).toBe('2027-10-31T00:30:00.000Z');
});

test('conversion works on an engine whose formatToParts returns a single literal', () => {
  vi.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts').mockReturnValue([{ type: 'literal', value: '' }]);
  expect(getLocalTime('2027-03-07T15:05:00Z', 'Asia/Seoul')).toBe('00:05');
});

test('every date lies in a week that runs from Monday to Sunday', () => {
  const property = fc.property(dateArbitrary, (date) => {
    const week = getWeekRange(date);
    expect(containsDate(week, date)).toBe(true);
    expect(listDates(week.startDate, week.endDate).map(getIsoWeekday)).toEqual([1, 2, 3, 4, 5, 6, 7]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a week continues across the end of the year', () => {
  expect(getWeekRange('2027-01-01')).toEqual({ startDate: '2026-12-28', endDate: '2027-01-03' });
});
