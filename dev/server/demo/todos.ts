import dayjs from 'dayjs';
import type { ServerContext } from '@/server/src/context';
import { createTodo } from '@/server/src/modules/todos/todos.service';
import type { DemoCompany } from './company';

export async function seedTodos(context: ServerContext, { actors }: DemoCompany): Promise<void> {
  const today = dayjs(context.clock.now()).hour(17).startOf('hour');
  const todos = [
    { title: 'Send last month’s receipts to Daniel', dueAt: today.subtract(1, 'day').toISOString() },
    { title: 'Taste the three spring blend samples', dueAt: today.add(2, 'day').toISOString() },
    { title: 'Update my profile photo' },
  ];
  for (const { memberId } of Object.values(actors)) {
    for (const todo of todos) await createTodo(context, memberId, todo);
  }
}
