import { bigint, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { AuditAction, AuditChange, AuditEntry } from '@/contract/audit';
import { instant } from '../../db/columns';
import { members } from '../members/members.tables';
import { workspaces } from '../workspaces/workspaces.tables';

/** Append-only: no endpoint updates or deletes an entry. */
export const auditEntries = pgTable(
  'audit_entries',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    workspaceId: uuid()
      .notNull()
      .references(() => workspaces.id),
    actorId: uuid()
      .notNull()
      .references(() => members.id),
    action: text().$type<AuditAction>().notNull(),
    values: jsonb().$type<AuditEntry['values']>().notNull(),
    changes: jsonb().$type<AuditChange[]>().notNull().default([]),
    createdAt: instant().notNull(),
  },
  (table) => [index('audit_entries_workspace_index').on(table.workspaceId, table.id)],
);
