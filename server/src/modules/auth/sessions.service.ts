import dayjs from 'dayjs';
import { and, eq, gt, lte } from 'drizzle-orm';
import type { SessionGrant } from '@/contract/auth';
import type { ServerContext } from '../../context';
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

async function findUnexpiredSession(
  context: ServerContext,
  sessionId: string,
): Promise<{ member: MemberRow; revokedAt: string | null } | undefined> {
  const [session] = await context.db
    .select({ member: members, revokedAt: sessions.revokedAt })
    .from(sessions)
    .innerJoin(members, eq(members.id, sessions.memberId))
    .where(and(eq(sessions.id, sessionId), gt(sessions.refreshedAt, getExpiryCutoff(context))));
  return session;
}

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
  const session = claims && (await findUnexpiredSession(context, claims.sessionId));
  if (!session) throw new ApiError('unauthorized', 'The refresh token is missing, invalid or expired.');
  assertSessionUsable(session.member.status, session.revokedAt);

  const { rowCount } = await context.db
    .update(sessions)
    .set({ usedGeneration: claims.generation, refreshedAt: context.clock.now().toISOString() })
    .where(and(eq(sessions.id, claims.sessionId), lte(sessions.usedGeneration, claims.generation)));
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
