import { getTableColumns, sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  bigint,
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { omit } from 'es-toolkit';
import { type Message, MESSAGE_KINDS } from '@/contract/messages';
import { instant } from '../../db/columns';
import { members } from '../members/members.tables';
import { rooms } from '../rooms/rooms.tables';

export const messageKindEnum = pgEnum('message_kind', MESSAGE_KINDS);

/** A row holds everything that a device displays, so reading messages needs no join. */
export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey(),
    /** Insertion order across all rooms. It has gaps, and only within one room does it equal commit order. */
    ordinal: bigint({ mode: 'number' }).generatedAlwaysAsIdentity().unique('messages_ordinal_unique'),
    roomId: uuid()
      .notNull()
      .references(() => rooms.id),
    seq: bigint({ mode: 'number' }).notNull(),
    rev: bigint({ mode: 'number' }).notNull(),
    clientId: uuid().notNull(),
    senderId: uuid().references(() => members.id),
    senderLabel: text(),
    parentId: uuid().references((): AnyPgColumn => messages.id),
    kind: messageKindEnum().notNull(),
    body: text().notNull(),
    fileId: uuid(),
    file: jsonb().$type<Message['file']>(),
    emoticonRef: text(),
    systemEvent: jsonb().$type<Message['systemEvent']>(),
    alert: jsonb().$type<Message['alert']>(),
    isForwarded: boolean().notNull().default(false),
    reactions: jsonb().$type<Message['reactions']>().notNull().default([]),
    replyCount: integer().notNull().default(0),
    lastReply: jsonb().$type<Message['lastReply']>(),
    pinnedAt: instant(),
    editedAt: instant(),
    deletedAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique('messages_room_seq_unique').on(table.roomId, table.seq),
    unique('messages_client_id_unique').on(table.clientId, table.roomId, table.senderId).nullsNotDistinct(),
    index('messages_room_rev_index').on(table.roomId, table.rev),
    index('messages_top_level_index')
      .on(table.roomId, table.seq)
      .where(sql`${table.parentId} is null`),
    index('messages_thread_index')
      .on(table.parentId, table.seq)
      .where(sql`${table.parentId} is not null`),
    index('messages_pinned_index')
      .on(table.roomId, table.pinnedAt)
      .where(sql`${table.pinnedAt} is not null`),
    index('messages_room_file_index')
      .on(table.roomId, table.seq)
      .where(sql`${table.fileId} is not null`),
    index('messages_integration_index')
      .on(table.roomId, table.ordinal)
      .where(sql`${table.kind} = 'integration'`),
    check(
      'messages_deleted_is_empty',
      sql`${table.deletedAt} is null or (${table.body} = '' and num_nonnulls(${table.fileId}, ${table.file}, ${table.emoticonRef}) = 0)`,
    ),
  ],
);

/** The columns of the contract's `Message`. */
export const messageColumns = omit(getTableColumns(messages), ['ordinal']);

export const threadReads = pgTable(
  'thread_reads',
  {
    parentId: uuid()
      .notNull()
      .references(() => messages.id),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    roomId: uuid()
      .notNull()
      .references(() => rooms.id),
    lastReadSeq: bigint({ mode: 'number' }).notNull(),
    /** The membership's revision at this row's last change. */
    membershipRev: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.parentId, table.memberId] }),
    index('thread_reads_membership_index').on(table.memberId, table.roomId, table.membershipRev),
  ],
);

/** The columns of the contract's `ThreadRead`. */
export const threadReadColumns = {
  roomId: threadReads.roomId,
  parentId: threadReads.parentId,
  lastReadSeq: threadReads.lastReadSeq,
};

/** The sender of a thread's parent and everyone who replied. */
export const threadFollowers = pgTable(
  'thread_followers',
  {
    parentId: uuid()
      .notNull()
      .references(() => messages.id),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    /** The `seq` of the first reply that addresses this follower. */
    sinceSeq: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.parentId, table.memberId] })],
);

/** Whom a message addresses: the members that it mentions and, for a reply, the thread's followers. */
export const messageTargets = pgTable(
  'message_targets',
  {
    ordinal: bigint({ mode: 'number' })
      .notNull()
      .references(() => messages.ordinal),
    /** A member's id or, for a mention of everyone, the room's id: one row at any room size. */
    targetId: uuid().notNull(),
    roomId: uuid().notNull(),
    seq: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.targetId, table.ordinal] }),
    // Unordered, or the planner may scan it once per room for the activity list instead of the primary key.
    index('message_targets_ordinal_index').using('hash', table.ordinal),
    index('message_targets_room_index').on(table.targetId, table.roomId, table.seq),
  ],
);
