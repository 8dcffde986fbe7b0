import type { ServerModule } from '../../server-module';
import { departmentRoutes } from './departments.routes';

export const departmentsModule: ServerModule = { routes: departmentRoutes };
