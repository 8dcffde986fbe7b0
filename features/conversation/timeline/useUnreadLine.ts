import { useState } from 'react';
import { useChatServices, useSyncStatus, type Timeline } from '@/lib/hooks/chat';
import { useCurrentMember } from '@/lib/hooks/query/members';
import { useIsViewing } from '@/lib/hooks/useIsViewing';
import { getTimelineId, type RoomState, type TimelineRef } from '@/services/sync';

interface UnreadRange {
  fromSeq: number;
  toSeq: number;
}

interface UnreadLine {
  fromSeq: number;
  /** The message below the line. `undefined` while the line is in history that is not loaded. */
  messageId?: string;
}

function getUnreadRange(state: RoomState | undefined, parentId: TimelineRef['parentId']): UnreadRange | null {
  const readSeq = state?.readSeqs[getTimelineId(parentId)] ?? 0;
  // In a thread that was never opened, everything is new and a line would add nothing.
  if (!state || readSeq >= state.lastSeq || (parentId && readSeq === 0)) return null;
  return { fromSeq: readSeq + 1, toSeq: state.lastSeq };
}

/** Locates the messages that arrived while the room was not visible. The line stays fixed while it is. */
export function useUnreadLine(
  { roomId, parentId }: TimelineRef,
  { messages, hasOlder }: Timeline,
): UnreadLine | null {
  const { sync } = useChatServices();
  const memberId = useCurrentMember().id;
  const visitKey = `${useIsViewing()}:${useSyncStatus()}`;
  const [visit, setVisit] = useState<{ key?: string; range: UnreadRange | null }>({ range: null });
  if (visit.key !== visitKey) {
    const currentRange = getUnreadRange(sync.store.getState().rooms[roomId], parentId);
    setVisit({ key: visitKey, range: currentRange ?? visit.range });
  }
  if (!visit.range) return null;

  const { fromSeq, toSeq } = visit.range;
  const firstUnread = messages.find(
    ({ seq, senderId, kind }) => fromSeq <= seq && seq <= toSeq && senderId !== memberId && kind !== 'system',
  );
  if (!firstUnread) return null;
  const isLoaded = !hasOlder || messages.some(({ seq }) => seq <= fromSeq);
  return { fromSeq, messageId: isLoaded ? firstUnread.id : undefined };
}
