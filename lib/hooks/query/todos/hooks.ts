import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { createTodo, deleteTodo, listTodos, updateTodo } from '@/api/todos/todos.api';
import {
  type NewTodo,
  type Todo,
  type TodoPage,
  TODOS_TOPIC,
  type TodoStatus,
  type TodoUpdate,
} from '@/contract/todos';
import { useIdempotentCreation } from '@/lib/hooks/useIdempotentCreation';
import { PERSISTED_QUERY } from '@/lib/query';
import { createPagedList, type PagedList } from '../paged-list';
import { useTopicMutation } from '../useTopicMutation';
import { todoKeys } from './keys';

function useTodoPages<Data>(
  status: TodoStatus,
  select: (data: InfiniteData<TodoPage>) => Data,
): UseInfiniteQueryResult<Data> {
  return useInfiniteQuery({
    ...PERSISTED_QUERY,
    queryKey: todoKeys.getList(status),
    queryFn: ({ pageParam }) => listTodos(status, pageParam),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    select,
  });
}

export function useTodos(status: TodoStatus): PagedList<Todo> {
  return createPagedList(useTodoPages(status, ({ pages }) => pages.flatMap((page) => page.todos)));
}

export function useOpenTodoCount(): number {
  return useTodoPages('open', ({ pages }) => pages[0]?.openCount).data ?? 0;
}

export function useCreateTodo(): UseMutationResult<void, Error, NewTodo> {
  return useTopicMutation(TODOS_TOPIC, useIdempotentCreation(createTodo));
}

export function useUpdateTodo(): UseMutationResult<void, Error, TodoUpdate & { id: string }> {
  return useTopicMutation(TODOS_TOPIC, updateTodo);
}

export function useDeleteTodo(): UseMutationResult<void, Error, string> {
  return useTopicMutation(TODOS_TOPIC, deleteTodo);
}
