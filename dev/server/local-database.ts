import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { StartupError } from '@/server/src/startup-error';

/** Where Linux distributions and macOS builds of PostgreSQL create their Unix socket. */
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

/** The URL that a bare `psql` would use: the `PG*` variables, then the Unix socket and the OS user. */
function getLocalDatabaseUrl(): string {
  const { PGHOST, PGPORT: port = '5432', PGUSER: user = userInfo().username } = process.env;
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) => existsSync(`${directory}/.s.PGSQL.${port}`));
  const host = PGHOST ?? socketDirectory ?? 'localhost';
  return `postgres:///postgres?${new URLSearchParams({ host, port, user })}`;
}

function getMaintenanceUrl(): string {
  return process.env.DATABASE_URL || getLocalDatabaseUrl();
}

/** The URL of `databaseName` on the server at `DATABASE_URL` or, if that is unset, on the local server. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getMaintenanceUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

function createDatabaseError(cause: NodeJS.ErrnoException): StartupError {
  return new StartupError(
    [
      `Cannot use PostgreSQL: ${cause.message || cause.code}`,
      'Check that the server is running and that your user may create databases:',
      `  sudo -u postgres createuser --createdb ${userInfo().username}`,
      'Or name another server: DATABASE_URL=postgres://user:password@host:5432/database',
    ].join('\n'),
  );
}

/** Runs one statement on its own connection, outside the databases that it creates or drops. */
export async function runMaintenanceQuery(statement: string, values?: unknown[]): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: getMaintenanceUrl(), connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return await client.query(statement, values);
  } catch (error) {
    throw createDatabaseError(error as NodeJS.ErrnoException);
  } finally {
    await client.end();
  }
}

/** Returns `DATABASE_URL` if it is set, and otherwise a local `madang_dev` database, created on first use. */
export async function prepareDevDatabase(): Promise<string> {
  const databaseName = 'madang_dev';
  const { rowCount } = await runMaintenanceQuery('select from pg_database where datname = $1', [
    databaseName,
  ]);
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  if (rowCount === 0) {
    await runMaintenanceQuery(`create database ${databaseName} template template0 encoding 'UTF8'`);
  }
  return getDatabaseUrl(databaseName);
}
