import type PgBoss from 'pg-boss';
import type { ServerContext } from '../context';
import type { Executor } from '../db/database';

/** A durable queue in PostgreSQL. Each job runs on one node, at least once. */
export type Job<Data extends object> = {
  name: string;
  /** A UTC cron expression that enqueues the job without data. */
  cron?: string;
  /** How many jobs of this queue one node runs in parallel. Defaults to 1. */
  concurrency?: number;
  options?: PgBoss.RetryOptions & PgBoss.ExpirationOptions;
  /** Exists only for inference. */
  dataType?: Data;
};

type JobHandler<Data> = (context: ServerContext, data: Data) => Promise<void>;

export type JobWorker = { job: Job<object>; runJob: JobHandler<object> };

export function defineJob<Data extends object = object>(job: Job<Data>): Job<Data> {
  return job;
}

export function defineJobWorker<Data extends object>(job: Job<Data>, runJob: JobHandler<Data>): JobWorker {
  return { job, runJob: runJob as JobHandler<object> };
}

/** Enqueues one job per item. When `executor` is a transaction, the jobs commit or roll back with it. */
export async function enqueueJobs<Data extends object>(
  context: ServerContext,
  executor: Executor,
  job: Job<Data>,
  items: Data[],
): Promise<void> {
  if (items.length === 0) return;
  const jobs = items.map((data) => ({ name: job.name, data }));
  const db: PgBoss.Db = { executeSql: (text, values) => executor.$client.query(text, values) };
  await context.jobQueue.insert(jobs, { db });
}
