import type { ServerContext } from '../context';
import type { BackgroundTask } from '../server-module';

/** Calls `runTask` every `intervalMs` on every node. Runs never overlap, and a failed run is logged. */
export function defineIntervalTask(
  intervalMs: number,
  runTask: (context: ServerContext) => Promise<void>,
): BackgroundTask {
  return (context) => {
    let currentRun: Promise<void> | undefined;
    const timer = setInterval(() => {
      currentRun ??= runTask(context)
        .catch((error: unknown) => context.logger.warn({ err: error, task: runTask.name }, 'Task failed'))
        .finally(() => {
          currentRun = undefined;
        });
    }, intervalMs);
    return async () => {
      clearInterval(timer);
      await currentRun;
    };
  };
}
