import { createAdapter } from '@socket.io/redis-adapter';
import { noop } from 'es-toolkit';
import { Redis, type RedisOptions } from 'ioredis';
import { eventsMissedEvent } from '@/contract/realtime';
import type { RedisConnections, ServerContext } from '../context';
import { computeHmac } from '../secrets';
import { StartupError } from '../startup-error';

const RECONNECT_DELAY_MS = 1000;
const RESPONSE_TIMEOUT_MS = 5000;
const PING_INTERVAL_MS = 10_000;

const CLIENT_OPTIONS = {
  lazyConnect: true,
  socketTimeout: RESPONSE_TIMEOUT_MS,
  retryStrategy: () => RECONNECT_DELAY_MS,
  // During an outage, commands fail at once instead of accumulating in memory.
  enableOfflineQueue: false,
  maxRetriesPerRequest: 0,
} satisfies RedisOptions;

/** The adapter ignores the promise that `publish` returns, so a rejection would be unhandled. */
class BestEffortPublisher extends Redis {
  override publish(channel: string | Buffer, message: string | Buffer): Promise<number> {
    return super.publish(channel, message).catch(() => 0);
  }
}

type AdapterContext = Pick<ServerContext, 'config' | 'logger' | 'io'>;

async function connectClients(clients: Redis[]): Promise<void> {
  // `connect` rejects with a generic error. The cause arrives as an `error` event.
  let cause: Error | undefined;
  for (const client of clients) client.on('error', (error: Error) => (cause ??= error));
  try {
    await Promise.all(clients.map((client) => client.connect()));
  } catch (error) {
    for (const client of clients) client.disconnect();
    throw new StartupError(`Cannot connect to Redis at REDIS_URL: ${(cause ?? (error as Error)).message}`);
  }
}

/** Redis does not store what is published, so after an outage the devices of every node must catch up. */
function watchOutages({ logger, io }: AdapterContext, clients: Redis[]): void {
  let isReachable = true;
  for (const client of clients) {
    client.on('reconnecting', () => {
      if (isReachable) logger.warn('Redis connection lost; events reach only the sockets of this node');
      isReachable = false;
    });
    client.on('ready', () => {
      isReachable = clients.every(({ status }) => status === 'ready');
      if (!isReachable) return;
      logger.info('Redis connection restored');
      io.emit(eventsMissedEvent.name, {});
    });
  }
}

/** Makes `io` exchange events with the other nodes. Throws a `StartupError` if Redis is unreachable. */
export async function attachRedisAdapter(context: AdapterContext, url: string): Promise<RedisConnections> {
  const publisher = new BestEffortPublisher(url, CLIENT_OPTIONS);
  const subscriber = new Redis(url, CLIENT_OPTIONS);
  const clients = [publisher, subscriber];
  await connectClients(clients);
  watchOutages(context, clients);

  // Channels are global to a Redis server, so the prefix separates the deployments that share one.
  const keyPrefix = `madang:${computeHmac(context.config, 'redis', 'key-prefix').slice(0, 12)}`;
  context.io.adapter(createAdapter(publisher, subscriber, { key: keyPrefix }));
  // `socketTimeout` detects a half-open connection only while a command awaits its response.
  const pingTimer = setInterval(() => subscriber.ping().catch(noop), PING_INTERVAL_MS);

  return {
    client: publisher,
    keyPrefix,
    async close() {
      clearInterval(pingTimer);
      await Promise.all(clients.map((client) => client.quit().catch(() => client.disconnect())));
    },
  };
}
