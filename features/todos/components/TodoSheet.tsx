import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/forms/FormSheet';
import { FormTextField, useFieldErrorText } from '@/components/ui';
import { DateField } from '@/components/ui/date/DateField';
import { TimeField } from '@/components/ui/date/TimeField';
import type { TodoFields } from '@/contract/todos';
import { HAS_MOUSE } from '@/lib/pointer';
import { convertToFields, convertToForm, todoFormSchema } from '../todo-form';

export interface TodoSheetProps {
  title: string;
  initialFields: TodoFields;
  isSaving: boolean;
  onSave: (fields: TodoFields) => void;
  onClose: () => void;
}

export function TodoSheet({ title, initialFields, isSaving, onSave, onClose }: TodoSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, formState, handleSubmit, resetField } = useForm({
    resolver: zodResolver(todoFormSchema),
    defaultValues: convertToForm(initialFields),
  });
  const { field: dueDate } = useController({ control, name: 'dueDate' });
  const { field: dueTime } = useController({ control, name: 'dueTime' });
  const dueTimeError = useFieldErrorText(formState.errors.dueTime);
  const submitForm = handleSubmit((form) => {
    if (!isSaving) onSave(convertToFields(form));
  });

  function clearDueDate(): void {
    dueDate.onChange(null);
    resetField('dueTime');
  }

  return (
    <FormSheet
      title={title}
      isDirty={formState.isDirty}
      isSaving={isSaving}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('todos.titleLabel')}
        isWrapping
        autoFocus={HAS_MOUSE || !initialFields.title}
        onSubmitEditing={submitForm}
      />
      <DateField
        label={t('todos.dueDate')}
        placeholder={t('todos.noDueDate')}
        value={dueDate.value}
        onChange={dueDate.onChange}
        onClear={clearDueDate}
      />
      {dueDate.value && (
        <TimeField
          label={t('todos.dueTime')}
          value={dueTime.value}
          error={dueTimeError}
          onChange={dueTime.onChange}
        />
      )}
    </FormSheet>
  );
}
