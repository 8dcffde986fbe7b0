import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StorageArea } from '@/api/storage/member-storage';
import { createProcessLock } from '@/api/storage/process-lock';
import { readJson } from '@/api/storage/read-json';
import { compact, isEqual, sortBy } from '@/tree-shaken/es-toolkit';
import type { OutboxEntry, OutgoingMessage } from './outbox-entry';

const KEY_PREFIX = 'outbox:';

export type OutboxState = {
  /** In send order. */
  entries: OutboxEntry[];
  /** By `clientId`, from 0 to 1, while an attachment uploads. */
  uploadProgress: Record<string, number>;
};

/** Storage is the source of truth, because browser tabs share it. `store` mirrors it for rendering. */
export type OutboxRepository = {
  store: StoreApi<OutboxState>;
  loadEntries: () => Promise<OutboxEntry[]>;
  addEntry: (clientId: string, message: OutgoingMessage) => Promise<void>;
  /** Resolves with `null`, and writes nothing, if the entry was removed in the meantime. */
  updateEntry: (clientId: string, update: (entry: OutboxEntry) => OutboxEntry) => Promise<OutboxEntry | null>;
  removeEntry: (clientId: string) => Promise<void>;
};

export function createOutboxRepository(storage: StorageArea): OutboxRepository {
  const store = createStore<OutboxState>(() => ({ entries: [], uploadProgress: {} }));
  const runExclusive = createProcessLock();

  /** Keeps a slow read from overwriting the result of a later write. */
  function runInOrder<T>(task: () => Promise<T>): Promise<T> {
    return runExclusive('storage', task);
  }

  function listOtherEntries(clientId: string): OutboxEntry[] {
    return store.getState().entries.filter((entry) => entry.clientId !== clientId);
  }

  function setEntries(unsortedEntries: OutboxEntry[]): void {
    const entries = sortBy(unsortedEntries, ['createdAt', 'clientId']);
    if (!isEqual(entries, store.getState().entries)) store.setState({ entries });
  }

  async function writeEntry(entry: OutboxEntry): Promise<OutboxEntry> {
    await storage.setItem(KEY_PREFIX + entry.clientId, JSON.stringify(entry));
    setEntries([...listOtherEntries(entry.clientId), entry]);
    return entry;
  }

  /** Later than every queued entry, also within one millisecond or after the clock was set back. */
  function getNextTimestamp(): string {
    const lastEntry = store.getState().entries.at(-1);
    return new Date(Math.max(Date.now(), lastEntry ? Date.parse(lastEntry.createdAt) + 1 : 0)).toISOString();
  }

  return {
    store,
    loadEntries: () =>
      runInOrder(async () => {
        const keys = await storage.listKeys(KEY_PREFIX);
        setEntries(compact(await Promise.all(keys.map((key) => readJson<OutboxEntry>(storage, key)))));
        return store.getState().entries;
      }),
    addEntry: (clientId, message) =>
      runInOrder(async () => {
        const createdAt = getNextTimestamp();
        await writeEntry({
          ...message,
          clientId,
          createdAt,
          status: 'pending',
          attemptCount: 0,
          errorCode: null,
        });
      }),
    updateEntry: (clientId, update) =>
      runInOrder(async () => {
        const entry = await readJson<OutboxEntry>(storage, KEY_PREFIX + clientId);
        return entry && writeEntry(update(entry));
      }),
    removeEntry: (clientId) =>
      runInOrder(async () => {
        await storage.removeItem(KEY_PREFIX + clientId);
        setEntries(listOtherEntries(clientId));
      }),
  };
}
