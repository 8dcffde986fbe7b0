import { and, eq } from 'drizzle-orm';
import { type Member, type MemberUpdate, profileUpdateSchema } from '@/contract/members';
import type { Actor, ServerContext } from '../../context';
import { getFirstRow, runTransaction, type Transaction } from '../../db/database';
import { ApiError } from '../../errors/api-error';
import { publishDomainEvent } from '../../events/domain-events';
import { enqueueJobs } from '../../jobs/job';
import { recordAuditEntries } from '../audit/audit.service';
import { revokeMemberSessions } from '../auth/revocation.service';
import {
  assertDepartmentExists,
  loadDepartmentTree,
  removeDepartmentHead,
} from '../departments/department-tree.service';
import { queueMentionIndexing } from '../search/indexing/mention-index.jobs';
import type { WorkspaceRow } from '../workspaces/workspaces.tables';
import { assertSeatsAvailable, getMember, lockDirectory, serializeMember } from './directory.service';
import { inviteMailJob } from './invites.jobs';
import { listMemberAuditEntries } from './member-audit';
import { memberStatusChangedEvent } from './members.events';
import { type MemberRow, members } from './members.tables';

function isActiveAdmin(member: MemberRow): boolean {
  return member.role === 'admin' && member.status === 'active';
}

function isOwnProfileUpdate(actor: Actor, memberId: string, update: MemberUpdate): boolean {
  return (
    actor.memberId === memberId && Object.keys(update).every((field) => field in profileUpdateSchema.shape)
  );
}

async function assertAdminRemains(tx: Transaction, workspaceId: string): Promise<void> {
  const adminCount = await tx.$count(
    members,
    and(eq(members.workspaceId, workspaceId), eq(members.role, 'admin'), eq(members.status, 'active')),
  );
  if (adminCount === 0) throw new ApiError('last_admin', 'A workspace requires at least one active admin.');
}

/** Only a sign-in makes a member active, so activating one who never signed in restores the invite. */
function resolveStatus(member: MemberRow, requestedStatus: MemberUpdate['status']): Member['status'] {
  if (requestedStatus === 'active' && member.joinedAt === null) return 'invited';
  return requestedStatus ?? member.status;
}

async function handleStatusChange(
  context: ServerContext,
  tx: Transaction,
  member: MemberRow,
  actor?: Actor,
): Promise<void> {
  const { id: memberId, workspaceId, status } = member;
  if (status === 'deactivated') {
    await revokeMemberSessions(context, tx, memberId);
    await removeDepartmentHead(context, tx, workspaceId, memberId);
  }
  if (status === 'invited') {
    await enqueueJobs(context, tx, inviteMailJob, [{ workspaceId, memberId, inviterId: actor?.memberId }]);
  }
  tx.afterCommit(() => publishDomainEvent(context, memberStatusChangedEvent, member));
}

/** An operator's command has no `actor`. */
export async function writeMemberUpdate(
  context: ServerContext,
  tx: Transaction,
  workspace: WorkspaceRow,
  previous: MemberRow,
  update: MemberUpdate,
  actor?: Actor,
): Promise<MemberRow> {
  const status = resolveStatus(previous, update.status);
  if (previous.status === 'deactivated' && status !== 'deactivated') {
    await assertSeatsAvailable(tx, workspace, 1);
  }
  const updated = await tx
    .update(members)
    .set({ ...update, status, rev: workspace.directoryRev })
    .where(eq(members.id, previous.id))
    .returning()
    .then(getFirstRow);
  if (isActiveAdmin(previous) && !isActiveAdmin(updated)) await assertAdminRemains(tx, workspace.id);
  if (status !== previous.status) await handleStatusChange(context, tx, updated, actor);
  await queueMentionIndexing(context, tx, [previous], [updated]);
  return updated;
}

export async function updateMember(
  context: ServerContext,
  actor: Actor,
  memberId: string,
  update: MemberUpdate,
): Promise<Member> {
  const row = await runTransaction(context.db, async (tx) => {
    const workspace = await lockDirectory(context, tx, actor.workspaceId);
    const previous = await getMember(tx, workspace.id, memberId);
    if (isOwnProfileUpdate(actor, memberId, update))
      return writeMemberUpdate(context, tx, workspace, previous, update, actor);

    // Read under the lock, because a concurrent request may have just demoted the caller.
    const caller = await getMember(tx, workspace.id, actor.memberId);
    if (!isActiveAdmin(caller)) throw new ApiError('forbidden', 'This update requires the admin role.');
    const tree = await loadDepartmentTree(tx, workspace.id);
    assertDepartmentExists(tree, update.departmentId);
    const updated = await writeMemberUpdate(context, tx, workspace, previous, update, actor);
    await recordAuditEntries(context, tx, actor, listMemberAuditEntries(tree, previous, updated));
    return updated;
  });
  return serializeMember(row);
}
