import { sql } from 'drizzle-orm';
import { bigint, check, index, integer, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ERROR_CAUSES, INTEGRATION_KINDS } from '@/contract/integrations';
import { instant } from '../../db/columns';
import { members } from '../members/members.tables';
import { rooms } from '../rooms/rooms.tables';
import { workspaces } from '../workspaces/workspaces.tables';

export const integrationKindEnum = pgEnum('integration_kind', INTEGRATION_KINDS);

export const integrations = pgTable(
  'integrations',
  {
    id: uuid().primaryKey().defaultRandom(),
    workspaceId: uuid()
      .notNull()
      .references(() => workspaces.id),
    kind: integrationKindEnum().notNull(),
    label: text().notNull(),
    targetRoomId: uuid()
      .notNull()
      .references(() => rooms.id),
    host: text(),
    /** A calendar's or drive's URL with its credentials, or a webhook's token. */
    encryptedSecret: text(),
    tokenHash: text().unique(),
    errorCause: text({ enum: ERROR_CAUSES }),
    /** Counts scans and edits. A scan commits only if the value that it started from is still current. */
    rev: integer().notNull().default(0),
    /** The earliest time of the next scan job. `null` for a webhook and after revocation. */
    scanDueAt: instant(),
    lastActiveAt: instant(),
    createdBy: uuid()
      .notNull()
      .references(() => members.id),
    createdAt: instant().notNull(),
    revokedAt: instant(),
  },
  (table) => [
    index('integrations_workspace_index').on(table.workspaceId),
    index('integrations_scan_due_index').on(table.scanDueAt),
    check(
      'integrations_revoked_is_inactive',
      sql`${table.revokedAt} is null or num_nonnulls(${table.encryptedSecret}, ${table.tokenHash}, ${table.scanDueAt}) = 0`,
    ),
  ],
);

export type IntegrationRow = typeof integrations.$inferSelect;

/** The state at the last scan, for the next one to compare. Each kind defines its own shape. */
export const integrationSnapshots = pgTable('integration_snapshots', {
  integrationId: uuid()
    .primaryKey()
    .references(() => integrations.id),
  snapshot: jsonb().notNull(),
});

/** A member has a row once they have opened a feed with an unread alert. */
export const alertFeedReads = pgTable('alert_feed_reads', {
  memberId: uuid()
    .primaryKey()
    .references(() => members.id),
  /** The `ordinal` of the newest message that the feed has displayed. */
  lastReadOrdinal: bigint({ mode: 'number' }).notNull(),
});
