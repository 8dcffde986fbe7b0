import { createBatchQueue } from './batch-queue';

/** The calls that arrive during one run of `readValue` share the next, so no result predates its call. */
export function createSharedRead<Value>(readValue: () => Promise<Value>): () => Promise<Value> {
  const queue = createBatchQueue<void, Value>(Infinity, async (calls) => {
    const value = await readValue();
    return calls.map(() => value);
  });
  return queue.enqueueItem;
}
