import { useEffect, useRef } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useChatServices } from '@/lib/hooks/chat';
import { useIsViewing } from '@/lib/hooks/useIsViewing';
import type { TimelineRef } from '@/services/sync';
import type { TimelineRow } from './timeline-rows';

/** Returns a function that reports the rows on screen. They count as read once the member can see them. */
export function useReadMarker(timeline: TimelineRef): (visibleRows: TimelineRow[]) => void {
  const { sync } = useChatServices();
  const isViewing = useIsViewing();
  const highestVisibleSeq = useRef(0);

  const markVisibleRead = useLatestCallback(() => {
    if (isViewing && highestVisibleSeq.current > 0)
      sync.markTimelineRead(timeline, highestVisibleSeq.current);
  });
  useEffect(markVisibleRead, [markVisibleRead, isViewing]);

  return (visibleRows) => {
    highestVisibleSeq.current = Math.max(
      0,
      ...visibleRows.map((row) => (row.type === 'message' ? row.message.seq : 0)),
    );
    markVisibleRead();
  };
}
