import { and, desc, eq, gt, isNull, type SQL } from 'drizzle-orm';
import { type Device, MAX_LISTED_DEVICE_COUNT } from '@/contract/devices';
import type { Actor, ServerContext } from '../../context';
import { type Executor, runTransaction } from '../../db/database';
import { ApiError, createNotFoundError } from '../../errors/api-error';
import { recordAuditEntry } from '../audit/audit.service';
import { sessions } from '../auth/auth.tables';
import { revokeSessions } from '../auth/revocation.service';
import { getExpiryCutoff } from '../auth/sessions.service';
import { getMember } from '../members/directory.service';
import type { MemberRow } from '../members/members.tables';
import { describeUserAgent } from './user-agent';

async function getDeviceOwner(executor: Executor, actor: Actor, memberId: string): Promise<MemberRow> {
  if (memberId !== actor.memberId && actor.role !== 'admin') {
    throw new ApiError('forbidden', "Another member's devices require the admin role.");
  }
  return getMember(executor, actor.workspaceId, memberId);
}

function matchActiveSessions(context: ServerContext, memberId: string): SQL | undefined {
  return and(
    eq(sessions.memberId, memberId),
    isNull(sessions.revokedAt),
    gt(sessions.refreshedAt, getExpiryCutoff(context)),
  );
}

export async function listDevices(context: ServerContext, actor: Actor, memberId: string): Promise<Device[]> {
  const owner = await getDeviceOwner(context.db, actor, memberId);
  const rows = await context.db
    .select()
    .from(sessions)
    .where(matchActiveSessions(context, owner.id))
    .orderBy(desc(sessions.refreshedAt))
    .limit(MAX_LISTED_DEVICE_COUNT);
  return rows.map(({ id, userAgent, createdAt, refreshedAt }) => ({
    id,
    ...describeUserAgent(userAgent),
    isCurrent: id === actor.sessionId,
    createdAt,
    lastActiveAt: refreshedAt,
  }));
}

export function signOutDevice(
  context: ServerContext,
  actor: Actor,
  memberId: string,
  deviceId: string,
): Promise<void> {
  return runTransaction(context.db, async (tx) => {
    const owner = await getDeviceOwner(tx, actor, memberId);
    const condition = and(matchActiveSessions(context, owner.id), eq(sessions.id, deviceId));
    if ((await revokeSessions(context, tx, condition)) === 0) throw createNotFoundError('Device');
    if (owner.id === actor.memberId) return;
    await recordAuditEntry(context, tx, actor, { action: 'device_signed_out', values: { name: owner.name } });
  });
}
