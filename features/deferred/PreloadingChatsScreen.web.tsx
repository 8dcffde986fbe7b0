import { type ReactNode, useEffect, useState } from 'react';
import { useGestureBundle } from '@/components/gestures/useGestureBundle.web';
import { ChatsScreen } from '@/features/chats';
import { useSyncState } from '@/lib/hooks/chat';
import { useScreenBundle } from './useScreenBundle.web';

/** Leaves the room list time to paint. */
const PRELOAD_DELAY_MS = 300;

function RoomBundles(): null {
  useScreenBundle();
  useGestureBundle();
  return null;
}

function AfterRoomList({ children }: { children: ReactNode }): ReactNode {
  const isListLoaded = useSyncState(
    ({ status, rooms }) => status === 'synced' || Object.keys(rooms).length > 0,
  );
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    if (!isListLoaded) return;
    const timer = setTimeout(() => setHasDelayElapsed(true), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isListLoaded]);

  return hasDelayElapsed && children;
}

/** Chats, which downloads the code of a room while the member reads the list. */
export function PreloadingChatsScreen(): ReactNode {
  return (
    <>
      <ChatsScreen />
      <AfterRoomList>
        <RoomBundles />
      </AfterRoomList>
    </>
  );
}
