import { bigint, boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns';
import { members } from '../members/members.tables';
import { workspaces } from '../workspaces/workspaces.tables';

/** A deleted post or comment keeps its row and is never served. */
export const posts = pgTable(
  'posts',
  {
    id: uuid().primaryKey().defaultRandom(),
    ordinal: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    workspaceId: uuid()
      .notNull()
      .references(() => workspaces.id),
    authorId: uuid()
      .notNull()
      .references(() => members.id),
    title: text().notNull(),
    body: text().notNull(),
    fileIds: uuid().array().notNull(),
    pinned: boolean().notNull().default(false),
    commentCount: integer().notNull().default(0),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
    deletedAt: instant(),
  },
  (table) => [
    index('posts_feed_index').on(table.workspaceId, table.pinned, table.ordinal),
    index('posts_author_index').on(table.authorId),
  ],
);

export type PostRow = typeof posts.$inferSelect;

export const postComments = pgTable(
  'post_comments',
  {
    id: uuid().primaryKey().defaultRandom(),
    ordinal: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    postId: uuid()
      .notNull()
      .references(() => posts.id, { onDelete: 'cascade' }),
    authorId: uuid()
      .notNull()
      .references(() => members.id),
    body: text().notNull(),
    createdAt: instant().notNull(),
    deletedAt: instant(),
  },
  (table) => [index('post_comments_post_index').on(table.postId, table.ordinal)],
);
