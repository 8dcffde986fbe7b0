import { AppState, Platform } from 'react-native';
import type { Message } from '@/contract/messages';
import { decideNotification, getMessageReason } from '@/contract/notification-rule';
import {
  createMessageNotification,
  type MessageNotification,
  notificationEvent,
  type NotificationState,
} from '@/contract/notifications';
import { formatMessagePreview, getRoomPath, getSenderName } from '@/lib/chat';
import { directoryStore } from '@/lib/hooks/query/members';
import type { ChatServices } from '@/services/chat/chat-services';
import type { NotificationListener } from '@/services/push/push-gateway';
import { combineSubscriptions, type Unsubscribe } from '@/services/socket';
import { findMessage, getTimelineId, type RoomState } from '@/services/sync';

/** Coalesces a burst, and gives another tab or device that shows the room the time to mark it read. */
export const NOTIFICATION_DELAY_MS = 1000;

export type FeedDependencies = Pick<ChatServices, 'socket' | 'sync'> & {
  getNotificationState: () => NotificationState | undefined;
  /** Whether the screen at `path` is visible to the member. */
  isViewingPath: (path: string) => boolean;
};

function describeMessage(message: Message, { room }: RoomState, showsPreviews: boolean): MessageNotification {
  const { membersById } = directoryStore.getState();
  return createMessageNotification(message, {
    roomName: room.name,
    senderName: getSenderName(message, membersById),
    preview: showsPreviews ? formatMessagePreview(message, membersById) : '',
  });
}

/** Returns the notification for the newest of `messages` that is still unread and passes the rule. */
function findNotification(
  { getNotificationState, isViewingPath }: FeedDependencies,
  roomState: RoomState,
  messages: Message[],
): MessageNotification | undefined {
  const state = getNotificationState();
  if (!state) return undefined;
  const { room, membership, readSeqs } = roomState;
  const ruleInput = {
    level: membership.notificationLevel,
    isOffHours: state.offHours !== null,
    isViewingRoom: isViewingPath(getRoomPath(room.id)),
  };
  const newestMessage = messages
    .map((message) => findMessage(roomState, message.id) ?? message)
    .filter(({ seq, parentId }) => seq > (readSeqs[getTimelineId(parentId)] ?? 0))
    .findLast((message) => {
      // Only the server stores a thread's followers. It sends them `notification` events.
      const reason = getMessageReason(message, membership.memberId, {
        roomType: room.type,
        isThreadFollower: false,
      });
      return decideNotification({ ...ruleInput, reason }) === 'notify';
    });
  return newestMessage && describeMessage(newestMessage, roomState, state.settings.showsPreviews);
}

/** Calls `listener` for each live message and `notification` event that should reach the member now. */
export function subscribeToNotifications(
  dependencies: FeedDependencies,
  listener: NotificationListener,
): Unsubscribe {
  const { socket, sync, isViewingPath } = dependencies;
  const pendingByRoomId = new Map<string, { messages: Message[]; timer: ReturnType<typeof setTimeout> }>();

  async function flushRoom(roomId: string, messages: Message[]): Promise<void> {
    // The first message of a new chat arrives before its room.
    if (!sync.store.getState().rooms[roomId]) await sync.syncRooms();
    const isSubscribed = pendingByRoomId.delete(roomId);
    const roomState = sync.store.getState().rooms[roomId];
    const notification = roomState && findNotification(dependencies, roomState, messages);
    if (isSubscribed && notification) listener(notification);
  }

  function handleNewMessage(message: Message): void {
    const pending = pendingByRoomId.get(message.roomId);
    if (pending) {
      pending.messages.push(message);
      return;
    }
    const messages = [message];
    const timer = setTimeout(() => void flushRoom(message.roomId, messages), NOTIFICATION_DELAY_MS);
    pendingByRoomId.set(message.roomId, { messages, timer });
    // Android runs no JavaScript timers in the background.
    if (Platform.OS === 'android' && AppState.currentState === 'background') {
      clearTimeout(timer);
      void flushRoom(message.roomId, messages);
    }
  }

  function cancelPendingRooms(): void {
    pendingByRoomId.forEach(({ timer }) => clearTimeout(timer));
    pendingByRoomId.clear();
  }

  return combineSubscriptions(
    sync.subscribeToNewMessages(handleNewMessage),
    socket.subscribeToEvent(notificationEvent, (notification) => {
      const isViewingRoom = 'roomId' in notification && isViewingPath(getRoomPath(notification.roomId));
      if (!isViewingRoom) listener(notification);
    }),
    cancelPendingRooms,
  );
}
