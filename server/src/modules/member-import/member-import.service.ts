import { sortBy } from 'es-toolkit';
import { buildDepartmentTree, formatDepartmentPath } from '@/contract/department-tree';
import type { ImportResult } from '@/contract/member-import';
import type { Actor, ServerContext } from '../../context';
import { runTransaction, type Transaction } from '../../db/database';
import { recordAuditEntry } from '../audit/audit.service';
import { listDepartments, publishDepartmentChange } from '../departments/department-tree.service';
import { assertSeatsAvailable, listMembersByEmail, lockDirectory } from '../members/directory.service';
import { insertInvites, upsertMembers } from '../members/invites.service';
import { departments, type MemberRow } from '../members/members.tables';
import { queueMentionIndexing } from '../search/indexing/mention-index.jobs';
import { lockWorkspace } from '../workspaces/workspaces.service';
import { readCsvTable } from './csv-table';
import { type ImportPlan, planImport } from './import-plan';
import { validateRows } from './import-rows';

async function applyPlan(
  context: ServerContext,
  tx: Transaction,
  actor: Actor,
  plan: ImportPlan,
  storedMembers: MemberRow[],
): Promise<void> {
  const workspace = await lockDirectory(context, tx, actor.workspaceId);
  if (plan.newDepartments.length > 0) {
    await tx.insert(departments).values(plan.newDepartments);
    publishDepartmentChange(context, tx, workspace.id);
  }
  const invitedMembers = await insertInvites(context, tx, workspace, actor.memberId, plan.created);
  const updatedMembers = await upsertMembers(tx, workspace, plan.updated);
  await queueMentionIndexing(context, tx, storedMembers, [...invitedMembers, ...updatedMembers]);
  await recordAuditEntry(context, tx, actor, {
    action: 'members_imported',
    values: { createdCount: plan.created.length, updatedCount: plan.updated.length },
  });
}

/** Imports the valid rows of a CSV file in one transaction. With `isPreview`, it only reports the result. */
export async function importMembers(
  context: ServerContext,
  actor: Actor,
  fileBytes: Uint8Array,
  isPreview: boolean,
): Promise<ImportResult> {
  const table = readCsvTable(fileBytes);
  const { rows, errors: cellErrors } = validateRows(table.rows);
  const emails = rows.map(({ values }) => values.email);
  return runTransaction(context.db, async (tx) => {
    const workspace = await lockWorkspace(tx, actor.workspaceId);
    const storedMembers = await listMembersByEmail(tx, workspace.id, emails);
    const storedDepartments = await listDepartments(tx, workspace.id);
    const plan = planImport(workspace.id, rows, storedMembers, buildDepartmentTree(storedDepartments));
    await assertSeatsAvailable(tx, workspace, plan.created.length);
    if (!isPreview && plan.changes.length > 0) await applyPlan(context, tx, actor, plan, storedMembers);

    const plannedTree = buildDepartmentTree([...storedDepartments, ...plan.newDepartments]);
    return {
      created: plan.created.length,
      updated: plan.updated.length,
      unchanged: rows.length - plan.changes.length - plan.errors.length,
      errors: sortBy([...table.errors, ...cellErrors, ...plan.errors], ['row']),
      changes: plan.changes,
      newDepartments: plan.newDepartments.map(({ id }) => formatDepartmentPath(plannedTree, id)),
      ignoredColumns: table.ignoredColumns,
    };
  });
}
