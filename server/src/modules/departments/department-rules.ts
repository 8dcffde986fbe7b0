import { uniqBy } from 'es-toolkit';
import { type DepartmentTree, getDepartmentPath, listChildren } from '@/contract/department-tree';
import { type Department, MAX_DEPARTMENT_COUNT, MAX_DEPARTMENT_DEPTH } from '@/contract/departments';
import { ApiError } from '../../errors/api-error';
import { assertDepartmentExists } from './department-tree.service';

/** Names that differ only in letter case, width, spacing, apostrophe style or a final period share a key. */
export function getNameKey(name: string): string {
  return name.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').replace(/[‘’]/g, "'").replace(/\.$/, '');
}

function getSubtreeHeight(tree: DepartmentTree, departmentId: string): number {
  const childHeights = listChildren(tree, departmentId).map((child) => getSubtreeHeight(tree, child.id));
  return 1 + Math.max(0, ...childHeights);
}

export function assertDepartmentCount(departmentCount: number): void {
  if (departmentCount > MAX_DEPARTMENT_COUNT) {
    throw new ApiError(
      'department_limit_reached',
      `A workspace has at most ${MAX_DEPARTMENT_COUNT} departments.`,
    );
  }
}

/** Sibling names are unique, so that a path in an import identifies one department. */
export function assertUniqueNames(siblings: Department[]): void {
  if (uniqBy(siblings, (sibling) => getNameKey(sibling.name)).length < siblings.length) {
    throw new ApiError('department_name_taken', 'Two departments with the same parent cannot share a name.');
  }
}

/** Checks that `tree` stays valid once it holds the new or changed `department`. */
export function assertValidPosition(tree: DepartmentTree, department: Department): void {
  assertDepartmentExists(tree, department.parentId);
  const ancestors = getDepartmentPath(tree, department.parentId);
  if (ancestors.some((ancestor) => ancestor.id === department.id)) {
    throw new ApiError('department_cycle', '`parentId` is the department itself or one of its descendants.');
  }
  if (ancestors.length + getSubtreeHeight(tree, department.id) > MAX_DEPARTMENT_DEPTH) {
    throw new ApiError(
      'department_too_deep',
      `Departments nest at most ${MAX_DEPARTMENT_DEPTH} levels deep.`,
    );
  }
  const siblings = listChildren(tree, department.parentId).filter(({ id }) => id !== department.id);
  assertUniqueNames([...siblings, department]);
}
