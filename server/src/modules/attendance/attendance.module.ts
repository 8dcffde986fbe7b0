import { defineSubscription } from '../../events/domain-events';
import { defineIntervalTask } from '../../jobs/interval-task';
import type { ServerModule } from '../../server-module';
import { directoryChangedEvent } from '../members/members.events';
import { timeZoneChangedEvent } from '../workspaces/workspaces.events';
import { attendanceRoutes } from './attendance.routes';
import { expireChangedMembers, expireChangedTimeZones, refreshExpiredStatuses } from './live-status.service';

const EXPIRY_CHECK_INTERVAL_MS = 5000;

export const attendanceModule: ServerModule = {
  routes: attendanceRoutes,
  subscriptions: [
    defineSubscription(directoryChangedEvent, expireChangedMembers),
    defineSubscription(timeZoneChangedEvent, expireChangedTimeZones),
  ],
  backgroundTasks: [defineIntervalTask(EXPIRY_CHECK_INTERVAL_MS, refreshExpiredStatuses)],
};
