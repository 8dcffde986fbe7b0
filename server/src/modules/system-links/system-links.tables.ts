import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { workspaces } from '../workspaces/workspaces.tables';

export const systemLinks = pgTable(
  'system_links',
  {
    id: uuid().primaryKey().defaultRandom(),
    workspaceId: uuid()
      .notNull()
      .references(() => workspaces.id),
    label: text().notNull(),
    url: text().notNull(),
    sortOrder: integer().notNull(),
  },
  (table) => [index('system_links_workspace_index').on(table.workspaceId, table.sortOrder)],
);
