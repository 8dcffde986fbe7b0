import * as z from '@/tree-shaken/zod';
import { defineEndpoint } from './endpoint';
import {
  clientIdShape,
  counterParamSchema,
  createLineSchema,
  emptySchema,
  idParamsSchema,
  idSchema,
  instantSchema,
} from './fields';

export const TODOS_TOPIC = 'todos';
export const TODO_TITLE_MAX_LENGTH = 200;
export const TODO_PAGE_SIZE = 200;

export const TODO_STATUSES = ['open', 'done'] as const;
export type TodoStatus = (typeof TODO_STATUSES)[number];

export const todoSchema = z.object({
  id: idSchema,
  memberId: idSchema,
  title: z.string(),
  sourceMessageId: idSchema.nullable(),
  sourceRoomId: idSchema.nullable(),
  dueAt: instantSchema.nullable(),
  status: z.enum(TODO_STATUSES),
  createdAt: instantSchema,
  completedAt: instantSchema.nullable(),
});
export type Todo = z.infer<typeof todoSchema>;

export const todoFieldsSchema = z.object({
  title: createLineSchema(TODO_TITLE_MAX_LENGTH).min(1),
  dueAt: instantSchema.nullish(),
});
export type TodoFields = z.infer<typeof todoFieldsSchema>;

const newTodoSchema = todoFieldsSchema.extend({ sourceMessageId: idSchema.nullish() });
export type NewTodo = z.infer<typeof newTodoSchema>;

const todoUpdateSchema = todoFieldsSchema.extend({ status: z.enum(TODO_STATUSES) }).partial();
export type TodoUpdate = z.infer<typeof todoUpdateSchema>;

const todoPageSchema = z.object({
  todos: z.array(todoSchema),
  openCount: z.number(),
  nextOffset: z.number().nullable(),
});
export type TodoPage = z.infer<typeof todoPageSchema>;

const todoResponseSchema = z.object({ todo: todoSchema });

export const todoEndpoints = {
  /** Open to-dos by due date, or done ones with the most recently completed first. */
  listTodos: defineEndpoint({
    method: 'get',
    path: '/todos',
    access: 'member',
    query: z.object({ status: z.enum(TODO_STATUSES).default('open'), offset: counterParamSchema.default(0) }),
    response: todoPageSchema,
  }),
  createTodo: defineEndpoint({
    method: 'post',
    path: '/todos',
    access: 'member',
    body: newTodoSchema.extend(clientIdShape),
    response: todoResponseSchema,
  }),
  updateTodo: defineEndpoint({
    method: 'patch',
    path: '/todos/:id',
    access: 'member',
    params: idParamsSchema,
    body: todoUpdateSchema,
    response: todoResponseSchema,
  }),
  deleteTodo: defineEndpoint({
    method: 'delete',
    path: '/todos/:id',
    access: 'member',
    params: idParamsSchema,
    response: emptySchema,
  }),
};
