import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { ATTENDANCE_STATUSES } from '@/contract/attendance';
import { RECORD_SOURCES, VACATION_PARTS } from '@/contract/vacations';
import { instant } from '../../db/columns';
import { members } from '../members/members.tables';
import { workspaces } from '../workspaces/workspaces.tables';

export const attendanceStatusEnum = pgEnum('attendance_status', ATTENDANCE_STATUSES);
export const recordSourceEnum = pgEnum('record_source', RECORD_SOURCES);
export const vacationPartEnum = pgEnum('vacation_part', VACATION_PARTS);
export const clockEventActionEnum = pgEnum('clock_event_action', ['in', 'out']);

export const attendanceRecords = pgTable(
  'attendance_records',
  {
    id: uuid().primaryKey().defaultRandom(),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    date: date().notNull(),
    clockIn: instant(),
    clockOut: instant(),
    status: attendanceStatusEnum().notNull(),
    source: recordSourceEnum().notNull(),
    isCorrected: boolean().notNull().default(false),
  },
  (table) => [
    index('attendance_records_member_date_index').on(table.memberId, table.date),
    check(
      'attendance_records_clock_out_follows_clock_in',
      sql`${table.clockOut} is null or (${table.clockIn} is not null and ${table.clockOut} >= ${table.clockIn})`,
    ),
  ],
);

export const vacations = pgTable(
  'vacations',
  {
    id: uuid().primaryKey().defaultRandom(),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    startDate: date().notNull(),
    endDate: date().notNull(),
    kind: text().notNull(),
    part: vacationPartEnum().notNull(),
    source: recordSourceEnum().notNull(),
  },
  (table) => [
    // `endDate` comes first, so that a search for current vacations skips the past ones.
    unique('vacations_member_period_unique').on(table.memberId, table.endDate, table.startDate, table.part),
    check('vacations_end_follows_start', sql`${table.endDate} >= ${table.startDate}`),
  ],
);

/** Derived from records and vacations by `refreshLiveStatuses`. A member without a row is `off`. */
export const liveStatuses = pgTable(
  'attendance_live_statuses',
  {
    memberId: uuid()
      .primaryKey()
      .references(() => members.id),
    workspaceId: uuid()
      .notNull()
      .references(() => workspaces.id),
    status: attendanceStatusEnum().notNull().default('off'),
    /** When the passage of time can next change `status`. */
    expiresAt: instant().notNull(),
    /** The member's time zone when `status` was computed. */
    timeZone: text(),
    lastClockAction: clockEventActionEnum(),
    lastClockAt: instant(),
  },
  (table) => [
    index('attendance_live_statuses_workspace_index').on(table.workspaceId),
    index('attendance_live_statuses_expiry_index').on(table.expiresAt),
  ],
);

/** A workspace without a row has `DEFAULT_ATTENDANCE_POLICY`. */
export const attendancePolicies = pgTable('attendance_policies', {
  workspaceId: uuid()
    .primaryKey()
    .references(() => workspaces.id),
  weeklyLimitMinutes: integer().notNull(),
  dailyBreakMinutes: integer().notNull(),
});

export type LiveStatusRow = typeof liveStatuses.$inferSelect;
