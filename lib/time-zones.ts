import { rawTimeZones } from '@vvo/tzdb';

export type TimeZoneOption = { value: string; label: string; description?: string };

/** "Asia/Ho_Chi_Minh" becomes "Asia/Ho Chi Minh". */
export function formatTimeZone(timeZone: string): string {
  return timeZone.replaceAll('_', ' ');
}

/** Hermes has no `Intl.supportedValuesOf`. `currentZone` is included even if it is an alias such as "UTC". */
export function listTimeZoneOptions(currentZone?: string | null): TimeZoneOption[] {
  const options = rawTimeZones.map(({ name, countryName, mainCities }) => ({
    value: name,
    label: formatTimeZone(name),
    description: `${countryName} · ${mainCities.join(', ')}`,
  }));
  if (!currentZone) return options;
  const currentOption = options.find(({ value }) => value === currentZone);
  return [
    currentOption ?? { value: currentZone, label: formatTimeZone(currentZone) },
    ...options.filter((option) => option !== currentOption),
  ];
}
