import { parse } from 'csv-parse/sync';
import { eq } from 'drizzle-orm';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { attendanceEndpoints } from '@/contract/attendance';
import { vacationEndpoints } from '@/contract/vacations';
import { departments, members } from '@/server/src/modules/members/members.tables';
import { addMember, createAdmin, type TestAccount } from '@/test/support/accounts';
import { addShift, addVacation, fetchToday, fetchWeek } from '@/test/support/attendance';
import { setUpTestServer } from '@/test/support/test-server';

const NOW = '2027-03-08T20:00:00+09:00';
const FORMULA_NAME = '=HYPERLINK("a", "영업")';
const server = setUpTestServer();
const accounts = {} as Record<'admin' | 'head' | 'worker' | 'colleague', TestAccount>;

beforeAll(async () => {
  server.clock.setTime(NOW);
  accounts.admin = await createAdmin(server);
  accounts.head = await addMember(accounts.admin);
  accounts.worker = await addMember(accounts.admin, FORMULA_NAME);
  accounts.colleague = await addMember(accounts.admin);

  const { db } = server.getContext();
  const { workspaceId } = accounts.admin.member;
  const [sales] = await db
    .insert(departments)
    .values({ workspaceId, name: 'Sales', sortOrder: 0, headId: accounts.head.id })
    .returning();
  const [hanoi] = await db
    .insert(departments)
    .values({ workspaceId, name: 'Hanoi', sortOrder: 0, parentId: sales!.id })
    .returning();
  await db.update(members).set({ departmentId: hanoi!.id }).where(eq(members.id, accounts.worker.id));

  await addShift(accounts.worker, '2027-03-08', '09:00', '17:30');
  await addVacation(accounts.worker, '2027-03-09', { kind: 'sick', part: 'am' });
});
beforeEach(() => server.clock.setTime(NOW));

test.each(['worker', 'head', 'admin'] as const)(
  'the %s sees the history and the kind of leave',
  async (viewer) => {
    const week = await fetchWeek(accounts[viewer], undefined, accounts.worker.id);
    expect(week.workedMinutes).toBe(510);
    expect(week.days[1]!.vacations).toMatchObject([{ kind: 'sick' }]);
  },
);

test("a colleague sees today's hours and the vacation dates, without the kind of leave", async () => {
  expect(await fetchToday(accounts.colleague, accounts.worker.id)).toMatchObject({
    workedMinutes: 510,
    vacations: [{ startDate: '2027-03-09', kind: null }],
  });
});

test('a colleague is refused the week', async () => {
  await expect(fetchWeek(accounts.colleague, undefined, accounts.worker.id)).rejects.toMatchObject({
    status: 403,
  });
});

test('a colleague is refused the list of vacations', async () => {
  const request = accounts.colleague.callEndpoint(vacationEndpoints.listVacations, {
    params: { id: accounts.worker.id },
    query: { startDate: '2027-03-01', endDate: '2027-03-31' },
  });
  await expect(request).rejects.toMatchObject({ status: 403 });
});

test('a head is refused the week of a member outside their departments', async () => {
  await expect(fetchWeek(accounts.head, undefined, accounts.colleague.id)).rejects.toMatchObject({
    status: 403,
  });
});

test("another workspace's admin cannot find the member", async () => {
  await expect(fetchToday(await createAdmin(server), accounts.worker.id)).rejects.toMatchObject({
    status: 404,
  });
});

test("a head's team is the departments below them", async () => {
  const team = await accounts.head.callEndpoint(attendanceEndpoints.getTeamWeek, { query: {} });
  expect(team.members).toEqual([
    {
      memberId: accounts.worker.id,
      status: 'off',
      dailyMinutes: [510, 0, 0, 0, 0, 0, 0],
      workedMinutes: 510,
      missingClockOutCount: 0,
    },
  ]);
});

test("an admin's team is the workspace", async () => {
  const team = await accounts.admin.callEndpoint(attendanceEndpoints.getTeamWeek, { query: {} });
  expect(team.members).toHaveLength(4);
});

test.each(['getTeamWeek', 'listMembersNearLimit', 'exportTeamWeek'] as const)(
  'a member who heads nothing is refused %s',
  async (name) => {
    await expect(
      accounts.colleague.callEndpoint(attendanceEndpoints[name], { query: {} }),
    ).rejects.toMatchObject({ status: 403 });
  },
);

async function downloadTeamCsv() {
  const { data } = await accounts.head.sendRequest({
    url: attendanceEndpoints.exportTeamWeek.path,
    responseType: 'arraybuffer',
  });
  return data.toString();
}

test('the export has one row per member with daily and total hours', async () => {
  expect(parse(await downloadTeamCsv(), { bom: true, columns: true })).toMatchObject([
    { department: 'Hanoi', '2027-03-08': '8.5', total_minutes: '510', vacation_days: '0.5' },
  ]);
});

test('the export keeps a name that looks like a formula as text', async () => {
  expect(parse(await downloadTeamCsv(), { bom: true, columns: true })).toMatchObject([
    { name: `'${FORMULA_NAME}` },
  ]);
});

test('the export starts with a byte-order mark', async () => {
  expect(await downloadTeamCsv()).toMatch(/^\uFEFF/);
});
