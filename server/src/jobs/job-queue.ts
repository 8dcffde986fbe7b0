import { noop } from 'es-toolkit';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import type { JobWorker } from './job';

const POLLING_INTERVAL_SECONDS = 1;
const STOP_TIMEOUT_MS = 10_000;

/**
 * `PgBoss.stop` does not wait for a fetch in progress, and nothing handles a rejection of the statement that
 * completes its jobs. After the pool has closed, such a statement stays pending; its jobs expire and are retried.
 */
function createQueueConnection({ $client: pool }: Database): PgBoss.Db {
  return {
    async executeSql(text, values) {
      try {
        return await pool.query(text, values);
      } catch (error) {
        if (pool.ending) return new Promise<never>(noop);
        throw error;
      }
    },
  };
}

export function createJobQueue(db: Database, logger: Logger): PgBoss {
  const jobQueue = new PgBoss({ db: createQueueConnection(db) });
  jobQueue.on('error', (error) => logger.warn({ reason: error.message }, 'Job queue error'));
  return jobQueue;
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

export async function stopJobQueue(jobQueue: PgBoss): Promise<void> {
  await jobQueue.stop({ timeout: STOP_TIMEOUT_MS });
}
