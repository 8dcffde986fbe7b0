import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSelect } from '@/components/forms/FormSelect';
import { FormSheet } from '@/components/forms/FormSheet';
import { useMemberTimeZoneOptions } from '@/components/forms/select-options';
import { showToast } from '@/components/ui';
import { type Department, departmentEndpoints } from '@/contract/departments';
import { useSetDepartmentTimeZone } from '@/lib/hooks/query/departments';

interface DepartmentTimeZoneSheetProps {
  department: Department;
  onClose: () => void;
}

export function DepartmentTimeZoneSheet({ department, onClose }: DepartmentTimeZoneSheetProps): ReactNode {
  const { t } = useTranslation();
  const options = useMemberTimeZoneOptions();
  const setTimeZone = useSetDepartmentTimeZone();
  // There is no default value, so that saving without a choice cannot overwrite the members' own zones.
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(departmentEndpoints.setDepartmentTimeZone.body),
  });

  function handleSuccess(updatedCount: number): void {
    showToast(t('admin.timeZoneSet', { count: updatedCount }));
    onClose();
  }

  return (
    <FormSheet
      title={t('admin.setTimeZone')}
      isDirty={formState.isDirty}
      isSaving={setTimeZone.isPending}
      onSubmit={handleSubmit(({ timeZone }) =>
        setTimeZone.mutate({ id: department.id, timeZone }, { onSuccess: handleSuccess }),
      )}
      onClose={onClose}
    >
      <FormSelect
        control={control}
        name="timeZone"
        label={t('fields.timeZone')}
        hint={t('admin.setTimeZoneMessage', { name: department.name })}
        options={options}
      />
    </FormSheet>
  );
}
