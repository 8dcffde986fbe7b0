import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { MIGRATIONS_DIRECTORY } from '../paths';
import { StartupError } from '../startup-error';
import { CONNECTION_TIMEOUT_MS } from './database';

/**
 * Runs `operation` under an advisory lock, so that nodes starting together change the schema one at a time.
 * Its `client` is outside the pool, whose query timeout would end a long migration or the wait for one.
 */
export async function runWithSchemaLock(
  connectionString: string,
  operation: (client: pg.Client) => Promise<void>,
): Promise<void> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(`Cannot connect to PostgreSQL at DATABASE_URL: ${error.message || error.code}`);
  });
  try {
    await client.query(`select pg_advisory_lock(hashtext('madang.schema'))`);
    await operation(client);
  } finally {
    // Closing the connection releases the lock.
    await client.end();
  }
}

export async function applyMigrations(client: pg.Client): Promise<void> {
  await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
}
