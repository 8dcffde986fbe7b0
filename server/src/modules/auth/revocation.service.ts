import { and, eq, isNull, type SQL, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { runTransaction, type Transaction } from '../../db/database';
import { disconnectSockets } from '../../realtime/broadcast';
import { sessions } from './auth.tables';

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

/** Covers a revocation that raced with a handshake or whose broadcast did not reach this node. */
export async function disconnectEndedSessions(context: ServerContext): Promise<void> {
  const sockets = [...context.io.sockets.sockets.values()];
  if (sockets.length === 0) return;
  const sessionIds = sockets.map((socket) => socket.data.actor.sessionId);
  const liveRows = await context.db
    .select({ id: sessions.id })
    .from(sessions)
    .where(and(sql`${sessions.id} = any(${sql.param(sessionIds)})`, isNull(sessions.revokedAt)));
  const liveIds = new Set(liveRows.map((row) => row.id));
  for (const socket of sockets) {
    if (!liveIds.has(socket.data.actor.sessionId)) socket.disconnect(true);
  }
}
