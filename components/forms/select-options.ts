import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { SelectOption } from '@/components/ui';
import { formatDepartmentPath, listDescendants } from '@/contract/department-tree';
import type { TimeZoneNames } from '@/contract/workspaces';
import { useDepartmentTree } from '@/lib/hooks/query/departments';
import { useTimeZones, useWorkspace } from '@/lib/hooks/query/workspace';
import { formatTimeZone } from '@/lib/time-zones';

/** Every department, described by its parent's path, after a `null` option named `nullLabel`. */
export function useDepartmentOptions(nullLabel: string): SelectOption<string | null>[] {
  const tree = useDepartmentTree();
  return useMemo(
    () => [
      { value: null, label: nullLabel },
      ...listDescendants(tree, null).map(({ id, name, parentId }) => ({
        value: id,
        label: name,
        description: formatDepartmentPath(tree, parentId),
      })),
    ],
    [tree, nullLabel],
  );
}

function listTimeZoneOptions(
  timeZones: TimeZoneNames[],
  currentZone?: string | null,
): SelectOption<string>[] {
  const options = timeZones.map(({ timeZone, locationName, genericName, keywords }) => ({
    value: timeZone,
    label: locationName,
    description: `${genericName} · ${formatTimeZone(timeZone)}`,
    keywords,
  }));
  if (!currentZone) return options;
  const currentOption = options.find(({ value }) => value === currentZone);
  return [
    currentOption ?? { value: currentZone, label: formatTimeZone(currentZone) },
    ...options.filter((option) => option !== currentOption),
  ];
}

/** `currentZone` comes first, and is included even if it is an alias such as "UTC". */
export function useTimeZoneOptions(currentZone?: string | null): SelectOption<string>[] {
  const timeZones = useTimeZones().data;
  return useMemo(() => listTimeZoneOptions(timeZones ?? [], currentZone), [timeZones, currentZone]);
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
