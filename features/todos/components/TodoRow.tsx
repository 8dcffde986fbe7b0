import dayjs from 'dayjs';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Checkbox,
  confirmAction,
  IconButton,
  MenuButton,
  Panel,
  showToast,
  Text,
  Touchable,
} from '@/components/ui';
import type { Todo, TodoStatus } from '@/contract/todos';
import { getMessagePath } from '@/lib/chat';
import { useDeleteTodo, useUpdateTodo } from '@/lib/hooks/query/todos';
import { formatRelativeDay, formatTime } from '@/lib/i18n';
import { radii, sizes, spacing } from '@/theme';
import { noop } from '@/tree-shaken/es-toolkit';

export interface TodoRowProps {
  todo: Todo;
  onEdit: (todo: Todo) => void;
}

function DueLabel({ dueAt, isOpen }: { dueAt: string; isOpen: boolean }): ReactNode {
  const { t } = useTranslation();
  const isOverdue = isOpen && dayjs().isAfter(dueAt);
  return (
    <Text variant="caption" color={isOverdue ? 'dangerText' : 'mutedText'}>
      {t(isOverdue ? 'todos.overdue' : 'todos.due', {
        day: formatRelativeDay(dueAt),
        time: formatTime(dueAt),
      })}
    </Text>
  );
}

export function TodoRow({ todo, onEdit }: TodoRowProps): ReactNode {
  const { t } = useTranslation();
  const { id, title, dueAt, sourceMessageId, sourceRoomId } = todo;
  const update = useUpdateTodo();
  const deletion = useDeleteTodo();
  const isDone = (update.isPending ? update.variables.status : todo.status) === 'done';

  // The row leaves its list before the mutation settles, so a callback passed to `mutate` would not run.
  async function changeStatus(status: TodoStatus): Promise<void> {
    await update.mutateAsync({ id, status });
    const action = { label: t('common.undo'), onPress: () => update.mutate({ id, status: 'open' }) };
    if (status === 'done') showToast(t('todos.completed'), { tone: 'success', action });
  }

  async function handleDelete(): Promise<void> {
    const options = {
      title: t('todos.deleteTitle'),
      message: title,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    };
    if (await confirmAction(options)) deletion.mutate(id);
  }

  return (
    <Panel radius={radii.bubble} padding={spacing.xs} style={styles.row}>
      <Checkbox
        label={title}
        isChecked={isDone}
        onChange={(isChecked) => changeStatus(isChecked ? 'done' : 'open').catch(noop)}
      />
      <Touchable onPress={() => onEdit(todo)} style={styles.content}>
        <Text color={isDone ? 'mutedText' : 'text'} style={isDone && styles.doneTitle}>
          {title}
        </Text>
        {dueAt && <DueLabel dueAt={dueAt} isOpen={!isDone} />}
      </Touchable>
      {sourceMessageId && sourceRoomId && (
        <IconButton
          icon="chatbubble-outline"
          variant="plain"
          color="accentText"
          label={t('todos.openMessage')}
          onPress={() => router.push(getMessagePath({ roomId: sourceRoomId, id: sourceMessageId }))}
        />
      )}
      <MenuButton
        label={t('todos.actions')}
        variant="plain"
        actions={[
          { label: t('common.edit'), icon: 'create-outline', onPress: () => onEdit(todo) },
          { label: t('common.delete'), icon: 'trash-outline', isDestructive: true, onPress: handleDelete },
        ]}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    justifyContent: 'center',
    gap: 2,
    minHeight: sizes.touchTarget,
    padding: spacing.xs,
    borderRadius: radii.sm,
  },
  doneTitle: { textDecorationLine: 'line-through' },
});
