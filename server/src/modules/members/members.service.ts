import { and, eq } from 'drizzle-orm';
import { type Member, type MemberUpdate, profileUpdateSchema } from '@/contract/members';
import type { Actor, ServerContext } from '../../context';
import { getFirstRow, runTransaction, type Transaction } from '../../db/database';
import { ApiError } from '../../errors/api-error';
import { publishDomainEvent } from '../../events/domain-events';
import { revokeMemberSessions } from '../auth/revocation.service';
import { assertSeatsAvailable, getMember, lockDirectory, serializeMember } from './directory.service';
import { memberStatusChangedEvent } from './members.events';
import { type MemberRow, members } from './members.tables';

function isActiveAdmin(member: MemberRow): boolean {
  return member.role === 'admin' && member.status === 'active';
}

function assertUpdateAllowed(caller: MemberRow, memberId: string, update: MemberUpdate): void {
  if (isActiveAdmin(caller)) return;
  const hasOnlyProfileFields = Object.keys(update).every((field) => field in profileUpdateSchema.shape);
  if (caller.id !== memberId || !hasOnlyProfileFields) {
    throw new ApiError('forbidden', 'This update requires the admin role.');
  }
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

export async function updateMember(
  context: ServerContext,
  actor: Actor,
  memberId: string,
  update: MemberUpdate,
): Promise<Member> {
  return runTransaction(context.db, async (tx) => {
    const workspace = await lockDirectory(context, tx, actor.workspaceId);
    const previous = await getMember(tx, workspace.id, memberId);
    // Read under the lock, because a concurrent request may have just demoted the caller.
    assertUpdateAllowed(await getMember(tx, workspace.id, actor.memberId), memberId, update);

    const status = resolveStatus(previous, update.status);
    if (previous.status === 'deactivated' && status !== 'deactivated') {
      await assertSeatsAvailable(tx, workspace, 1);
    }
    const updated = await tx
      .update(members)
      .set({ ...update, status, rev: workspace.directoryRev })
      .where(eq(members.id, memberId))
      .returning()
      .then(getFirstRow);

    if (isActiveAdmin(previous) && !isActiveAdmin(updated)) await assertAdminRemains(tx, workspace.id);
    if (status === 'deactivated') await revokeMemberSessions(context, tx, memberId);
    if (status !== previous.status) {
      tx.afterCommit(() => publishDomainEvent(context, memberStatusChangedEvent, updated));
    }
    return serializeMember(updated);
  });
}
