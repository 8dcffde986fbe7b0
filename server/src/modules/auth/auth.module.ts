import { defineSubscription } from '../../events/domain-events';
import { defineIntervalTask } from '../../jobs/interval-task';
import { defineJob, defineJobWorker } from '../../jobs/job';
import { socketConnectedEvent } from '../../realtime/socket-events';
import type { ServerModule } from '../../server-module';
import { authRoutes } from './auth.routes';
import { detectHistoryChange } from './history.service';
import { disconnectEndedSessions, recheckSession } from './revocation.service';
import { deleteExpiredSessions } from './sessions.service';
import { deleteExpiredCodes } from './sign-in-codes.service';

const SESSION_CHECK_INTERVAL_MS = 30_000;

const cleanupJob = defineJob({ name: 'auth-cleanup', cron: '17 3 * * *' });

const cleanupWorker = defineJobWorker(cleanupJob, async (context) => {
  await deleteExpiredCodes(context);
  await deleteExpiredSessions(context);
});

export const authModule: ServerModule = {
  routes: authRoutes,
  subscriptions: [defineSubscription(socketConnectedEvent, recheckSession)],
  jobWorkers: [cleanupWorker],
  backgroundTasks: [
    defineIntervalTask(SESSION_CHECK_INTERVAL_MS, disconnectEndedSessions),
    defineIntervalTask(SESSION_CHECK_INTERVAL_MS, detectHistoryChange),
  ],
};
