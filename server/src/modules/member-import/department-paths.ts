import { randomUUID } from 'node:crypto';
import { type DepartmentTree, formatDepartmentPath, listChildren } from '@/contract/department-tree';
import type { Department } from '@/contract/departments';
import { getNextSortOrder } from '../../db/sort-order';
import { assertDepartmentCount, getNameKey } from '../departments/department-rules';

export type DepartmentResolver = {
  /** Returns the id of the department at the path `names`, and plans every level that does not exist. */
  resolvePath: (names: string[]) => string | null;
  /** The planned departments, each after its parent. */
  newDepartments: Department[];
};

export function splitDepartmentPath(path: string): string[] {
  return path
    .split(/[/\\>／＞]/)
    .map((name) => name.trim())
    .filter((name) => name !== '');
}

function getPathKey(names: string[]): string {
  return names.map(getNameKey).join('/');
}

export function createDepartmentResolver(tree: DepartmentTree, workspaceId: string): DepartmentResolver {
  const newDepartments: Department[] = [];
  const nextSortOrderByParentId = new Map<string | null, number>();
  // Stored paths are split like imported ones, so that a stored name such as "UI/UX" matches.
  const idByPathKey = new Map(
    [...tree.departmentsById.keys()].map((id) => [
      getPathKey(splitDepartmentPath(formatDepartmentPath(tree, id))),
      id,
    ]),
  );

  function planDepartment(name: string, parentId: string | null): string {
    assertDepartmentCount(tree.departmentsById.size + newDepartments.length + 1);
    const id = randomUUID();
    const sortOrder = nextSortOrderByParentId.get(parentId) ?? getNextSortOrder(listChildren(tree, parentId));
    nextSortOrderByParentId.set(parentId, sortOrder + 1);
    newDepartments.push({ id, workspaceId, parentId, name, sortOrder, headId: null });
    return id;
  }

  function resolvePath(names: string[]): string | null {
    const name = names.at(-1);
    if (name === undefined) return null;
    const pathKey = getPathKey(names);
    const id = idByPathKey.get(pathKey) ?? planDepartment(name, resolvePath(names.slice(0, -1)));
    idByPathKey.set(pathKey, id);
    return id;
  }

  return { resolvePath, newDepartments };
}
