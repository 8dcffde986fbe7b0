import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { SelectOption } from '@/components/ui';
import { formatDepartmentPath, listDescendants } from '@/contract/department-tree';
import { useDepartmentTree } from '@/lib/hooks/query/departments';
import { useWorkspace } from '@/lib/hooks/query/workspace';
import { formatTimeZone, useTimeZoneOptions } from '@/lib/time-zones';

/** Every department by its path, after a `null` option named `nullLabel`. */
export function useDepartmentOptions(nullLabel: string): SelectOption<string | null>[] {
  const tree = useDepartmentTree();
  return useMemo(
    () => [
      { value: null, label: nullLabel },
      ...listDescendants(tree, null).map(({ id }) => ({ value: id, label: formatDepartmentPath(tree, id) })),
    ],
    [tree, nullLabel],
  );
}

/** The time zones that a member can have. The `null` option follows the workspace's. */
export function useMemberTimeZoneOptions(currentZone?: string | null): SelectOption<string | null>[] {
  const { t } = useTranslation();
  const workspaceZone = useWorkspace().data?.timeZone;
  const timeZoneOptions = useTimeZoneOptions(currentZone);
  return useMemo(
    () => [
      {
        value: null,
        label: t('org.workspaceTimeZone'),
        description: workspaceZone && formatTimeZone(workspaceZone),
      },
      ...timeZoneOptions,
    ],
    [t, workspaceZone, timeZoneOptions],
  );
}
