import { noop } from '@/tree-shaken/es-toolkit';

/**
 * Runs `task` one at a time. All calls made during a run share one following run, so each returned promise
 * settles with a run that started after the call.
 */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  return () => {
    if (isRunQueued) return lastRun;
    isRunQueued = true;
    lastRun = lastRun.catch(noop).then(() => {
      isRunQueued = false;
      return task();
    });
    return lastRun;
  };
}
