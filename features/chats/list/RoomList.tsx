import { LegendList } from '@legendapp/list/react-native';
import { useGlobalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { RoomFilter } from '@/lib/chat';
import { useRoomIds } from '@/lib/hooks/chat';
import { useIsWide } from '@/theme';
import { useChatListStore } from './chat-list-store';
import { EmptyRoomList } from './EmptyRoomList';
import { ROOM_ROW_HEIGHT, RoomRow } from './RoomRow';

export function RoomList({ filter }: { filter: RoomFilter }): ReactNode {
  const roomIds = useRoomIds(filter);
  const isWide = useIsWide();
  const { roomId: openRoomId } = useGlobalSearchParams<{ roomId?: string }>();
  const selectedRoomId = isWide ? openRoomId : undefined;
  const [initialScrollOffset] = useState(useChatListStore.getState().scrollOffset);

  if (roomIds.length === 0) return <EmptyRoomList filter={filter} />;
  return (
    <LegendList
      data={roomIds}
      extraData={selectedRoomId}
      keyExtractor={(roomId) => roomId}
      renderItem={({ item }) => <RoomRow roomId={item} isSelected={item === selectedRoomId} />}
      recycleItems={false}
      estimatedItemSize={ROOM_ROW_HEIGHT}
      initialScrollOffset={initialScrollOffset}
      onScroll={({ nativeEvent }) => useChatListStore.setState({ scrollOffset: nativeEvent.contentOffset.y })}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
