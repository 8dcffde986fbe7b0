import type { ServerModule } from '../../server-module';
import { todoRoutes } from './todos.routes';

export const todosModule: ServerModule = { routes: todoRoutes };
