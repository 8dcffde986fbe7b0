import { range } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';
import { attendanceEndpoints, TEAM_PAGE_SIZE, type TeamPageQuery } from '@/contract/attendance';
import { openApiEndpoints } from '@/contract/open-api';
import { memberEndpoints } from '@/contract/members';
import { members } from '@/server/src/modules/members/members.tables';
import { addMember, createAdmin, generateEmail, type TestAccount } from '@/test/support/accounts';
import { addShift, sendClockAction } from '@/test/support/attendance';
import { createApiKeyClient } from '@/test/support/open-api';
import { setUpTestServer } from '@/test/support/test-server';

const MONDAY = '2027-03-08';
const server = setUpTestServer();
let admin: TestAccount;

beforeEach(async () => {
  server.clock.setTime(`${MONDAY}T20:00:00+09:00`);
  admin = await createAdmin(server);
});

function fetchTeam(query: Partial<TeamPageQuery> = {}) {
  return admin.callEndpoint(attendanceEndpoints.getTeamWeek, { query });
}

function listIds(team: { members: { memberId: string }[] }) {
  return team.members.map(({ memberId }) => memberId);
}

/** The limit is 10 hours, so a member is near it from 9. */
async function fetchNearLimit(dailyBreakMinutes = 0) {
  const body = { weeklyLimitMinutes: 600, dailyBreakMinutes };
  await admin.callEndpoint(attendanceEndpoints.updatePolicy, { body });
  return admin.callEndpoint(attendanceEndpoints.listMembersNearLimit, { query: {} });
}

test('the pages list each member once, by name', async () => {
  const shared = { workspaceId: admin.member.workspaceId, status: 'active', language: 'en', rev: 1 } as const;
  const names = range(TEAM_PAGE_SIZE).map((index) => `Worker ${100 + index}`);
  const workers = await server
    .getContext()
    .db.insert(members)
    .values(names.map((name) => ({ ...shared, name, email: generateEmail() })))
    .returning();

  const firstPage = await fetchTeam();
  const lastPage = await fetchTeam({ after: firstPage.nextCursor! });

  expect([...listIds(firstPage), ...listIds(lastPage)]).toEqual([admin.id, ...workers.map(({ id }) => id)]);
  expect(lastPage.nextCursor).toBeNull();
});

test('a member who is away is listed and counted as in', async () => {
  const bob = await addMember(admin);
  await sendClockAction(bob, 'in');
  await sendClockAction(bob, 'away');

  expect(await fetchTeam({ filter: 'in' })).toMatchObject({
    members: [{ memberId: bob.id, status: 'away' }],
    countByFilter: { all: 2, in: 1, out: 1, onLeave: 0 },
  });
});

test('a search without accents narrows the list and its counts', async () => {
  const binh = await addMember(admin, 'Đỗ Bình');

  expect(await fetchTeam({ q: 'do bi' })).toMatchObject({
    members: [{ memberId: binh.id }],
    countByFilter: { all: 1 },
  });
});

test('a search of only punctuation finds no member', async () => {
  expect((await fetchTeam({ q: '?' })).members).toEqual([]);
});

test('a deactivated member appears only in the weeks that they worked', async () => {
  const bob = await addMember(admin);
  await addShift(bob, MONDAY, '09:00', '10:00');
  await admin.callEndpoint(memberEndpoints.updateMember, {
    params: { id: bob.id },
    body: { status: 'deactivated' },
  });

  expect(listIds(await fetchTeam())).toContain(bob.id);
  expect(listIds(await fetchTeam({ week: '2027-03-01' }))).toEqual([admin.id]);
});

test('the near-limit list starts at exactly 90% of the limit, and has the most hours first', async () => {
  const [bob, carol] = [await addMember(admin), await addMember(admin)];
  await addShift(admin, MONDAY, '08:00', '17:59');
  await addShift(bob, MONDAY, '08:00', '18:00');
  await addShift(carol, MONDAY, '08:00', '19:30');

  expect(listIds(await fetchNearLimit(60))).toEqual([carol.id, bob.id]);
});

test('a shift in progress counts towards the limit', async () => {
  await addShift(admin, MONDAY, '11:00', null);
  expect((await fetchNearLimit()).members).toMatchObject([{ workedMinutes: 540, status: 'working' }]);
});

async function storeApiShift(clockInTime: string, clockOutTime: string) {
  const times = { clockIn: `${MONDAY}T${clockInTime}+09:00`, clockOut: `${MONDAY}T${clockOutTime}+09:00` };
  const client = await createApiKeyClient(admin);
  await client.callEndpoint(openApiEndpoints.storeAttendance, {
    body: { memberId: admin.id, date: MONDAY, ...times },
  });
}

test('a shift that reaches the threshold only in whole minutes is near the limit', async () => {
  await storeApiShift('09:00:59', '18:00:00');
  expect(listIds(await fetchNearLimit())).toEqual([admin.id]);
});

test('a shift that the open API overrode does not count towards the limit', async () => {
  await addShift(admin, MONDAY, '08:00', '19:00');
  await storeApiShift('09:00:00', '10:00:00');
  expect(listIds(await fetchNearLimit())).toEqual([]);
});
