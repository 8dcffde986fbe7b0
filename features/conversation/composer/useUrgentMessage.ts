import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { showToast } from '@/components/ui';
import type { Message } from '@/contract/messages';
import { useChatServices, useRoomState } from '@/lib/hooks/chat';
import { useNotifyAnyway } from '@/lib/hooks/query/notifications';
import type { RoomState } from '@/services/sync';

interface UrgentMessageState {
  /** Whether the member's next message or call in the room will be urgent. */
  isNextUrgent: boolean;
  setIsNextUrgent: (isNextUrgent: boolean) => void;
  /** Absent unless the member's last message is unread and not yet urgent. */
  makeLastUrgent?: () => void;
}

/** The member's newest message, or the message that started their newest call. */
function findLastOwnMessage({ messages, membership }: RoomState): Message | undefined {
  return messages.findLast(
    ({ senderId, deletedAt, systemEvent }) =>
      senderId === membership.memberId && !deletedAt && (!systemEvent || systemEvent.type === 'call_started'),
  );
}

function findUnreadOwnMessageId(state: RoomState): string | undefined {
  const message = findLastOwnMessage(state);
  if (!message || message.kind === 'system') return undefined;
  const isUnread = state.members.some(
    ({ memberId, lastReadSeq }) => memberId !== message.senderId && lastReadSeq < message.seq,
  );
  return isUnread ? message.id : undefined;
}

/** "Notify anyway" in a direct chat, for the last message or for the next message or call. */
export function useUrgentMessage(roomId: string): UrgentMessageState {
  const { t } = useTranslation();
  const { store } = useChatServices().sync;
  const { mutate: notifyAnyway, variables: urgentMessageId, isError } = useNotifyAnyway();
  const [isNextUrgent, setIsNextUrgent] = useState(false);
  const unreadMessageId = useRoomState(roomId, findUnreadOwnMessageId);

  const makeUrgent = useLatestCallback((messageId: string) =>
    notifyAnyway(messageId, {
      onSuccess: () => showToast(t('notifications.sentAsUrgent'), { tone: 'success' }),
    }),
  );

  useEffect(() => {
    if (!isNextUrgent) return undefined;
    const previousSeq = store.getState().rooms[roomId]?.lastSeq ?? 0;
    const unsubscribe = store.subscribe(({ rooms }) => {
      const state = rooms[roomId];
      const message = state && findLastOwnMessage(state);
      if (!message || message.seq <= previousSeq) return;
      unsubscribe();
      setIsNextUrgent(false);
      makeUrgent(message.id);
    });
    return unsubscribe;
  }, [isNextUrgent, store, roomId, makeUrgent]);

  const isLastUrgent = unreadMessageId === urgentMessageId && !isError;
  const makeLastUrgent = unreadMessageId && !isLastUrgent ? () => makeUrgent(unreadMessageId) : undefined;
  return { isNextUrgent, setIsNextUrgent, makeLastUrgent };
}
