import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { limitAsync } from 'es-toolkit';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import type { JobWorker } from './job';

const POLLING_INTERVAL_SECONDS = 1;
const MAX_CONNECTION_COUNT = 2;
const STOP_TIMEOUT_MS = 10_000;

export type JobQueue = PgBoss & {
  /** Resolves once pg-boss has no statement in flight. */
  waitForStatements: () => Promise<void>;
};

export function createJobQueue(db: Database, logger: Logger): JobQueue {
  const pendingStatements = new Set<Promise<unknown>>();
  // All workers poll in the same instant, and would take most of the pool's connections from the requests.
  const runStatement = limitAsync<PgBoss.Db['executeSql']>(
    (text, values) => db.$client.query(text, values),
    MAX_CONNECTION_COUNT,
  );

  const executeSql: PgBoss.Db['executeSql'] = (text, values) => {
    const statement = runStatement(text, values);
    pendingStatements.add(statement);
    return statement.finally(() => pendingStatements.delete(statement));
  };

  async function waitForStatements(): Promise<void> {
    while (pendingStatements.size > 0) {
      await Promise.allSettled(pendingStatements);
      // Lets pg-boss issue the statements that follow from these results.
      await yieldToEventLoop();
    }
  }

  const boss = new PgBoss({ db: { executeSql } });
  boss.on('error', (error) => logger.warn({ reason: error.message }, 'Job queue error'));
  return Object.assign(boss, { waitForStatements });
}

/** Creates the queue tables and cron schedules. The caller holds the schema lock. */
export async function installJobQueues(jobQueue: PgBoss, workers: JobWorker[]): Promise<void> {
  await jobQueue.start();
  for (const { job } of workers) {
    const queueOptions = { name: job.name, ...job.options };
    await jobQueue.createQueue(job.name, queueOptions);
    // `createQueue` leaves an existing queue unchanged.
    await jobQueue.updateQueue(job.name, queueOptions);
    if (job.cron) await jobQueue.schedule(job.name, job.cron);
  }
}

async function runQueuedJob(context: ServerContext, worker: JobWorker, queued: PgBoss.Job): Promise<void> {
  try {
    await worker.runJob(context, queued.data);
  } catch (error) {
    context.logger.warn({ err: error, job: queued.name }, 'Job failed');
    // A throw would fail every job in the batch.
    await context.jobQueue.fail(queued.name, queued.id);
  }
}

export async function startJobWorker(context: ServerContext, worker: JobWorker): Promise<void> {
  const { name, concurrency = 1 } = worker.job;
  const options = { batchSize: concurrency, pollingIntervalSeconds: POLLING_INTERVAL_SECONDS };
  const workerId = await context.jobQueue.work<object>(name, options, async (batch) => {
    await Promise.all(batch.map((queued) => runQueuedJob(context, worker, queued)));
    // Fetches the next batch without the polling delay, so that a backlog drains at full speed.
    context.jobQueue.notifyWorker(workerId);
  });
}

/** `PgBoss.stop` waits for running jobs, but neither for a fetch nor for the statement that completes a job. */
export async function stopJobQueue(jobQueue: JobQueue, workers: JobWorker[]): Promise<void> {
  await Promise.all(workers.map(({ job }) => jobQueue.offWork(job.name)));
  await jobQueue.waitForStatements();
  await jobQueue.stop({ timeout: STOP_TIMEOUT_MS });
  await jobQueue.waitForStatements();
}
