import { and, eq } from 'drizzle-orm';
import type { NewWorkspace } from '@/contract/auth';
import type { WithClientId } from '@/contract/fields';
import type { Language } from '@/contract/languages';
import { PLAN_LIMITS } from '@/contract/plans';
import {
  type Workspace,
  workspaceSchema,
  type WorkspaceSettings,
  WORKSPACE_TOPIC,
} from '@/contract/workspaces';
import type { Config } from '../../config';
import type { Actor, ServerContext } from '../../context';
import { type Executor, getFirstRow, runTransaction, type Transaction } from '../../db/database';
import { createRowId } from '../../db/row-id';
import { ApiError } from '../../errors/api-error';
import { publishDomainEvent } from '../../events/domain-events';
import { publishChange } from '../../realtime/change-notices';
import { listAuditChanges, recordAuditEntry } from '../audit/audit.service';
import { createDeactivatedError } from '../auth/authentication.service';
import { type MemberRow, members } from '../members/members.tables';
import { timeZoneChangedEvent } from './workspaces.events';
import { type WorkspaceRow, workspaces } from './workspaces.tables';

export function canCreateWorkspace(config: Config, email: string): boolean {
  return config.WORKSPACE_CREATORS.some((creator) => creator === '*' || creator === email);
}

export async function getWorkspace(executor: Executor, workspaceId: string): Promise<Workspace> {
  const rows = await executor.select().from(workspaces).where(eq(workspaces.id, workspaceId));
  return workspaceSchema.parse(getFirstRow(rows));
}

/** Serialises admin changes to one workspace. Inserts that reference the workspace are not blocked. */
export function lockWorkspace(tx: Transaction, workspaceId: string): Promise<WorkspaceRow> {
  return tx
    .select()
    .from(workspaces)
    .where(eq(workspaces.id, workspaceId))
    .for('no key update')
    .then(getFirstRow);
}

export function updateWorkspace(
  context: ServerContext,
  actor: Actor,
  settings: Partial<WorkspaceSettings>,
): Promise<Workspace> {
  return runTransaction(context.db, async (tx) => {
    const previous = await lockWorkspace(tx, actor.workspaceId);
    const { name, defaultLanguage, timeZone } = { ...previous, ...settings };
    const changes = listAuditChanges(
      { name: previous.name, language: previous.defaultLanguage, timeZone: previous.timeZone },
      { name, language: defaultLanguage, timeZone },
    );
    if (changes.length > 0) {
      await tx.update(workspaces).set(settings).where(eq(workspaces.id, previous.id));
      await recordAuditEntry(context, tx, actor, { action: 'workspace_updated', values: {}, changes });
      tx.afterCommit(() => publishChange(context, 'workspace', previous.id, WORKSPACE_TOPIC));
    }
    if (timeZone !== previous.timeZone) {
      tx.afterCommit(() => publishDomainEvent(context, timeZoneChangedEvent, previous.id));
    }
    return getWorkspace(tx, previous.id);
  });
}

async function getActiveMemberByEmail(
  executor: Executor,
  workspaceId: string,
  email: string,
): Promise<MemberRow> {
  const [member] = await executor
    .select()
    .from(members)
    .where(and(eq(members.workspaceId, workspaceId), eq(members.email, email), eq(members.status, 'active')));
  if (!member) throw createDeactivatedError();
  return member;
}

/** Creates a workspace for the verified `email` and returns its first member, an admin. */
export async function createWorkspace(
  context: ServerContext,
  email: string,
  {
    name,
    memberName,
    timeZone,
    language = 'en',
    clientId,
  }: WithClientId<NewWorkspace> & { language?: Language },
): Promise<MemberRow> {
  if (!canCreateWorkspace(context.config, email)) {
    throw new ApiError('workspace_creation_forbidden', 'WORKSPACE_CREATORS does not list this address.');
  }
  const plan = context.config.DEFAULT_PLAN;
  const id = createRowId(email, clientId);
  return runTransaction(context.db, async (tx) => {
    const [workspace] = await tx
      .insert(workspaces)
      .values({ id, name, timeZone, plan, defaultLanguage: language, ...PLAN_LIMITS[plan] })
      .onConflictDoNothing()
      .returning();
    if (!workspace) return getActiveMemberByEmail(tx, id, email);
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
