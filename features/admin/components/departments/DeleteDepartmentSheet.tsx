import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDepartmentOptions } from '@/components/forms/select-options';
import { Button, Select, Sheet, Text } from '@/components/ui';
import { listChildren } from '@/contract/department-tree';
import type { Department } from '@/contract/departments';
import { useDeleteDepartment, useDepartmentTree } from '@/lib/hooks/query/departments';

interface DeleteDepartmentSheetProps {
  department: Department;
  onClose: () => void;
}

export function DeleteDepartmentSheet({ department, onClose }: DeleteDepartmentSheetProps): ReactNode {
  const { t } = useTranslation();
  const { id, name, parentId } = department;
  const [destinationId, setDestinationId] = useState(parentId);
  const hasChildren = listChildren(useDepartmentTree(), id).length > 0;
  const options = useDepartmentOptions(t('org.noDepartment')).filter(({ value }) => value !== id);
  const deleteDepartment = useDeleteDepartment();

  function handleDelete(): void {
    deleteDepartment.mutate({ id, destinationId: destinationId ?? undefined }, { onSuccess: onClose });
  }

  return (
    <Sheet
      title={t('admin.deleteTitle', { name })}
      onClose={onClose}
      footer={
        <Button
          label={t('common.delete')}
          variant="danger"
          isLoading={deleteDepartment.isPending}
          onPress={handleDelete}
        />
      }
    >
      <Select
        label={t('admin.moveMembersTo')}
        options={options}
        value={destinationId}
        onChange={setDestinationId}
      />
      {hasChildren && (
        <Text variant="small" color="mutedText">
          {t('admin.subDepartmentsMoveUp')}
        </Text>
      )}
    </Sheet>
  );
}
