import { type DepartmentTree, getDepartmentPath, listChildren } from '@/contract/department-tree';
import type { Department } from '@/contract/departments';
import type { Member } from '@/contract/members';

type ChartMember = Pick<Member, 'id' | 'name' | 'departmentId'>;

/** In both maps, the key `null` stands for the workspace itself. */
export type OrgChart = {
  tree: DepartmentTree;
  collator: Intl.Collator;
  membersByDepartmentId: Map<string | null, ChartMember[]>;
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

/** A member of a department that has not loaded yet goes to the top level. */
export function buildOrgChart(tree: DepartmentTree, members: ChartMember[], language: string): OrgChart {
  const membersByDepartmentId: OrgChart['membersByDepartmentId'] = new Map();
  for (const member of members) {
    const { departmentId } = member;
    const key = departmentId !== null && tree.departmentsById.has(departmentId) ? departmentId : null;
    const departmentMembers = membersByDepartmentId.get(key) ?? [];
    departmentMembers.push(member);
    membersByDepartmentId.set(key, departmentMembers);
  }

  const memberCountByDepartmentId: OrgChart['memberCountByDepartmentId'] = new Map([[null, members.length]]);
  for (const [departmentId, { length: memberCount }] of membersByDepartmentId) {
    for (const { id } of getDepartmentPath(tree, departmentId)) {
      memberCountByDepartmentId.set(id, (memberCountByDepartmentId.get(id) ?? 0) + memberCount);
    }
  }
  return { tree, collator: new Intl.Collator(language), membersByDepartmentId, memberCountByDepartmentId };
}

export function getMemberCount(chart: OrgChart, departmentId: string | null): number {
  return chart.memberCountByDepartmentId.get(departmentId) ?? 0;
}

/** Sorts by name here, so that the members of collapsed departments cost no comparisons. */
function listMemberIds({ membersByDepartmentId, collator }: OrgChart, departmentId: string | null): string[] {
  const members = [...(membersByDepartmentId.get(departmentId) ?? [])];
  return members.sort((first, second) => collator.compare(first.name, second.name)).map(({ id }) => id);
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

  const otherIds = listMemberIds(chart, id).filter((memberId) => memberId !== headId);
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
    ...listMemberIds(chart, null).map((memberId) => createMemberRow(memberId)),
  ];
}
