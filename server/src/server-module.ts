import type { ServerContext } from './context';
import type { Subscription } from './events/domain-events';
import type { Route } from './http/route';
import type { JobWorker } from './jobs/job';
import type { SocketHandler } from './realtime/socket-handler';

export type StopFunction = () => Promise<void> | void;

/** Work that runs on every node for as long as the server does. */
export type BackgroundTask = (context: ServerContext) => StopFunction | Promise<StopFunction>;

/** What one domain contributes to the server. */
export type ServerModule = {
  routes?: Route[];
  socketHandlers?: SocketHandler[];
  subscriptions?: Subscription[];
  jobWorkers?: JobWorker[];
  backgroundTasks?: BackgroundTask[];
};
