import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns';
import { members } from '../members/members.tables';
import { workspaces } from '../workspaces/workspaces.tables';

/** Rows are deleted when a file is removed, so other modules keep a file's id without a foreign key. */
export const files = pgTable(
  'files',
  {
    id: uuid().primaryKey().defaultRandom(),
    workspaceId: uuid()
      .notNull()
      .references(() => workspaces.id),
    ownerId: uuid()
      .notNull()
      .references(() => members.id),
    name: text().notNull(),
    mime: text().notNull(),
    sizeBytes: bigint({ mode: 'number' }).notNull(),
    storageKey: text().notNull(),
    width: integer(),
    height: integer(),
    hasPreview: boolean().notNull(),
    createdAt: instant().notNull(),
    /** When the sweep next checks whether anything holds the file. Set at upload and at each detachment. */
    sweepAt: instant(),
    /** Distinguishes a file that lost a holder from an upload that has not had one yet. */
    wasDetached: boolean().notNull().default(false),
  },
  (table) => [
    index('files_workspace_size_index').on(table.workspaceId, table.sizeBytes, table.id),
    index('files_owner_size_index').on(table.ownerId, table.sizeBytes, table.id),
    index('files_sweep_index')
      .on(table.sweepAt)
      .where(sql`${table.sweepAt} is not null`),
  ],
);

export type FileRow = typeof files.$inferSelect;

export const fileHolderTypeEnum = pgEnum('file_holder_type', [
  'message',
  'emoticon_message',
  'post',
  'profile',
  'emoticon_link',
]);

/** One row for each holder of a file. These rows decide both who may read a file and whether it is swept. */
export const fileAttachments = pgTable(
  'file_attachments',
  {
    holderId: uuid().notNull(),
    holderType: fileHolderTypeEnum().notNull(),
    fileId: uuid()
      .notNull()
      .references(() => files.id, { onDelete: 'cascade' }),
    /** The room of a message holder. */
    roomId: uuid(),
  },
  (table) => [
    primaryKey({ columns: [table.holderId, table.fileId] }),
    index('file_attachments_file_index').on(table.fileId, table.roomId),
  ],
);

/** The sum of `files.size_bytes`. Its row lock serialises the limit checks of parallel uploads. */
export const storageUsage = pgTable(
  'storage_usage',
  {
    workspaceId: uuid()
      .primaryKey()
      .references(() => workspaces.id),
    usedBytes: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [check('storage_usage_not_negative', sql`${table.usedBytes} >= 0`)],
);

/**
 * Storage keys without a `files` row: uploads in progress and removed files. A row is written before the
 * storage changes, so the sweep also finds the objects of a node that crashed.
 */
export const unreferencedObjects = pgTable(
  'unreferenced_objects',
  { storageKey: text().primaryKey(), deleteAt: instant().notNull() },
  (table) => [index('unreferenced_objects_delete_index').on(table.deleteAt)],
);
