import type { Redis } from 'ioredis';
import type { Logger } from 'pino';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import type { Member } from '@/contract/members';
import type { Config } from './config';
import type { Database } from './db/database';
import type { Subscription } from './events/domain-events';
import type { JobQueue } from './jobs/job-queue';
import type { Mailer } from './mail/mailer';
import type { FileStorage } from './storage/file-storage';

/** The authenticated caller, as read from the database. */
export type Actor = { memberId: string; workspaceId: string; sessionId: string; role: Member['role'] };

/** A socket outlives role changes, so its actor carries no role. */
export type SocketActor = Omit<Actor, 'role'>;

type SocketData = { actor: SocketActor };
export type SocketServer = Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>;
export type MemberSocket = Socket<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>;

export type RedisConnections = { client: Redis; keyPrefix: string; close: () => Promise<void> };

export type Clock = { now: () => Date };

/** What an entry point passes to `startServer`. */
export type ServerServices = { mailer: Mailer; clock: Clock };

/** The resources of one running server. Every service function takes it as its first parameter. */
export type ServerContext = ServerServices & {
  config: Config;
  logger: Logger;
  db: Database;
  io: SocketServer;
  jobQueue: JobQueue;
  subscriptions: Subscription[];
  fileStorage: FileStorage;
  /** Present when `REDIS_URL` is set. */
  redis?: RedisConnections;
};

export const systemClock: Clock = { now: () => new Date() };

/** Returns a getter for state that exists once per server, such as a queue or a client. */
export function definePerServer<State>(
  createState: (context: ServerContext) => State,
): (context: ServerContext) => State {
  const stateByContext = new WeakMap<ServerContext, State>();
  return (context) => {
    if (!stateByContext.has(context)) stateByContext.set(context, createState(context));
    return stateByContext.get(context) as State;
  };
}
