import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Header, Screen } from '@/components/layout';
import { FilterChips, IconButton, QueryState } from '@/components/ui';
import { type Todo, TODO_STATUSES, type TodoStatus } from '@/contract/todos';
import { useTodos, useUpdateTodo } from '@/lib/hooks/query/todos';
import { spacing } from '@/theme';
import { NewTodoSheet } from '../components/NewTodoSheet';
import { TodoRow } from '../components/TodoRow';
import { TodoSheet } from '../components/TodoSheet';

function EditTodoSheet({ todo, onClose }: { todo: Todo; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const update = useUpdateTodo();
  return (
    <TodoSheet
      title={t('todos.edit')}
      initialFields={todo}
      isSaving={update.isPending}
      onSave={(fields) => update.mutate({ id: todo.id, ...fields }, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

export function TodosScreen(): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<TodoStatus>('open');
  const [isAdding, setIsAdding] = useState(false);
  const [editedTodo, setEditedTodo] = useState<Todo | null>(null);
  // Both lists load, so that both are cached for offline reading.
  const todos = { open: useTodos('open'), done: useTodos('done') }[status];

  function startAdding(): void {
    setStatus('open');
    setIsAdding(true);
  }

  const addAction = { icon: 'add', label: t('todos.new'), onPress: startAdding } as const;
  const emptyStates = {
    open: { title: t('todos.emptyOpen'), message: t('todos.emptyOpenHint'), action: addAction },
    done: { title: t('todos.emptyDone') },
  };
  return (
    <Screen
      header={
        <Header
          title={t('destinations.todos')}
          leading="backOnPhone"
          backHref="/more"
          actions={<IconButton {...addAction} />}
        />
      }
    >
      <FilterChips
        label={t('destinations.todos')}
        options={TODO_STATUSES.map((value) => ({ value, label: t(`todos.${value}`) }))}
        value={status}
        onChange={setStatus}
        style={styles.filters}
      />
      <QueryState query={todos} empty={{ icon: 'checkbox-outline', ...emptyStates[status] }}>
        {(data) => (
          <FlatList
            data={data}
            renderItem={({ item }) => <TodoRow todo={item} onEdit={setEditedTodo} />}
            onEndReached={todos.loadMore}
            contentContainerStyle={styles.list}
          />
        )}
      </QueryState>
      {isAdding && <NewTodoSheet onClose={() => setIsAdding(false)} />}
      {editedTodo && <EditTodoSheet todo={editedTodo} onClose={() => setEditedTodo(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.md },
  list: { gap: spacing.sm, padding: spacing.md },
});
