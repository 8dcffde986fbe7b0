import { TODOS_TOPIC, type TodoStatus } from '@/contract/todos';

export const todoKeys = { getList: (status: TodoStatus) => [TODOS_TOPIC, status] as const };
