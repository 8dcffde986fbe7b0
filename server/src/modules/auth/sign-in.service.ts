import { and, eq, isNotNull, ne } from 'drizzle-orm';
import type { Verification } from '@/contract/auth';
import type { Language } from '@/contract/languages';
import type { WorkspaceSummary } from '@/contract/workspaces';
import type { ServerContext } from '../../context';
import { createNotFoundError } from '../../errors/api-error';
import { acceptInvite } from '../members/invites.service';
import { type MemberRow, members } from '../members/members.tables';
import { canCreateWorkspace } from '../workspaces/workspaces.service';
import { workspaces } from '../workspaces/workspaces.tables';
import { createDeactivatedError } from './authentication.service';
import { consumeSignInCode } from './sign-in-codes.service';
import { signTicket } from './signed-tokens';

/** Lists the workspaces in which `email` is invited or active. */
export async function listWorkspaces(context: ServerContext, email: string): Promise<WorkspaceSummary[]> {
  return context.db
    .select({ id: workspaces.id, name: workspaces.name })
    .from(members)
    .innerJoin(workspaces, eq(workspaces.id, members.workspaceId))
    .where(and(eq(members.email, email), ne(members.status, 'deactivated')))
    .orderBy(workspaces.name);
}

/** A cancelled invite leaves a deactivated row, but its address was never a member. */
async function hasJoinedWorkspace(context: ServerContext, email: string): Promise<boolean> {
  return (await context.db.$count(members, and(eq(members.email, email), isNotNull(members.joinedAt)))) > 0;
}

export async function verifyEmail(
  context: ServerContext,
  email: string,
  code: string,
): Promise<Verification> {
  await consumeSignInCode(context, email, code);
  const availableWorkspaces = await listWorkspaces(context, email);
  if (availableWorkspaces.length === 0 && (await hasJoinedWorkspace(context, email))) {
    throw createDeactivatedError();
  }
  return {
    ticket: await signTicket(context, email),
    workspaces: availableWorkspaces,
    canCreate: canCreateWorkspace(context.config, email),
  };
}

/** Returns the active member for the verified `email`, accepting a pending invite. */
export async function admitMember(
  context: ServerContext,
  email: string,
  workspaceId: string,
  language?: Language,
): Promise<MemberRow> {
  const [stored] = await context.db
    .select()
    .from(members)
    .where(and(eq(members.email, email), eq(members.workspaceId, workspaceId)));
  if (!stored) throw createNotFoundError('Workspace');
  const member = stored.status === 'invited' ? await acceptInvite(context, stored, language) : stored;
  if (member.status === 'deactivated') throw createDeactivatedError();
  return member;
}
