import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  MAX_SNAPSHOT_MEMBER_IDS,
  presenceEvent,
  presenceSnapshotEvent,
  type PresenceUpdate,
} from '@/contract/presence';
import {
  addJitter,
  combineSubscriptions,
  type SocketClient,
  subscribeToConnection,
  type Unsubscribe,
} from '@/services/socket';
import { chunk, throttle } from '@/tree-shaken/es-toolkit';

const SNAPSHOT_BATCH_INTERVAL_MS = 200;
const STALE_SNAPSHOT_DELAY_MS = 3000;

type PresenceState = { presenceByMemberId: Record<string, PresenceUpdate> };

export type Presence = {
  store: StoreApi<PresenceState>;
  startTracking: () => Unsubscribe;
  /** Keeps the member's presence current, also across reconnects, until the returned function is called. */
  watchMember: (memberId: string) => Unsubscribe;
};

export function createPresence(socket: SocketClient): Presence {
  const store = createStore<PresenceState>(() => ({ presenceByMemberId: {} }));
  const watchedMemberIds: string[] = [];
  /** Members with a snapshot on this connection. `presence` events keep them current. */
  const requestedMemberIds = new Set<string>();

  function applyUpdates(updates: PresenceUpdate[]): void {
    const presenceByMemberId = { ...store.getState().presenceByMemberId };
    for (const update of updates) {
      presenceByMemberId[update.memberId] = { ...presenceByMemberId[update.memberId], ...update };
    }
    store.setState({ presenceByMemberId });
  }

  async function requestSnapshot(memberIds: string[]): Promise<void> {
    memberIds.forEach((memberId) => requestedMemberIds.add(memberId));
    const { onlineMemberIds, attendanceStatuses } = await socket.emitEvent(presenceSnapshotEvent, {
      memberIds,
    });
    const onlineIds = new Set(onlineMemberIds);
    applyUpdates(
      memberIds.map((memberId) => ({
        memberId,
        isOnline: onlineIds.has(memberId),
        attendanceStatus: attendanceStatuses[memberId] ?? 'off',
      })),
    );
  }

  function requestMissingSnapshots(): void {
    const missingIds = [...new Set(watchedMemberIds)].filter((memberId) => !requestedMemberIds.has(memberId));
    for (const memberIds of chunk(missingIds, MAX_SNAPSHOT_MEMBER_IDS)) {
      // The next connect or `watchMember` call repeats a failed request.
      requestSnapshot(memberIds).catch(() => memberIds.forEach((id) => requestedMemberIds.delete(id)));
    }
  }

  function refreshSnapshots(): void {
    requestedMemberIds.clear();
    requestMissingSnapshots();
  }

  const scheduleRequest = throttle(requestMissingSnapshots, SNAPSHOT_BATCH_INTERVAL_MS);
  const scheduleRefresh = throttle(refreshSnapshots, addJitter(STALE_SNAPSHOT_DELAY_MS), {
    edges: ['trailing'],
  });

  return {
    store,
    startTracking: () =>
      combineSubscriptions(
        scheduleRequest.cancel,
        scheduleRefresh.cancel,
        subscribeToConnection(socket, (isConnected) => {
          if (isConnected) refreshSnapshots();
          else store.setState({ presenceByMemberId: {} });
        }),
        socket.subscribeToEvent(presenceEvent, ({ updates, isOnlineStale }) => {
          applyUpdates(updates);
          if (isOnlineStale) scheduleRefresh();
        }),
      ),
    watchMember(memberId) {
      watchedMemberIds.push(memberId);
      scheduleRequest();
      return () => void watchedMemberIds.splice(watchedMemberIds.indexOf(memberId), 1);
    },
  };
}
