import { expect, test } from 'vitest';
import { departmentEndpoints, DEPARTMENTS_TOPIC, MAX_DEPARTMENT_DEPTH } from '@/contract/departments';
import { memberEndpoints } from '@/contract/members';
import { changedEvent } from '@/contract/realtime';
import { isOverseenBy } from '@/server/src/modules/departments/oversight.service';
import { members } from '@/server/src/modules/members/members.tables';
import { createAdmin, deactivateMember, inviteMember } from '@/test/support/accounts';
import { createDepartment, getMember, listDepartmentPaths, updateMember } from '@/test/support/organization';
import { setUpTestServer } from '@/test/support/test-server';

const server = setUpTestServer();

function updateDepartment(admin, id, body) {
  return admin.callEndpoint(departmentEndpoints.updateDepartment, { params: { id }, body });
}

function deleteDepartment(admin, id, destinationId?) {
  return admin.callEndpoint(departmentEndpoints.deleteDepartment, {
    params: { id },
    query: { destinationId },
  });
}

async function listOverseenMemberIds(headId: string) {
  const rows = await server.getContext().db.select().from(members).where(isOverseenBy(headId));
  return rows.map((row) => row.id);
}

/** Sales > Hanoi, with Mai in Hanoi, and Finance. */
async function createCompany() {
  const admin = await createAdmin(server);
  const sales = await createDepartment(admin, 'Sales');
  const hanoi = await createDepartment(admin, 'Hanoi', { parentId: sales.id });
  const finance = await createDepartment(admin, 'Finance');
  const mai = await updateMember(admin, (await inviteMember(admin, 'Mai')).id, { departmentId: hanoi.id });
  return { admin, sales, hanoi, finance, mai };
}

test('a department is renamed', async () => {
  const { admin, sales } = await createCompany();
  await updateDepartment(admin, sales.id, { name: '영업' });
  expect(await listDepartmentPaths(admin)).toEqual(['영업', '영업 / Hanoi', 'Finance']);
});

test('a department moves with its sub-departments', async () => {
  const { admin, sales, finance } = await createCompany();
  await updateDepartment(admin, sales.id, { parentId: finance.id });
  expect(await listDepartmentPaths(admin)).toEqual(['Finance', 'Finance / Sales', 'Finance / Sales / Hanoi']);
});

test('sortOrder moves a department among its siblings', async () => {
  const { admin, finance } = await createCompany();
  await updateDepartment(admin, finance.id, { sortOrder: 0 });
  expect(await listDepartmentPaths(admin)).toEqual(['Finance', 'Sales', 'Sales / Hanoi']);
});

test('a department cannot move below its own descendant', async () => {
  const { admin, sales, hanoi } = await createCompany();
  const request = updateDepartment(admin, sales.id, { parentId: hanoi.id });
  await expect(request).rejects.toMatchObject({ code: 'department_cycle' });
});

test('two concurrent moves cannot form a cycle', async () => {
  const { admin, sales, finance } = await createCompany();
  const results = await Promise.allSettled([
    updateDepartment(admin, sales.id, { parentId: finance.id }),
    updateDepartment(admin, finance.id, { parentId: sales.id }),
  ]);
  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('a move that nests a sub-department too deeply is refused', async () => {
  const { admin, sales, finance } = await createCompany();
  let parentId = finance.id;
  for (let depth = 2; depth < MAX_DEPARTMENT_DEPTH; depth++) {
    parentId = (await createDepartment(admin, `Level ${depth}`, { parentId })).id;
  }
  await expect(updateDepartment(admin, sales.id, { parentId })).rejects.toMatchObject({
    code: 'department_too_deep',
  });
});

test('sibling names are unique in any letter case', async () => {
  const { admin } = await createCompany();
  await expect(createDepartment(admin, 'SALES')).rejects.toMatchObject({ code: 'department_name_taken' });
});

test('deleting a department moves its members to the destination with a new revision', async () => {
  const { admin, hanoi, finance, mai } = await createCompany();
  await deleteDepartment(admin, hanoi.id, finance.id);
  const { members } = await admin.callEndpoint(memberEndpoints.listMembers, { query: { sinceRev: mai.rev } });
  expect(members).toMatchObject([{ id: mai.id, departmentId: finance.id }]);
});

test('deleting a department moves its sub-departments to its position', async () => {
  const { admin, sales } = await createCompany();
  await deleteDepartment(admin, sales.id);
  expect(await listDepartmentPaths(admin)).toEqual(['Hanoi', 'Finance']);
});

test('a department time zone applies to the members of its subtree only', async () => {
  const { admin, sales, mai } = await createCompany();
  const body = { timeZone: 'Asia/Ho_Chi_Minh' };
  await admin.callEndpoint(departmentEndpoints.setDepartmentTimeZone, { params: { id: sales.id }, body });
  expect(await getMember(admin, mai.id)).toMatchObject(body);
  expect(await getMember(admin, admin.id)).toMatchObject({ timeZone: null });
});

test('a head oversees the members of the departments below theirs', async () => {
  const { admin, sales, mai } = await createCompany();
  await updateDepartment(admin, sales.id, { headId: admin.id });
  expect(await listOverseenMemberIds(admin.id)).toEqual([mai.id]);
});

test('a deactivated member stops being a head', async () => {
  const { admin, hanoi, mai } = await createCompany();
  await updateDepartment(admin, hanoi.id, { headId: mai.id });
  await deactivateMember(admin, mai.id);
  expect(await listOverseenMemberIds(mai.id)).toEqual([]);
});

test('ids from another workspace are not found', async () => {
  const [{ admin, sales, mai }, other] = await Promise.all([createCompany(), createCompany()]);
  const results = await Promise.allSettled([
    updateDepartment(admin, other.sales.id, { name: 'X' }),
    updateDepartment(admin, sales.id, { parentId: other.sales.id }),
    updateDepartment(admin, sales.id, { headId: other.mai.id }),
    deleteDepartment(admin, sales.id, other.sales.id),
    updateMember(admin, mai.id, { departmentId: other.sales.id }),
  ]);
  for (const result of results) expect(result).toMatchObject({ reason: { code: 'not_found' } });
});

test('a department change notifies connected devices', async () => {
  const admin = await createAdmin(server);
  const client = await admin.connectSocket();
  await createDepartment(admin, 'Sales');
  await expect.poll(() => client.listPayloads(changedEvent)).toContainEqual({ topic: DEPARTMENTS_TOPIC });
});
