import type { ServerModule } from '../../server-module';
import { removedFileWorker } from './usage.jobs';
import { usageRoutes } from './usage.routes';

export const usageModule: ServerModule = { routes: usageRoutes, jobWorkers: [removedFileWorker] };
