import { randomUUID } from 'node:crypto';
import dayjs from 'dayjs';
import { and, eq, lt, type SQL, sql } from 'drizzle-orm';
import { definePerServer, type ServerContext } from '../../context';
import { matchIds } from '../../db/arrays';
import { type Database, runTransaction } from '../../db/database';
import { members } from '../members/members.tables';
import { onlineMembers, presenceNodes } from './presence.tables';
import { queuePresenceUpdate } from './presence-updates';

const NODE_TIMEOUT_SECONDS = 30;

type OnlineRow = typeof onlineMembers.$inferSelect;

const getNode = definePerServer(() => ({
  id: randomUUID(),
  socketCountByMemberId: new Map<string, number>(),
  /** The members whose `online_members` row may disagree with their socket count. */
  dirtyMemberIds: new Set<string>(),
}));

export function adjustSocketCount(context: ServerContext, memberId: string, delta: 1 | -1): void {
  const { socketCountByMemberId, dirtyMemberIds } = getNode(context);
  const socketCount = (socketCountByMemberId.get(memberId) ?? 0) + delta;
  if (socketCount > 0) socketCountByMemberId.set(memberId, socketCount);
  else socketCountByMemberId.delete(memberId);
  dirtyMemberIds.add(memberId);
}

/** Reads the state back, because the member of a deleted row may have a socket on another node. */
async function queueOnlineUpdates(context: ServerContext, changedRows: OnlineRow[]): Promise<void> {
  if (changedRows.length === 0) return;
  const memberIds = changedRows.map(({ memberId }) => memberId);
  const onlineRows = await context.db
    .select({ id: onlineMembers.memberId })
    .from(onlineMembers)
    .where(matchIds(onlineMembers.memberId, memberIds));
  const onlineIds = new Set(onlineRows.map(({ id }) => id));
  for (const { workspaceId, memberId } of changedRows) {
    queuePresenceUpdate(context, workspaceId, { memberId, isOnline: onlineIds.has(memberId) });
  }
}

function writeOnlineRows(
  db: Database,
  nodeId: string,
  onlineIds: string[],
  offlineIds: string[],
): Promise<OnlineRow[]> {
  return runTransaction(db, async (tx) => {
    const newRows = tx
      .select({
        memberId: members.id,
        nodeId: sql<string>`${nodeId}::uuid`.as('node_id'),
        workspaceId: members.workspaceId,
      })
      .from(members)
      .where(matchIds(members.id, onlineIds));
    const insertedRows = await tx.insert(onlineMembers).select(newRows).onConflictDoNothing().returning();
    const deletedRows = await tx
      .delete(onlineMembers)
      .where(and(eq(onlineMembers.nodeId, nodeId), matchIds(onlineMembers.memberId, offlineIds)))
      .returning();
    return [...insertedRows, ...deletedRows];
  });
}

/** Stores this node's connects and disconnects. A reconnect between two calls changes nothing. */
export async function saveOnlineMembers(context: ServerContext): Promise<void> {
  const { id, socketCountByMemberId, dirtyMemberIds } = getNode(context);
  const memberIds = [...dirtyMemberIds];
  if (memberIds.length === 0) return;
  dirtyMemberIds.clear();
  const onlineIds = memberIds.filter((memberId) => socketCountByMemberId.has(memberId));
  const offlineIds = memberIds.filter((memberId) => !socketCountByMemberId.has(memberId));
  try {
    await queueOnlineUpdates(context, await writeOnlineRows(context.db, id, onlineIds, offlineIds));
  } catch (error) {
    for (const memberId of memberIds) dirtyMemberIds.add(memberId);
    throw error;
  }
}

async function removeNodes(context: ServerContext, condition: SQL): Promise<void> {
  const deletedRows = await runTransaction(context.db, async (tx) => {
    const nodes = await tx.select().from(presenceNodes).where(condition).for('update', { skipLocked: true });
    if (nodes.length === 0) return [];
    const nodeIds = nodes.map(({ id }) => id);
    const rows = await tx.delete(onlineMembers).where(matchIds(onlineMembers.nodeId, nodeIds)).returning();
    await tx.delete(presenceNodes).where(matchIds(presenceNodes.id, nodeIds));
    return rows;
  });
  await queueOnlineUpdates(context, deletedRows);
}

/** Renews this node's row, and takes the members of crashed nodes offline. */
export async function sendHeartbeat(context: ServerContext): Promise<void> {
  const { id, socketCountByMemberId, dirtyMemberIds } = getNode(context);
  const now = dayjs(context.clock.now());
  const expiresAt = now.add(NODE_TIMEOUT_SECONDS, 'second').toISOString();
  const { rowCount } = await context.db
    .update(presenceNodes)
    .set({ expiresAt })
    .where(eq(presenceNodes.id, id));
  if (rowCount === 0) {
    // This is the first heartbeat, or another node removed this one while it could not reach the database.
    await context.db.insert(presenceNodes).values({ id, expiresAt });
    for (const memberId of socketCountByMemberId.keys()) dirtyMemberIds.add(memberId);
  }
  await removeNodes(context, lt(presenceNodes.expiresAt, now.toISOString()));
}

export function removeOwnNode(context: ServerContext): Promise<void> {
  return removeNodes(context, eq(presenceNodes.id, getNode(context).id));
}
