import type { ServerModule } from '../../server-module';
import { workspaceRoutes } from './workspaces.routes';

export const workspacesModule: ServerModule = { routes: workspaceRoutes };
