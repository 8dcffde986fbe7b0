import { and, desc, eq, getTableColumns, lt } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import {
  AUDIT_PAGE_SIZE,
  AUDIT_TOPIC,
  type AuditAction,
  type AuditChange,
  type AuditEntry,
  type AuditField,
  type AuditValues,
} from '@/contract/audit';
import type { Actor, ServerContext } from '../../context';
import type { Executor, Transaction } from '../../db/database';
import { publishChange } from '../../realtime/change-notices';
import { auditEntries } from './audit.tables';

export type NewAuditEntry = {
  [Action in AuditAction]: { action: Action; values: AuditValues<Action>; changes?: AuditChange[] };
}[AuditAction];

export type AuditedFields = Partial<Record<AuditField, AuditChange['to']>>;

/** Returns the fields of `next` whose value differs from the one in `previous`. */
export function listAuditChanges(previous: AuditedFields, next: AuditedFields): AuditChange[] {
  return (Object.keys(next) as AuditField[])
    .map((field) => ({ field, from: previous[field] ?? null, to: next[field] ?? null }))
    .filter(({ from, to }) => from !== to);
}

/** Writes `entries` in the transaction of the action, so that neither commits without the other. */
export async function recordAuditEntries(
  context: ServerContext,
  tx: Transaction,
  { workspaceId, memberId }: Pick<Actor, 'workspaceId' | 'memberId'>,
  entries: NewAuditEntry[],
): Promise<void> {
  if (entries.length === 0) return;
  const createdAt = context.clock.now().toISOString();
  await tx
    .insert(auditEntries)
    .values(entries.map((entry) => ({ ...entry, workspaceId, actorId: memberId, createdAt })));
  tx.afterCommit(() => publishChange(context, 'member', memberId, AUDIT_TOPIC));
}

export function recordAuditEntry(
  context: ServerContext,
  tx: Transaction,
  actor: Pick<Actor, 'workspaceId' | 'memberId'>,
  entry: NewAuditEntry,
): Promise<void> {
  return recordAuditEntries(context, tx, actor, [entry]);
}

export function listAuditEntries(
  executor: Executor,
  workspaceId: string,
  beforeId: number | undefined,
): Promise<AuditEntry[]> {
  const isBeforeCursor = beforeId === undefined ? undefined : lt(auditEntries.id, beforeId);
  return executor
    .select(omit(getTableColumns(auditEntries), ['workspaceId']))
    .from(auditEntries)
    .where(and(eq(auditEntries.workspaceId, workspaceId), isBeforeCursor))
    .orderBy(desc(auditEntries.id))
    .limit(AUDIT_PAGE_SIZE);
}
