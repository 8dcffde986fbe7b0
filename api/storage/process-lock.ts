import { memoize, Mutex } from '@/tree-shaken/es-toolkit';

export type RunExclusive = <T>(lockName: string, task: () => Promise<T>) => Promise<T>;

/** Creates named locks that exclude tasks within this JavaScript runtime. */
export function createProcessLock(): RunExclusive {
  const getMutex = memoize((_lockName: string) => new Mutex());
  return async (lockName, task) => {
    const mutex = getMutex(lockName);
    await mutex.acquire();
    try {
      return await task();
    } finally {
      mutex.release();
    }
  };
}
