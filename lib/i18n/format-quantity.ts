import { memoize } from '@/tree-shaken/es-toolkit';
import { i18n } from './i18n';

const SIZE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];
const SIZE_UNIT_FACTOR = 1024;

const getNumberFormatter = memoize(
  (language: string) => new Intl.NumberFormat(language, { maximumFractionDigits: 1 }),
);

/** Formats with the language's separators and at most one decimal. */
export function formatNumber(value: number): string {
  return getNumberFormatter(i18n.language).format(value);
}

/** "31 h 40 min", "8 h" or "5 min". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = Math.floor(totalMinutes % 60);
  if (hours === 0) return i18n.t('common.durationMinutes', { minutes });
  if (minutes === 0) return i18n.t('common.durationHours', { hours });
  return i18n.t('common.durationHoursMinutes', { hours, minutes });
}

/** "1.2 MB". */
export function formatFileSize(sizeBytes: number): string {
  let value = sizeBytes;
  let unitIndex = 0;
  while (value >= SIZE_UNIT_FACTOR && unitIndex < SIZE_UNITS.length - 1) {
    value /= SIZE_UNIT_FACTOR;
    unitIndex += 1;
  }
  return `${formatNumber(value)} ${SIZE_UNITS[unitIndex]}`;
}
