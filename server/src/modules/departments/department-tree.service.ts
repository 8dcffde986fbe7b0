import { eq } from 'drizzle-orm';
import { buildDepartmentTree, type DepartmentTree } from '@/contract/department-tree';
import { type Department, DEPARTMENTS_TOPIC } from '@/contract/departments';
import type { ServerContext } from '../../context';
import type { Executor, Transaction } from '../../db/database';
import { createNotFoundError } from '../../errors/api-error';
import { publishChange } from '../../realtime/change-notices';
import { departments } from '../members/members.tables';

export function listDepartments(executor: Executor, workspaceId: string): Promise<Department[]> {
  return executor
    .select()
    .from(departments)
    .where(eq(departments.workspaceId, workspaceId))
    .orderBy(departments.sortOrder, departments.id);
}

/** A writer calls `lockDirectory` first, so that the tree cannot change between its checks and its commit. */
export async function loadDepartmentTree(executor: Executor, workspaceId: string): Promise<DepartmentTree> {
  return buildDepartmentTree(await listDepartments(executor, workspaceId));
}

/** Returns the department if it is in `tree`, and throws `not_found` otherwise. */
export function getDepartment(tree: DepartmentTree, departmentId: string): Department {
  const department = tree.departmentsById.get(departmentId);
  if (!department) throw createNotFoundError('Department');
  return department;
}

/** Checks an optional reference, which could otherwise name a department of another workspace. */
export function assertDepartmentExists(tree: DepartmentTree, departmentId: string | null | undefined): void {
  if (departmentId && !tree.departmentsById.has(departmentId)) throw createNotFoundError('Department');
}

export function publishDepartmentChange(context: ServerContext, tx: Transaction, workspaceId: string): void {
  tx.afterCommit(() => publishChange(context, 'workspace', workspaceId, DEPARTMENTS_TOPIC));
}

/** Clears `memberId` as head, so that a later reactivation does not restore access to others' attendance. */
export async function removeDepartmentHead(
  context: ServerContext,
  tx: Transaction,
  workspaceId: string,
  memberId: string,
): Promise<void> {
  const { rowCount } = await tx
    .update(departments)
    .set({ headId: null })
    .where(eq(departments.headId, memberId));
  if (rowCount) publishDepartmentChange(context, tx, workspaceId);
}
