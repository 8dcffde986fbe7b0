import type { ServerModule } from '../../server-module';
import { auditRoutes } from './audit.routes';

export const auditModule: ServerModule = { routes: auditRoutes };
