import { sql } from 'drizzle-orm';
import { bigint, check, customType, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns';
import { files } from '../files/files.tables';
import { posts } from '../posts/posts.tables';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** In kilobytes. Every search scans the pending list, which by default grows to 4 MB. */
const GIN_OPTIONS = { gin_pending_list_limit: 512 };

/** Derived from `messages` after their commit. A row whose `rev` differs from its message's is stale. */
export const messageTerms = pgTable(
  'message_terms',
  {
    ordinal: bigint({ mode: 'number' }).primaryKey(),
    rev: bigint({ mode: 'number' }).notNull(),
    roomId: uuid().notNull(),
    senderId: uuid(),
    createdAt: instant().notNull(),
    terms: tsvector().notNull(),
  },
  (table) => [
    // The room is an array, because without an extension GIN has no operator class for a single uuid.
    index('message_terms_terms_room_index')
      .using('gin', table.terms, sql`(array[${table.roomId}])`)
      .with(GIN_OPTIONS),
    index('message_terms_room_index').on(table.roomId),
    index('message_terms_sender_index').on(table.senderId),
    index('message_terms_ordinal_index').using('brin', table.ordinal),
    index('message_terms_time_index').using('brin', table.createdAt),
  ],
);

/** The room revision up to which `message_terms` is complete. */
export const searchCursors = pgTable('search_cursors', {
  roomId: uuid().primaryKey(),
  rev: bigint({ mode: 'number' }).notNull(),
});

/** The text of a file or post, split into sections. Each section's `terms` include the document's title. */
export const documentSections = pgTable(
  'document_sections',
  {
    ordinal: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    workspaceId: uuid().notNull(),
    fileId: uuid().references(() => files.id, { onDelete: 'cascade' }),
    postId: uuid().references(() => posts.id, { onDelete: 'cascade' }),
    text: text().notNull(),
    terms: tsvector().notNull(),
  },
  (table) => [
    index('document_sections_terms_index').using('gin', table.terms).with(GIN_OPTIONS),
    index('document_sections_workspace_index').on(table.workspaceId, table.ordinal),
    index('document_sections_file_index').on(table.fileId),
    index('document_sections_post_index').on(table.postId),
    check('document_sections_one_source', sql`num_nonnulls(${table.fileId}, ${table.postId}) = 1`),
  ],
);
