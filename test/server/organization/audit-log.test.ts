import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { AUDIT_PAGE_SIZE } from '@/contract/audit';
import { departmentEndpoints } from '@/contract/departments';
import { memberEndpoints } from '@/contract/members';
import { systemLinkEndpoints } from '@/contract/system-links';
import { workspaceEndpoints } from '@/contract/workspaces';
import {
  addMember,
  createAdmin,
  deactivateMember,
  generateEmail,
  inviteMember,
} from '@/test/support/accounts';
import {
  createDepartment,
  createSystemLink,
  listAuditEntries,
  updateMember,
} from '@/test/support/organization';
import { setUpTestServer } from '@/test/support/test-server';

const server = setUpTestServer();

async function listActionsOldestFirst(admin) {
  return (await listAuditEntries(admin)).map(({ action }) => action).reverse();
}

test('invite actions are recorded', async () => {
  const admin = await createAdmin(server);
  const { id } = await inviteMember(admin);
  await admin.callEndpoint(memberEndpoints.resendInvite, { params: { id } });
  await deactivateMember(admin, id);
  expect(await listActionsOldestFirst(admin)).toEqual([
    'member_invited',
    'invite_resent',
    'invite_cancelled',
  ]);
});

test('deactivation and reactivation are recorded', async () => {
  const admin = await createAdmin(server);
  const { id } = await addMember(admin);
  await deactivateMember(admin, id);
  await updateMember(admin, id, { status: 'active' });
  expect(await listActionsOldestFirst(admin)).toEqual([
    'member_invited',
    'member_deactivated',
    'member_reactivated',
  ]);
});

test('a role change is recorded with its actor and both values', async () => {
  const admin = await createAdmin(server);
  await updateMember(admin, (await inviteMember(admin, 'Mai')).id, { role: 'admin' });
  expect((await listAuditEntries(admin))[0]).toMatchObject({
    actorId: admin.id,
    action: 'member_updated',
    values: { name: 'Mai' },
    changes: [{ field: 'role', from: 'member', to: 'admin' }],
  });
});

test('department actions are recorded', async () => {
  const admin = await createAdmin(server);
  const params = { id: (await createDepartment(admin, 'Sales')).id };
  await admin.callEndpoint(departmentEndpoints.updateDepartment, {
    params,
    body: { name: 'Export', sortOrder: 0 },
  });
  await admin.callEndpoint(departmentEndpoints.setDepartmentTimeZone, {
    params,
    body: { timeZone: 'Asia/Tokyo' },
  });
  await admin.callEndpoint(departmentEndpoints.deleteDepartment, { params, query: {} });
  expect(await listActionsOldestFirst(admin)).toEqual([
    'department_created',
    'department_updated',
    'department_reordered',
    'department_time_zone_set',
    'department_deleted',
  ]);
});

test('system link actions are recorded', async () => {
  const admin = await createAdmin(server);
  const params = { id: (await createSystemLink(admin, 'Wiki')).id };
  await admin.callEndpoint(systemLinkEndpoints.updateSystemLink, {
    params,
    body: { label: 'Docs', sortOrder: 0 },
  });
  await admin.callEndpoint(systemLinkEndpoints.deleteSystemLink, { params });
  expect(await listActionsOldestFirst(admin)).toEqual([
    'system_link_created',
    'system_link_updated',
    'system_link_reordered',
    'system_link_deleted',
  ]);
});

test('a workspace update records only the settings that changed', async () => {
  const admin = await createAdmin(server, { workspaceName: 'Acme', timeZone: 'Asia/Seoul' });
  await admin.callEndpoint(workspaceEndpoints.updateWorkspace, {
    body: { name: 'Acme', timeZone: 'Asia/Tokyo' },
  });
  expect(await listAuditEntries(admin)).toMatchObject([
    { action: 'workspace_updated', changes: [{ field: 'timeZone', from: 'Asia/Seoul', to: 'Asia/Tokyo' }] },
  ]);
});

test('a refused action leaves no entry', async () => {
  const admin = await createAdmin(server);
  await expect(deactivateMember(admin, admin.id)).rejects.toMatchObject({ code: 'last_admin' });
  expect(await listAuditEntries(admin)).toEqual([]);
});

test("an admin's edit of their own profile is not an admin action", async () => {
  const admin = await createAdmin(server);
  await updateMember(admin, admin.id, { language: 'ko' });
  expect(await listAuditEntries(admin)).toEqual([]);
});

test('the second page continues where the first ends', async () => {
  const admin = await createAdmin(server);
  const invites = range(AUDIT_PAGE_SIZE + 2).map((index) => ({
    email: generateEmail(),
    name: `Member ${index}`,
  }));
  await admin.callEndpoint(memberEndpoints.createInvites, { body: { invites } });
  const firstPage = await listAuditEntries(admin);
  const secondPage = await listAuditEntries(admin, firstPage.at(-1)?.id);
  expect(secondPage.map(({ values }) => values.name)).toEqual(['Member 1', 'Member 0']);
});
