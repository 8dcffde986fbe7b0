import { eq, sql } from 'drizzle-orm';
import type { Member } from '@/contract/members';
import { type Actor, definePerServer, type ServerContext } from '../../context';
import { ApiError } from '../../errors/api-error';
import { members } from '../members/members.tables';
import { sessions } from './auth.tables';
import { isCurrentHistory } from './history.service';
import { verifyAccessToken } from './signed-tokens';

/** Prepared, because it runs on every request and handshake. */
const getSessionQuery = definePerServer(({ db }) =>
  db
    .select({
      memberId: members.id,
      workspaceId: members.workspaceId,
      role: members.role,
      status: members.status,
      revokedAt: sessions.revokedAt,
    })
    .from(sessions)
    .innerJoin(members, eq(members.id, sessions.memberId))
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('authenticate_session'),
);

export function createDeactivatedError(): ApiError {
  return new ApiError('member_deactivated', 'The member is deactivated.');
}

/** Deactivation also revokes sessions, so it is checked first to give the more specific error. */
export function assertSessionUsable(status: Member['status'], revokedAt: string | null): void {
  if (status === 'deactivated') throw createDeactivatedError();
  if (revokedAt !== null) throw new ApiError('session_revoked', 'The session was signed out.');
}

export async function authenticateSession(context: ServerContext, sessionId: string): Promise<Actor> {
  const [row] = await getSessionQuery(context).execute({ sessionId });
  if (!row) throw new ApiError('unauthorized', 'The session no longer exists.');
  assertSessionUsable(row.status, row.revokedAt);
  return { memberId: row.memberId, workspaceId: row.workspaceId, role: row.role, sessionId };
}

export async function authenticateToken(context: ServerContext, accessToken: unknown): Promise<Actor> {
  if (typeof accessToken !== 'string') throw new ApiError('unauthorized', 'An access token is required.');
  const { sid: sessionId, hid: historyId } = await verifyAccessToken(context, accessToken);
  // The refresh that follows gives the device the new history id before it can use any of its cursors.
  if (!(await isCurrentHistory(context, historyId))) {
    throw new ApiError('token_expired', 'The access token was issued before the database was restored.');
  }
  return authenticateSession(context, sessionId);
}
