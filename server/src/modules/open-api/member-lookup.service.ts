import { and, eq, inArray, or } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import type { Member } from '@/contract/members';
import type { MemberReference } from '@/contract/open-api';
import type { Executor } from '../../db/database';
import { createFieldError } from '../../errors/api-error';
import { MEMBER_TIME_ZONE } from '../attendance/timesheets.service';
import { members } from '../members/members.tables';
import { workspaces } from '../workspaces/workspaces.tables';

/** Returns the referenced member, or throws a field error. */
export type MemberLookup = (
  reference: MemberReference,
) => Pick<Member, 'id' | 'status'> & { timeZone: string };

/** Loads all the members in `references` with one query. */
export async function loadMemberLookup(
  executor: Executor,
  workspaceId: string,
  references: MemberReference[],
): Promise<MemberLookup> {
  const isReferenced = or(
    inArray(members.id, compact(references.map(({ memberId }) => memberId))),
    inArray(members.email, compact(references.map(({ email }) => email))),
  );
  const rows = await executor
    .select({ id: members.id, email: members.email, status: members.status, timeZone: MEMBER_TIME_ZONE })
    .from(members)
    .innerJoin(workspaces, eq(workspaces.id, members.workspaceId))
    .where(and(eq(members.workspaceId, workspaceId), isReferenced));

  return ({ memberId, email }) => {
    const member = rows.find((row) => row.id === memberId || row.email === email);
    if (!member) throw createFieldError({ [memberId ? 'memberId' : 'email']: 'unknown_member' });
    return member;
  };
}
