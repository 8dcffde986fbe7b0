import { and, eq, sql } from 'drizzle-orm';
import { chunk, uniqBy } from 'es-toolkit';
import type { Language } from '@/contract/languages';
import { type Invite, isCancelledInvite, type Member } from '@/contract/members';
import type { Actor, ServerContext } from '../../context';
import { runTransaction, type Transaction } from '../../db/database';
import { createNotFoundError } from '../../errors/api-error';
import { publishDomainEvent } from '../../events/domain-events';
import { enqueueJobs } from '../../jobs/job';
import { defineRateLimit } from '../../rate-limits/rate-limit';
import { recordAuditEntries, recordAuditEntry } from '../audit/audit.service';
import { assertDepartmentExists, loadDepartmentTree } from '../departments/department-tree.service';
import { queueMentionIndexing } from '../search/indexing/mention-index.jobs';
import type { WorkspaceRow } from '../workspaces/workspaces.tables';
import {
  assertSeatsAvailable,
  getMember,
  listMembersByEmail,
  lockDirectory,
  serializeMember,
} from './directory.service';
import { inviteMailJob } from './invites.jobs';
import { createStatusEntry } from './member-audit';
import { memberStatusChangedEvent } from './members.events';
import { type MemberRow, members } from './members.tables';

const resendLimit = defineRateLimit({
  name: 'resends-per-invite',
  maxCount: 5,
  windowSeconds: 3600,
  store: 'database',
  isScaled: true,
});

/** Keeps one statement below PostgreSQL's limit of 65,535 parameters. */
const UPSERT_BATCH_SIZE = 1000;

export type MemberDetails = Pick<
  typeof members.$inferInsert,
  'email' | 'name' | 'title' | 'departmentId' | 'phone' | 'timeZone'
>;

/** Writes `details` by e-mail address. An existing row also receives `resetFields`. */
export async function upsertMembers(
  tx: Transaction,
  workspace: WorkspaceRow,
  details: MemberDetails[],
  resetFields: Partial<MemberRow> = {},
): Promise<MemberRow[]> {
  const { id: workspaceId, defaultLanguage: language, directoryRev: rev } = workspace;
  const rows: MemberRow[] = [];
  for (const batch of chunk(details, UPSERT_BATCH_SIZE)) {
    const batchRows = await tx
      .insert(members)
      .values(batch.map((member) => ({ ...member, workspaceId, language, rev })))
      .onConflictDoUpdate({
        target: [members.email, members.workspaceId],
        set: {
          name: sql`excluded.name`,
          title: sql`excluded.title`,
          departmentId: sql`excluded.department_id`,
          phone: sql`excluded.phone`,
          timeZone: sql`excluded.time_zone`,
          rev,
          ...resetFields,
        },
      })
      .returning();
    rows.push(...batchRows);
  }
  return rows;
}

/** Takes a seat and queues the invitation for each of `invites`. A cancelled invite's row is reused. */
export async function insertInvites(
  context: ServerContext,
  tx: Transaction,
  workspace: WorkspaceRow,
  inviterId: string,
  invites: MemberDetails[],
): Promise<MemberRow[]> {
  await assertSeatsAvailable(tx, workspace, invites.length);
  const rows = await upsertMembers(tx, workspace, invites, { status: 'invited', role: 'member' });
  const jobItems = rows.map((row) => ({ workspaceId: workspace.id, memberId: row.id, inviterId }));
  await enqueueJobs(context, tx, inviteMailJob, jobItems);
  return rows;
}

/** Invites all addresses or none. An existing member is returned unchanged. Results keep the request's order. */
export async function createInvites(
  context: ServerContext,
  actor: Actor,
  invites: Invite[],
): Promise<Member[]> {
  const uniqueInvites = uniqBy(invites, (invite) => invite.email);
  const emails = uniqueInvites.map((invite) => invite.email);
  return runTransaction(context.db, async (tx) => {
    const workspace = await lockDirectory(context, tx, actor.workspaceId);
    const tree = await loadDepartmentTree(tx, workspace.id);
    for (const invite of uniqueInvites) assertDepartmentExists(tree, invite.departmentId);
    const storedRows = await listMembersByEmail(tx, workspace.id, emails);
    const existingRows = storedRows.filter((row) => !isCancelledInvite(row));
    const existingEmails = new Set(existingRows.map((row) => row.email));
    const newInvites = uniqueInvites.filter((invite) => !existingEmails.has(invite.email));
    const insertedRows = await insertInvites(context, tx, workspace, actor.memberId, newInvites);
    await queueMentionIndexing(context, tx, storedRows, insertedRows);
    await recordAuditEntries(context, tx, actor, insertedRows.map(createStatusEntry));
    return [...existingRows, ...insertedRows]
      .sort((left, right) => emails.indexOf(left.email) - emails.indexOf(right.email))
      .map(serializeMember);
  });
}

export async function resendInvite(context: ServerContext, actor: Actor, memberId: string): Promise<void> {
  const { workspaceId, name, email, status } = await getMember(context.db, actor.workspaceId, memberId);
  if (status !== 'invited') throw createNotFoundError('Invite');
  await resendLimit.consumePoint(context, memberId);
  await runTransaction(context.db, async (tx) => {
    await enqueueJobs(context, tx, inviteMailJob, [{ workspaceId, memberId, inviterId: actor.memberId }]);
    await recordAuditEntry(context, tx, actor, { action: 'invite_resent', values: { name, email } });
  });
}

/** Activates an invited member. Returns the current row unchanged if its status changed concurrently. */
export async function acceptInvite(
  context: ServerContext,
  member: MemberRow,
  language: Language = member.language,
): Promise<MemberRow> {
  return runTransaction(context.db, async (tx) => {
    const { directoryRev: rev } = await lockDirectory(context, tx, member.workspaceId);
    const [activated] = await tx
      .update(members)
      .set({ status: 'active', joinedAt: context.clock.now().toISOString(), language, rev })
      .where(and(eq(members.id, member.id), eq(members.status, 'invited')))
      .returning();
    if (!activated) return getMember(tx, member.workspaceId, member.id);
    tx.afterCommit(() => publishDomainEvent(context, memberStatusChangedEvent, activated));
    return activated;
  });
}
