import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatVacationKind } from '@/components/attendance/attendance-text';
import { applyFieldErrors } from '@/components/forms/apply-field-errors';
import { FormDateField } from '@/components/forms/FormDateField';
import { FormSelect } from '@/components/forms/FormSelect';
import { FormSheet } from '@/components/forms/FormSheet';
import { FilterChips } from '@/components/ui';
import { newVacationSchema, VACATION_KINDS, VACATION_PARTS } from '@/contract/vacations';
import { useCreateVacation } from '@/lib/hooks/query/attendance';

export function VacationSheet({
  initialDate,
  onClose,
}: {
  initialDate: string;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const createVacation = useCreateVacation();
  const { control, handleSubmit, getValues, setValue, setError, formState } = useForm({
    resolver: zodResolver(newVacationSchema),
    defaultValues: { startDate: initialDate, endDate: initialDate, part: 'full', kind: 'annual' },
  });
  const startDate = useWatch({ control, name: 'startDate' });
  const partOptions = VACATION_PARTS.map((part) => ({ value: part, label: t(`attendance.part_${part}`) }));
  const kindOptions = VACATION_KINDS.map((kind) => ({ value: kind, label: formatVacationKind(kind) }));

  const submitForm = handleSubmit((vacation) =>
    createVacation.mutate(vacation, {
      onSuccess: onClose,
      onError: (error) => applyFieldErrors(error, setError),
    }),
  );

  function handleStartDateChange(date: string): void {
    if (getValues('endDate') < date) setValue('endDate', date, { shouldValidate: true });
  }

  return (
    <FormSheet
      title={t('attendance.addVacation')}
      isDirty={formState.isDirty}
      isSaving={createVacation.isPending}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormDateField
        control={control}
        name="startDate"
        label={t('attendance.firstDay')}
        onChange={handleStartDateChange}
      />
      <FormDateField control={control} name="endDate" label={t('attendance.lastDay')} minDate={startDate} />
      <Controller
        control={control}
        name="part"
        render={({ field }) => (
          <FilterChips
            label={t('attendance.part')}
            options={partOptions}
            value={field.value ?? 'full'}
            onChange={field.onChange}
          />
        )}
      />
      <FormSelect
        control={control}
        name="kind"
        label={t('attendance.kind')}
        hint={t('attendance.kindIsPrivate')}
        options={kindOptions}
      />
    </FormSheet>
  );
}
