import type { ServerModule } from '../../server-module';
import { inviteMailWorker } from './invites.jobs';
import { memberRoutes } from './members.routes';

export const membersModule: ServerModule = { routes: memberRoutes, jobWorkers: [inviteMailWorker] };
