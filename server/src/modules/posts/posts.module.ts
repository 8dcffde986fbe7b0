import type { ServerModule } from '../../server-module';
import { postRoutes } from './posts.routes';

export const postsModule: ServerModule = { routes: postRoutes };
