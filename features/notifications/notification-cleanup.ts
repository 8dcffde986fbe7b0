import { callStateEvent } from '@/contract/calls';
import { getRoomPath } from '@/lib/chat';
import type { ChatServices } from '@/services/chat/chat-services';
import { cancelNotification, listNotifications } from '@/services/notifications';
import { combineSubscriptions, type Unsubscribe } from '@/services/socket';
import { findMessage, getTimelineId, MAIN_TIMELINE_ID, type SyncState } from '@/services/sync';
import { noop, throttle } from '@/tree-shaken/es-toolkit';

const CLEANUP_INTERVAL_MS = 500;

/** The `data` that `formatNotification` sets. */
type NotificationData = Partial<
  Record<'path' | 'roomId' | 'messageId' | 'parentId' | 'seq' | 'callId', string>
>;

/** Queries the displayed notifications, so this also covers those pushed while the app was closed. */
function cancelMatching(isMatch: (data: NotificationData) => boolean): void {
  listNotifications()
    .then((shown) =>
      Promise.all(shown.filter(({ data }) => isMatch(data)).map(({ id }) => cancelNotification(id))),
    )
    .catch(noop);
}

function isReadOrRemoved(
  { rooms, status }: SyncState,
  { roomId, messageId, parentId, seq }: NotificationData,
): boolean {
  if (!roomId || !messageId) return false;
  const roomState = rooms[roomId];
  if (!roomState) return status === 'synced';
  const isRead = [MAIN_TIMELINE_ID, getTimelineId(parentId)].some(
    (id) => (roomState.readSeqs[id] ?? 0) >= Number(seq),
  );
  return isRead || Boolean(findMessage(roomState, messageId)?.deletedAt);
}

export function cancelNotificationsOfScreen(screenPath: string): void {
  cancelMatching(({ path, roomId }) => (roomId ? getRoomPath(roomId) : path) === screenPath);
}

/** Cancels everything but the ongoing call's notification, which has no `path`. */
export function cancelMemberNotifications(): void {
  cancelMatching(({ path }) => path !== undefined);
}

/** Cancels a notification when its message is read on any device or deleted, or when its call stops ringing. */
export function startNotificationCleanup({ socket, sync }: ChatServices, memberId: string): Unsubscribe {
  const scheduleCleanup = throttle(
    () => cancelMatching((data) => isReadOrRemoved(sync.store.getState(), data)),
    CLEANUP_INTERVAL_MS,
  );
  return combineSubscriptions(
    sync.store.subscribe(() => scheduleCleanup()),
    scheduleCleanup.cancel,
    socket.subscribeToEvent(callStateEvent, ({ id, ringingMemberIds }) => {
      if (!ringingMemberIds.includes(memberId)) cancelMatching(({ callId }) => callId === id);
    }),
  );
}
