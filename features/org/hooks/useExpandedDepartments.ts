import { useState } from 'react';
import { type DepartmentTree, getDepartmentPath } from '@/contract/department-tree';
import { useCurrentMember } from '@/lib/hooks/query/members';

type ExpandedDepartments = {
  expandedIds: ReadonlySet<string>;
  toggleDepartment: (departmentId: string) => void;
};

function listPathIds(tree: DepartmentTree, departmentId: string | null = null): string[] {
  return getDepartmentPath(tree, departmentId).map(({ id }) => id);
}

/** Starts expanded down to the signed-in member's department, and expands down to each new `targetId`. */
export function useExpandedDepartments(
  tree: DepartmentTree,
  targetId: string | undefined,
): ExpandedDepartments {
  const { departmentId: ownDepartmentId } = useCurrentMember();
  const [expandedIds, setExpandedIds] = useState(
    () => new Set(listPathIds(tree, targetId ?? ownDepartmentId)),
  );
  const [previousTargetId, setPreviousTargetId] = useState(targetId);
  if (targetId !== previousTargetId) {
    setPreviousTargetId(targetId);
    setExpandedIds(new Set([...expandedIds, ...listPathIds(tree, targetId)]));
  }

  function toggleDepartment(departmentId: string): void {
    setExpandedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      if (currentIds.has(departmentId)) nextIds.delete(departmentId);
      else nextIds.add(departmentId);
      return nextIds;
    });
  }

  return { expandedIds, toggleDepartment };
}
