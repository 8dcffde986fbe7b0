import { and, asc, desc, eq, type SQL } from 'drizzle-orm';
import type { WithClientId } from '@/contract/fields';
import {
  type NewTodo,
  type Todo,
  TODO_PAGE_SIZE,
  type TodoPage,
  TODOS_TOPIC,
  type TodoStatus,
  type TodoUpdate,
} from '@/contract/todos';
import type { ServerContext } from '../../context';
import { type Executor, getFirstRow } from '../../db/database';
import { createRowId } from '../../db/row-id';
import { createNotFoundError } from '../../errors/api-error';
import { publishChange } from '../../realtime/change-notices';
import { getReadableMessage } from '../messages/message-access';
import { todoColumns, todos } from './todos.tables';

const ORDER_BY_STATUS: Record<TodoStatus, SQL[]> = {
  open: [asc(todos.dueAt), desc(todos.createdAt)],
  done: [desc(todos.completedAt)],
};

function matchOwnTodo(memberId: string, todoId: string): SQL | undefined {
  return and(eq(todos.id, todoId), eq(todos.memberId, memberId));
}

function matchStatus(memberId: string, status: TodoStatus): SQL | undefined {
  return and(eq(todos.memberId, memberId), eq(todos.status, status));
}

export async function listTodos(
  executor: Executor,
  memberId: string,
  { status, offset }: { status: TodoStatus; offset: number },
): Promise<TodoPage> {
  const rows = await executor
    .select(todoColumns)
    .from(todos)
    .where(matchStatus(memberId, status))
    .orderBy(...ORDER_BY_STATUS[status], todos.id)
    .offset(offset)
    .limit(TODO_PAGE_SIZE + 1);
  return {
    todos: rows.slice(0, TODO_PAGE_SIZE),
    openCount: await executor.$count(todos, matchStatus(memberId, 'open')),
    nextOffset: rows.length > TODO_PAGE_SIZE ? offset + TODO_PAGE_SIZE : null,
  };
}

export async function createTodo(
  context: ServerContext,
  memberId: string,
  { clientId, ...fields }: WithClientId<NewTodo>,
): Promise<Todo> {
  const { db, clock } = context;
  const source = fields.sourceMessageId
    ? await getReadableMessage(db, memberId, fields.sourceMessageId)
    : null;
  const id = createRowId(memberId, clientId);
  await db
    .insert(todos)
    .values({ ...fields, id, memberId, sourceRoomId: source?.roomId, createdAt: clock.now().toISOString() })
    .onConflictDoNothing();
  publishChange(context, 'member', memberId, TODOS_TOPIC);
  return getFirstRow(await db.select(todoColumns).from(todos).where(matchOwnTodo(memberId, id)));
}

export async function updateTodo(
  context: ServerContext,
  memberId: string,
  todoId: string,
  update: TodoUpdate,
): Promise<Todo> {
  const completedAtByStatus = { open: null, done: context.clock.now().toISOString() };
  const [todo] = await context.db
    .update(todos)
    // `memberId` keeps the SET list non-empty when `update` is empty.
    .set({ ...update, memberId, completedAt: update.status && completedAtByStatus[update.status] })
    .where(matchOwnTodo(memberId, todoId))
    .returning(todoColumns);
  if (!todo) throw createNotFoundError('To-do');
  publishChange(context, 'member', memberId, TODOS_TOPIC);
  return todo;
}

export async function deleteTodo(context: ServerContext, memberId: string, todoId: string): Promise<void> {
  const { rowCount } = await context.db.delete(todos).where(matchOwnTodo(memberId, todoId));
  if (rowCount === 0) throw createNotFoundError('To-do');
  publishChange(context, 'member', memberId, TODOS_TOPIC);
}
