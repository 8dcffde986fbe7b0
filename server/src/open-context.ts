import type { Config } from './config';
import type { ServerContext, ServerServices } from './context';
import { createDatabase } from './db/database';
import { createJobQueue } from './jobs/job-queue';
import { createLogger } from './logger';
import { subscriptions } from './modules';
import { createSocketServer } from './realtime/socket-server';
import { createFileStorage } from './storage';

/** Creates the resources that service functions need. It starts no background work and opens no port. */
export async function openContext(config: Config, services: ServerServices): Promise<ServerContext> {
  const logger = createLogger(config);
  const db = createDatabase(config.DATABASE_URL, logger);
  const context: ServerContext = {
    ...services,
    config,
    logger,
    db,
    subscriptions,
    io: createSocketServer(),
    jobQueue: createJobQueue(db, logger),
    fileStorage: await createFileStorage(config, logger),
  };
  if (config.REDIS_URL) {
    // Imported on demand, so that a single node never loads the Redis client.
    const { attachRedisAdapter } = await import('./realtime/redis-adapter');
    context.redis = await attachRedisAdapter(context, config.REDIS_URL);
  }
  return context;
}

export async function closeContext(context: ServerContext): Promise<void> {
  await Promise.all([context.db.$client.end(), context.redis?.close()]);
}
