import dayjs from 'dayjs';
import { and, eq, gt, lte } from 'drizzle-orm';
import type { SessionGrant } from '@/contract/auth';
import type { ServerContext } from '../../context';
import { getFirstRow } from '../../db/database';
import { ApiError } from '../../errors/api-error';
import { computeHmac, generateToken, hashToken } from '../../secrets';
import { serializeMember } from '../members/directory.service';
import { type MemberRow, members } from '../members/members.tables';
import { refreshTokens, sessions } from './auth.tables';
import { assertSessionUsable } from './authentication.service';
import { deleteSession, revokeSession } from './revocation.service';
import { signAccessToken } from './signed-tokens';

export const REFRESH_TOKEN_TTL_DAYS = 60;
const USER_AGENT_MAX_LENGTH = 300;

export type TokenGrant = Required<SessionGrant>;

type TokenRecord = { member: MemberRow; sessionId: string; generation: number };

function getExpiryCutoff(context: ServerContext): string {
  return dayjs(context.clock.now()).subtract(REFRESH_TOKEN_TTL_DAYS, 'day').toISOString();
}

async function issueTokens(
  context: ServerContext,
  { member, sessionId, generation }: TokenRecord,
  refreshToken: string,
): Promise<TokenGrant> {
  const issuedAt = context.clock.now().toISOString();
  await context.db
    .insert(refreshTokens)
    .values({ tokenHash: hashToken(refreshToken), sessionId, generation, issuedAt })
    .onConflictDoUpdate({ target: refreshTokens.tokenHash, set: { issuedAt } });
  const accessToken = await signAccessToken(context, { sub: member.id, sid: sessionId, role: member.role });
  return { accessToken, refreshToken, member: serializeMember(member) };
}

async function findRefreshToken(
  context: ServerContext,
  refreshToken: string,
): Promise<(TokenRecord & { revokedAt: string | null }) | undefined> {
  const [record] = await context.db
    .select({
      member: members,
      sessionId: sessions.id,
      generation: refreshTokens.generation,
      revokedAt: sessions.revokedAt,
    })
    .from(refreshTokens)
    .innerJoin(sessions, eq(sessions.id, refreshTokens.sessionId))
    .innerJoin(members, eq(members.id, sessions.memberId))
    .where(
      and(
        eq(refreshTokens.tokenHash, hashToken(refreshToken)),
        gt(refreshTokens.issuedAt, getExpiryCutoff(context)),
      ),
    );
  return record;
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
  return issueTokens(context, { member, sessionId: session.id, generation: 0 }, generateToken());
}

/**
 * Rotates `refreshToken`. The successor is an HMAC of the token, so concurrent tabs and retries after a lost
 * response all receive the same one. Presenting a token after its successor was used ends the session.
 */
export async function refreshSession(context: ServerContext, refreshToken: string): Promise<TokenGrant> {
  const record = await findRefreshToken(context, refreshToken);
  if (!record) throw new ApiError('unauthorized', 'The refresh token is missing, invalid or expired.');
  assertSessionUsable(record.member.status, record.revokedAt);

  const { rowCount } = await context.db
    .update(sessions)
    .set({ usedGeneration: record.generation, refreshedAt: context.clock.now().toISOString() })
    .where(and(eq(sessions.id, record.sessionId), lte(sessions.usedGeneration, record.generation)));
  if (rowCount === 0) {
    await deleteSession(context, record.sessionId);
    throw new ApiError('unauthorized', 'The refresh token was reused after rotation; the session ended.');
  }
  const successor = computeHmac(context.config, 'refresh-token', refreshToken);
  return issueTokens(context, { ...record, generation: record.generation + 1 }, successor);
}

export async function signOutSession(context: ServerContext, refreshToken: string): Promise<void> {
  const record = await findRefreshToken(context, refreshToken);
  if (record) await revokeSession(context, record.sessionId);
}

export async function deleteExpiredSessions(context: ServerContext): Promise<void> {
  const cutoff = getExpiryCutoff(context);
  await context.db.delete(sessions).where(lte(sessions.refreshedAt, cutoff));
  await context.db.delete(refreshTokens).where(lte(refreshTokens.issuedAt, cutoff));
}
