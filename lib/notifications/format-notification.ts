import type { TFunction } from 'i18next';
import type { AppNotification, MessageNotification, SummaryCounts } from '@/contract/notifications';
import { getMessagePath, getRoomPath } from '@/lib/chat/chat-paths';
import { getPostPath } from '@/lib/post-path';
import type { LocalNotification } from '@/services/notifications/local-notification';
import { compact } from '@/tree-shaken/es-toolkit';

// The service worker bundles this module, so it takes `t` as a parameter and imports nothing from React.

export const SUMMARY_PATH = '/chats/summary';

const SUMMARY_COUNT_NAMES = [
  'messageCount',
  'mentionCount',
  'missedCallCount',
  'todoCount',
  'pinnedPostCount',
  'commentCount',
] as const;

type Content = Pick<LocalNotification, 'id' | 'title' | 'body' | 'data'>;
type RoomSource = Pick<MessageNotification, 'roomId' | 'roomName' | 'senderName'>;

/** Such as "3 messages · 1 mention". Counts of zero are omitted. */
export function formatSummaryCounts(counts: Partial<SummaryCounts>, t: TFunction): string {
  const parts = SUMMARY_COUNT_NAMES.map((name) => {
    const count = counts[name];
    return count && t(`notificationTexts.${name}`, { count });
  });
  return compact(parts).join(' · ');
}

/** A room has one notification, which its next message or call replaces. */
function formatRoomContent(
  { roomId, roomName, senderName }: RoomSource,
  body: string,
  data: Record<string, string>,
): Content {
  return {
    id: `room:${roomId}`,
    title: compact([senderName, roomName]).join(' · '),
    body,
    data: { ...data, roomId },
  };
}

function formatMessageText({ type, preview }: MessageNotification, t: TFunction): string {
  if (type === 'missedCall') return t('notificationTexts.missedCall');
  const text = preview || t('notificationTexts.newMessage');
  return type === 'urgentMessage' ? t('notificationTexts.urgent', { text }) : text;
}

function formatContent(notification: AppNotification, t: TFunction): Content {
  switch (notification.type) {
    case 'message':
    case 'urgentMessage':
    case 'missedCall': {
      const { roomId, messageId, parentId, seq } = notification;
      // A room opens at its first unread message, which may precede this one.
      const path = parentId ? getMessagePath({ roomId, id: messageId }) : getRoomPath(roomId);
      const data = { path, messageId, seq: String(seq), ...(parentId && { parentId }) };
      return formatRoomContent(notification, formatMessageText(notification, t), data);
    }
    case 'call': {
      const data = { path: getRoomPath(notification.roomId), callId: notification.callId };
      return formatRoomContent(notification, t('notificationTexts.incomingCall'), data);
    }
    case 'dueTodo': {
      const { todoId, preview } = notification;
      return {
        id: `todo:${todoId}`,
        title: t('notificationTexts.dueTodo'),
        body: preview,
        data: { path: '/todos' },
      };
    }
    case 'pinnedPost':
    case 'comment': {
      const { type, postId, senderName, preview } = notification;
      const title = t(`notificationTexts.${type}`, { name: senderName });
      return { id: `post:${postId}`, title, body: preview, data: { path: getPostPath(postId) } };
    }
    case 'summary': {
      const body = formatSummaryCounts(notification.counts, t);
      return { id: 'summary', title: t('notificationTexts.summary'), body, data: { path: SUMMARY_PATH } };
    }
  }
}

/** `data.path` is the screen that a press opens. */
export function formatNotification(notification: AppNotification, t: TFunction): LocalNotification {
  const channel = { id: 'messages', name: t('notificationTexts.channel'), isUrgent: true };
  return { ...formatContent(notification, t), channel };
}
