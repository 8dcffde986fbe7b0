import { callEndpoint } from '@/api/http';
import {
  type NewTodo,
  todoEndpoints,
  type TodoPage,
  type TodoStatus,
  type TodoUpdate,
} from '@/contract/todos';

export function listTodos(status: TodoStatus, offset: number): Promise<TodoPage> {
  return callEndpoint(todoEndpoints.listTodos, { query: { status, offset } });
}

export async function createTodo(body: NewTodo): Promise<void> {
  await callEndpoint(todoEndpoints.createTodo, { body });
}

export async function updateTodo({ id, ...body }: TodoUpdate & { id: string }): Promise<void> {
  await callEndpoint(todoEndpoints.updateTodo, { params: { id }, body });
}

export async function deleteTodo(id: string): Promise<void> {
  await callEndpoint(todoEndpoints.deleteTodo, { params: { id } });
}
