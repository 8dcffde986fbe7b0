import dayjs from 'dayjs';
import type { SearchFilters } from '@/contract/search';

/** The dates are inclusive, in the device's time zone. */
export type FilterValues = { roomId?: string; senderId?: string; fromDate?: string; toDate?: string };

export function hasActiveFilter(values: FilterValues): boolean {
  return Object.values(values).some(Boolean);
}

export function convertToFilters({ roomId, senderId, fromDate, toDate }: FilterValues): SearchFilters {
  return {
    roomId,
    senderId,
    from: fromDate && dayjs(fromDate).startOf('day').toISOString(),
    to: toDate && dayjs(toDate).endOf('day').toISOString(),
  };
}
