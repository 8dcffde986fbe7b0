import { defineJob, defineJobWorker } from '../../jobs/job';
import type { ServerModule } from '../../server-module';
import { fileRoutes } from './files.routes';
import { sweepFiles } from './removal.service';

const sweepJob = defineJob({ name: 'file-sweep', cron: '41 * * * *' });

export const filesModule: ServerModule = {
  routes: fileRoutes,
  jobWorkers: [defineJobWorker(sweepJob, sweepFiles)],
};
