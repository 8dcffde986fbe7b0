import { sql } from 'drizzle-orm';
import { boolean, integer, pgEnum, pgTable, unique, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { CALL_MODES, CALL_STATES, CALL_TRANSPORT_KINDS } from '@/contract/calls';
import { instant } from '../../db/columns';
import { members } from '../members/members.tables';
import { rooms } from '../rooms/rooms.tables';

export const callModeEnum = pgEnum('call_mode', CALL_MODES);
export const callStateEnum = pgEnum('call_state', CALL_STATES);
export const callTransportEnum = pgEnum('call_transport', CALL_TRANSPORT_KINDS);

/** Change a call or its participants only under its room's lock; see `call-transaction.ts`. */
export const calls = pgTable(
  'calls',
  {
    id: uuid().primaryKey().defaultRandom(),
    roomId: uuid()
      .notNull()
      .references(() => rooms.id),
    mode: callModeEnum().notNull(),
    state: callStateEnum().notNull(),
    transport: callTransportEnum().notNull(),
    startedBy: uuid()
      .notNull()
      .references(() => members.id),
    startedAt: instant().notNull(),
    answeredAt: instant(),
    endedAt: instant(),
    rev: integer().notNull().default(0),
    ringingMemberIds: uuid().array().notNull(),
    /** Everyone who has been a participant. */
    attendeeIds: uuid().array().notNull(),
  },
  (table) => [
    uniqueIndex('calls_room_in_progress_unique')
      .on(table.roomId)
      .where(sql`${table.endedAt} is null`),
  ],
);

export type CallRow = typeof calls.$inferSelect;

/** A row exists only while its device is in the call. */
export const callParticipants = pgTable(
  'call_participants',
  {
    id: uuid().primaryKey(),
    callId: uuid()
      .notNull()
      .references(() => calls.id),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    sessionId: uuid().notNull(),
    /** The call's `rev` at the join, which orders the participants. */
    joinedRev: integer().notNull(),
    isMuted: boolean().notNull(),
    isCameraOn: boolean().notNull(),
    isSharingScreen: boolean().notNull(),
    feedId: uuid(),
    lastSeenAt: instant().notNull(),
  },
  (table) => [unique('call_participants_call_member_unique').on(table.callId, table.memberId)],
);

export type ParticipantRow = typeof callParticipants.$inferSelect;
