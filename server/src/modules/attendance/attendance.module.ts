import { defineIntervalTask } from '../../jobs/interval-task';
import type { ServerModule } from '../../server-module';
import { attendanceRoutes } from './attendance.routes';
import { refreshExpiredStatuses } from './live-status.service';

const EXPIRY_CHECK_INTERVAL_MS = 5000;

export const attendanceModule: ServerModule = {
  routes: attendanceRoutes,
  backgroundTasks: [defineIntervalTask(EXPIRY_CHECK_INTERVAL_MS, refreshExpiredStatuses)],
};
