import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { Actor } from '../../context';
import type { Executor } from '../../db/database';
import { ApiError, createNotFoundError } from '../../errors/api-error';
import { isOverseenBy } from '../departments/oversight.service';
import { departments, members } from '../members/members.tables';
import { workspaces } from '../workspaces/workspaces.tables';
import { MEMBER_TIME_ZONE } from './timesheets.service';

export type AttendanceMember = { id: string; name: string; timeZone: string; canViewHistory: boolean };

/** A condition on `members`: the whole workspace for an admin, and the departments below a head. */
export function isInTeamOf(actor: Actor): SQL {
  return actor.role === 'admin' ? eq(members.workspaceId, actor.workspaceId) : isOverseenBy(actor.memberId);
}

export async function canViewTeam(executor: Executor, actor: Actor): Promise<boolean> {
  if (actor.role === 'admin') return true;
  return (await executor.$count(departments, eq(departments.headId, actor.memberId))) > 0;
}

/** Returns a member of the actor's workspace, and throws `not_found` for any other. */
export async function getAttendanceMember(
  executor: Executor,
  actor: Actor,
  memberId: string,
): Promise<AttendanceMember> {
  const [row] = await executor
    .select({
      name: members.name,
      timeZone: MEMBER_TIME_ZONE,
      isInTeam: sql<boolean>`(${isInTeamOf(actor)}) is true`,
    })
    .from(members)
    .innerJoin(workspaces, eq(workspaces.id, members.workspaceId))
    .where(and(eq(members.id, memberId), eq(members.workspaceId, actor.workspaceId)));
  if (!row) throw createNotFoundError('Member');
  const canViewHistory = row.isInTeam || memberId === actor.memberId;
  return { id: memberId, name: row.name, timeZone: row.timeZone, canViewHistory };
}

/** History, and the right to correct it, belong to the member, the heads above them and admins. */
export async function getMemberWithHistory(
  executor: Executor,
  actor: Actor,
  memberId: string,
): Promise<AttendanceMember> {
  const member = await getAttendanceMember(executor, actor, memberId);
  if (!member.canViewHistory) {
    throw new ApiError('forbidden', 'Attendance history is limited to the member, their heads and admins.');
  }
  return member;
}
