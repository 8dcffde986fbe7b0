import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import { memoize } from '@/tree-shaken/es-toolkit';
import { DATE_FORMAT } from './calendar-dates';

dayjs.extend(utc);

// dayjs's timezone plugin is wrong on iOS: it reads `formatToParts`, where Hermes reports the digits of a zone
// name such as "GMT+9" as a date field. This module reads only `format`, without a zone name.

const getFormatter = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    }),
);

/** Returns the local date and time of `instant` in `timeZone`, to the minute, as the fields of a UTC value. */
function getWallTime(instant: Date | string, timeZone: string): Dayjs {
  const text = getFormatter(timeZone).format(new Date(instant));
  const [month = NaN, day, year = NaN, hour, minute] = text.split(/\D+/).map(Number);
  return dayjs.utc(Date.UTC(year, month - 1, day, hour, minute));
}

function getOffsetMinutes(instant: Dayjs, timeZone: string): number {
  return getWallTime(instant.toDate(), timeZone).diff(instant, 'minute');
}

/** Returns the `YYYY-MM-DD` date of `instant` in `timeZone`. */
export function getLocalDate(instant: Date | string, timeZone: string): string {
  return getWallTime(instant, timeZone).format(DATE_FORMAT);
}

/** Returns the `HH:mm` time of `instant` in `timeZone`. */
export function getLocalTime(instant: Date | string, timeZone: string): string {
  return getWallTime(instant, timeZone).format('HH:mm');
}

/**
 * Returns the ISO instant of a local date and `HH:mm` time. A time that daylight saving repeats resolves to
 * its first occurrence, and a time that it skips moves forward by the length of the gap.
 */
export function convertToInstant(date: string, time: string, timeZone: string): string {
  const wallTime = dayjs.utc(`${date} ${time}`);
  const applyOffsetAt = (instant: Dayjs): Dayjs =>
    wallTime.subtract(getOffsetMinutes(instant, timeZone), 'minute');
  const withPreviousOffset = applyOffsetAt(wallTime.subtract(1, 'day'));
  const withNextOffset = applyOffsetAt(wallTime.add(1, 'day'));
  const match = [withPreviousOffset, withNextOffset].find((candidate) =>
    getWallTime(candidate.toDate(), timeZone).isSame(wallTime),
  );
  return (match ?? withPreviousOffset).toISOString();
}
