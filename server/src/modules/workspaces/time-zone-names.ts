import { rawTimeZones } from '@vvo/tzdb';
import { countBy, memoize } from 'es-toolkit';
import { timeZoneSchema } from '@/contract/fields';
import type { Language } from '@/contract/languages';
import type { TimeZoneNames } from '@/contract/workspaces';

function getGenericName(timeZone: string, language: Language): string {
  const parts = new Intl.DateTimeFormat(language, { timeZone, timeZoneName: 'longGeneric' }).formatToParts();
  return parts.find(({ type }) => type === 'timeZoneName')?.value ?? timeZone;
}

/** `Intl` has no translated city names, so this is the last segment of the IANA name. */
function getCityName(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

function buildTimeZoneList(language: Language): TimeZoneNames[] {
  // `rawTimeZones` can be newer than the time zone data of Node.js.
  const zones = rawTimeZones.filter(({ name }) => timeZoneSchema.safeParse(name).success);
  const zoneCountByCountry = countBy(zones, ({ countryCode }) => countryCode);
  const regionNames = new Intl.DisplayNames(language, { type: 'region' });
  const collator = new Intl.Collator(language);
  return zones
    .map(({ name, countryCode, countryName, mainCities }) => {
      const regionName = regionNames.of(countryCode) ?? countryName;
      return {
        timeZone: name,
        locationName:
          zoneCountByCountry[countryCode] === 1 ? regionName : `${regionName} (${getCityName(name)})`,
        genericName: getGenericName(name, language),
        keywords: [countryName, ...mainCities].join(' '),
      };
    })
    .sort((left, right) => collator.compare(left.locationName, right.locationName));
}

/** Sorted by `locationName`. It is memoised because it constructs a formatter for each of 300 zones. */
export const listTimeZones = memoize(buildTimeZoneList);
