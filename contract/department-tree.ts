import type { Department } from './departments';

export type DepartmentTree = {
  departmentsById: Map<string, Department>;
  /** Siblings in display order. The key `null` holds the top level. */
  childrenByParentId: Map<string | null, Department[]>;
};

export function buildDepartmentTree(departments: Department[]): DepartmentTree {
  const childrenByParentId: DepartmentTree['childrenByParentId'] = new Map();
  for (const department of [...departments].sort((left, right) => left.sortOrder - right.sortOrder)) {
    const siblings = childrenByParentId.get(department.parentId) ?? [];
    siblings.push(department);
    childrenByParentId.set(department.parentId, siblings);
  }
  const departmentsById = new Map(departments.map((department) => [department.id, department]));
  return { departmentsById, childrenByParentId };
}

export function listChildren(tree: DepartmentTree, parentId: string | null): Department[] {
  return tree.childrenByParentId.get(parentId) ?? [];
}

/** Returns every department below `parentId`, depth first in display order. */
export function listDescendants(tree: DepartmentTree, parentId: string | null): Department[] {
  return listChildren(tree, parentId).flatMap((child) => [child, ...listDescendants(tree, child.id)]);
}

/** Returns the departments from the top level down to `departmentId`. Empty for `null` or an unknown id. */
export function getDepartmentPath(tree: DepartmentTree, departmentId: string | null): Department[] {
  const department = departmentId === null ? undefined : tree.departmentsById.get(departmentId);
  return department ? [...getDepartmentPath(tree, department.parentId), department] : [];
}

export function formatDepartmentPath(tree: DepartmentTree, departmentId: string | null): string {
  return getDepartmentPath(tree, departmentId)
    .map((department) => department.name)
    .join(' / ');
}
