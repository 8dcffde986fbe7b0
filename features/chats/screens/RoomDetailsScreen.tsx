import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RoomDetailsPane } from '../details/RoomDetailsPane';

export function RoomDetailsScreen(): ReactNode {
  const { roomId } = useLocalSearchParams<{ roomId: string }>();
  return <RoomDetailsPane roomId={roomId} />;
}
