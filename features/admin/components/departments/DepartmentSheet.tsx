import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSelect } from '@/components/forms/FormSelect';
import { FormSheet } from '@/components/forms/FormSheet';
import { useDepartmentOptions } from '@/components/forms/select-options';
import { useMemberSearch } from '@/components/members';
import { FormTextField, type SelectOption } from '@/components/ui';
import { getDepartmentPath } from '@/contract/department-tree';
import { type Department, departmentFieldsSchema } from '@/contract/departments';
import { useCreateDepartment, useDepartmentTree, useUpdateDepartment } from '@/lib/hooks/query/departments';

interface DepartmentSheetProps {
  /** The department to edit. Without it, the sheet adds one below `parentId`. */
  department?: Department;
  parentId?: string | null;
  onClose: () => void;
}

/** Leaves out the department and its descendants, which would form a cycle. */
function useParentOptions(departmentId: string | undefined): SelectOption<string | null>[] {
  const { t } = useTranslation();
  const tree = useDepartmentTree();
  return useDepartmentOptions(t('admin.topLevel')).filter(({ value }) =>
    getDepartmentPath(tree, value).every(({ id }) => id !== departmentId),
  );
}

function useHeadOptions(): SelectOption<string | null>[] {
  const { t } = useTranslation();
  const members = useMemberSearch('');
  return useMemo(
    () => [
      { value: null, label: t('admin.noHead') },
      ...members.map(({ id, name, email }) => ({ value: id, label: name, description: email })),
    ],
    [t, members],
  );
}

export function DepartmentSheet({ department, parentId = null, onClose }: DepartmentSheetProps): ReactNode {
  const { t } = useTranslation();
  const createDepartment = useCreateDepartment();
  const updateDepartment = useUpdateDepartment();
  const parentOptions = useParentOptions(department?.id);
  const headOptions = useHeadOptions();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(departmentFieldsSchema),
    defaultValues: department ?? { name: '', parentId, headId: null },
  });
  const isSaving = createDepartment.isPending || updateDepartment.isPending;
  const saveDepartment = handleSubmit((fields) => {
    if (isSaving) return;
    if (department) updateDepartment.mutate({ id: department.id, update: fields }, { onSuccess: onClose });
    else createDepartment.mutate(fields, { onSuccess: onClose });
  });

  return (
    <FormSheet
      title={t(department ? 'admin.editDepartment' : 'admin.addDepartment')}
      isDirty={formState.isDirty}
      isSaving={isSaving}
      onSubmit={saveDepartment}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('fields.name')}
        autoFocus={!department}
        onSubmitEditing={() => saveDepartment()}
      />
      <FormSelect
        control={control}
        name="parentId"
        label={t('fields.parentDepartment')}
        options={parentOptions}
      />
      <FormSelect control={control} name="headId" label={t('fields.head')} options={headOptions} />
    </FormSheet>
  );
}
