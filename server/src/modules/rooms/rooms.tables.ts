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
import { NOTIFICATION_LEVELS, ROOM_TYPES } from '@/contract/rooms';
import { instant } from '../../db/columns';
import { members } from '../members/members.tables';
import { workspaces } from '../workspaces/workspaces.tables';

export const roomTypeEnum = pgEnum('room_type', ROOM_TYPES);
export const notificationLevelEnum = pgEnum('notification_level', NOTIFICATION_LEVELS);

/** Change a room, its members or its messages only inside `changeRoom`. */
export const rooms = pgTable(
  'rooms',
  {
    id: uuid().primaryKey().defaultRandom(),
    workspaceId: uuid()
      .notNull()
      .references(() => workspaces.id),
    type: roomTypeEnum().notNull(),
    name: text(),
    topic: text(),
    isPublic: boolean().notNull().default(false),
    createdBy: uuid()
      .notNull()
      .references(() => members.id),
    managerId: uuid().references(() => members.id),
    archived: boolean().notNull().default(false),
    memberCount: integer().notNull().default(0),
    isLarge: boolean().notNull().default(false),
    /** The sorted member ids of a direct chat. */
    directKey: text().unique('rooms_direct_key_unique'),
    createdAt: instant().notNull(),
    lastMessageAt: instant(),
    lastSeq: bigint({ mode: 'number' }).notNull().default(0),
    /** Counts every change to the room, its members and its messages. */
    rev: bigint({ mode: 'number' }).notNull().default(0),
    /** `rev` at the last change of a field of the contract's `Room`. */
    detailsRev: bigint({ mode: 'number' }).notNull().default(0),
    /** The last revision that was broadcast. The revisions above it are receipts that wait to be coalesced. */
    publishedRev: bigint({ mode: 'number' }).notNull().default(0),
  },
  (table) => [
    index('rooms_public_name_index')
      .on(table.workspaceId, sql`lower(${table.name})`, table.id)
      .where(sql`${table.isPublic}`),
    check('rooms_direct_has_key', sql`(${table.type} = 'direct') = (${table.directKey} is not null)`),
    check('rooms_public_is_channel', sql`not ${table.isPublic} or ${table.type} = 'channel'`),
  ],
);

export type RoomRow = typeof rooms.$inferSelect;

/** A row stays after its member leaves, so that sync can report the departure. Check `hasLeft`. */
export const roomMembers = pgTable(
  'room_members',
  {
    roomId: uuid()
      .notNull()
      .references(() => rooms.id),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    hasLeft: boolean().notNull().default(false),
    joinedSeq: bigint({ mode: 'number' }).notNull(),
    lastReadSeq: bigint({ mode: 'number' }).notNull(),
    notificationLevel: notificationLevelEnum().notNull().default('all'),
    isFavorite: boolean().notNull().default(false),
    rev: bigint({ mode: 'number' }).notNull(),
    membershipRev: bigint({ mode: 'number' }).notNull().default(1),
  },
  (table) => [
    primaryKey({ columns: [table.roomId, table.memberId] }),
    index('room_members_member_index').on(table.memberId, table.roomId),
  ],
);

/** The columns of the contract's `RoomMember`. */
export const roomMemberColumns = {
  roomId: roomMembers.roomId,
  memberId: roomMembers.memberId,
  lastReadSeq: roomMembers.lastReadSeq,
  hasLeft: roomMembers.hasLeft,
  rev: roomMembers.rev,
};

export const NEXT_MEMBERSHIP_REV = sql`${roomMembers.membershipRev} + 1`;
