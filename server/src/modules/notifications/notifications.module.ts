import { setTimeout } from 'node:timers/promises';
import type { ServerContext } from '../../context';
import { defineSubscription } from '../../events/domain-events';
import { defineIntervalTask } from '../../jobs/interval-task';
import type { ServerModule, StopFunction } from '../../server-module';
import { callRingingEvent } from '../calls/calls.events';
import { commentCreatedEvent, postPinnedEvent } from '../posts/posts.events';
import { roomsChangedEvent } from '../rooms/rooms.events';
import { digestWorkers } from './digest.jobs';
import { notifyOfDueTodos } from './due-todos.service';
import { notifyOfCall, notifyOfComment } from './event-notifications';
import { collectMessages, flushMessageBatch } from './message-batches';
import { notificationRoutes } from './notifications.routes';
import { refreshExpiredOffHours } from './off-hours.service';
import { pinnedPostWorker, queuePinNotifications } from './pinned-posts.jobs';
import { waitForPushes } from './push.service';

const MESSAGE_BATCH_INTERVAL_MS = 3000;
const SCHEDULE_INTERVAL_MS = 5000;
const PUSH_DRAIN_TIMEOUT_MS = 5000;

/** Off hours come first, so that a to-do that is due when they begin is held. */
export async function runSchedule(context: ServerContext): Promise<void> {
  await refreshExpiredOffHours(context);
  await notifyOfDueTodos(context);
}

async function startNotifications(context: ServerContext): Promise<StopFunction> {
  const stopBatches = await defineIntervalTask(MESSAGE_BATCH_INTERVAL_MS, flushMessageBatch)(context);
  const stopSchedule = await defineIntervalTask(SCHEDULE_INTERVAL_MS, runSchedule)(context);
  return async () => {
    await Promise.all([stopBatches(), stopSchedule()]);
    await flushMessageBatch(context).catch((error: unknown) =>
      context.logger.warn({ err: error }, 'The last message batch was not delivered'),
    );
    await Promise.race([waitForPushes(context), setTimeout(PUSH_DRAIN_TIMEOUT_MS, null, { ref: false })]);
  };
}

export const notificationsModule: ServerModule = {
  routes: notificationRoutes,
  subscriptions: [
    defineSubscription(roomsChangedEvent, collectMessages),
    defineSubscription(callRingingEvent, notifyOfCall),
    defineSubscription(postPinnedEvent, queuePinNotifications),
    defineSubscription(commentCreatedEvent, notifyOfComment),
  ],
  jobWorkers: [...digestWorkers, pinnedPostWorker],
  backgroundTasks: [startNotifications],
};
