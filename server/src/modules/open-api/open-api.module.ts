import type { ServerModule } from '../../server-module';
import { openApiRoutes } from './open-api.routes';

export const openApiModule: ServerModule = { routes: openApiRoutes };
