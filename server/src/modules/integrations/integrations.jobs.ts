import { lte } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../db/database';
import { defineJob, defineJobWorker, enqueueJobs, type JobWorker } from '../../jobs/job';
import { integrations } from './integrations.tables';
import { scanIntegration } from './scan.service';

/** No second job is enqueued for this long unless the first commits, so a slow queue builds no backlog. */
const SCAN_LEASE_MS = 3 * 60_000;

export const dispatchJob = defineJob({ name: 'integration-dispatch', cron: '* * * * *' });

const scanJob = defineJob<{ integrationId: string }>({
  name: 'integration-scan',
  concurrency: 8,
  options: { retryLimit: 0 },
});

export function enqueueDueScans(context: ServerContext): Promise<void> {
  const now = context.clock.now();
  return runTransaction(context.db, async (tx) => {
    const dueScans = await tx
      .update(integrations)
      .set({ scanDueAt: new Date(now.getTime() + SCAN_LEASE_MS).toISOString() })
      .where(lte(integrations.scanDueAt, now.toISOString()))
      .returning({ integrationId: integrations.id });
    await enqueueJobs(context, tx, scanJob, dueScans);
  });
}

export const integrationJobWorkers: JobWorker[] = [
  defineJobWorker(dispatchJob, enqueueDueScans),
  defineJobWorker(scanJob, (context, { integrationId }) => scanIntegration(context, integrationId)),
];
