import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

// Arithmetic on `YYYY-MM-DD` dates. It runs in UTC, so the host's time zone has no effect.

export const DATE_FORMAT = 'YYYY-MM-DD';
export const DAYS_PER_WEEK = 7;

export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/** Counts both `startDate` and `endDate`. */
export function countDays(startDate: string, endDate: string): number {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), 'day') + 1;
}

/** Includes both `startDate` and `endDate`. */
export function listDates(startDate: string, endDate: string): string[] {
  return Array.from({ length: countDays(startDate, endDate) }, (_, index) => addDays(startDate, index));
}

/** 1 is Monday, 7 is Sunday. */
export function getIsoWeekday(date: string): number {
  return dayjs.utc(date).day() || DAYS_PER_WEEK;
}

export type DateRange = { startDate: string; endDate: string };

/** Returns the Monday and the Sunday of the week that contains `date`. */
export function getWeekRange(date: string): DateRange {
  const startDate = addDays(date, 1 - getIsoWeekday(date));
  return { startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) };
}

export function containsDate(range: DateRange, date: string): boolean {
  return range.startDate <= date && date <= range.endDate;
}
