import { pick, sortBy } from 'es-toolkit';
import ICAL from 'ical.js';
import { isAllDay } from '@/contract/alerts';
import { containsDate, type DateRange } from '@/contract/calendar-dates';
import { ScanError } from '../scan-error';
import type { EventSeries, MasterEvent, Occurrence } from './event-series';
import { createLocalTime, getDatePart, type LocalTime, resolveLocalTime } from './local-time';

/** A rule is iterated from its first occurrence. This covers 270 years of a daily event. */
const MAX_ITERATION_COUNT = 100_000;

function isAfterUntil({ wallClock, zone }: LocalTime, until: LocalTime): boolean {
  if (isAllDay(until.wallClock)) return getDatePart(wallClock) > until.wallClock;
  // Exchange ends an all-day series at the instant of its last local midnight.
  const start = { wallClock: isAllDay(wallClock) ? `${wallClock}T00:00:00` : wallClock, zone };
  return resolveLocalTime(start) > resolveLocalTime(until);
}

/** Iterates in wall-clock time, so that 09:00 stays 09:00 across a daylight saving change. */
function expandRule(ruleText: string, { wallClock, zone }: LocalTime, range: DateRange): LocalTime[] {
  const rule = ICAL.Recur.fromString(ruleText);
  const until = rule.until && createLocalTime(rule.until, zone);
  // The iterator compares UNTIL without regard to `zone`, so it gets a margin and `isAfterUntil` decides.
  rule.until = rule.until?.clone().adjust(1, 0, 0, 0) ?? null;
  const iterator = rule.iterator(ICAL.Time.fromString(wallClock, undefined));

  const times: LocalTime[] = [];
  for (let iterationCount = 0; iterationCount < MAX_ITERATION_COUNT; iterationCount += 1) {
    const next = iterator.next()?.toString();
    if (!next || getDatePart(next) > range.endDate)
      return times.filter((time) => !until || !isAfterUntil(time, until));
    if (containsDate(range, getDatePart(next))) times.push({ wallClock: next, zone });
  }
  throw new ScanError('too_complex');
}

function listRecurrenceIds(master: MasterEvent, range: DateRange): string[] {
  const excludedStarts = new Set(master.excludedStarts);
  const ruleStarts = [master.start, ...master.rules.flatMap((rule) => expandRule(rule, master.start, range))]
    .filter(({ wallClock }) => !excludedStarts.has(getDatePart(wallClock)))
    .map(resolveLocalTime);
  return [...ruleStarts, ...master.extraStarts].filter((start) => !excludedStarts.has(start));
}

/** An earlier override with `RANGE=THISANDFUTURE` passes on its details and its offset. */
function createOccurrence(
  recurrenceId: string,
  master: MasterEvent,
  overrides: EventSeries['overrides'],
): Occurrence {
  const override = overrides.findLast((item) => item.appliesToFuture && item.recurrenceId < recurrenceId);
  if (!override) return { ...master.details, recurrenceId, start: recurrenceId };
  const offsetMs = Date.parse(override.start) - Date.parse(override.recurrenceId);
  const start = new Date(Date.parse(recurrenceId) + offsetMs).toISOString();
  return {
    ...pick(override, ['title', 'location', 'isCancelled']),
    recurrenceId,
    start: isAllDay(override.start) ? getDatePart(start) : start,
  };
}

/** Lists the occurrences that take place, by start. `range` limits only those that a rule generates. */
export function listOccurrences({ master, overrides }: EventSeries, range: DateRange): Occurrence[] {
  if (master?.details.isCancelled) return [];
  const generated = master
    ? listRecurrenceIds(master, range).map((id) => createOccurrence(id, master, overrides))
    : [];
  const occurrenceById = new Map([...generated, ...overrides].map((item) => [item.recurrenceId, item]));
  const occurrences = [...occurrenceById.values()].filter(({ isCancelled }) => !isCancelled);
  return sortBy(occurrences, ['start']);
}
