import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

export const CONNECTION_TIMEOUT_MS = 10_000;
/** Closes a connection that stopped responding. TCP would take many minutes to detect it. */
const QUERY_TIMEOUT_MS = 25_000;
/** Makes PostgreSQL release the row locks of a node that became unreachable inside a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 20_000;
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

export type Database = NodePgDatabase & { $client: pg.Pool };

export type Transaction = Parameters<Parameters<NodePgDatabase['transaction']>[0]>[0] & {
  $client: pg.PoolClient;
  /** Defers `callback` until the commit. It never runs after a rollback. */
  afterCommit: (callback: () => Promise<void> | void) => void;
};

/** Runs queries either on the pool or inside a transaction. */
export type Executor = Database | Transaction;

export function createDatabase(connectionString: string, logger: Logger): Database {
  // With `pipeline`, the statements that a transaction issues without awaiting share one round trip.
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    pipeline: true,
    // The unread counts of many rooms pass the planner's JIT threshold, and compile for longer than they run.
    options: '-c jit=off',
  });
  // An `error` event without a listener ends the process. The pool listens only on idle clients.
  pool.on('error', (error) => logger.warn({ err: error }, 'Idle database connection removed'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection lost'));
  });
  return drizzle(pool, DRIZZLE_OPTIONS);
}

/** Returns a getter for a value that is built once per pool or pooled connection, such as a prepared query. */
export function definePerConnection<Value>(
  createValue: (connection: NodePgDatabase) => Value,
): (client: Executor['$client']) => Value {
  const valueByClient = new WeakMap<Executor['$client'], Value>();
  return (client) => {
    if (!valueByClient.has(client)) valueByClient.set(client, createValue(drizzle(client, DRIZZLE_OPTIONS)));
    return valueByClient.get(client) as Value;
  };
}

/** A Drizzle instance caches its column names, so transactions reuse one. */
const getConnection = definePerConnection((connection) => connection);

/** Inside `operation`, query only through `tx`: waiting for a second connection can exhaust the pool. */
export async function runTransaction<Result>(
  db: Database,
  operation: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const callbacks: Parameters<Transaction['afterCommit']>[0][] = [];
  const afterCommit: Transaction['afterCommit'] = (callback) => callbacks.push(callback);
  const client = await db.$client.connect();
  const result = await getConnection(client)
    .transaction((tx) => operation(Object.assign(tx, { $client: client, afterCommit })))
    .finally(() => client.release());
  for (const callback of callbacks) await callback();
  return result;
}

/** For statements that always return a row, such as `INSERT ... RETURNING`. */
export function getFirstRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected the statement to return a row, but it returned none.');
  return row;
}
