import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { Message } from '@/contract/messages';
import {
  findAnchorRange,
  getTimelineId,
  LATEST_SEQ,
  listRangeMessages,
  type PageAnchor,
  type TimelineAnchor,
  type TimelineRef,
} from '@/services/sync';
import { chatKeys } from './keys';
import { useRoomState } from './room-hooks';
import { useChatServices } from './useChatServices';

export type Timeline = {
  /** Oldest first and without gaps. A message keeps its identity until it changes. */
  messages: Message[];
  status: 'loading' | 'error' | 'ready';
  /** Why the first load failed or, when `ready`, why the last page did. */
  error: Error | null;
  hasOlder: boolean;
  hasNewer: boolean;
  loadOlder: () => void;
  loadNewer: () => void;
  /** Repeats whatever set `error`. */
  retryLoad: () => void;
};

type PageLoader = { error: Error | null; loadPage: () => void };

/** `anchor` is `null` when there is no further page. */
function usePageLoader(timeline: TimelineRef, anchor: PageAnchor | null): PageLoader {
  const { history } = useChatServices();
  const [error, setError] = useState<Error | null>(null);
  const loadPage = useLatestCallback(() => {
    if (!anchor) return;
    setError(null);
    history.loadPage(timeline, anchor).catch(setError);
  });
  return { error: anchor && error, loadPage };
}

/** A room's messages, or a thread's replies, around the anchor. It loads what the store lacks. */
export function useTimeline({ roomId, parentId, ...anchor }: TimelineRef & TimelineAnchor): Timeline {
  const { sync, history } = useChatServices();
  const timeline = { roomId, parentId };
  const timelineId = getTimelineId(parentId);
  const { roomMessages, range, baseRev } =
    useRoomState(roomId, (state) => ({
      roomMessages: state.messages,
      range: findAnchorRange(state, timelineId, anchor),
      baseRev: state.baseRev,
    })) ?? {};
  const messages = useMemo(
    () => (roomMessages && range ? listRangeMessages(roomMessages, timelineId, range) : []),
    [roomMessages, timelineId, range],
  );
  useEffect(() => sync.retainRoom(roomId), [sync, roomId]);

  // The rows go to the sync store. The query contributes only retries and the error.
  const windowQuery = useQuery({
    queryKey: chatKeys.getRoomResource(roomId, 'window', { timelineId, anchor, baseRev }),
    queryFn: () => history.loadWindow(timeline, anchor).then(() => null),
    enabled: baseRev !== undefined && !range,
    staleTime: 0,
    gcTime: 0,
  });
  const olderAnchor = range && range.fromSeq > 0 ? { before: range.fromSeq } : null;
  const newerAnchor = range && range.toSeq < LATEST_SEQ ? { after: range.toSeq } : null;
  const older = usePageLoader(timeline, olderAnchor);
  const newer = usePageLoader(timeline, newerAnchor);
  const retryLoad = useLatestCallback(() => {
    if (!range) void windowQuery.refetch();
    if (older.error) older.loadPage();
    if (newer.error) newer.loadPage();
  });
  const unloadedStatus = windowQuery.error ? 'error' : 'loading';

  return {
    messages,
    status: range ? 'ready' : unloadedStatus,
    error: range ? (older.error ?? newer.error) : windowQuery.error,
    hasOlder: olderAnchor !== null,
    hasNewer: newerAnchor !== null,
    loadOlder: older.loadPage,
    loadNewer: newer.loadPage,
    retryLoad,
  };
}
