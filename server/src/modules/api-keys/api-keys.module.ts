import type { ServerModule } from '../../server-module';
import { apiKeyRoutes } from './api-keys.routes';

export const apiKeysModule: ServerModule = { routes: apiKeyRoutes };
