import { sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  bigint,
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { MEMBER_ROLES, MEMBER_STATUSES, type WorkHours } from '@/contract/members';
import { instant } from '../../db/columns';
import { languageEnum, workspaces } from '../workspaces/workspaces.tables';

const DEFAULT_WORK_HOURS: WorkHours = { start: '09:00', end: '18:00', weekdays: [1, 2, 3, 4, 5] };

export const memberRoleEnum = pgEnum('member_role', MEMBER_ROLES);
export const memberStatusEnum = pgEnum('member_status', MEMBER_STATUSES);

/** Every column is visible to the whole workspace. Private per-member data belongs in other tables. */
export const members = pgTable(
  'members',
  {
    id: uuid().primaryKey().defaultRandom(),
    workspaceId: uuid()
      .notNull()
      .references(() => workspaces.id),
    email: text().notNull(),
    name: text().notNull(),
    title: text().notNull().default(''),
    departmentId: uuid().references((): AnyPgColumn => departments.id),
    phone: text(),
    photoId: uuid(),
    role: memberRoleEnum().notNull().default('member'),
    status: memberStatusEnum().notNull().default('invited'),
    language: languageEnum().notNull(),
    timeZone: text(),
    workHours: jsonb().$type<WorkHours>().notNull().default(DEFAULT_WORK_HOURS),
    joinedAt: instant(),
    rev: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    unique('members_email_workspace_unique').on(table.email, table.workspaceId),
    index('members_workspace_rev_index').on(table.workspaceId, table.rev),
    index('members_workspace_name_index').on(table.workspaceId, sql`lower(${table.name})`, table.id),
    index('members_workspace_status_index').on(table.workspaceId, table.status),
    index('members_department_index').on(table.departmentId),
    check('members_email_lower_case', sql`${table.email} = lower(${table.email})`),
  ],
);

export type MemberRow = typeof members.$inferSelect;

/** Declared beside `members`, because each table references the other. */
export const departments = pgTable(
  'departments',
  {
    id: uuid().primaryKey().defaultRandom(),
    workspaceId: uuid()
      .notNull()
      .references(() => workspaces.id),
    parentId: uuid().references((): AnyPgColumn => departments.id),
    name: text().notNull(),
    sortOrder: integer().notNull(),
    headId: uuid().references(() => members.id),
  },
  (table) => [
    index('departments_workspace_index').on(table.workspaceId),
    index('departments_parent_index').on(table.parentId),
    index('departments_head_index').on(table.headId),
  ],
);
