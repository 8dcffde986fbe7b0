import { auditEndpoints } from '@/contract/audit';
import { buildDepartmentTree, formatDepartmentPath, listDescendants } from '@/contract/department-tree';
import { departmentEndpoints, type NewDepartment } from '@/contract/departments';
import { memberEndpoints, type MemberUpdate } from '@/contract/members';
import { systemLinkEndpoints } from '@/contract/system-links';
import type { TestAccount } from './accounts';

export async function createDepartment(
  admin: TestAccount,
  name: string,
  fields: Partial<NewDepartment> = {},
) {
  return (await admin.callEndpoint(departmentEndpoints.createDepartment, { body: { name, ...fields } }))
    .department;
}

export async function loadDepartmentTree(account: TestAccount) {
  return buildDepartmentTree((await account.callEndpoint(departmentEndpoints.listDepartments)).departments);
}

/** Returns every department's path, in display order. */
export async function listDepartmentPaths(account: TestAccount) {
  const tree = await loadDepartmentTree(account);
  return listDescendants(tree, null).map(({ id }) => formatDepartmentPath(tree, id));
}

export async function updateMember(caller: TestAccount, id: string, body: MemberUpdate) {
  return (await caller.callEndpoint(memberEndpoints.updateMember, { params: { id }, body })).member;
}

export async function listMembers(account: TestAccount) {
  return (await account.callEndpoint(memberEndpoints.listMembers)).members;
}

export async function getMember(account: TestAccount, id: string) {
  return (await listMembers(account)).find((member) => member.id === id);
}

export async function createSystemLink(
  admin: TestAccount,
  label: string,
  url = 'https://intranet.example.com/',
) {
  return (await admin.callEndpoint(systemLinkEndpoints.createSystemLink, { body: { label, url } }))
    .systemLink;
}

export async function listAuditEntries(admin: TestAccount, before?: number) {
  return (await admin.callEndpoint(auditEndpoints.listAuditEntries, { query: { before } })).entries;
}

/** Resolves with the import's result, or with `{error}` if the file is refused. */
export async function importCsv(
  admin: TestAccount,
  content: string | Buffer<ArrayBuffer>,
  { preview = false } = {},
) {
  const data = new FormData();
  data.append('file', new Blob([content]), 'members.csv');
  return (await admin.sendRequest({ method: 'post', url: '/members/import', params: { preview }, data }))
    .data;
}
