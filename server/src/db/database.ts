import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { noop } from 'es-toolkit';
import pg from 'pg';
import type { Logger } from 'pino';

export const CONNECTION_TIMEOUT_MS = 10_000;
/** Closes a connection that stopped responding. TCP would take many minutes to detect it. */
const QUERY_TIMEOUT_MS = 25_000;
/** Makes PostgreSQL release the row locks of a node that became unreachable inside a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 20_000;
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

export type Database = NodePgDatabase & { $client: pg.Pool };

export type Transaction = NodePgDatabase & {
  $client: pg.PoolClient;
  /** Sends `statement` without waiting for it. Later statements run after it, and the commit fails if it does. */
  pipelineStatement: (statement: string | pg.QueryConfig) => void;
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

/**
 * Inside `operation`, query only through `tx`: waiting for a second connection can exhaust the pool.
 * Unlike Drizzle's `transaction`, this pipelines `begin` and `commit`, which halves the round trips of a send.
 */
export async function runTransaction<Result>(
  db: Database,
  operation: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect();
  const callbacks: Parameters<Transaction['afterCommit']>[0][] = [];
  const pipelinedQueries: Promise<unknown>[] = [];
  const tx: Transaction = Object.create(getConnection(client));
  tx.afterCommit = (callback) => callbacks.push(callback);
  tx.pipelineStatement = (statement) => {
    const query = client.query(statement);
    // A rejection before the `Promise.all` below would count as unhandled.
    query.catch(noop);
    pipelinedQueries.push(query);
  };

  let result: Result;
  try {
    tx.pipelineStatement('begin');
    result = await operation(tx);
    tx.pipelineStatement('commit');
    await Promise.all(pipelinedQueries);
  } catch (error) {
    await client.query('rollback');
    // A failed pipelined statement is the cause of every error after it.
    await Promise.all(pipelinedQueries);
    throw error;
  } finally {
    client.release();
  }
  for (const callback of callbacks) await callback();
  return result;
}

/** A read-only transaction whose statements all see the same snapshot. */
export function readSnapshot<Result>(
  db: Database,
  operation: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return runTransaction(db, (tx) => {
    tx.pipelineStatement('set transaction isolation level repeatable read, read only');
    return operation(tx);
  });
}

/** For statements that always return a row, such as `INSERT ... RETURNING`. */
export function getFirstRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected the statement to return a row, but it returned none.');
  return row;
}
