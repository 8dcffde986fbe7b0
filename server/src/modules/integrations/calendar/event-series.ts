import { groupBy, partition, sortBy } from 'es-toolkit';
import ICAL from 'ical.js';
import { isAllDay } from '@/contract/alerts';
import { truncateLine } from '@/contract/text-truncation';
import {
  createLocalTime,
  createZoneResolver,
  getDatePart,
  type LocalTime,
  resolveLocalTime,
  type ZoneResolver,
} from './local-time';

// Accepts a date without `VALUE=DATE`, which many calendars write.
ICAL.design.strict = false;

const TEXT_MAX_LENGTH = 300;

/** `title` and `location` are `null` for a private event. */
export type EventDetails = { title: string | null; location: string | null; isCancelled: boolean };

/** `recurrenceId` is the start that the series' rule gives it. Both are ISO instants, or dates if all-day. */
export type Occurrence = EventDetails & { recurrenceId: string; start: string };

export type MasterEvent = {
  details: EventDetails;
  start: LocalTime;
  rules: string[];
  extraStarts: string[];
  excludedStarts: string[];
};

/** The events that share a `UID`. An invitation to single occurrences has no `master`. */
export type EventSeries = {
  id: string;
  master: MasterEvent | null;
  overrides: (Occurrence & { appliesToFuture: boolean })[];
};

function readText(event: ICAL.Component, name: string): string {
  return String(event.getFirstPropertyValue(name) ?? '').trim();
}

function readTimes(event: ICAL.Component, name: string, resolveZone: ZoneResolver): LocalTime[] {
  return event.getAllProperties(name).flatMap((property) => {
    const zone = resolveZone(property.getFirstParameter('tzid'));
    const values: (ICAL.Time | ICAL.Period)[] = property.getValues();
    return values.map((value) => createLocalTime(value instanceof ICAL.Period ? value.start : value, zone));
  });
}

function readTime(event: ICAL.Component, name: string, resolveZone: ZoneResolver): LocalTime {
  const [time] = readTimes(event, name, resolveZone);
  if (!time) throw new Error(`The event has no "${name}" value.`);
  return time;
}

/** An override inherits the title and the privacy of `masterDetails`. */
function readDetails(event: ICAL.Component, masterDetails?: EventDetails): EventDetails {
  const isCancelled = readText(event, 'status').toUpperCase() === 'CANCELLED';
  // RFC 5545 requires an unknown class to be treated as private.
  const isPublic = ['', 'PUBLIC'].includes(readText(event, 'class').toUpperCase());
  if (!isPublic || masterDetails?.title === null) return { title: null, location: null, isCancelled };
  return {
    title: truncateLine(readText(event, 'summary'), TEXT_MAX_LENGTH) || (masterDetails?.title ?? ''),
    location: truncateLine(readText(event, 'location'), TEXT_MAX_LENGTH) || null,
    isCancelled,
  };
}

function readMaster(event: ICAL.Component, resolveZone: ZoneResolver): MasterEvent {
  const start = readTime(event, 'dtstart', resolveZone);
  return {
    details: readDetails(event),
    start,
    rules: event.getAllProperties('rrule').map((property) => String(property.getFirstValue())),
    extraStarts: readTimes(event, 'rdate', resolveZone).map(resolveLocalTime),
    excludedStarts: readTimes(event, 'exdate', resolveZone).map((time) => resolveRecurrenceId(time, start)),
  };
}

/** Exchange identifies an all-day occurrence by its local midnight instead of its date. */
function resolveRecurrenceId(time: LocalTime, seriesStart: LocalTime): string {
  return isAllDay(seriesStart.wallClock) ? getDatePart(time.wallClock) : resolveLocalTime(time);
}

function readSeries(id: string, events: ICAL.Component[], resolveZone: ZoneResolver): EventSeries {
  const oldestFirst = sortBy(events, [(event) => Number(readText(event, 'sequence'))]);
  const [overrideEvents, masterEvents] = partition(oldestFirst, (event) =>
    event.hasProperty('recurrence-id'),
  );
  const masterEvent = masterEvents.at(-1);
  const master = masterEvent ? readMaster(masterEvent, resolveZone) : null;
  const overrides = overrideEvents.map((event) => {
    const start = readTime(event, 'dtstart', resolveZone);
    return {
      ...readDetails(event, master?.details),
      recurrenceId: resolveRecurrenceId(
        readTime(event, 'recurrence-id', resolveZone),
        master?.start ?? start,
      ),
      start: resolveLocalTime(start),
      appliesToFuture:
        event.getFirstProperty('recurrence-id')?.getFirstParameter('range') === 'THISANDFUTURE',
    };
  });
  return { id, master, overrides: sortBy(overrides, ['recurrenceId']) };
}

function getSeriesId(event: ICAL.Component): string {
  return readText(event, 'uid') || `${readText(event, 'dtstart')} ${readDetails(event).title}`;
}

/** Reduces an iCalendar document to what alerts need. Private events lose their texts here. */
export function parseEventSeries(document: string, workspaceTimeZone: string): EventSeries[] {
  // UIDs and zone definitions enter the snapshot, and PostgreSQL cannot store NUL.
  const calendar = ICAL.Component.fromString(document.replaceAll('\0', ''));
  if (calendar.name !== 'vcalendar') throw new Error(`Expected a VCALENDAR, but found "${calendar.name}".`);
  const resolveZone = createZoneResolver(calendar, workspaceTimeZone);
  // Detached from the calendar, because ical.js would search all of it for each time with an undefined TZID.
  const events = calendar
    .getAllSubcomponents('vevent')
    .filter((event) => event.hasProperty('dtstart'))
    .map((event) => new ICAL.Component(event.toJSON()));
  // The prefix keeps a UID such as "__proto__" an ordinary key.
  const eventsById = groupBy(events, (event) => `uid:${getSeriesId(event)}`);
  return Object.entries(eventsById).map(([id, seriesEvents]) => readSeries(id, seriesEvents, resolveZone));
}
