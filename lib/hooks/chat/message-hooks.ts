import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Message } from '@/contract/messages';
import { hasNewReplies } from '@/contract/unread';
import { isEntryDelivered, type OutboxEntry } from '@/services/outbox';
import { findMessage, getTimelineKey } from '@/services/sync';
import { orderBy } from '@/tree-shaken/es-toolkit';
import { chatKeys } from './keys';
import { useRoomState, useSyncState } from './room-hooks';
import { useChatServices } from './useChatServices';

export function useMessage(roomId: string, messageId: string | null | undefined): Message | undefined {
  return useRoomState(roomId, (state) => (messageId ? findMessage(state, messageId) : undefined));
}

export function useHasNewReplies(parent: Message): boolean {
  const isUnread = useRoomState(parent.roomId, ({ membership, readSeqs }) =>
    hasNewReplies(parent, membership, readSeqs[parent.id]),
  );
  return isUnread ?? false;
}

/** The unsent messages of a timeline, in send order. An entry leaves in the render in which its message arrives. */
export function useOutboxEntries(roomId: string, parentId?: string | null): OutboxEntry[] {
  const timelineKey = getTimelineKey({ roomId, parentId });
  const entries = useStore(
    useChatServices().outbox.store,
    useShallow((state) => state.entries.filter((entry) => getTimelineKey(entry) === timelineKey)),
  );
  return useSyncState(({ rooms }) => entries.filter((entry) => !isEntryDelivered(entry, rooms[roomId])));
}

/** Whether a message in the room, or in one of its threads, needs a retry. */
export function useHasFailedEntries(roomId: string): boolean {
  return useStore(useChatServices().outbox.store, ({ entries }) =>
    entries.some((entry) => entry.roomId === roomId && entry.status === 'failed'),
  );
}

/** The oldest failed entry that no room's message list shows: a reply, or one for a room that the member left. */
export function useHiddenFailedEntry(): OutboxEntry | undefined {
  const failedEntries = useStore(
    useChatServices().outbox.store,
    useShallow(({ entries }) => entries.filter(({ status }) => status === 'failed')),
  );
  return useSyncState(({ rooms, status }) =>
    failedEntries.find((entry) => {
      const state = rooms[entry.roomId];
      return state ? Boolean(entry.parentId) && !isEntryDelivered(entry, state) : status === 'synced';
    }),
  );
}

/** From 0 to 1 while the entry's attachment uploads, and otherwise `undefined`. */
export function useUploadProgress(clientId: string): number | undefined {
  return useStore(useChatServices().outbox.store, ({ uploadProgress }) => uploadProgress[clientId]);
}

export function useDraft(roomId: string, parentId?: string | null): string {
  const timelineKey = getTimelineKey({ roomId, parentId });
  return useStore(useChatServices().drafts.store, (state) => state.textByTimelineKey[timelineKey] ?? '');
}

type PinnedMessages = { data: Message[] | undefined; error: Error | null; refetch: () => unknown };

/** Most recently pinned first. One request loads the old pins, and patches keep the list current. */
export function usePinnedMessages(roomId: string): PinnedMessages {
  const { history } = useChatServices();
  const baseRev = useRoomState(roomId, (state) => state.baseRev);
  const pinnedMessages = useRoomState(roomId, ({ messages }) =>
    orderBy(
      messages.filter(({ pinnedAt }) => pinnedAt !== null),
      ['pinnedAt'],
      ['desc'],
    ),
  );
  const { isSuccess, error, refetch } = useQuery({
    queryKey: chatKeys.getRoomResource(roomId, 'pins', { baseRev }),
    queryFn: () => history.loadPinnedMessages(roomId).then(() => null),
    enabled: baseRev !== undefined,
  });
  return { data: isSuccess || pinnedMessages?.length ? pinnedMessages : undefined, error, refetch };
}
