import type { ServerModule } from '../../server-module';
import { assistantRoutes } from './assistant.routes';

export const assistantModule: ServerModule = { routes: assistantRoutes };
