import { useGlobalSearchParams } from 'expo-router';
import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import {
  FlatList,
  type LayoutChangeEvent,
  type ListRenderItem,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import type { RoomFilter } from '@/lib/chat';
import { useRoomIds } from '@/lib/hooks/chat';
import { useIsWide } from '@/theme';
import { clamp } from '@/tree-shaken/es-toolkit';
import { useChatListStore } from './chat-list-store';
import { EmptyRoomList } from './EmptyRoomList';
import { ROOM_ROW_HEIGHT, RoomRow } from './RoomRow';

/** The visible rows, and as many again above and below. */
const WINDOW_SIZE = 3;

/** A `FlatList`, because Legend List would add a tenth to the web app's first load. */
function RoomRows({ roomIds }: { roomIds: string[] }): ReactNode {
  const isWide = useIsWide();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const { roomId: openRoomId } = useGlobalSearchParams<{ roomId?: string }>();
  const selectedRoomId = isWide ? openRoomId : undefined;
  const rowHeight = ROOM_ROW_HEIGHT * Math.max(1, fontScale);
  const windowRowCount = Math.ceil(windowHeight / rowHeight);
  // The rows above `initialScrollIndex` render only after a scroll event, which a list that fits never emits.
  const [initialScrollIndex] = useState(() =>
    roomIds.length > windowRowCount
      ? clamp(useChatListStore.getState().scrollOffset / rowHeight, 0, roomIds.length - 1)
      : undefined,
  );
  const listRef = useRef<FlatList<string>>(null);
  const listHeight = useRef(0);

  const revealSelectedRoom = useLatestCallback(() => {
    const rowTop = roomIds.indexOf(selectedRoomId ?? '') * rowHeight;
    if (rowTop < 0 || listHeight.current === 0) return;
    const { scrollOffset } = useChatListStore.getState();
    const offset = clamp(scrollOffset, rowTop + rowHeight - listHeight.current, rowTop);
    if (offset !== scrollOffset) listRef.current?.scrollToOffset({ offset, animated: false });
  });
  useEffect(revealSelectedRoom, [revealSelectedRoom, selectedRoomId]);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    if (listHeight.current === 0 && initialScrollIndex === undefined) {
      listRef.current?.scrollToOffset({ offset: useChatListStore.getState().scrollOffset, animated: false });
    }
    listHeight.current = nativeEvent.layout.height;
    revealSelectedRoom();
  }

  const renderRoom = useCallback<ListRenderItem<string>>(
    ({ item: roomId }) => (
      <RoomRow roomId={roomId} height={rowHeight} isSelected={roomId === selectedRoomId} />
    ),
    [rowHeight, selectedRoomId],
  );

  return (
    <FlatList
      ref={listRef}
      data={roomIds}
      keyExtractor={(roomId) => roomId}
      renderItem={renderRoom}
      getItemLayout={(_roomIds, index) => ({ length: rowHeight, offset: rowHeight * index, index })}
      initialNumToRender={windowRowCount}
      initialScrollIndex={initialScrollIndex}
      windowSize={WINDOW_SIZE}
      onLayout={handleLayout}
      onScroll={({ nativeEvent }) => useChatListStore.setState({ scrollOffset: nativeEvent.contentOffset.y })}
      style={styles.list}
    />
  );
}

export function RoomList({ filter }: { filter: RoomFilter }): ReactNode {
  const roomIds = useRoomIds(filter);
  return roomIds.length > 0 ? <RoomRows roomIds={roomIds} /> : <EmptyRoomList filter={filter} />;
}

const styles = StyleSheet.create({ list: { flex: 1 } });
