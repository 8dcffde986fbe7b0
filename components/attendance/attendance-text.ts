import dayjs from 'dayjs';
import type { ShiftTimes } from '@/contract/attendance-hours';
import type { DateRange } from '@/contract/calendar-dates';
import { type Vacation, VACATION_KINDS } from '@/contract/vacations';
import { formatDate, formatTime, i18n } from '@/lib/i18n';

/** "09:02 – 18:10", or "09:02 –" without a clock-out. */
export function formatShift({ clockIn, clockOut }: ShiftTimes, timeZone: string): string {
  const start = `${formatTime(clockIn, timeZone)} –`;
  return clockOut ? `${start} ${formatTime(clockOut, timeZone)}` : start;
}

/** Omits the current year. Hermes has no `Intl.DateTimeFormat.prototype.formatRange`. */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  const style = [startDate, endDate].every((date) => dayjs().isSame(date, 'year')) ? 'monthDay' : 'date';
  const start = formatDate(startDate, style);
  return startDate === endDate ? start : `${start} – ${formatDate(endDate, style)}`;
}

/** `kind` is `null` when the viewer may not see it, and any text when it comes from the open API. */
export function formatVacationKind(kind: string | null): string {
  const knownKind = VACATION_KINDS.find((candidate) => candidate === kind);
  if (knownKind) return i18n.t(`attendance.${knownKind}Leave`);
  return kind ?? i18n.t('attendance.status_vacation');
}

/** "Annual leave", or "Annual leave · Morning" for a half day. */
export function formatVacation({ kind, part }: { kind: string | null; part: Vacation['part'] }): string {
  const kindText = formatVacationKind(kind);
  return part === 'full' ? kindText : `${kindText} · ${i18n.t(`attendance.part_${part}`)}`;
}
