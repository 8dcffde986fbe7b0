import { type DepartmentTree, formatDepartmentPath } from '@/contract/department-tree';
import { type AuditedFields, listAuditChanges, type NewAuditEntry } from '../audit/audit.service';
import type { MemberRow } from './members.tables';

function getAuditedFields(tree: DepartmentTree, member: MemberRow): AuditedFields {
  const { name, title, phone, role, language, timeZone, workHours, departmentId } = member;
  return {
    name,
    title: title || null,
    department: departmentId && formatDepartmentPath(tree, departmentId),
    phone,
    role,
    language,
    timeZone,
    workHours: `${workHours.start}–${workHours.end}`,
    workdays: workHours.weekdays.join(','),
  };
}

/** Describes the action that gave the member their current status. */
export function createStatusEntry({ name, email, status, joinedAt }: MemberRow): NewAuditEntry {
  if (status === 'active') return { action: 'member_reactivated', values: { name } };
  if (status === 'invited') return { action: 'member_invited', values: { name, email } };
  if (joinedAt === null) return { action: 'invite_cancelled', values: { name, email } };
  return { action: 'member_deactivated', values: { name } };
}

/** Returns one entry for the changed fields and one for a changed status. Empty if nothing changed. */
export function listMemberAuditEntries(
  tree: DepartmentTree,
  previous: MemberRow,
  updated: MemberRow,
): NewAuditEntry[] {
  const entries: NewAuditEntry[] = [];
  const changes = listAuditChanges(getAuditedFields(tree, previous), getAuditedFields(tree, updated));
  if (changes.length > 0) entries.push({ action: 'member_updated', values: { name: updated.name }, changes });
  if (updated.status !== previous.status) entries.push(createStatusEntry(updated));
  return entries;
}
