import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import { DATE_FORMAT } from './calendar-dates';

dayjs.extend(utc);
dayjs.extend(timezone);

/** Returns the `YYYY-MM-DD` date of `instant` in `timeZone`. */
export function getLocalDate(instant: Date | string, timeZone: string): string {
  return dayjs(instant).tz(timeZone).format(DATE_FORMAT);
}

/** Returns the `HH:mm` time of `instant` in `timeZone`. */
export function getLocalTime(instant: Date | string, timeZone: string): string {
  return dayjs(instant).tz(timeZone).format('HH:mm');
}

/**
 * Returns the ISO instant of a local date and `HH:mm` time. A time that daylight saving repeats resolves to
 * its first occurrence, and a time that it skips moves forward by the length of the gap.
 */
export function convertToInstant(date: string, time: string, timeZone: string): string {
  return dayjs.tz(`${date} ${time}`, timeZone).toISOString();
}
