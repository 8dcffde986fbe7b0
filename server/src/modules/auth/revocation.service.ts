import { and, eq, isNull, type SQL } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import { definePerServer, type MemberSocket, type ServerContext } from '../../context';
import { matchIds } from '../../db/arrays';
import { createBatchQueue } from '../../db/batch-queue';
import { runTransaction, type Transaction } from '../../db/database';
import { disconnectSockets } from '../../realtime/broadcast';
import { sessions } from './auth.tables';

const SESSION_CHECK_BATCH_SIZE = 200;

/**
 * A revoked session keeps its row, so that its device receives `session_revoked` and erases its data.
 * Returns the number of sessions revoked.
 */
export async function revokeSessions(
  context: ServerContext,
  tx: Transaction,
  condition: SQL | undefined,
): Promise<number> {
  const revokedRows = await tx
    .update(sessions)
    .set({ revokedAt: context.clock.now().toISOString() })
    .where(and(condition, isNull(sessions.revokedAt)))
    .returning({ id: sessions.id });
  tx.afterCommit(() => revokedRows.forEach(({ id }) => disconnectSockets(context, 'session', id)));
  return revokedRows.length;
}

export async function revokeMemberSessions(
  context: ServerContext,
  tx: Transaction,
  memberId: string,
): Promise<void> {
  await revokeSessions(context, tx, eq(sessions.memberId, memberId));
}

export async function revokeSession(context: ServerContext, sessionId: string): Promise<void> {
  await runTransaction(context.db, (tx) => revokeSessions(context, tx, eq(sessions.id, sessionId)));
}

/** Ends a session as expiry does: its device receives `unauthorized` and keeps its outbox and drafts. */
export async function deleteSession(context: ServerContext, sessionId: string): Promise<void> {
  await context.db.delete(sessions).where(eq(sessions.id, sessionId));
  disconnectSockets(context, 'session', sessionId);
}

/** Returns, for each of `sockets`, whether its session is still valid. */
async function checkSessions(context: ServerContext, sockets: MemberSocket[]): Promise<boolean[]> {
  const sessionIds = sockets.map((socket) => socket.data.actor.sessionId);
  const liveRows = await context.db
    .select({ id: sessions.id })
    .from(sessions)
    .where(and(matchIds(sessions.id, sessionIds), isNull(sessions.revokedAt)));
  const liveIds = new Set(liveRows.map((row) => row.id));
  return sessionIds.map((sessionId) => liveIds.has(sessionId));
}

const getSessionCheckQueue = definePerServer((context) =>
  createBatchQueue(SESSION_CHECK_BATCH_SIZE, (sockets: MemberSocket[]) => checkSessions(context, sockets)),
);

/** A revocation that commits during the handshake finds no socket to disconnect, so a new socket checks again. */
export async function recheckSession(context: ServerContext, socket: MemberSocket): Promise<void> {
  const isValid = await getSessionCheckQueue(context).enqueueItem(socket);
  if (!isValid) socket.disconnect(true);
}

/** Covers a revocation whose broadcast did not reach this node. One batch at a time, so that messages pass between. */
export async function disconnectEndedSessions(context: ServerContext): Promise<void> {
  for (const sockets of chunk([...context.io.sockets.sockets.values()], SESSION_CHECK_BATCH_SIZE)) {
    await Promise.all(sockets.map((socket) => recheckSession(context, socket)));
  }
}
