import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { MIGRATIONS_DIRECTORY } from '../paths';
import { StartupError } from '../startup-error';
import type { Database } from './database';

/** Runs `operation` under an advisory lock, so that nodes starting together change the schema one at a time. */
export async function runWithSchemaLock(db: Database, operation: () => Promise<void>): Promise<void> {
  const client = await db.$client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(`Cannot connect to PostgreSQL at DATABASE_URL: ${error.message || error.code}`);
  });
  try {
    await client.query(`select pg_advisory_lock(hashtext('madang.schema'))`);
    await operation();
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}

export async function applyMigrations(db: Database): Promise<void> {
  await migrate(drizzle(db.$client), { migrationsFolder: MIGRATIONS_DIRECTORY });
}
