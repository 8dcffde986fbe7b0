import { and, eq, gt, ne, sql } from 'drizzle-orm';
import { type Member, MEMBERS_TOPIC } from '@/contract/members';
import type { ServerContext } from '../../context';
import { type Executor, getFirstRow, type Transaction } from '../../db/database';
import { ApiError, createNotFoundError } from '../../errors/api-error';
import { publishDomainEvent } from '../../events/domain-events';
import { publishChange } from '../../realtime/change-notices';
import { type WorkspaceRow, workspaces } from '../workspaces/workspaces.tables';
import { directoryChangedEvent } from './members.events';
import { type MemberRow, members } from './members.tables';

export function serializeMember(row: MemberRow): Member {
  return { ...row, authSubject: row.email };
}

export async function listMembers(
  executor: Executor,
  workspaceId: string,
  sinceRev: number,
): Promise<Member[]> {
  const rows = await executor
    .select()
    .from(members)
    .where(and(eq(members.workspaceId, workspaceId), gt(members.rev, sinceRev)))
    .orderBy(members.rev);
  return rows.map(serializeMember);
}

export function listMembersByEmail(
  executor: Executor,
  workspaceId: string,
  emails: string[],
): Promise<MemberRow[]> {
  return executor
    .select()
    .from(members)
    .where(and(eq(members.workspaceId, workspaceId), sql`${members.email} = any(${sql.param(emails)})`));
}

/** Returns the member if it belongs to `workspaceId`, and throws `not_found` otherwise. */
export async function getMember(
  executor: Executor,
  workspaceId: string,
  memberId: string,
): Promise<MemberRow> {
  const [member] = await executor
    .select()
    .from(members)
    .where(and(eq(members.id, memberId), eq(members.workspaceId, workspaceId)));
  if (!member) throw createNotFoundError('Member');
  return member;
}

/**
 * Every write to `members` starts here and stamps its rows with the returned `directoryRev`. The row lock
 * serialises the seat and last-admin checks, and makes revision order equal commit order.
 */
export async function lockDirectory(
  context: ServerContext,
  tx: Transaction,
  workspaceId: string,
): Promise<WorkspaceRow> {
  tx.afterCommit(() => publishChange(context, 'workspace', workspaceId, MEMBERS_TOPIC));
  const workspace = await tx
    .update(workspaces)
    .set({ directoryRev: sql`${workspaces.directoryRev} + 1` })
    .where(eq(workspaces.id, workspaceId))
    .returning()
    .then(getFirstRow);
  const { directoryRev } = workspace;
  tx.afterCommit(() => publishDomainEvent(context, directoryChangedEvent, { workspaceId, directoryRev }));
  return workspace;
}

/** Invited and active members take a seat. */
export async function countSeats(executor: Executor, workspaceId: string): Promise<number> {
  return executor.$count(
    members,
    and(eq(members.workspaceId, workspaceId), ne(members.status, 'deactivated')),
  );
}

export async function assertSeatsAvailable(
  tx: Transaction,
  workspace: WorkspaceRow,
  requestedCount: number,
): Promise<void> {
  const freeCount = Math.max(0, workspace.memberLimit - (await countSeats(tx, workspace.id)));
  if (requestedCount > freeCount) {
    const message = `Requested ${requestedCount} seats, but ${freeCount} of ${workspace.memberLimit} are free.`;
    throw new ApiError('member_limit_reached', message);
  }
}
