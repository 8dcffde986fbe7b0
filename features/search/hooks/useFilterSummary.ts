import { useRoomTitle } from '@/lib/hooks/chat';
import { useDisplayName } from '@/lib/hooks/query/members';
import { formatDate } from '@/lib/i18n';
import type { FilterValues } from '../filter-values';

/** The active filters as one line of text, which is empty without any. */
export function useFilterSummary({ roomId = '', senderId, fromDate, toDate }: FilterValues): string {
  const roomTitle = useRoomTitle(roomId);
  const senderName = useDisplayName(senderId);
  const dateRange = [fromDate, toDate].map((date) => (date ? formatDate(date) : '…')).join(' – ');
  return [roomTitle, senderId && senderName, (fromDate ?? toDate) && dateRange].filter(Boolean).join(' · ');
}
