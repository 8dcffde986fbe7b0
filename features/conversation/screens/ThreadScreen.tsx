import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { goBack } from '@/components/layout';
import { getRoomPath } from '@/lib/chat';
import { RoomGuard } from '../panes/RoomGuard';
import { ThreadPane } from '../panes/ThreadPane';

export function ThreadScreen(): ReactNode {
  const { roomId, parentId } = useLocalSearchParams<{ roomId: string; parentId: string }>();
  return (
    <RoomGuard key={parentId} roomId={roomId}>
      <ThreadPane
        roomId={roomId}
        parentId={parentId}
        isSidePane={false}
        onClose={() => goBack(getRoomPath(roomId))}
      />
    </RoomGuard>
  );
}
