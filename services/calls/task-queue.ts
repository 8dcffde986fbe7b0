/** Runs asynchronous tasks one at a time, in order. After `close`, tasks are skipped and errors ignored. */
export class TaskQueue {
  private lastTask = Promise.resolve();
  isClosed = false;

  constructor(private readonly onError: (error: unknown) => void) {}

  /** Resolves when `task` has finished. Never rejects: a failure goes to `onError`. */
  addTask(task: () => Promise<unknown>): Promise<void> {
    this.lastTask = this.lastTask.then(async () => {
      try {
        if (!this.isClosed) await task();
      } catch (error) {
        if (!this.isClosed) this.onError(error);
      }
    });
    return this.lastTask;
  }

  close(): void {
    this.isClosed = true;
  }
}
