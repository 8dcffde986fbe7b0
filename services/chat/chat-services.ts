import type { MemberStorage } from '@/api/storage/member-storage';
import type { RunExclusive } from '@/api/storage/process-lock';
import { createDrafts, type Drafts } from '@/services/drafts/drafts';
import { type AttachmentUploader, createOutbox, type Outbox } from '@/services/outbox';
import { createPresence, type Presence } from '@/services/presence/presence';
import { createTyping, type Typing } from '@/services/presence/typing';
import {
  addJitter,
  combineSubscriptions,
  isSocketConnected,
  type SocketClient,
  subscribeToConnection,
  type Unsubscribe,
} from '@/services/socket';
import {
  type CallEndpoint,
  createHistory,
  createRoomCache,
  createSyncEngine,
  type History,
  type SyncEngine,
} from '@/services/sync';
import { noop } from '@/tree-shaken/es-toolkit';

/** Covers a server node that stopped between a commit and its event. */
export const PERIODIC_SYNC_INTERVAL_MS = 45_000;

export type ChatDependencies = {
  memberId: string;
  socket: SocketClient;
  callEndpoint: CallEndpoint;
  storage: MemberStorage;
  runExclusive: RunExclusive;
  generateId: () => string;
  uploader?: AttachmentUploader;
};

export type ChatServices = {
  socket: SocketClient;
  sync: SyncEngine;
  history: History;
  outbox: Outbox;
  drafts: Drafts;
  presence: Presence;
  typing: Typing;
  /** Restores stored data and connects. The returned function stops everything. */
  startServices: () => Unsubscribe;
  /** Syncs if connected, and otherwise reconnects without waiting for the backoff. */
  resumeServices: () => void;
};

/** Creates the services of one signed-in member. Nothing runs until `startServices`. */
export function createChatServices(dependencies: ChatDependencies): ChatServices {
  const { memberId, socket, callEndpoint, storage } = dependencies;
  const sync = createSyncEngine(socket, createRoomCache(storage.cache));
  const history = createHistory(sync.store, callEndpoint);
  const outbox = createOutbox({ ...dependencies, sync, storage: storage.durable });
  const drafts = createDrafts(storage.durable);
  const presence = createPresence(socket);
  const typing = createTyping(socket, memberId);
  let draftsLoad = Promise.resolve();

  /** The one routine for start-up, connect, reconnect, return to the foreground and the timer. */
  async function synchronizeDevice(): Promise<void> {
    // Drafts load before rooms, so that a keystroke cannot overwrite a draft that is still being read.
    await draftsLoad;
    await sync.syncRooms();
    await outbox.flushEntries();
  }

  function startPeriodicSync(): Unsubscribe {
    let timer = setTimeout(handleTimeout, addJitter(PERIODIC_SYNC_INTERVAL_MS));
    function handleTimeout(): void {
      void synchronizeDevice();
      timer = setTimeout(handleTimeout, addJitter(PERIODIC_SYNC_INTERVAL_MS));
    }
    return () => clearTimeout(timer);
  }

  function startServices(): Unsubscribe {
    const stopServices = combineSubscriptions(
      sync.startEngine(),
      presence.startTracking(),
      typing.startTracking(),
      startPeriodicSync(),
      subscribeToConnection(socket, (isConnected) => {
        if (isConnected) void synchronizeDevice();
      }),
      socket.closeConnection,
    );
    draftsLoad = drafts.loadDrafts().catch(noop);
    void outbox.flushEntries();
    void synchronizeDevice();
    socket.openConnection();
    return stopServices;
  }

  function resumeServices(): void {
    if (isSocketConnected(socket)) void synchronizeDevice();
    else socket.openConnection();
  }

  return { socket, sync, history, outbox, drafts, presence, typing, startServices, resumeServices };
}
