import type { ServerModule } from '../../server-module';
import { messageRoutes } from './messages.routes';
import { messageSocketHandlers } from './messages.socket';
import { getReactionQueue } from './reactions.service';
import { waitForSends } from './send-queue';

export const messagesModule: ServerModule = {
  routes: messageRoutes,
  socketHandlers: messageSocketHandlers,
  backgroundTasks: [
    (context) => () => waitForSends(context),
    (context) => getReactionQueue(context).waitUntilIdle,
  ],
};
