import { throttle } from 'es-toolkit';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import type { Message } from '@/contract/messages';
import { patchEvents } from '@/contract/sync';
import { type PagedList, useChatServices } from '@/lib/hooks/chat';
import { useAlerts } from '@/lib/hooks/query/integrations';
import { combineSubscriptions } from '@/services/socket';

const REFETCH_THROTTLE_MS = 2000;

/** The alerts of the member's rooms, kept current while the screen has focus. */
export function useAlertFeed(): PagedList<Message> {
  const { socket } = useChatServices();
  const alerts = useAlerts();
  const { refetch } = alerts;

  useFocusEffect(
    useCallback(() => {
      const scheduleRefetch = throttle(() => void refetch(), REFETCH_THROTTLE_MS);
      scheduleRefetch();
      return combineSubscriptions(
        scheduleRefetch.cancel,
        socket.subscribeToEvent(patchEvents.messageNew, ({ messages }) => {
          if (messages.some(({ kind }) => kind === 'integration')) scheduleRefetch();
        }),
      );
    }, [socket, refetch]),
  );

  return alerts;
}
