import { differenceBy, isEqual } from 'es-toolkit';
import { type EventAlert, isAllDay } from '@/contract/alerts';
import { addDays } from '@/contract/calendar-dates';
import type { EventSeries, Occurrence } from './event-series';
import { listOccurrences } from './occurrences';

/** How far ahead the occurrences of a rule are compared. It includes the next one of a yearly event. */
const COMPARED_DAY_COUNT = 400;

/** The instant of a scan, and its date in the workspace's time zone. */
export type ScanTime = { now: string; today: string };

export function isUpcoming({ start }: Occurrence, { now, today }: ScanTime): boolean {
  return start >= (isAllDay(start) ? today : now);
}

export function createEventAlert(
  type: EventAlert['type'],
  { title, location, start }: Occurrence,
): EventAlert {
  return { type, title, location, start, isRecurring: false };
}

function createChangeAlert(
  before: Occurrence | undefined,
  after: Occurrence | undefined,
): EventAlert | undefined {
  if (!before) return after && createEventAlert('event_added', after);
  if (!after) return createEventAlert('event_cancelled', before);
  if (before.start === after.start) return undefined;
  return { ...createEventAlert('event_moved', after), previousStart: before.start };
}

type OccurrencePair = [before: Occurrence | undefined, after: Occurrence | undefined];

function listPairAlerts(pairs: OccurrencePair[], time: ScanTime): EventAlert[] {
  return pairs
    .filter((pair) => pair.some((occurrence) => occurrence && isUpcoming(occurrence, time)))
    .flatMap(([before, after]) => createChangeAlert(before, after) ?? []);
}

function pairByRecurrenceId(before: Occurrence[], after: Occurrence[]): OccurrencePair[] {
  const beforeById = new Map(before.map((occurrence) => [occurrence.recurrenceId, occurrence]));
  const afterById = new Map(after.map((occurrence) => [occurrence.recurrenceId, occurrence]));
  const recurrenceIds = new Set([...beforeById.keys(), ...afterById.keys()]);
  return [...recurrenceIds].map((id) => [beforeById.get(id), afterById.get(id)]);
}

/** A change to a whole series is one alert, about the first upcoming occurrence that it affects. */
function listScheduleAlerts(before: Occurrence[], after: Occurrence[], time: ScanTime): EventAlert[] {
  const removed = differenceBy(before, after, ({ start }) => start).filter((item) => isUpcoming(item, time));
  const added = differenceBy(after, before, ({ start }) => start).filter((item) => isUpcoming(item, time));
  const alert = createChangeAlert(removed[0], added[0]);
  return alert ? [{ ...alert, isRecurring: removed.length > 1 || added.length > 1 }] : [];
}

function getSchedule({ master }: EventSeries): object {
  return { start: master?.start, rules: master?.rules, isCancelled: master?.details.isCancelled };
}

/** Expands both versions over the same dates, so that the passage of time is never reported as a change. */
export function listSeriesChanges(
  previous: EventSeries | undefined,
  current: EventSeries | undefined,
  time: ScanTime,
): EventAlert[] {
  if (isEqual(previous, current)) return [];
  const range = { startDate: addDays(time.today, -2), endDate: addDays(time.today, COMPARED_DAY_COUNT) };
  const before = previous ? listOccurrences(previous, range) : [];
  const after = current ? listOccurrences(current, range) : [];
  if (before.length === 1 && after.length === 1) return listPairAlerts([[before[0], after[0]]], time);
  if (previous && current && isEqual(getSchedule(previous), getSchedule(current)))
    return listPairAlerts(pairByRecurrenceId(before, after), time);
  return listScheduleAlerts(before, after, time);
}
