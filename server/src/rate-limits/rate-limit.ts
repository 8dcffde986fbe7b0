import { getTableName } from 'drizzle-orm';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRedis,
  RateLimiterRes,
} from 'rate-limiter-flexible';
import { definePerServer, type ServerContext } from '../context';
import { ApiError } from '../errors/api-error';
import { rateLimits } from './rate-limits.tables';

type RateLimitOptions = {
  name: string;
  maxCount: number;
  windowSeconds: number;
  /**
   * `database` counts across nodes and restarts, at one query per call. `memory` counts in Redis, or in this
   * process while Redis is not configured or is unreachable.
   */
  store: 'database' | 'memory';
  /** Whether `RATE_LIMIT_SCALE` multiplies `maxCount`. */
  isScaled: boolean;
};

export type RateLimit = {
  /** Counts one call for `key`. Throws `rate_limited` when the count exceeds the limit. */
  consumePoint: (context: ServerContext, key: string) => Promise<void>;
  refundPoint: (context: ServerContext, key: string) => Promise<void>;
};

function createMemoryLimiter(
  { redis }: ServerContext,
  options: { keyPrefix: string; points: number; duration: number },
): RateLimiterMemory | RateLimiterRedis {
  const localLimiter = new RateLimiterMemory(options);
  if (!redis) return localLimiter;
  return new RateLimiterRedis({
    ...options,
    keyPrefix: `${redis.keyPrefix}:${options.keyPrefix}`,
    storeClient: redis.client,
    insuranceLimiter: localLimiter,
  });
}

function createLimiter(
  context: ServerContext,
  options: RateLimitOptions,
): RateLimiterMemory | RateLimiterRedis | RateLimiterPostgres {
  const scale = options.isScaled ? context.config.RATE_LIMIT_SCALE : 1;
  const limiterOptions = {
    keyPrefix: options.name,
    points: Math.ceil(options.maxCount * scale),
    duration: options.windowSeconds,
  };
  if (options.store === 'memory') return createMemoryLimiter(context, limiterOptions);
  return new RateLimiterPostgres({
    ...limiterOptions,
    storeClient: context.db.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
  });
}

export function defineRateLimit(options: RateLimitOptions): RateLimit {
  const getLimiter = definePerServer((context) => createLimiter(context, options));
  return {
    async consumePoint(context, key) {
      try {
        await getLimiter(context).consume(key);
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
        const message = `Rate limit "${options.name}" exceeded; retry in ${retryAfterSeconds} s.`;
        throw new ApiError('rate_limited', message, { retryAfterSeconds });
      }
    },
    async refundPoint(context, key) {
      await getLimiter(context).reward(key);
    },
  };
}
