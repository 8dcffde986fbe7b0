import { delay, memoize, noop, uniq } from '@/tree-shaken/es-toolkit';
import type { StoreApi } from 'zustand/vanilla';
import { ApiError, hasErrorCode, isAuthenticationError } from '@/api/http/api-error';
import type { StorageArea } from '@/api/storage/member-storage';
import type { RunExclusive } from '@/api/storage/process-lock';
import { sendMessageEvent } from '@/contract/messages';
import { isSocketConnected, type SocketClient } from '@/services/socket';
import { coalesceCalls, type RoomState, type SyncEngine } from '@/services/sync';
import {
  type AttachmentUploader,
  type EntryStage,
  getEntryStage,
  type OutboxEntry,
  type OutgoingMessage,
  recordFailedAttempt,
} from './outbox-entry';
import { createOutboxRepository, type OutboxState } from './outbox-repository';
import { createOutboxUploads } from './outbox-uploads';

const RETRY_DELAY_MS = 1000;

export type OutboxDependencies = {
  socket: SocketClient;
  sync: Pick<SyncEngine, 'store' | 'acceptMessage'>;
  storage: StorageArea;
  runExclusive: RunExclusive;
  generateId: () => string;
  uploader?: AttachmentUploader;
};

export type Outbox = {
  store: StoreApi<OutboxState>;
  /** Resolves once the message is in storage: clear the composer only then. Sending continues afterwards. */
  enqueueMessage: (message: OutgoingMessage) => Promise<void>;
  retryEntry: (clientId: string) => Promise<void>;
  /** Also cancels the entry's upload. */
  discardEntry: (clientId: string) => Promise<void>;
  /** Reads storage, including other tabs' entries, and sends what is pending. Never rejects. */
  flushEntries: () => Promise<void>;
};

/** Whether the entry's message is in the room, although its acknowledgement may never have arrived. */
export function isEntryDelivered(entry: OutboxEntry, state: RoomState | undefined): boolean {
  return state?.messages.findLast(({ clientId }) => clientId === entry.clientId) !== undefined;
}

function getRetryDelayMs({ attemptCount }: OutboxEntry, error: unknown): number {
  const retryAfterSeconds = error instanceof ApiError ? error.retryAfterSeconds : undefined;
  return retryAfterSeconds ? retryAfterSeconds * 1000 : RETRY_DELAY_MS * attemptCount;
}

export function createOutbox(dependencies: OutboxDependencies): Outbox {
  const { socket, sync, storage, runExclusive, generateId, uploader } = dependencies;
  const repository = createOutboxRepository(storage);
  const uploads = createOutboxUploads(repository, uploader);

  async function removeEntry(entry: OutboxEntry): Promise<void> {
    await repository.removeEntry(entry.clientId);
    await uploads.releaseEntry(entry);
  }

  async function sendEntry(entry: OutboxEntry): Promise<void> {
    const { roomId, clientId, body, parentId, fileId, emoticonRef } = entry;
    const draft = { roomId, clientId, body, parentId, fileId, emoticonRef };
    const { message } = await socket.emitEvent(sendMessageEvent, draft);
    sync.acceptMessage(message);
    await removeEntry(entry);
  }

  async function handleFailure(clientId: string, error: unknown): Promise<void> {
    // The new handshake either refreshes the token or ends the session. The entry stays pending for both.
    if (isAuthenticationError(error)) socket.openConnection();
    // A timeout closes the socket, but the attempt was made while connected.
    if (!isSocketConnected(socket) && !hasErrorCode(error, 'timeout')) return;
    const entry = await repository.updateEntry(clientId, (stored) => recordFailedAttempt(stored, error));
    if (entry?.status === 'pending') await delay(getRetryDelayMs(entry, error));
  }

  /** Returns a function that runs `processEntry` on a room's pending entries of `stage`, one at a time. */
  function createStageFlusher(
    stage: EntryStage,
    processEntry: (entry: OutboxEntry) => Promise<void>,
  ): (roomId: string) => Promise<void> {
    async function processRoomEntries(roomId: string): Promise<void> {
      while (isSocketConnected(socket)) {
        const entries = await repository.loadEntries();
        const entry = entries.find(
          (candidate) => candidate.roomId === roomId && getEntryStage(candidate) === stage,
        );
        if (!entry) return;
        await processEntry(entry).catch((error) => handleFailure(entry.clientId, error));
      }
    }

    // A storage error leaves the entries pending until the next flush.
    const getRoomFlusher = memoize((roomId: string) =>
      coalesceCalls(() =>
        runExclusive(`outbox:${stage}:${roomId}`, () => processRoomEntries(roomId)).catch(noop),
      ),
    );
    return (roomId) => getRoomFlusher(roomId)();
  }

  // The stages run concurrently, so that a large upload delays no text.
  const flushSends = createStageFlusher('send', sendEntry);
  const flushUploads = createStageFlusher('upload', async (entry) => {
    await uploads.uploadEntry(entry);
    void flushSends(entry.roomId);
  });

  async function flushRoom(roomId: string): Promise<void> {
    await Promise.all([flushSends(roomId), flushUploads(roomId)]);
  }

  async function flushEntries(): Promise<void> {
    const entries = await repository.loadEntries();
    const { rooms } = sync.store.getState();
    await Promise.all(
      entries.filter((entry) => isEntryDelivered(entry, rooms[entry.roomId])).map(removeEntry),
    );
    await Promise.all(uniq(entries.map(({ roomId }) => roomId)).map(flushRoom));
  }

  return {
    store: repository.store,
    flushEntries: () => flushEntries().catch(noop),
    async enqueueMessage(message) {
      await repository.addEntry(generateId(), message);
      void flushRoom(message.roomId);
    },
    async retryEntry(clientId) {
      const entry = await repository.updateEntry(clientId, (failedEntry) => ({
        ...failedEntry,
        // The server sweeps a file that stays unattached, so a refused one is uploaded again.
        ...(failedEntry.attachment && failedEntry.errorCode === 'file_unavailable' && { fileId: undefined }),
        status: 'pending',
        attemptCount: 0,
        errorCode: null,
      }));
      if (entry) void flushRoom(entry.roomId);
    },
    async discardEntry(clientId) {
      const entry = repository.store.getState().entries.find((candidate) => candidate.clientId === clientId);
      if (entry) await removeEntry(entry);
    },
  };
}
