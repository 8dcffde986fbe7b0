import { index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { API_SCOPES } from '@/contract/endpoint';
import { instant } from '../../db/columns';
import { members } from '../members/members.tables';
import { workspaces } from '../workspaces/workspaces.tables';

export const apiScopeEnum = pgEnum('api_scope', API_SCOPES);

export const apiKeys = pgTable(
  'api_keys',
  {
    id: uuid().primaryKey().defaultRandom(),
    workspaceId: uuid()
      .notNull()
      .references(() => workspaces.id),
    label: text().notNull(),
    hash: text().notNull().unique(),
    secretSuffix: text().notNull(),
    scopes: apiScopeEnum().array().notNull(),
    createdBy: uuid()
      .notNull()
      .references(() => members.id),
    createdAt: instant().notNull(),
    lastUsedAt: instant(),
    revokedAt: instant(),
  },
  (table) => [index('api_keys_workspace_index').on(table.workspaceId)],
);
