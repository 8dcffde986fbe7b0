import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { type DepartmentTree, formatDepartmentPath, listChildren } from '@/contract/department-tree';
import type { Department, DepartmentUpdate, NewDepartment } from '@/contract/departments';
import type { Actor, ServerContext } from '../../context';
import { runTransaction, type Transaction } from '../../db/database';
import { getNextSortOrder, moveToIndex, writeSortOrder } from '../../db/sort-order';
import { createFieldError } from '../../errors/api-error';
import { type AuditedFields, listAuditChanges, recordAuditEntry } from '../audit/audit.service';
import { getMember, lockDirectory } from '../members/directory.service';
import { departments, members } from '../members/members.tables';
import { assertDepartmentCount, assertUniqueNames, assertValidPosition } from './department-rules';
import {
  assertDepartmentExists,
  getDepartment,
  loadDepartmentTree,
  publishDepartmentChange,
} from './department-tree.service';

/** Runs `operation` on the workspace's tree under the directory lock, and notifies devices after the commit. */
function changeDepartments<Result>(
  context: ServerContext,
  workspaceId: string,
  operation: (tx: Transaction, tree: DepartmentTree, directoryRev: number) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context.db, async (tx) => {
    const { directoryRev } = await lockDirectory(context, tx, workspaceId);
    publishDepartmentChange(context, tx, workspaceId);
    return operation(tx, await loadDepartmentTree(tx, workspaceId), directoryRev);
  });
}

async function assertValidHead(tx: Transaction, { workspaceId, headId }: Department): Promise<void> {
  if (headId === null) return;
  const head = await getMember(tx, workspaceId, headId);
  if (head.status === 'deactivated') throw createFieldError({ headId: 'invalid' });
}

async function getAuditedFields(
  tx: Transaction,
  tree: DepartmentTree,
  { workspaceId, name, parentId, headId }: Department,
): Promise<AuditedFields> {
  const head = headId === null ? null : await getMember(tx, workspaceId, headId);
  return {
    name,
    parentDepartment: parentId && formatDepartmentPath(tree, parentId),
    head: head && `${head.name} (${head.email})`,
  };
}

export function createDepartment(
  context: ServerContext,
  actor: Actor,
  { name, parentId = null, headId = null }: NewDepartment,
): Promise<Department> {
  const { workspaceId } = actor;
  return changeDepartments(context, workspaceId, async (tx, tree) => {
    const sortOrder = getNextSortOrder(listChildren(tree, parentId));
    const department = { id: randomUUID(), workspaceId, name, parentId, headId, sortOrder };
    assertDepartmentCount(tree.departmentsById.size + 1);
    assertValidPosition(tree, department);
    await assertValidHead(tx, department);
    await tx.insert(departments).values(department);
    const changes = listAuditChanges({ name }, await getAuditedFields(tx, tree, department));
    await recordAuditEntry(context, tx, actor, { action: 'department_created', values: { name }, changes });
    return department;
  });
}

export function updateDepartment(
  context: ServerContext,
  actor: Actor,
  departmentId: string,
  { sortOrder: requestedIndex, ...fields }: DepartmentUpdate,
): Promise<Department> {
  return changeDepartments(context, actor.workspaceId, async (tx, tree) => {
    const previous = getDepartment(tree, departmentId);
    const updated = { ...previous, ...fields };
    const siblings = listChildren(tree, updated.parentId);
    if (updated.parentId !== previous.parentId) updated.sortOrder = getNextSortOrder(siblings);
    assertValidPosition(tree, updated);
    await assertValidHead(tx, updated);
    await tx.update(departments).set(updated).where(eq(departments.id, departmentId));

    const values = { name: updated.name };
    const changes = listAuditChanges(
      await getAuditedFields(tx, tree, previous),
      await getAuditedFields(tx, tree, updated),
    );
    if (changes.length > 0) {
      await recordAuditEntry(context, tx, actor, { action: 'department_updated', values, changes });
    }
    if (requestedIndex === undefined) return updated;

    const orderedIds = moveToIndex(siblings, departmentId, requestedIndex);
    await writeSortOrder(tx, departments, orderedIds);
    await recordAuditEntry(context, tx, actor, { action: 'department_reordered', values });
    return { ...updated, sortOrder: orderedIds.indexOf(departmentId) };
  });
}

/** Moves the children of `department` up one level, to its own position among its siblings. */
async function promoteChildren(tx: Transaction, tree: DepartmentTree, department: Department): Promise<void> {
  const siblings = listChildren(tree, department.parentId).flatMap((sibling) =>
    sibling.id === department.id ? listChildren(tree, department.id) : [sibling],
  );
  assertUniqueNames(siblings);
  await tx
    .update(departments)
    .set({ parentId: department.parentId })
    .where(eq(departments.parentId, department.id));
  const orderedIds = siblings.map((sibling) => sibling.id);
  await writeSortOrder(tx, departments, orderedIds);
}

export function deleteDepartment(
  context: ServerContext,
  actor: Actor,
  departmentId: string,
  destinationId: string | null,
): Promise<void> {
  return changeDepartments(context, actor.workspaceId, async (tx, tree, rev) => {
    const department = getDepartment(tree, departmentId);
    assertDepartmentExists(tree, destinationId);
    if (destinationId === departmentId) throw createFieldError({ destinationId: 'invalid' });

    await promoteChildren(tx, tree, department);
    const { rowCount: movedCount } = await tx
      .update(members)
      .set({ departmentId: destinationId, rev })
      .where(eq(members.departmentId, departmentId));
    await tx.delete(departments).where(eq(departments.id, departmentId));

    const from = formatDepartmentPath(tree, departmentId);
    const to = destinationId && formatDepartmentPath(tree, destinationId);
    await recordAuditEntry(context, tx, actor, {
      action: 'department_deleted',
      values: { name: department.name },
      changes: movedCount ? [{ field: 'department', from, to }] : [],
    });
  });
}
