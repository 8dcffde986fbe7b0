import dayjs from 'dayjs';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { SessionGrant } from '@/contract/auth';
import { definePerServer, type ServerContext } from '../../context';
import { getFirstRow } from '../../db/database';
import { ApiError } from '../../errors/api-error';
import { serializeMember } from '../members/directory.service';
import { type MemberRow, members } from '../members/members.tables';
import { sessions } from './auth.tables';
import { assertSessionUsable } from './authentication.service';
import { readHistoryId } from './history.service';
import { type RefreshTokenClaims, signRefreshToken, verifyRefreshToken } from './refresh-tokens';
import { deleteSession, revokeSession } from './revocation.service';
import { signAccessToken } from './signed-tokens';

export const REFRESH_TOKEN_TTL_DAYS = 60;
const USER_AGENT_MAX_LENGTH = 300;

export type TokenGrant = Required<SessionGrant>;

export function getExpiryCutoff(context: ServerContext): string {
  return dayjs(context.clock.now()).subtract(REFRESH_TOKEN_TTL_DAYS, 'day').toISOString();
}

async function issueTokens(
  context: ServerContext,
  member: MemberRow,
  claims: RefreshTokenClaims,
): Promise<TokenGrant> {
  const historyId = await readHistoryId(context);
  const accessClaims = { sub: member.id, sid: claims.sessionId, hid: historyId, role: member.role };
  return {
    accessToken: await signAccessToken(context, accessClaims),
    refreshToken: signRefreshToken(context.config, claims),
    historyId,
    member: serializeMember(member),
  };
}

/** Both are prepared, because most devices refresh their tokens when they reconnect. */
const getRefreshQueries = definePerServer(({ db }) => {
  const isSession = eq(sessions.id, sql.placeholder('sessionId'));
  const generation = sql`${sql.placeholder('generation')}`;
  return {
    findUnexpiredSession: db
      .select({ member: members, revokedAt: sessions.revokedAt })
      .from(sessions)
      .innerJoin(members, eq(members.id, sessions.memberId))
      .where(and(isSession, gt(sessions.refreshedAt, sql.placeholder('expiryCutoff'))))
      .prepare('find_unexpired_session'),
    recordGeneration: db
      .update(sessions)
      .set({ usedGeneration: generation, refreshedAt: sql`${sql.placeholder('now')}` })
      .where(and(isSession, lte(sessions.usedGeneration, generation)))
      .prepare('record_session_generation'),
  };
});

export async function createSession(
  context: ServerContext,
  member: MemberRow,
  userAgent = '',
): Promise<TokenGrant> {
  const now = context.clock.now().toISOString();
  const session = await context.db
    .insert(sessions)
    .values({
      memberId: member.id,
      userAgent: userAgent.slice(0, USER_AGENT_MAX_LENGTH),
      createdAt: now,
      refreshedAt: now,
    })
    .returning({ id: sessions.id })
    .then(getFirstRow);
  return issueTokens(context, member, { sessionId: session.id, generation: 0 });
}

/**
 * Rotates `refreshToken`. Its successor is deterministic, so concurrent tabs and retries after a lost
 * response all receive the same one. Presenting a token after its successor was used ends the session.
 */
export async function refreshSession(context: ServerContext, refreshToken: string): Promise<TokenGrant> {
  const claims = verifyRefreshToken(context.config, refreshToken);
  const { findUnexpiredSession, recordGeneration } = getRefreshQueries(context);
  const expiryCutoff = getExpiryCutoff(context);
  const [session] = claims ? await findUnexpiredSession.execute({ ...claims, expiryCutoff }) : [];
  if (!claims || !session)
    throw new ApiError('unauthorized', 'The refresh token is missing, invalid or expired.');
  assertSessionUsable(session.member.status, session.revokedAt);

  const { rowCount } = await recordGeneration.execute({ ...claims, now: context.clock.now().toISOString() });
  if (rowCount === 0) {
    await deleteSession(context, claims.sessionId);
    throw new ApiError('unauthorized', 'The refresh token was reused after rotation; the session ended.');
  }
  return issueTokens(context, session.member, { ...claims, generation: claims.generation + 1 });
}

export async function signOutSession(context: ServerContext, refreshToken: string): Promise<void> {
  const claims = verifyRefreshToken(context.config, refreshToken);
  if (claims) await revokeSession(context, claims.sessionId);
}

export async function deleteExpiredSessions(context: ServerContext): Promise<void> {
  await context.db.delete(sessions).where(lte(sessions.refreshedAt, getExpiryCutoff(context)));
}
