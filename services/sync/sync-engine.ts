import type { Message } from '@/contract/messages';
import { changedEvent } from '@/contract/realtime';
import type { EventPayload } from '@/contract/socket-event';
import { membershipChangedEvent, patchEvents, type RoomPatch, SYNC_TOPIC, syncEvent } from '@/contract/sync';
import {
  combineSubscriptions,
  isSocketConnected,
  type SocketClient,
  type Unsubscribe,
} from '@/services/socket';
import { mapValues, noop, throttle } from '@/tree-shaken/es-toolkit';
import { coalesceCalls } from './coalesce-calls';
import { compactRoom } from './compact-room';
import { createReadMarkers, type ReadMarkers } from './read-markers';
import type { RoomCache } from './room-cache';
import { getRoomCursor } from './room-selectors';
import type { RoomState } from './room-state';
import {
  applyAcknowledgement,
  applyMembership,
  applyPatch,
  applySyncResponse,
  hasRevisionGap,
  isMentionCountAffected,
} from './sync-reducer';
import { createSyncStore, type SyncStore, updateRoomState } from './sync-store';

const CACHE_SAVE_INTERVAL_MS = 1000;
/** A room that is not on screen is compacted when it exceeds this row count. */
export const MAX_IDLE_ROOM_MESSAGE_COUNT = 300;
const COMPACTED_MESSAGE_COUNT = 50;

type MessageListener = (message: Message) => void;

export type SyncEngine = Pick<ReadMarkers, 'markTimelineRead'> & {
  store: SyncStore;
  /** Subscribes to the socket and keeps the cache current. */
  startEngine: () => Unsubscribe;
  /** Restores the cache on the first call, then fetches all changes. Never rejects: the next call retries. */
  syncRooms: () => Promise<void>;
  /** Writes the cache now instead of at the next interval. */
  saveCache: () => Promise<void>;
  /** Merges the row that a send, edit, delete or pin returned. */
  acceptMessage: (message: Message) => void;
  /** Reports each message that arrives live. Messages that a sync or a history page fetches are not reported. */
  subscribeToNewMessages: (listener: MessageListener) => Unsubscribe;
  /** Keeps the room's loaded history in memory until the returned function is called. */
  retainRoom: (roomId: string) => Unsubscribe;
};

export function createSyncEngine(socket: SocketClient, cache: RoomCache): SyncEngine {
  const store = createSyncStore();
  const { markTimelineRead, sendReadMarkers } = createReadMarkers(store, socket);
  const retainedRoomIds: string[] = [];
  const messageListeners = new Set<MessageListener>();

  // With storage full, the older values stay valid and the next start fetches the difference.
  const saveCache = coalesceCalls(async () => {
    const { rooms, status } = store.getState();
    if (status !== 'restoring') await cache.saveRooms(rooms).catch(noop);
  });

  async function fetchChanges(): Promise<void> {
    let hasMore = true;
    while (hasMore) {
      const cursors = mapValues(store.getState().rooms, getRoomCursor);
      const response = await socket.emitEvent(syncEvent, { rooms: cursors });
      store.setState(({ rooms }) => ({ rooms: applySyncResponse(rooms, response, cursors) }));
      hasMore = response.more;
    }
  }

  const syncRooms = coalesceCalls(async () => {
    if (store.getState().status === 'restoring') {
      store.setState({ rooms: await cache.loadRooms().catch(() => ({})), status: 'cached' });
    }
    if (!isSocketConnected(socket)) return;
    try {
      await fetchChanges();
      store.setState({ status: 'synced' });
      void sendReadMarkers();
    } catch {
      if (store.getState().status === 'cached') store.setState({ status: 'failed' });
    }
  });

  function limitIdleRoom(state: RoomState): RoomState {
    const isOverLimit = state.messages.length > MAX_IDLE_ROOM_MESSAGE_COUNT;
    if (!isOverLimit || retainedRoomIds.includes(state.room.id)) return state;
    return compactRoom(state, COMPACTED_MESSAGE_COUNT);
  }

  function handlePatch(patch: RoomPatch): void {
    const current = store.getState().rooms[patch.roomId];
    if (!current || hasRevisionGap(current, patch) || isMentionCountAffected(current, patch))
      void syncRooms();
    else updateRoomState(store, patch.roomId, (state) => limitIdleRoom(applyPatch(state, patch)));

    const newMessages = patch.messages.filter(({ seq }) => seq > (current?.lastSeq ?? 0));
    for (const listener of messageListeners) newMessages.forEach((message) => listener(message));
  }

  function handleMembershipChange({
    membership,
    threadReads,
  }: EventPayload<typeof membershipChangedEvent>): void {
    const current = store.getState().rooms[membership.roomId];
    if (!current || membership.membershipRev > current.membershipRev + 1) void syncRooms();
    else
      updateRoomState(store, membership.roomId, (state) => applyMembership(state, membership, threadReads));
  }

  function startEngine(): Unsubscribe {
    const scheduleSave = throttle(saveCache, CACHE_SAVE_INTERVAL_MS);
    return combineSubscriptions(
      store.subscribe(() => scheduleSave()),
      scheduleSave.cancel,
      ...Object.values(patchEvents).map((event) => socket.subscribeToEvent(event, handlePatch)),
      socket.subscribeToEvent(changedEvent, ({ topic }) => {
        if (topic === SYNC_TOPIC) void syncRooms();
      }),
      socket.subscribeToEvent(membershipChangedEvent, handleMembershipChange),
    );
  }

  return {
    store,
    startEngine,
    syncRooms,
    saveCache,
    markTimelineRead,
    acceptMessage(message) {
      updateRoomState(store, message.roomId, (state) => applyAcknowledgement(state, message));
    },
    subscribeToNewMessages(listener) {
      messageListeners.add(listener);
      return () => void messageListeners.delete(listener);
    },
    retainRoom(roomId) {
      retainedRoomIds.push(roomId);
      return () => void retainedRoomIds.splice(retainedRoomIds.indexOf(roomId), 1);
    },
  };
}
