import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useCallback, useState, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type NativeScrollEvent } from 'react-native';
import { KEYBOARD_TAP_PROPS } from '@/components/ui/legend-list-props';
import type { Message } from '@/contract/messages';
import type { Timeline } from '@/lib/hooks/chat';
import { MessageRow } from '../message/MessageRow';
import { JumpButton } from './JumpButton';
import { PageEdge } from './PageEdge';
import { PillSeparator } from './Separators';
import { areRowsEqual, type TimelineRow } from './timeline-rows';
import { TimelineRowView } from './TimelineRowView';

const ESTIMATED_ROW_HEIGHT = 64;
const JUMP_BUTTON_MIN_DISTANCE = 200;
/** A day separator moves when an older page arrives, so only messages anchor the scroll position. */
const POSITION_ANCHORING = {
  data: true,
  size: true,
  shouldRestorePosition: (row: TimelineRow) => row.type === 'message',
};

interface MessageListProps {
  listRef: RefObject<LegendListRef | null>;
  timeline: Timeline;
  rows: TimelineRow[];
  /** The message above a thread's replies. */
  parent?: Message;
  /** The row at which the list opens, or -1 for the end. */
  anchorIndex: number;
  highlightedId?: string;
  onVisibleRowsChange: (rows: TimelineRow[]) => void;
  onJumpToLatest: () => void;
}

function getKey(row: TimelineRow): string {
  return row.key;
}

function getDistanceFromEnd({ contentSize, contentOffset, layoutMeasurement }: NativeScrollEvent): number {
  return contentSize.height - contentOffset.y - layoutMeasurement.height;
}

export function MessageList({
  listRef,
  timeline,
  rows,
  parent,
  anchorIndex,
  highlightedId,
  onVisibleRowsChange,
  onJumpToLatest,
}: MessageListProps): ReactNode {
  const { t } = useTranslation();
  const [initialScrollIndex] = useState(
    anchorIndex < 0 ? undefined : { index: anchorIndex, viewPosition: 0.3 },
  );
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);
  const renderRow = useCallback(
    ({ item }: { item: TimelineRow }) => <TimelineRowView row={item} highlightedId={highlightedId} />,
    [highlightedId],
  );

  function handleScroll(event: NativeScrollEvent): void {
    const isAboveLatest = getDistanceFromEnd(event) > JUMP_BUTTON_MIN_DISTANCE;
    setIsFarFromEnd(isAboveLatest);
    // Legend List skips `onStartReached` during its initial scroll, and no later scroll event follows at the top.
    if (isAboveLatest && event.contentOffset.y <= 0 && timeline.error === null) timeline.loadOlder();
  }

  // A list that opens at its first row emits no scroll event.
  function handleLoad(): void {
    const state = listRef.current?.getState();
    if (!state || !initialScrollIndex) return;
    setIsFarFromEnd(state.contentLength - state.scroll - state.scrollLength > JUMP_BUTTON_MIN_DISTANCE);
  }

  const header = (
    <>
      {parent && <MessageRow message={parent} startsGroup />}
      <PageEdge hasMore={timeline.hasOlder} hasFailed={timeline.error !== null} onRetry={timeline.retryLoad}>
        {parent && (
          <PillSeparator
            label={
              parent.replyCount > 0
                ? t('conversation.replyCount', { count: parent.replyCount })
                : t('conversation.noReplies')
            }
          />
        )}
      </PageEdge>
    </>
  );

  return (
    <>
      <LegendList
        ref={listRef}
        data={rows}
        keyExtractor={getKey}
        itemsAreEqual={areRowsEqual}
        renderItem={renderRow}
        recycleItems={false}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        alignItemsAtEnd={!parent}
        initialScrollAtEnd={!initialScrollIndex}
        initialScrollIndex={initialScrollIndex}
        maintainScrollAtEnd={!timeline.hasNewer}
        maintainVisibleContentPosition={POSITION_ANCHORING}
        onStartReached={timeline.loadOlder}
        onStartReachedThreshold={1}
        onEndReached={timeline.loadNewer}
        onEndReachedThreshold={1}
        onViewableItemsChanged={({ viewableItems }) =>
          onVisibleRowsChange(viewableItems.map(({ item }) => item))
        }
        onLoad={handleLoad}
        onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
        {...KEYBOARD_TAP_PROPS}
        ListHeaderComponent={header}
        ListFooterComponent={
          timeline.hasNewer ? (
            <PageEdge hasMore hasFailed={timeline.error !== null} onRetry={timeline.retryLoad} />
          ) : null
        }
        style={styles.list}
      />
      {(isFarFromEnd || timeline.hasNewer) && (
        <JumpButton direction="down" label={t('conversation.jumpToLatest')} onPress={onJumpToLatest} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
