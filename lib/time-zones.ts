import type { RawTimeZone } from '@vvo/tzdb';
import { useMemo } from 'react';
import { useBundle } from '@/lib/hooks/useBundle';

export type TimeZoneOption = { value: string; label: string; description?: string };

/** "Asia/Ho_Chi_Minh" becomes "Asia/Ho Chi Minh". */
export function formatTimeZone(timeZone: string): string {
  return timeZone.replaceAll('_', ' ');
}

function listTimeZoneOptions(timeZones: RawTimeZone[], currentZone?: string | null): TimeZoneOption[] {
  const options = timeZones.map(({ name, countryName, mainCities }) => ({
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

/** Hermes has no `Intl.supportedValuesOf`. `currentZone` is included even if it is an alias such as "UTC". */
export function useTimeZoneOptions(currentZone?: string | null): TimeZoneOption[] {
  const timeZones = useBundle('timeZones', () => import('@vvo/tzdb')).data?.rawTimeZones;
  return useMemo(() => listTimeZoneOptions(timeZones ?? [], currentZone), [timeZones, currentZone]);
}
