import type { ServerModule } from '../../server-module';
import { integrationJobWorkers } from './integrations.jobs';
import { integrationRoutes } from './integrations.routes';

export const integrationsModule: ServerModule = {
  routes: integrationRoutes,
  jobWorkers: integrationJobWorkers,
};
