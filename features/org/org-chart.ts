import { type DepartmentTree, getDepartmentPath, listChildren } from '@/contract/department-tree';
import type { Department } from '@/contract/departments';
import type { Member } from '@/contract/members';

/** In both maps, the key `null` stands for the workspace itself. */
export type OrgChart = {
  tree: DepartmentTree;
  memberIdsByDepartmentId: Map<string | null, string[]>;
  /** Includes the members of sub-departments. */
  memberCountByDepartmentId: Map<string | null, number>;
};

export type OrgDepartmentRow = {
  type: 'department';
  key: string;
  depth: number;
  department: Department;
  memberCount: number;
  isExpanded: boolean;
};
type OrgMemberRow = { type: 'member'; key: string; depth: number; memberId: string; isHead: boolean };
export type OrgRow = OrgDepartmentRow | OrgMemberRow;

/** Keeps the order of `members`. A member of a department that has not loaded yet goes to the top level. */
export function buildOrgChart(
  tree: DepartmentTree,
  members: Pick<Member, 'id' | 'departmentId'>[],
): OrgChart {
  const memberIdsByDepartmentId: OrgChart['memberIdsByDepartmentId'] = new Map();
  for (const { id, departmentId } of members) {
    const key = departmentId !== null && tree.departmentsById.has(departmentId) ? departmentId : null;
    const memberIds = memberIdsByDepartmentId.get(key) ?? [];
    memberIds.push(id);
    memberIdsByDepartmentId.set(key, memberIds);
  }

  const memberCountByDepartmentId: OrgChart['memberCountByDepartmentId'] = new Map([[null, members.length]]);
  for (const [departmentId, memberIds] of memberIdsByDepartmentId) {
    for (const { id } of getDepartmentPath(tree, departmentId)) {
      memberCountByDepartmentId.set(id, (memberCountByDepartmentId.get(id) ?? 0) + memberIds.length);
    }
  }
  return { tree, memberIdsByDepartmentId, memberCountByDepartmentId };
}

export function getMemberCount(chart: OrgChart, departmentId: string | null): number {
  return chart.memberCountByDepartmentId.get(departmentId) ?? 0;
}

/** A head also appears in their own department, so the key includes the department. */
function createMemberRow(memberId: string, depth = 0, department?: Department): OrgMemberRow {
  const key = `${department?.id ?? 'workspace'}:${memberId}`;
  return { type: 'member', key, depth, memberId, isHead: memberId === department?.headId };
}

function listDepartmentRows(
  chart: OrgChart,
  department: Department,
  depth: number,
  expandedIds: ReadonlySet<string>,
): OrgRow[] {
  const { id, headId } = department;
  const isExpanded = expandedIds.has(id);
  const memberCount = getMemberCount(chart, id);
  const row: OrgRow = { type: 'department', key: id, depth, department, memberCount, isExpanded };
  if (!isExpanded) return [row];

  const otherIds = (chart.memberIdsByDepartmentId.get(id) ?? []).filter((memberId) => memberId !== headId);
  const memberIds = headId ? [headId, ...otherIds] : otherIds;
  return [
    row,
    ...memberIds.map((memberId) => createMemberRow(memberId, depth + 1, department)),
    ...listChildren(chart.tree, id).flatMap((child) =>
      listDepartmentRows(chart, child, depth + 1, expandedIds),
    ),
  ];
}

/** Flattens the visible part of the chart. Members without a department come last. */
export function listOrgRows(chart: OrgChart, expandedIds: ReadonlySet<string>): OrgRow[] {
  return [
    ...listChildren(chart.tree, null).flatMap((department) =>
      listDepartmentRows(chart, department, 0, expandedIds),
    ),
    ...(chart.memberIdsByDepartmentId.get(null) ?? []).map((memberId) => createMemberRow(memberId)),
  ];
}
