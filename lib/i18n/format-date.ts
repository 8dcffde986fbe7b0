import dayjs from 'dayjs';
import { i18n } from './i18n';

/** An instant, or a `YYYY-MM-DD` calendar date, which is the same day in every time zone. */
export type DateInput = string | number | Date;

const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const DAYS_PER_WEEK = 7;
const TIME_OPTIONS = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const;

const DATE_STYLES = {
  /** 09:05 */
  time: TIME_OPTIONS,
  /** M */
  weekdayInitial: { weekday: 'narrow' },
  /** Mon */
  weekday: { weekday: 'short' },
  /** Mar 8 */
  monthDay: { month: 'short', day: 'numeric' },
  /** Mon, Mar 8 */
  weekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
  /** March 2027 */
  monthYear: { year: 'numeric', month: 'long' },
  /** Mar 8, 2027 */
  date: { year: 'numeric', month: 'short', day: 'numeric' },
  /** Monday, March 8, 2027 */
  fullDate: { weekday: 'long', year: 'numeric', month: 'long', day: 'numeric' },
  /** Mar 8, 2027, 09:05 */
  dateTime: { year: 'numeric', month: 'short', day: 'numeric', ...TIME_OPTIONS },
  /** Mon 09:05 Korean Standard Time */
  zonedTime: { weekday: 'short', ...TIME_OPTIONS, timeZoneName: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

/** Constructing a formatter costs far more than using one, and lists format a date in every row. */
const formatterCache = new Map<string, Intl.DateTimeFormat>();

function getFormatter(style: DateStyle, timeZone: string | undefined): Intl.DateTimeFormat {
  // A formatter keeps the device's time zone from its construction, so the offset is part of the key.
  const cacheKey = `${i18n.language}|${style}|${timeZone ?? new Date().getTimezoneOffset()}`;
  const formatter =
    formatterCache.get(cacheKey) ??
    new Intl.DateTimeFormat(i18n.language, { ...DATE_STYLES[style], timeZone });
  formatterCache.set(cacheKey, formatter);
  return formatter;
}

/** Formats in the interface language. `timeZone` defaults to the device's. */
export function formatDate(value: DateInput, style: DateStyle = 'date', timeZone?: string): string {
  const isCalendarDate = typeof value === 'string' && CALENDAR_DATE_PATTERN.test(value);
  return getFormatter(style, isCalendarDate ? 'UTC' : timeZone).format(new Date(value));
}

export function formatTime(instant: DateInput, timeZone?: string): string {
  return formatDate(instant, 'time', timeZone);
}

export function formatDateTime(instant: DateInput, timeZone?: string): string {
  return formatDate(instant, 'dateTime', timeZone);
}

function countDaysAgo(value: DateInput): number {
  return dayjs().startOf('day').diff(dayjs(value).startOf('day'), 'day');
}

/** "Today", "Yesterday" or "Tomorrow", and otherwise the date. */
export function formatRelativeDay(value: DateInput): string {
  const daysAgo = countDaysAgo(value);
  if (daysAgo === 0) return i18n.t('common.today');
  if (daysAgo === 1) return i18n.t('common.yesterday');
  if (daysAgo === -1) return i18n.t('common.tomorrow');
  return formatDate(value, dayjs().isSame(value, 'year') ? 'weekdayMonthDay' : 'date');
}

/** The shortest form for a list row: the time today, then "Yesterday", the weekday, and the date. */
export function formatListTimestamp(instant: DateInput): string {
  const daysAgo = countDaysAgo(instant);
  if (daysAgo === 0) return formatTime(instant);
  if (daysAgo === 1) return i18n.t('common.yesterday');
  if (daysAgo > 1 && daysAgo < DAYS_PER_WEEK) return formatDate(instant, 'weekday');
  return formatDate(instant, dayjs().isSame(instant, 'year') ? 'monthDay' : 'date');
}
