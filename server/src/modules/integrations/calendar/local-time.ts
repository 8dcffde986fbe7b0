import { memoize } from 'es-toolkit';
import ICAL from 'ical.js';
import { findIana } from 'windows-iana';
import { timeZoneSchema } from '@/contract/fields';
import { convertToInstant } from '@/contract/zoned-time';

/** An IANA name, or the text of a `VTIMEZONE` for a zone that has no known name. */
export type Zone = { name: string } | { definition: string };

/** `wallClock` is `YYYY-MM-DDTHH:mm:ss`, or a date for an all-day event. */
export type LocalTime = { wallClock: string; zone: Zone };

/** Returns the zone of a `TZID`, or the calendar's default zone for a missing or undefined one. */
export type ZoneResolver = (zoneId: string | undefined) => Zone;

/** The CLDR territory whose entry is a Windows zone's primary IANA zone. */
const WORLD_TERRITORY = '001';

const findNamedZone = memoize((zoneId: string): Zone | undefined => {
  const name = timeZoneSchema.safeParse(zoneId).data ?? findIana(zoneId, WORLD_TERRITORY)[0];
  return name ? { name } : undefined;
});

const parseZoneDefinition = memoize(
  (definition: string) => new ICAL.Timezone(ICAL.Component.fromString(definition)),
);

export function createZoneResolver(calendar: ICAL.Component, workspaceTimeZone: string): ZoneResolver {
  const calendarZoneId = String(calendar.getFirstPropertyValue('x-wr-timezone') ?? '');
  const defaultZone = findNamedZone(calendarZoneId) ?? { name: workspaceTimeZone };
  return memoize((zoneId: string | undefined) => {
    if (!zoneId) return defaultZone;
    const definition = calendar.getTimeZoneByID(zoneId)?.component.toString();
    // The name has priority, because calendars often omit the definition or embed an outdated one.
    return findNamedZone(zoneId) ?? (definition ? { definition } : defaultZone);
  });
}

/** `zone` applies unless `time` is in UTC. */
export function createLocalTime(time: ICAL.Time, zone: Zone): LocalTime {
  const text = time.toString();
  return text.endsWith('Z')
    ? { wallClock: text.slice(0, -1), zone: { name: 'UTC' } }
    : { wallClock: text, zone };
}

export function getDatePart(wallClock: string): string {
  return wallClock.slice(0, 'YYYY-MM-DD'.length);
}

/** Returns the ISO instant of a local time. A date stays a date. */
export function resolveLocalTime({ wallClock, zone }: LocalTime): string {
  const [date = '', timeOfDay] = wallClock.split('T');
  if (timeOfDay === undefined) return date;
  if ('name' in zone) return convertToInstant(date, timeOfDay, zone.name);
  const time = ICAL.Time.fromDateTimeString(wallClock);
  time.zone = parseZoneDefinition(zone.definition);
  return time.toJSDate().toISOString();
}
