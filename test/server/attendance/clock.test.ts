import { expect, test } from 'vitest';
import { attendanceEndpoints } from '@/contract/attendance';
import { memberEndpoints } from '@/contract/members';
import { addMember, createAdmin } from '@/test/support/accounts';
import { addShift, fetchToday, fetchWeek, sendClockAction, setServerTime } from '@/test/support/attendance';
import { setUpTestServer } from '@/test/support/test-server';

const server = setUpTestServer();

function createAdminAt(instant, timeZone = 'Asia/Seoul') {
  server.clock.setTime(instant);
  return createAdmin(server, { timeZone });
}

async function recordShift(account, clockIn, clockOut) {
  await setServerTime(server, clockIn, account);
  await sendClockAction(account, 'in');
  await setServerTime(server, clockOut, account);
  await sendClockAction(account, 'out');
}

test('clock actions move the status through working, away and off', async () => {
  const admin = await createAdmin(server);
  expect((await sendClockAction(admin, 'in')).status).toBe('working');
  expect((await sendClockAction(admin, 'away')).status).toBe('away');
  expect((await sendClockAction(admin, 'back')).status).toBe('working');
  expect((await sendClockAction(admin, 'out')).status).toBe('off');
});

test.each(['out', 'away', 'back'] as const)('the action "%s" requires a clock-in', async (action) => {
  const request = sendClockAction(await createAdmin(server), action);
  await expect(request).rejects.toMatchObject({ status: 409, code: 'not_clocked_in' });
});

test('concurrent clock-ins create one shift', async () => {
  const admin = await createAdmin(server);
  await Promise.all(Array.from({ length: 5 }, () => sendClockAction(admin, 'in')));
  expect((await fetchToday(admin)).shifts).toHaveLength(1);
});

test('a night shift counts on the date of its clock-in', async () => {
  const admin = await createAdminAt('2027-03-08T00:00:00+09:00');
  await recordShift(admin, '2027-03-08T21:00:00+09:00', '2027-03-09T05:30:00+09:00');
  expect((await fetchWeek(admin)).days.slice(0, 2)).toMatchObject([
    { date: '2027-03-08', workedMinutes: 510 },
    { date: '2027-03-09', workedMinutes: 0 },
  ]);
});

test('Monday morning in Seoul, which is Sunday in UTC, counts in the new week', async () => {
  const admin = await createAdminAt('2027-03-08T00:00:00+09:00');
  await recordShift(admin, '2027-03-08T08:30:00+09:00', '2027-03-08T08:50:00+09:00');
  expect((await fetchWeek(admin)).days[0]).toMatchObject({ date: '2027-03-08', workedMinutes: 20 });
  expect((await fetchWeek(admin, '2027-03-07')).workedMinutes).toBe(0);
});

test('a shift across the start of daylight saving in Madrid counts 7 hours', async () => {
  const admin = await createAdminAt('2027-03-27T00:00:00+01:00', 'Europe/Madrid');
  await recordShift(admin, '2027-03-27T22:00:00+01:00', '2027-03-28T06:00:00+02:00');
  expect((await fetchWeek(admin)).days[5]).toMatchObject({ date: '2027-03-27', workedMinutes: 420 });
});

test('shifts of one date add up', async () => {
  const admin = await createAdminAt('2027-03-08T00:00:00+09:00');
  await recordShift(admin, '2027-03-08T09:00:00+09:00', '2027-03-08T12:00:00+09:00');
  await recordShift(admin, '2027-03-08T14:00:00+09:00', '2027-03-08T16:00:00+09:00');
  expect((await fetchToday(admin)).workedMinutes).toBe(300);
});

test("the member's time zone takes precedence over the workspace's", async () => {
  const admin = await createAdminAt('2027-03-08T08:30:00+09:00');
  const body = { timeZone: 'America/New_York' };
  await admin.callEndpoint(memberEndpoints.updateMember, { params: { id: admin.id }, body });
  expect((await sendClockAction(admin, 'in')).date).toBe('2027-03-07');
});

test('the week follows the limit and the break that an admin sets', async () => {
  const admin = await createAdminAt('2027-03-09T00:00:00+09:00');
  await addShift(admin, '2027-03-08', '09:00', '18:00');
  const body = { weeklyLimitMinutes: 420, dailyBreakMinutes: 60 };
  await admin.callEndpoint(attendanceEndpoints.updatePolicy, { body });
  expect(await fetchWeek(admin)).toMatchObject({ workedMinutes: 480, overLimit: true });
});

test('a member cannot change the policy', async () => {
  const bob = await addMember(await createAdmin(server));
  const body = { weeklyLimitMinutes: 420, dailyBreakMinutes: 60 };
  await expect(bob.callEndpoint(attendanceEndpoints.updatePolicy, { body })).rejects.toMatchObject({
    status: 403,
  });
});
