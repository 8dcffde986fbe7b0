import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { ApiError } from '../errors/api-error';
import { isConnectionError } from './connection-errors';

/** Returns one result per item, in order. An `Error` in the list rejects only that item. */
export type BatchHandler<Item, Result> = (items: Item[]) => Promise<(Result | Error)[]>;

export type BatchQueue<Item, Result> = {
  enqueueItem: (item: Item) => Promise<Result>;
  waitUntilIdle: () => Promise<void>;
};

type Entry<Item, Result> = {
  item: Item;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
};

/** Group commit without a timer: the items that arrive during one batch share the next, in arrival order. */
export function createBatchQueue<Item, Result>(
  maxBatchSize: number,
  handleBatch: BatchHandler<Item, Result>,
): BatchQueue<Item, Result> {
  const pendingEntries: Entry<Item, Result>[] = [];
  let activeRun: Promise<void> | undefined;

  async function runBatch(entries: Entry<Item, Result>[]): Promise<void> {
    try {
      const results = await handleBatch(entries.map(({ item }) => item));
      entries.forEach(({ resolve, reject }, index) => {
        const result = results[index] as Result | Error;
        if (result instanceof Error) reject(result);
        else resolve(result);
      });
    } catch (error) {
      if (entries.length === 1 || isConnectionError(error)) entries.forEach(({ reject }) => reject(error));
      // The whole batch rolled back. Running each item separately isolates the one that caused it.
      else for (const entry of entries) await runBatch([entry]);
    }
  }

  async function drainEntries(): Promise<void> {
    while (pendingEntries.length > 0) {
      // Lets the requests that are already in socket buffers join this batch.
      await yieldToEventLoop();
      await runBatch(pendingEntries.splice(0, maxBatchSize));
    }
    activeRun = undefined;
  }

  return {
    enqueueItem: (item) =>
      new Promise((resolve, reject) => {
        pendingEntries.push({ item, resolve, reject });
        activeRun ??= drainEntries();
      }),
    waitUntilIdle: async () => activeRun,
  };
}

/** Applies `items` in order, with a refusal as that item's result. `applyItem` must refuse before it writes. */
export async function applyItems<Item, Result>(
  items: Item[],
  applyItem: (item: Item) => Promise<Result>,
): Promise<(Result | ApiError)[]> {
  const results: (Result | ApiError)[] = [];
  for (const item of items) {
    try {
      results.push(await applyItem(item));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      results.push(error);
    }
  }
  return results;
}
