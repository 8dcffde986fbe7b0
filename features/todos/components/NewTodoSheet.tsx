import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui';
import type { TodoFields } from '@/contract/todos';
import { useCreateTodo } from '@/lib/hooks/query/todos';
import { TodoSheet } from './TodoSheet';

export interface NewTodoSheetProps {
  initialTitle?: string;
  sourceMessageId?: string;
  onClose: () => void;
}

export function NewTodoSheet({ initialTitle = '', sourceMessageId, onClose }: NewTodoSheetProps): ReactNode {
  const { t } = useTranslation();
  const creation = useCreateTodo();

  function handleSuccess(): void {
    showToast(t('todos.added'), { tone: 'success' });
    onClose();
  }

  function saveTodo(fields: TodoFields): void {
    creation.mutate({ ...fields, sourceMessageId }, { onSuccess: handleSuccess });
  }

  return (
    <TodoSheet
      title={t('todos.new')}
      initialFields={{ title: initialTitle }}
      isSaving={creation.isPending}
      onSave={saveTodo}
      onClose={onClose}
    />
  );
}
