import { formatDate } from './format-date';

export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** `weekday` runs from 1 (Monday) to 7, like the first days of January 2024. */
export function formatWeekday(weekday: number): string {
  return formatDate(`2024-01-0${weekday}`, 'weekday');
}

/** "Mon–Fri" for three or more consecutive days, and otherwise "Mon, Wed". */
export function formatWeekdays(weekdays: number[]): string {
  const names = ISO_WEEKDAYS.filter((weekday) => weekdays.includes(weekday)).map(formatWeekday);
  const isConsecutive = Math.max(...weekdays) - Math.min(...weekdays) + 1 === names.length;
  return isConsecutive && names.length > 2 ? `${names[0]}–${names.at(-1)}` : names.join(', ');
}
