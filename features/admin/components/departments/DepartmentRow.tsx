import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, type MenuAction, MenuButton } from '@/components/ui';
import { type DepartmentTree, getDepartmentPath, listChildren } from '@/contract/department-tree';
import type { Department } from '@/contract/departments';
import { useUpdateDepartment } from '@/lib/hooks/query/departments';
import { useMember } from '@/lib/hooks/query/members';
import { spacing } from '@/theme';
import { listReorderActions } from '../../reorder-actions';

export type DepartmentAction =
  | { type: 'create'; parentId: string | null }
  | { type: 'edit' | 'setTimeZone' | 'delete'; department: Department };

interface DepartmentRowProps {
  tree: DepartmentTree;
  department: Department;
  onAction: (action: DepartmentAction) => void;
}

const FULL_INDENT_LEVEL_COUNT = 3;

/** Deeper levels indent less, so that the tenth still has width for its name on a phone. */
function getIndent(depth: number): number {
  return depth * spacing.xs + Math.min(depth, FULL_INDENT_LEVEL_COUNT) * spacing.md;
}

export function DepartmentRow({ tree, department, onAction }: DepartmentRowProps): ReactNode {
  const { t } = useTranslation();
  const { id, name, parentId, headId } = department;
  const head = useMember(headId);
  const updateDepartment = useUpdateDepartment();
  const siblings = listChildren(tree, parentId);
  const index = siblings.findIndex((sibling) => sibling.id === id);
  const openEditor = (): void => onAction({ type: 'edit', department });

  const actions: (MenuAction | false)[] = [
    { label: t('admin.editDepartment'), icon: 'create-outline', onPress: openEditor },
    {
      label: t('admin.addSubDepartment'),
      icon: 'add',
      onPress: () => onAction({ type: 'create', parentId: id }),
    },
    {
      label: t('admin.setTimeZone'),
      icon: 'globe-outline',
      onPress: () => onAction({ type: 'setTimeZone', department }),
    },
    ...listReorderActions(index, siblings.length, (sortOrder) =>
      updateDepartment.mutate({ id, update: { sortOrder } }),
    ),
    {
      label: t('common.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => onAction({ type: 'delete', department }),
    },
  ];

  return (
    <ListRow
      icon={parentId ? 'return-down-forward' : 'git-network-outline'}
      title={name}
      subtitle={head ? `${t('org.head')}: ${head.name}` : t('admin.noHead')}
      actions={
        <MenuButton label={t('admin.actionsFor', { name })} title={name} variant="plain" actions={actions} />
      }
      onPress={openEditor}
      style={{ marginLeft: getIndent(getDepartmentPath(tree, parentId).length) }}
    />
  );
}
