import { getTableColumns, sql } from 'drizzle-orm';
import { check, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { omit } from 'es-toolkit';
import { TODO_STATUSES } from '@/contract/todos';
import { instant } from '../../db/columns';
import { members } from '../members/members.tables';
import { messages } from '../messages/messages.tables';

export const todoStatusEnum = pgEnum('todo_status', TODO_STATUSES);

/** Postponing a to-do makes it remind again. One that is created overdue never does. */
export const IS_REMINDER_PENDING = sql`status = 'open' and due_at > coalesce(reminded_at, created_at)`;

export const todos = pgTable(
  'todos',
  {
    id: uuid().primaryKey().defaultRandom(),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    title: text().notNull(),
    sourceMessageId: uuid().references(() => messages.id),
    sourceRoomId: uuid(),
    dueAt: instant(),
    status: todoStatusEnum().notNull().default('open'),
    createdAt: instant().notNull(),
    completedAt: instant(),
    remindedAt: instant(),
  },
  (table) => [
    index('todos_member_index').on(table.memberId, table.status, table.completedAt),
    index('todos_reminder_index').on(table.dueAt).where(IS_REMINDER_PENDING),
    check('todos_done_has_time', sql`(${table.status} = 'done') = (${table.completedAt} is not null)`),
  ],
);

/** The columns of the contract's `Todo`. */
export const todoColumns = omit(getTableColumns(todos), ['remindedAt']);
