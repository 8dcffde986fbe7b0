import { index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns';
import { members } from '../members/members.tables';

/** One row per running server. A node that stops renewing its row has crashed. */
export const presenceNodes = pgTable('presence_nodes', {
  id: uuid().primaryKey(),
  expiresAt: instant().notNull(),
});

/** A member is online while any node has a row for them. */
export const onlineMembers = pgTable(
  'online_members',
  {
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    nodeId: uuid()
      .notNull()
      .references(() => presenceNodes.id),
    workspaceId: uuid().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.memberId, table.nodeId] }),
    index('online_members_workspace_index').on(table.workspaceId),
  ],
);
