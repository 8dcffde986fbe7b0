import { and, eq, inArray, sql } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';
import type { Language } from '@/contract/languages';
import type { Invite, Member } from '@/contract/members';
import type { Actor, ServerContext } from '../../context';
import { runTransaction, type Transaction } from '../../db/database';
import { createNotFoundError } from '../../errors/api-error';
import { publishDomainEvent } from '../../events/domain-events';
import { enqueueJobs } from '../../jobs/job';
import { defineRateLimit } from '../../rate-limits/rate-limit';
import type { WorkspaceRow } from '../workspaces/workspaces.tables';
import { assertSeatsAvailable, getMember, lockDirectory, serializeMember } from './directory.service';
import { inviteMailJob } from './invites.jobs';
import { memberStatusChangedEvent } from './members.events';
import { type MemberRow, members } from './members.tables';

const resendLimit = defineRateLimit({
  name: 'resends-per-invite',
  maxCount: 5,
  windowSeconds: 3600,
  store: 'database',
  isScaled: true,
});

function isCancelledInvite(member: MemberRow): boolean {
  return member.status === 'deactivated' && member.joinedAt === null;
}

/** Takes a seat and queues the invitation for each of `invites`. A cancelled invite's row is reused. */
async function insertInvites(
  context: ServerContext,
  tx: Transaction,
  workspace: WorkspaceRow,
  invites: Invite[],
): Promise<MemberRow[]> {
  if (invites.length === 0) return [];
  await assertSeatsAvailable(tx, workspace, invites.length);
  const { id: workspaceId, defaultLanguage: language, directoryRev: rev } = workspace;
  const rows = await tx
    .insert(members)
    .values(invites.map((invite) => ({ ...invite, workspaceId, language, rev })))
    .onConflictDoUpdate({
      target: [members.email, members.workspaceId],
      set: { name: sql`excluded.name`, status: 'invited', role: 'member', rev },
    })
    .returning();
  const jobItems = rows.map((row) => ({ workspaceId, memberId: row.id }));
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
    const storedRows = await tx
      .select()
      .from(members)
      .where(and(eq(members.workspaceId, workspace.id), inArray(members.email, emails)));
    const existingRows = storedRows.filter((row) => !isCancelledInvite(row));
    const existingEmails = new Set(existingRows.map((row) => row.email));
    const newInvites = uniqueInvites.filter((invite) => !existingEmails.has(invite.email));
    const insertedRows = await insertInvites(context, tx, workspace, newInvites);
    return [...existingRows, ...insertedRows]
      .sort((left, right) => emails.indexOf(left.email) - emails.indexOf(right.email))
      .map(serializeMember);
  });
}

export async function resendInvite(context: ServerContext, actor: Actor, memberId: string): Promise<void> {
  const member = await getMember(context.db, actor.workspaceId, memberId);
  if (member.status !== 'invited') throw createNotFoundError('Invite');
  await resendLimit.consumePoint(context, memberId);
  await enqueueJobs(context, context.db, inviteMailJob, [{ workspaceId: actor.workspaceId, memberId }]);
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
