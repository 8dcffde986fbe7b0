import { and, eq, ne } from 'drizzle-orm';
import { round } from 'es-toolkit';
import { BYTES_PER_GIGABYTE, type Plan, type PlanLimits } from '@/contract/plans';
import { USAGE_TOPIC } from '@/contract/usage';
import { WORKSPACE_TOPIC } from '@/contract/workspaces';
import type { ServerContext } from '../context';
import { runTransaction } from '../db/database';
import { createNotFoundError } from '../errors/api-error';
import { recordAuditEntry } from '../modules/audit/audit.service';
import { getMember, lockDirectory } from '../modules/members/directory.service';
import { writeMemberUpdate } from '../modules/members/members.service';
import { members } from '../modules/members/members.tables';
import { workspaces } from '../modules/workspaces/workspaces.tables';
import { publishChange } from '../realtime/change-notices';

export async function listWorkspaceSummaries({ db }: ServerContext): Promise<object[]> {
  const isSeatOfWorkspace = and(eq(members.workspaceId, workspaces.id), ne(members.status, 'deactivated'));
  const rows = await db
    .select({ workspace: workspaces, memberCount: db.$count(members, isSeatOfWorkspace) })
    .from(workspaces)
    .orderBy(workspaces.name);
  return rows.map(({ workspace: { id, name, plan, memberLimit, storageLimitBytes }, memberCount }) => ({
    id,
    name,
    plan,
    memberCount,
    memberLimit,
    storageLimitGb: round(storageLimitBytes / BYTES_PER_GIGABYTE, 3),
  }));
}

/** A limit below the current use removes nothing. It refuses further invites or uploads. */
export async function updatePlan(
  context: ServerContext,
  workspaceId: string,
  update: { plan: Plan } & PlanLimits,
): Promise<void> {
  const { rowCount } = await context.db.update(workspaces).set(update).where(eq(workspaces.id, workspaceId));
  if (rowCount === 0) throw createNotFoundError('Workspace');
  for (const topic of [WORKSPACE_TOPIC, USAGE_TOPIC]) publishChange(context, 'workspace', workspaceId, topic);
}

export async function restoreAdmin(
  context: ServerContext,
  workspaceId: string,
  email: string,
): Promise<void> {
  const [match] = await context.db
    .select({ memberId: members.id })
    .from(members)
    .where(and(eq(members.workspaceId, workspaceId), eq(members.email, email)));
  if (!match) throw createNotFoundError('Member');
  await runTransaction(context.db, async (tx) => {
    const workspace = await lockDirectory(context, tx, workspaceId);
    const member = await getMember(tx, workspaceId, match.memberId);
    await writeMemberUpdate(context, tx, workspace, member, { role: 'admin', status: 'active' });
    // The operator is not a member, so the entry is attributed to the new admin.
    const actor = { workspaceId, memberId: member.id };
    await recordAuditEntry(context, tx, actor, { action: 'admin_restored', values: {} });
  });
}
