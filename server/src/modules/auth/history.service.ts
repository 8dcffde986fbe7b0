import { sql } from 'drizzle-orm';
import { definePerServer, type ServerContext } from '../../context';
import { getFirstRow } from '../../db/database';
import { createSharedRead } from '../../db/shared-read';
import { computeHmac } from '../../secrets';

const HISTORY_ID_LENGTH = 16;

/**
 * A backup holds every row, so no stored value can reveal that it was restored. These values are outside the
 * rows: `pg_restore` gives each table a new file, and a recovery or a failover starts a new timeline.
 */
const DATABASE_IDENTITY_QUERY = sql`
  select concat_ws(':', system_identifier, timeline_id, pg_relation_filepath('workspaces')) as identity
  from pg_control_system(), pg_control_checkpoint()`;

const getHistoryState = definePerServer((): { historyId?: string } => ({}));

/** The result of this node's last `readHistoryId`. */
export function getKnownHistoryId(context: ServerContext): string | undefined {
  return getHistoryState(context).historyId;
}

async function queryHistoryId(context: ServerContext): Promise<string> {
  const { rows } = await context.db.execute<{ identity: string }>(DATABASE_IDENTITY_QUERY);
  const historyId = computeHmac(context.config, 'history', getFirstRow(rows).identity).slice(
    0,
    HISTORY_ID_LENGTH,
  );
  const previousId = getKnownHistoryId(context);
  getHistoryState(context).historyId = historyId;
  // The database was replaced while this node ran. Its sockets authenticated in the previous history.
  if (previousId && previousId !== historyId) context.io.local.disconnectSockets(true);
  return historyId;
}

/** Shared, because every token refresh reads the id. */
const getHistoryReader = definePerServer((context) => createSharedRead(() => queryHistoryId(context)));

/** Revisions and cursors are comparable only within one history id. */
export function readHistoryId(context: ServerContext): Promise<string> {
  return getHistoryReader(context)();
}

/** Reads again before it answers `false`, because another node may have seen a new history first. */
export async function isCurrentHistory(context: ServerContext, historyId: string): Promise<boolean> {
  return historyId === getKnownHistoryId(context) || historyId === (await readHistoryId(context));
}

export async function detectHistoryChange(context: ServerContext): Promise<void> {
  await readHistoryId(context);
}
