import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** Connection exception, insufficient resources, operator intervention, and a write sent to a standby. */
const OUTAGE_SQLSTATE = /^(08|53|57|25006|25P03)/;
const SOCKET_ERROR_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT'];
const CONNECTION_SYSCALLS = ['connect', 'getaddrinfo'];
/** node-postgres gives its own connection errors no `code`. */
const DRIVER_MESSAGE = /^(Connection terminated|Query read timeout|timeout exceeded when)|is not queryable$/;

/** Whether `error` means that the database is unreachable, as opposed to a fault in one statement. */
export function isConnectionError(error: unknown): boolean {
  if (error instanceof DrizzleQueryError) return isConnectionError(error.cause);
  if (error instanceof pg.DatabaseError) return OUTAGE_SQLSTATE.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  const { code = '', syscall = '', message } = error as NodeJS.ErrnoException;
  return (
    SOCKET_ERROR_CODES.includes(code) || CONNECTION_SYSCALLS.includes(syscall) || DRIVER_MESSAGE.test(message)
  );
}
