import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout';
import { PanelList } from '@/components/layout/PanelList';
import { IconButton, QueryState } from '@/components/ui';
import { listDescendants } from '@/contract/department-tree';
import { useDepartmentTreeQuery } from '@/lib/hooks/query/departments';
import { DeleteDepartmentSheet } from '../components/departments/DeleteDepartmentSheet';
import { type DepartmentAction, DepartmentRow } from '../components/departments/DepartmentRow';
import { DepartmentSheet } from '../components/departments/DepartmentSheet';
import { DepartmentTimeZoneSheet } from '../components/departments/DepartmentTimeZoneSheet';
import { SectionHeader } from '../components/SectionHeader';

function ActionSheet({ action, onClose }: { action: DepartmentAction; onClose: () => void }): ReactNode {
  switch (action.type) {
    case 'create':
      return <DepartmentSheet parentId={action.parentId} onClose={onClose} />;
    case 'edit':
      return <DepartmentSheet department={action.department} onClose={onClose} />;
    case 'setTimeZone':
      return <DepartmentTimeZoneSheet department={action.department} onClose={onClose} />;
    case 'delete':
      return <DeleteDepartmentSheet department={action.department} onClose={onClose} />;
  }
}

export function DepartmentsScreen(): ReactNode {
  const { t } = useTranslation();
  const treeQuery = useDepartmentTreeQuery();
  const [action, setAction] = useState<DepartmentAction | null>(null);
  const addButton = {
    label: t('admin.addDepartment'),
    onPress: () => setAction({ type: 'create', parentId: null }),
  };

  return (
    <Screen
      header={
        <SectionHeader title={t('admin.departments')} actions={<IconButton icon="add" {...addButton} />} />
      }
    >
      <QueryState
        query={treeQuery}
        isEmpty={(tree) => tree.departmentsById.size === 0}
        empty={{
          icon: 'git-network-outline',
          title: t('admin.noDepartmentsTitle'),
          message: t('admin.noDepartmentsMessage'),
          action: addButton,
          secondaryAction: {
            label: t('memberImport.title'),
            icon: 'cloud-upload-outline',
            onPress: () => router.navigate('/admin/import'),
          },
        }}
      >
        {(tree) => (
          <PanelList
            data={listDescendants(tree, null)}
            extraData={tree}
            keyExtractor={(department) => department.id}
            renderItem={({ item }) => <DepartmentRow tree={tree} department={item} onAction={setAction} />}
          />
        )}
      </QueryState>
      {action && <ActionSheet action={action} onClose={() => setAction(null)} />}
    </Screen>
  );
}
