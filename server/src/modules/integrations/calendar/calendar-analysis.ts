import { intersection, sortBy } from 'es-toolkit';
import type { EventAlert } from '@/contract/alerts';
import { addDays } from '@/contract/calendar-dates';
import { getLocalDate } from '@/contract/zoned-time';
import { ScanError } from '../scan-error';
import { type EventSeries, parseEventSeries } from './event-series';
import { listOccurrences } from './occurrences';
import { createEventAlert, isUpcoming, listSeriesChanges, type ScanTime } from './series-changes';

/** A past event is kept this long, so that rescheduling it is reported as a move. */
const RETAINED_DAY_COUNT = 7;
/** Reminders are prepared this far ahead, and so continue while the calendar is unreachable. */
const REMINDER_DAY_COUNT = 3;
const MAX_REMINDER_COUNT = 2000;

export type CalendarInput = {
  documents: string[];
  /** Absent on the first scan, which reports no changes. */
  previousSeries?: EventSeries[];
  now: string;
  timeZone: string;
};

export type Reminder = { id: string; alert: EventAlert };

export type CalendarAnalysis = { series: EventSeries[]; reminders: Reminder[]; changes: EventAlert[] };

/** Some calendars generate new UIDs on each request, so that every event seems cancelled and added again. */
function omitRecreatedEvents(alerts: EventAlert[]): EventAlert[] {
  const getKey = ({ title, start }: EventAlert): string => `${start} ${title}`;
  const listKeys = (type: EventAlert['type']): string[] =>
    alerts.filter((alert) => alert.type === type).map(getKey);
  const recreatedKeys = new Set(intersection(listKeys('event_added'), listKeys('event_cancelled')));
  return alerts.filter((alert) => !recreatedKeys.has(getKey(alert)));
}

function indexSeries(seriesList: EventSeries[]): Map<string, EventSeries> {
  return new Map(seriesList.map((series) => [series.id, series]));
}

function listChanges(
  previousSeries: EventSeries[],
  retainedSeries: EventSeries[],
  currentById: Map<string, EventSeries>,
  time: ScanTime,
): EventAlert[] {
  const previousById = indexSeries(previousSeries);
  // A series that neither scan retained is in the past, so expanding it could yield no alert.
  const ids = new Set([...previousSeries, ...retainedSeries].map(({ id }) => id));
  const alerts = [...ids].flatMap((id) => listSeriesChanges(previousById.get(id), currentById.get(id), time));
  return sortBy(omitRecreatedEvents(alerts), ['start']);
}

/** Most of a calendar is past single events, and this check skips their time zone conversion. */
function isSingleEventBefore({ master, overrides }: EventSeries, date: string): boolean {
  if (!master || overrides.length > 0) return false;
  return master.rules.length === 0 && master.extraStarts.length === 0 && master.start.wallClock < date;
}

/** Call only in a child process: ical.js never returns from a rule that no date satisfies. */
export function analyzeCalendar({
  documents,
  previousSeries,
  now,
  timeZone,
}: CalendarInput): CalendarAnalysis {
  const time = { now, today: getLocalDate(now, timeZone) };
  const range = {
    startDate: addDays(time.today, -RETAINED_DAY_COUNT),
    endDate: addDays(time.today, REMINDER_DAY_COUNT),
  };
  const seriesById = indexSeries(documents.flatMap((document) => parseEventSeries(document, timeZone)));

  const retainedSeries: EventSeries[] = [];
  const reminders: Reminder[] = [];
  for (const series of seriesById.values()) {
    if (isSingleEventBefore(series, range.startDate)) continue;
    const occurrences = listOccurrences(series, range).filter(({ start }) => start >= range.startDate);
    if (occurrences.length > 0 || series.master?.rules.length) retainedSeries.push(series);
    for (const occurrence of occurrences) {
      if (!isUpcoming(occurrence, time) || occurrence.start > range.endDate) continue;
      reminders.push({
        id: `${series.id} ${occurrence.start}`,
        alert: createEventAlert('event_reminder', occurrence),
      });
    }
    if (reminders.length > MAX_REMINDER_COUNT) throw new ScanError('too_complex');
  }
  const changes = previousSeries ? listChanges(previousSeries, retainedSeries, seriesById, time) : [];
  return { series: retainedSeries, reminders, changes };
}
