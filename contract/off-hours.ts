import { MAX_OPEN_SHIFT_MS } from './attendance-hours';
import { type ClockEvent, getMiddayMs, listVacationHalves, type WorkCalendar } from './attendance-status';
import { addDays, containsDate, DAYS_PER_WEEK, getIsoWeekday, listDates } from './calendar-dates';
import type { NotificationSettings, OffHours } from './notifications';
import type { Vacation } from './vacations';
import { convertToInstant, getLocalDate } from './zoned-time';

/** Everything that decides when one member's notifications are held. */
export type OffHoursSchedule = WorkCalendar & {
  settings: NotificationSettings;
  lastClockEvent: ClockEvent | null;
};

/** Includes `startMs` and excludes `endMs`. */
type Period = { reason: OffHours['reason']; startMs: number; endMs: number };

function getTimeMs({ timeZone }: WorkCalendar, date: string, time: string): number {
  return Date.parse(convertToInstant(date, time, timeZone));
}

/** Returns when work begins on `date`, or `null` if the member does not work that day. */
function getWorkStartMs(calendar: WorkCalendar, date: string): number | null {
  const vacationHalves = listVacationHalves(calendar, date);
  if (vacationHalves.length === 2 || !calendar.workHours.weekdays.includes(getIsoWeekday(date))) return null;
  const startMs = getTimeMs(calendar, date, calendar.workHours.start);
  if (vacationHalves.length === 0) return startMs;
  const middayMs = getMiddayMs(calendar, date);
  if (vacationHalves.includes('am')) return Math.max(startMs, middayMs);
  return startMs < middayMs ? startMs : null;
}

function findNextWorkStartMs(calendar: WorkCalendar, afterMs: number): number {
  // The loop ends because `weekdays` is never empty and every vacation has an end date.
  for (let date = getLocalDate(new Date(afterMs), calendar.timeZone); ; date = addDays(date, 1)) {
    const startMs = getWorkStartMs(calendar, date);
    if (startMs !== null && startMs > afterMs) return startMs;
  }
}

/** A full-day vacation is one period. Half days start one on each date, of which only those near `today` matter. */
function listPeriodStartDates({ startDate, endDate, part }: Vacation, today: string): string[] {
  if (part === 'full' || startDate > today) return [startDate];
  const nearbyRange = { startDate: addDays(today, -DAYS_PER_WEEK), endDate: addDays(today, 1) };
  return listDates(startDate, endDate).filter((date) => containsDate(nearbyRange, date));
}

function listVacationPeriods(schedule: OffHoursSchedule, today: string): Period[] {
  const { settings, vacations, workHours } = schedule;
  if (!settings.holdsOnVacation) return [];
  // A night shift that began the evening before runs to its end.
  const dayStartTime = workHours.end <= workHours.start ? workHours.end : '00:00';
  return vacations.flatMap((vacation) =>
    listPeriodStartDates(vacation, today).map((date) => {
      const startMs =
        vacation.part === 'pm' ? getMiddayMs(schedule, date) : getTimeMs(schedule, date, dayStartTime);
      return { reason: 'vacation', startMs, endMs: findNextWorkStartMs(schedule, startMs) };
    }),
  );
}

function listClockOutPeriods(schedule: OffHoursSchedule): Period[] {
  const { settings, lastClockEvent } = schedule;
  if (!settings.holdsAfterClockOut || lastClockEvent?.action !== 'out') return [];
  const startMs = Date.parse(lastClockEvent.at);
  return [{ reason: 'clockedOut', startMs, endMs: findNextWorkStartMs(schedule, startMs) }];
}

/** Returns the quiet hours that start on `today`, the day before and the day after. */
function listQuietPeriods(schedule: OffHoursSchedule, today: string): Period[] {
  if (!schedule.settings.holdsInQuietHours) return [];
  const { start, end } = schedule.settings.quietHours;
  return [addDays(today, -1), today, addDays(today, 1)].map((date) => ({
    reason: 'quietHours',
    startMs: getTimeMs(schedule, date, start),
    endMs: getTimeMs(schedule, end < start ? addDays(date, 1) : date, end),
  }));
}

/** In order of precedence. */
function listPeriods(schedule: OffHoursSchedule, timeMs: number): Period[] {
  const today = getLocalDate(new Date(timeMs), schedule.timeZone);
  return [
    ...listVacationPeriods(schedule, today),
    ...listClockOutPeriods(schedule),
    ...listQuietPeriods(schedule, today),
  ];
}

function getClockInMs({ lastClockEvent }: OffHoursSchedule): number {
  return lastClockEvent?.action === 'in' ? Date.parse(lastClockEvent.at) : -Infinity;
}

/** A clock-in suspends the periods that began before it, until the shift ends or counts as forgotten. */
function findPeriod(schedule: OffHoursSchedule, timeMs: number): Period | undefined {
  const clockInMs = getClockInMs(schedule);
  const isShiftOpen = timeMs < clockInMs + MAX_OPEN_SHIFT_MS;
  return listPeriods(schedule, timeMs)
    .filter(({ startMs }) => !isShiftOpen || startMs > clockInMs)
    .find(({ startMs, endMs }) => startMs <= timeMs && timeMs < endMs);
}

/** Returns why notifications are held at `now`, and the end of all periods that follow without a gap. */
export function getOffHours(schedule: OffHoursSchedule, now: Date): OffHours | null {
  const currentPeriod = findPeriod(schedule, now.getTime());
  if (!currentPeriod) return null;
  let { endMs } = currentPeriod;
  for (let next = findPeriod(schedule, endMs); next; next = findPeriod(schedule, endMs)) endMs = next.endMs;
  return { reason: currentPeriod.reason, until: new Date(endMs).toISOString(), timeZone: schedule.timeZone };
}

/** Returns the first instant after `now` at which `getOffHours` can change without a write, if there is one. */
export function getOffHoursExpiry(schedule: OffHoursSchedule, now: Date): string | null {
  const transitionTimesMs = [
    ...listPeriods(schedule, now.getTime()).flatMap(({ startMs, endMs }) => [startMs, endMs]),
    getClockInMs(schedule) + MAX_OPEN_SHIFT_MS,
  ].filter((timeMs) => timeMs > now.getTime());
  return transitionTimesMs.length > 0 ? new Date(Math.min(...transitionTimesMs)).toISOString() : null;
}
