import { beforeEach, expect, test } from 'vitest';
import { memberEndpoints } from '@/contract/members';
import { openApiEndpoints } from '@/contract/open-api';
import { presenceEvent, presenceSnapshotEvent } from '@/contract/presence';
import { workspaceEndpoints } from '@/contract/workspaces';
import { refreshExpiredStatuses } from '@/server/src/modules/attendance/live-status.service';
import { members } from '@/server/src/modules/members/members.tables';
import { addMember, createAdmin, type TestAccount } from '@/test/support/accounts';
import { addVacation, sendClockAction, setServerTime } from '@/test/support/attendance';
import { createApiKeyClient } from '@/test/support/open-api';
import { setUpTestServer } from '@/test/support/test-server';

const server = setUpTestServer();
let admin: TestAccount;

beforeEach(async () => {
  server.clock.setTime('2027-03-08T09:00:00+09:00');
  admin = await createAdmin(server);
});

/** Returns the attendance updates of each `presence` event that has any. */
function listUpdateBatches(socket) {
  return socket
    .listPayloads(presenceEvent)
    .map(({ updates }) => updates.filter((update) => update.attendanceStatus))
    .filter((updates) => updates.length > 0);
}

async function expectSnapshotStatus(expectedStatus) {
  await refreshExpiredStatuses(server.getContext());
  const socket = await admin.connectSocket();
  const fetchStatus = async () =>
    (await socket.emitEvent(presenceSnapshotEvent, {})).attendanceStatuses[admin.id];
  await expect.poll(async () => (await fetchStatus()) ?? 'off').toBe(expectedStatus);
}

test('a colleague receives a clock-in', async () => {
  const socket = await (await addMember(admin)).connectSocket();
  await sendClockAction(admin, 'in');
  await expect
    .poll(() => listUpdateBatches(socket))
    .toMatchObject([[{ memberId: admin.id, attendanceStatus: 'working' }]]);
});

test("a snapshot omits another workspace's members", async () => {
  await sendClockAction(admin, 'in');
  const socket = await (await createAdmin(server)).connectSocket();
  expect(
    (await socket.emitEvent(presenceSnapshotEvent, { memberIds: [admin.id] })).attendanceStatuses,
  ).toEqual({});
});

test('the start of a vacation is broadcast when midnight passes', async () => {
  await setServerTime(server, '2027-03-08T23:59:00+09:00', admin);
  await addVacation(admin, '2027-03-09');
  const socket = await admin.connectSocket();
  server.clock.advanceMinutes(1);
  await expect.poll(() => listUpdateBatches(socket)).toMatchObject([[{ attendanceStatus: 'vacation' }]]);
});

test('the status returns to off after a vacation', async () => {
  await addVacation(admin, '2027-03-08');
  await expectSnapshotStatus('vacation');
  await setServerTime(server, '2027-03-09T00:00:00+09:00', admin);
  await expectSnapshotStatus('off');
});

test('the status returns to off after a forgotten clock-out', async () => {
  await sendClockAction(admin, 'in');
  await setServerTime(server, '2027-03-09T04:00:00+09:00', admin);
  await expectSnapshotStatus('off');
});

test("a change of the member's time zone updates the status", async () => {
  await addVacation(admin, '2027-03-07');
  await admin.callEndpoint(memberEndpoints.updateMember, {
    params: { id: admin.id },
    body: { timeZone: 'America/Denver' },
  });
  await expectSnapshotStatus('vacation');
});

test("a change of the workspace's time zone updates the status", async () => {
  await addVacation(admin, '2027-03-07');
  await admin.callEndpoint(workspaceEndpoints.updateWorkspace, { body: { timeZone: 'America/Denver' } });
  await expectSnapshotStatus('vacation');
});

test('300 clock-ins in one batch arrive as one event', async () => {
  const { workspaceId } = admin.member;
  const emails = Array.from({ length: 300 }, (_, index) => `worker${index}@example.com`);
  await server
    .getContext()
    .db.insert(members)
    .values(emails.map((email) => ({ workspaceId, email, name: email, language: 'en' as const, rev: 1 })));
  const socket = await admin.connectSocket();
  const rows = emails.map((email) => ({ email, date: '2027-03-08', clockIn: '2027-03-08T08:59:00+09:00' }));
  await (
    await createApiKeyClient(admin)
  ).callEndpoint(openApiEndpoints.storeAttendanceBatch, { body: { rows } });
  await expect.poll(() => listUpdateBatches(socket).map((updates) => updates.length)).toEqual([300]);
});
