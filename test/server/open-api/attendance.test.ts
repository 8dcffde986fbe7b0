import { beforeEach, expect, test } from 'vitest';
import { attendanceEndpoints } from '@/contract/attendance';
import { addDays } from '@/contract/calendar-dates';
import { openApiEndpoints } from '@/contract/open-api';
import { createAdmin } from '@/test/support/accounts';
import { addShift, fetchToday, fetchWeek, sendClockAction } from '@/test/support/attendance';
import { createApiKeyClient } from '@/test/support/open-api';
import { setUpTestServer } from '@/test/support/test-server';

const server = setUpTestServer();
let admin;
let client;

beforeEach(async () => {
  server.clock.setTime('2027-03-08T20:00:00+09:00');
  admin = await createAdmin(server);
  client = await createApiKeyClient(admin, ['attendance:write']);
});

function buildRow(clockInTime = '09:00', clockOutTime = '18:00', date = '2027-03-08') {
  const [clockIn, clockOut] = [clockInTime, clockOutTime].map((time) => `${date}T${time}:00+09:00`);
  return { email: admin.member.email, date, clockIn, clockOut };
}

function postRow(body) {
  return client.callEndpoint(openApiEndpoints.storeAttendance, { body });
}

function postBatch(rows) {
  return client.callEndpoint(openApiEndpoints.storeAttendanceBatch, { body: { rows } });
}

test('a member can be named by id', async () => {
  const record = await postRow({ ...buildRow(), email: undefined, memberId: admin.id });
  expect(record).toMatchObject({ memberId: admin.id, source: 'api', clockIn: '2027-03-08T00:00:00.000Z' });
});

test('an API record overrides an earlier app record', async () => {
  await addShift(admin, '2027-03-08', '08:00', '19:00');
  await postRow(buildRow());
  expect((await fetchWeek(admin)).days[0]).toMatchObject({
    workedMinutes: 540,
    records: [{ source: 'api' }],
  });
});

test('a later clock-in in the app is refused', async () => {
  await postRow(buildRow());
  await expect(sendClockAction(admin, 'in')).rejects.toMatchObject({ code: 'attendance_managed_by_api' });
});

test('an API record cannot be deleted in the app', async () => {
  const { id } = await postRow(buildRow());
  const request = admin.callEndpoint(attendanceEndpoints.deleteShift, { params: { id } });
  await expect(request).rejects.toMatchObject({ code: 'attendance_managed_by_api' });
});

test.each([
  [{ clockOut: null }, 'working'],
  [{ clockOut: '2027-03-08T22:00:00+09:00' }, 'working'],
  [{ clockIn: null, clockOut: null, status: 'away' }, 'away'],
])('a row with %j sets the status to %s', async (fields, expectedStatus) => {
  await postRow({ ...buildRow(), ...fields });
  expect((await fetchToday(admin)).status).toBe(expectedStatus);
});

test("a request replaces the date's earlier API rows", async () => {
  await postRow(buildRow('05:00', '08:00'));
  await postBatch([buildRow('09:00', '12:00'), buildRow('14:00', '16:00')]);
  expect((await fetchWeek(admin)).workedMinutes).toBe(300);
});

test('concurrent repeats leave one record', async () => {
  await Promise.all(Array.from({ length: 5 }, () => postRow(buildRow())));
  expect((await fetchWeek(admin)).days[0]!.records).toHaveLength(1);
});

test.each([
  [{ date: '2027-02-30' }, { date: 'invalid_date' }],
  [{ date: '0000-01-01' }, { date: 'out_of_range' }],
  [{ clockIn: '2027-03-08T09:00:00' }, { clockIn: 'invalid_instant' }],
  [{ clockOut: '2027-03-08T08:00:00+09:00' }, { clockOut: 'before_start' }],
  [{ clockOut: '2027-04-08T18:00:00+09:00' }, { clockOut: 'out_of_range' }],
  [{ clockIn: null }, { clockIn: 'required' }],
  [{ date: '2027-03-09' }, { clockIn: 'date_mismatch' }],
  [{ email: null }, { email: 'required' }],
  [{ email: 'nobody@example.com' }, { email: 'unknown_member' }],
])('a row with %j gets a field error', async (fields, expectedFields) => {
  await expect(postRow({ ...buildRow(), ...fields })).rejects.toMatchObject({
    status: 400,
    fields: expectedFields,
  });
});

test("a key cannot write for another workspace's member", async () => {
  const nonMember = await createAdmin(server);
  const request = postRow({ ...buildRow(), email: null, memberId: nonMember.id });
  await expect(request).rejects.toMatchObject({ fields: { memberId: 'unknown_member' } });
});

test('a batch has one result per row, in order', async () => {
  expect(await postBatch([{ ...buildRow(), date: '2027-02-30' }, buildRow(), null])).toMatchObject({
    storedCount: 1,
    failedCount: 2,
    results: [
      { error: { fields: { date: 'invalid_date' } } },
      { source: 'api' },
      { error: { code: 'invalid_request' } },
    ],
  });
});

test('a split shift with one invalid half changes nothing', async () => {
  await postRow(buildRow());
  expect((await postBatch([buildRow('09:00', '12:00'), buildRow('16:00', '14:00')])).storedCount).toBe(0);
  expect((await fetchWeek(admin)).workedMinutes).toBe(540);
});

function buildDailyRows(rowCount) {
  return Array.from({ length: rowCount }, (_, index) =>
    buildRow('09:00', '18:00', addDays('2025-01-01', index)),
  );
}

test('a batch of 500 rows is stored', async () => {
  expect((await postBatch(buildDailyRows(500))).storedCount).toBe(500);
});

test('a batch of 501 rows is refused', async () => {
  await expect(postBatch(buildDailyRows(501))).rejects.toMatchObject({
    status: 400,
    fields: { rows: 'too_many' },
  });
});
