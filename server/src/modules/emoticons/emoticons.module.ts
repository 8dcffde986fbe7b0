import type { ServerModule } from '../../server-module';
import { emoticonRoutes } from './emoticons.routes';

export const emoticonsModule: ServerModule = { routes: emoticonRoutes };
