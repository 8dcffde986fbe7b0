import { pickBy } from 'es-toolkit';
import type { DepartmentTree } from '@/contract/department-tree';
import type { Department } from '@/contract/departments';
import type { ImportChange, ImportError } from '@/contract/member-import';
import { isCancelledInvite } from '@/contract/members';
import type { MemberDetails } from '../members/invites.service';
import type { MemberRow } from '../members/members.tables';
import { createDepartmentResolver } from './department-paths';
import type { ImportRow } from './import-rows';

export type ImportPlan = {
  newDepartments: Department[];
  created: MemberDetails[];
  updated: MemberDetails[];
  changes: ImportChange[];
  errors: ImportError[];
};

/** An empty cell keeps the stored value, so that a file with fewer columns erases nothing. */
function mergeDetails({ values }: ImportRow, departmentId: string | null, stored?: MemberRow): MemberDetails {
  return {
    email: values.email,
    name: values.name,
    title: values.title ?? stored?.title,
    departmentId: departmentId ?? stored?.departmentId,
    phone: values.phone ?? stored?.phone,
    timeZone: values.timeZone ?? stored?.timeZone,
  };
}

function getChangedValues(
  { values }: ImportRow,
  departmentId: string | null,
  stored?: MemberRow,
): ImportChange['values'] {
  const { department, ...fields } = values;
  const changedFields = pickBy(fields, (value, column) => value !== stored?.[column]);
  if (!department || departmentId === stored?.departmentId) return changedFields;
  return { ...changedFields, department: department.join(' / ') };
}

/** Compares `rows` with the stored directory. The preview reports this plan, and the import writes it. */
export function planImport(
  workspaceId: string,
  rows: ImportRow[],
  storedMembers: MemberRow[],
  tree: DepartmentTree,
): ImportPlan {
  const { resolvePath, newDepartments } = createDepartmentResolver(tree, workspaceId);
  const existingMembers = storedMembers.filter((member) => !isCancelledInvite(member));
  const membersByEmail = new Map(existingMembers.map((member) => [member.email, member]));
  const plan: ImportPlan = { newDepartments, created: [], updated: [], changes: [], errors: [] };

  for (const importRow of rows) {
    const { row } = importRow;
    const { email, name, department = [] } = importRow.values;
    const stored = membersByEmail.get(email);
    if (stored?.status === 'deactivated') {
      plan.errors.push({ row, column: 'email', code: 'member_deactivated', value: email });
      continue;
    }
    const departmentId = resolvePath(department);
    const values = getChangedValues(importRow, departmentId, stored);
    if (Object.keys(values).length === 0) continue;
    const type = stored ? 'updated' : 'created';
    plan[type].push(mergeDetails(importRow, departmentId, stored));
    plan.changes.push({ row, type, email, name, values });
  }
  return plan;
}
