import { todoEndpoints } from '@/contract/todos';
import { defineRoute, type Route } from '../../http/route';
import { createTodo, deleteTodo, listTodos, updateTodo } from './todos.service';

export const todoRoutes: Route[] = [
  defineRoute(todoEndpoints.listTodos, ({ context, actor, query }) =>
    listTodos(context.db, actor.memberId, query),
  ),
  defineRoute(todoEndpoints.createTodo, async ({ context, actor, body }) => ({
    todo: await createTodo(context, actor.memberId, body),
  })),
  defineRoute(todoEndpoints.updateTodo, async ({ context, actor, params, body }) => ({
    todo: await updateTodo(context, actor.memberId, params.id, body),
  })),
  defineRoute(todoEndpoints.deleteTodo, async ({ context, actor, params }) => {
    await deleteTodo(context, actor.memberId, params.id);
    return {};
  }),
];
