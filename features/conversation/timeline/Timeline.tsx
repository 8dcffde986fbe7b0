import type { LegendListRef } from '@legendapp/list/react-native';
import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { useMessage, useOutboxEntries, useTimeline } from '@/lib/hooks/chat';
import type { OutboxEntry } from '@/services/outbox';
import type { TimelineAnchor } from '@/services/sync';
import { JumpButton } from './JumpButton';
import { MessageList } from './MessageList';
import { UNREAD_LINE_KEY, type TimelineRow } from './timeline-rows';
import { TimelineFrame } from './TimelineFrame';
import { TimelinePlaceholder } from './TimelinePlaceholder';
import { useMessageAnnouncements } from './useMessageAnnouncements';
import { useReadMarker } from './useReadMarker';
import { useTimelineRows } from './useTimelineRows';
import { useUnreadLine } from './useUnreadLine';

export interface TimelineProps {
  roomId: string;
  parentId?: string;
  /** The message at which the timeline opens. */
  linkedMessageId?: string;
}

/** Calls `onSend` when this device adds a message to the outbox. */
function useSendEffect(entries: OutboxEntry[], onSend: () => void): void {
  const newestCreatedAt = entries.at(-1)?.createdAt ?? '';
  const handledCreatedAt = useRef(newestCreatedAt);
  useEffect(() => {
    if (newestCreatedAt <= handledCreatedAt.current) return;
    handledCreatedAt.current = newestCreatedAt;
    onSend();
  }, [newestCreatedAt, onSend]);
}

function findAnchorIndex(rows: TimelineRow[], { anchorMessageId, anchorSeq }: TimelineAnchor): number {
  if (anchorSeq) return rows.findIndex((row) => row.key === UNREAD_LINE_KEY);
  if (!anchorMessageId) return -1;
  return rows.findIndex((row) => row.type === 'message' && row.message.id === anchorMessageId);
}

export const Timeline = memo(function Timeline({
  roomId,
  parentId,
  linkedMessageId,
}: TimelineProps): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<LegendListRef>(null);
  const [anchor, setAnchor] = useState<TimelineAnchor>({ anchorMessageId: linkedMessageId });
  const [isLineAbove, setIsLineAbove] = useState(false);
  const [seenLineSeq, setSeenLineSeq] = useState<number>();

  const timeline = useTimeline({ roomId, parentId, ...anchor });
  const parent = useMessage(roomId, parentId);
  const entries = useOutboxEntries(roomId, parentId);
  const unreadLine = useUnreadLine({ roomId, parentId }, timeline);
  const rows = useTimelineRows(timeline, {
    entries,
    firstUnreadId: unreadLine?.messageId,
    startsAt: parent?.createdAt,
  });
  const reportVisibleRows = useReadMarker({ roomId, parentId });
  useMessageAnnouncements({ roomId, parentId });

  const jumpToLatest = useLatestCallback(() => {
    if (timeline.hasNewer || timeline.status !== 'ready') setAnchor({});
    else void listRef.current?.scrollToEnd({ animated: false });
  });
  useSendEffect(entries, jumpToLatest);

  const handleVisibleRowsChange = useLatestCallback((visibleRows: TimelineRow[]) => {
    reportVisibleRows(visibleRows);
    if (!unreadLine) return;
    if (visibleRows.some((row) => row.key === UNREAD_LINE_KEY)) setSeenLineSeq(unreadLine.fromSeq);
    setIsLineAbove(
      visibleRows.some((row) => row.type === 'message' && row.message.seq >= unreadLine.fromSeq),
    );
  });

  const anchorKey = anchor.anchorMessageId ?? anchor.anchorSeq;
  // Unsent messages show even while the history is unavailable.
  const hasContent =
    timeline.status === 'ready' ? rows.length > 0 || parent : entries.length > 0 && !anchorKey;
  if (!hasContent) {
    return (
      <TimelinePlaceholder
        roomId={roomId}
        timeline={timeline}
        onJumpToLatest={anchorKey ? jumpToLatest : undefined}
      />
    );
  }
  return (
    <TimelineFrame label={t(parentId ? 'conversation.thread' : 'conversation.messages')}>
      <MessageList
        // A list positions itself only when it mounts.
        key={`${anchorKey}:${timeline.status}`}
        listRef={listRef}
        timeline={timeline}
        rows={rows}
        parent={parent}
        anchorIndex={findAnchorIndex(rows, anchor)}
        highlightedId={linkedMessageId}
        onVisibleRowsChange={handleVisibleRowsChange}
        onJumpToLatest={jumpToLatest}
      />
      {unreadLine && isLineAbove && unreadLine.fromSeq !== seenLineSeq && (
        <JumpButton
          direction="up"
          label={t('conversation.jumpToUnread')}
          onPress={() => setAnchor({ anchorSeq: unreadLine.fromSeq })}
        />
      )}
    </TimelineFrame>
  );
});
