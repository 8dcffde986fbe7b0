import { useIsFocused } from '@react-navigation/native';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { goBack, Panes } from '@/components/layout';
import { RoomDetailsPane } from '@/features/chats/deferred';
import { getRoomPath, getThreadPath } from '@/lib/chat';
import { useMessage } from '@/lib/hooks/chat';
import { useShortcut } from '@/lib/shortcuts';
import { useIsWide } from '@/theme';
import { RoomGuard } from '../panes/RoomGuard';
import { RoomPane } from '../panes/RoomPane';
import { ThreadPane } from '../panes/ThreadPane';
import { useParamsHistory } from '../panes/useParamsHistory';

/** The sidebar, the room list, a usable room and a side pane fit from this width. */
const SIDE_PANE_MIN_WINDOW_WIDTH = 1280;

type RoomParams = { roomId: string; message?: string; thread?: string; details?: string };

/** A room. Its `thread` or `details` opens beside it where both fit, and otherwise fills the screen. */
export function RoomScreen(): ReactNode {
  const { roomId, message: messageId, thread, details } = useLocalSearchParams<RoomParams>();
  const hasSidePane = useIsWide(SIDE_PANE_MIN_WINDOW_WIDTH);
  const linkedParentId = useMessage(roomId, messageId)?.parentId;
  const parentId = linkedParentId ?? thread;
  const pushParams = useParamsHistory();

  function setSidePane(params: Pick<RoomParams, 'thread' | 'details'>): void {
    // A link to a reply keeps its thread open, so the link moves to the parent.
    pushParams({
      thread: undefined,
      details: undefined,
      message: linkedParentId ?? messageId,
      ...params,
    });
  }

  function closeSidePane(): void {
    if (parentId || details) setSidePane({});
  }

  const openThread = useLatestCallback((id: string) => {
    if (hasSidePane) setSidePane({ thread: id });
    else router.push(getThreadPath(roomId, id));
  });

  function toggleDetails(): void {
    if (hasSidePane) setSidePane(details ? {} : { details: 'open' });
    else router.push(`${getRoomPath(roomId)}/details`);
  }

  function closeThread(): void {
    if (hasSidePane) closeSidePane();
    else goBack(getRoomPath(roomId));
  }

  useShortcut('closePane', parentId ? closeThread : closeSidePane, useIsFocused());

  const threadPane = parentId ? (
    <ThreadPane
      key={parentId}
      roomId={roomId}
      parentId={parentId}
      linkedMessageId={linkedParentId ? messageId : undefined}
      isSidePane={hasSidePane}
      onClose={closeThread}
    />
  ) : null;
  const detailsPane = details ? <RoomDetailsPane roomId={roomId} onClose={closeSidePane} /> : null;
  const sidePane = threadPane ?? detailsPane;
  const roomPane = (
    <RoomPane
      roomId={roomId}
      linkedMessageId={linkedParentId ?? messageId}
      onOpenThread={openThread}
      onOpenDetails={toggleDetails}
    />
  );

  return (
    <RoomGuard key={roomId} roomId={roomId}>
      <Panes aside={hasSidePane && sidePane}>{hasSidePane ? roomPane : (sidePane ?? roomPane)}</Panes>
    </RoomGuard>
  );
}
