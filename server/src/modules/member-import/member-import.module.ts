import type { ServerModule } from '../../server-module';
import { memberImportRoutes } from './member-import.routes';

export const memberImportModule: ServerModule = { routes: memberImportRoutes };
