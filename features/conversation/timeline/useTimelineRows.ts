import { useMemo, useState } from 'react';
import type { Timeline } from '@/lib/hooks/chat';
import { useCurrentMember } from '@/lib/hooks/query/members';
import { buildTimelineRows, type TimelineContent, type TimelineRow } from './timeline-rows';

export function useTimelineRows(
  { messages, hasNewer }: Timeline,
  { entries, firstUnreadId, startsAt }: Pick<TimelineContent, 'entries' | 'firstUnreadId' | 'startsAt'>,
): TimelineRow[] {
  const memberId = useCurrentMember().id;
  const [pageStartIds, setPageStartIds] = useState<string[]>([]);
  const firstId = messages[0]?.id;
  if (firstId && !pageStartIds.includes(firstId)) setPageStartIds([...pageStartIds, firstId]);

  return useMemo(
    () =>
      buildTimelineRows({
        messages,
        entries: hasNewer ? [] : entries,
        memberId,
        firstUnreadId,
        pageStartIds,
        startsAt,
      }),
    [messages, hasNewer, entries, memberId, firstUnreadId, pageStartIds, startsAt],
  );
}
