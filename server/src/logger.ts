import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { type Logger, pino } from 'pino';
import type { Config } from './config';

/** Logs an allowlist of properties: database and HTTP errors carry query parameters, row values and headers. */
export function serializeLoggedError(error: unknown): object {
  if (error instanceof DrizzleQueryError) return { ...serializeLoggedError(error.cause), query: error.query };
  if (error instanceof pg.DatabaseError) {
    // PostgreSQL quotes the offending value in `message`, and `stack` repeats it.
    const { code, routine, table, constraint } = error;
    return { name: 'DatabaseError', code, routine, table, constraint };
  }
  if (!(error instanceof Error)) return { message: String(error) };
  const { name, message, stack, code, cause } = error as NodeJS.ErrnoException;
  return {
    name,
    message,
    stack,
    code,
    cause: cause instanceof Error ? serializeLoggedError(cause) : undefined,
  };
}

export function createLogger(config: Config): Logger {
  return pino({
    level: config.LOG_LEVEL,
    timestamp: pino.stdTimeFunctions.isoTime,
    serializers: { err: serializeLoggedError },
  });
}
