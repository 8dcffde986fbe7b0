import { sql } from 'drizzle-orm';
import { check, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { TODO_STATUSES } from '@/contract/todos';
import { instant } from '../../db/columns';
import { members } from '../members/members.tables';
import { messages } from '../messages/messages.tables';

export const todoStatusEnum = pgEnum('todo_status', TODO_STATUSES);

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
  },
  (table) => [
    index('todos_member_index').on(table.memberId, table.status, table.completedAt),
    check('todos_done_has_time', sql`(${table.status} = 'done') = (${table.completedAt} is not null)`),
  ],
);
