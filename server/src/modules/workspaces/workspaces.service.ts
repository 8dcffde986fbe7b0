import { eq } from 'drizzle-orm';
import type { NewWorkspace } from '@/contract/auth';
import type { Language } from '@/contract/languages';
import { PLAN_LIMITS } from '@/contract/plans';
import { type Workspace, workspaceSchema } from '@/contract/workspaces';
import type { Config } from '../../config';
import type { ServerContext } from '../../context';
import { type Executor, getFirstRow, runTransaction } from '../../db/database';
import { ApiError } from '../../errors/api-error';
import { type MemberRow, members } from '../members/members.tables';
import { workspaces } from './workspaces.tables';

export function canCreateWorkspace(config: Config, email: string): boolean {
  return config.WORKSPACE_CREATORS.some((creator) => creator === '*' || creator === email);
}

export async function getWorkspace(executor: Executor, workspaceId: string): Promise<Workspace> {
  const rows = await executor.select().from(workspaces).where(eq(workspaces.id, workspaceId));
  return workspaceSchema.parse(getFirstRow(rows));
}

/** Creates a workspace for the verified `email` and returns its first member, an admin. */
export async function createWorkspace(
  context: ServerContext,
  email: string,
  { name, memberName, timeZone, language = 'en' }: NewWorkspace & { language?: Language },
): Promise<MemberRow> {
  if (!canCreateWorkspace(context.config, email)) {
    throw new ApiError('workspace_creation_forbidden', 'WORKSPACE_CREATORS does not list this address.');
  }
  const plan = context.config.DEFAULT_PLAN;
  return runTransaction(context.db, async (tx) => {
    const workspace = await tx
      .insert(workspaces)
      .values({ name, timeZone, plan, defaultLanguage: language, ...PLAN_LIMITS[plan] })
      .returning()
      .then(getFirstRow);
    return tx
      .insert(members)
      .values({
        workspaceId: workspace.id,
        email,
        name: memberName,
        language,
        role: 'admin',
        status: 'active',
        joinedAt: context.clock.now().toISOString(),
        rev: workspace.directoryRev,
      })
      .returning()
      .then(getFirstRow);
  });
}
