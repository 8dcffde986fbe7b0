import type { ServerModule } from '../../server-module';
import { systemLinkRoutes } from './system-links.routes';

export const systemLinksModule: ServerModule = { routes: systemLinkRoutes };
