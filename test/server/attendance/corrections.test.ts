import { beforeEach, describe, expect, test } from 'vitest';
import { attendanceEndpoints } from '@/contract/attendance';
import { auditEndpoints } from '@/contract/audit';
import { addMember, createAdmin, type TestAccount } from '@/test/support/accounts';
import { addShift, fetchToday, fetchWeek, sendClockAction, setServerTime } from '@/test/support/attendance';
import { setUpTestServer } from '@/test/support/test-server';

const server = setUpTestServer();
let admin: TestAccount;

function correctShift(caller, id, clockOutTime) {
  const body = { clockInTime: '09:00', clockOutTime, reason: 'Forgot' };
  return caller.callEndpoint(attendanceEndpoints.correctShift, { params: { id }, body });
}

describe('a forgotten clock-out', () => {
  let recordId: string;

  beforeEach(async () => {
    server.clock.setTime('2027-03-08T09:00:00+09:00');
    admin = await createAdmin(server);
    await sendClockAction(admin, 'in');
    await setServerTime(server, '2027-03-09T08:00:00+09:00', admin);
    recordId = (await fetchWeek(admin)).days[0]!.records[0]!.id;
  });

  test('is flagged and not counted', async () => {
    expect((await fetchWeek(admin)).days[0]).toMatchObject({
      workedMinutes: 0,
      records: [{ isClockOutMissing: true }],
    });
  });

  test('does not block the next clock-in', async () => {
    expect(await sendClockAction(admin, 'in')).toMatchObject({
      status: 'working',
      missingClockOuts: [{ date: '2027-03-08' }],
    });
  });

  test('counts once it is corrected', async () => {
    await correctShift(admin, recordId, '18:00');
    expect((await fetchWeek(admin)).workedMinutes).toBe(540);
    expect((await fetchToday(admin)).missingClockOuts).toEqual([]);
  });

  test('leaves an audit entry when it is corrected', async () => {
    await correctShift(admin, recordId, '18:00');
    const { entries } = await admin.callEndpoint(auditEndpoints.listAuditEntries, { query: {} });
    expect(entries[0]).toMatchObject({
      action: 'attendance_corrected',
      values: { name: admin.member.name, date: '2027-03-08' },
      changes: [
        { field: 'clockOut', from: null, to: '18:00' },
        { field: 'reason', from: null, to: 'Forgot' },
      ],
    });
  });

  test('cannot be corrected by a colleague', async () => {
    await expect(correctShift(await addMember(admin), recordId, '18:00')).rejects.toMatchObject({
      status: 403,
    });
  });

  test("cannot be found by another workspace's admin", async () => {
    await expect(correctShift(await createAdmin(server), recordId, '18:00')).rejects.toMatchObject({
      status: 404,
    });
  });
});

describe('an added shift', () => {
  beforeEach(async () => {
    server.clock.setTime('2027-03-28T12:00:00+02:00');
    admin = await createAdmin(server, { timeZone: 'Europe/Madrid' });
  });

  test('ends on the next day when its clock-out time is the earlier one', async () => {
    const record = await addShift(admin, '2027-03-27', '22:00', '06:00');
    expect(record).toMatchObject({
      clockIn: '2027-03-27T21:00:00.000Z',
      clockOut: '2027-03-28T04:00:00.000Z',
    });
  });

  test.each([
    ['2027-03-28', '13:00', '14:00', { clockInTime: 'in_future' }],
    ['2027-03-28', '09:00', '14:00', { clockOutTime: 'in_future' }],
    ['2027-03-26', '09:00', '09:00', { clockOutTime: 'before_start' }],
    ['2027-03-26', '09:00', null, { clockOutTime: 'required' }],
  ])('on %s from %s to %s is refused', async (date, clockInTime, clockOutTime, expectedFields) => {
    await expect(addShift(admin, date, clockInTime, clockOutTime)).rejects.toMatchObject({
      fields: expectedFields,
    });
  });

  test("cannot overlap the previous date's night shift", async () => {
    await addShift(admin, '2027-03-25', '22:00', '06:00');
    await expect(addShift(admin, '2027-03-26', '05:00', '09:00')).rejects.toMatchObject({
      fields: { clockInTime: 'overlapping' },
    });
  });

  test('can be deleted', async () => {
    const { id } = await addShift(admin, '2027-03-25', '09:00', '18:00');
    await admin.callEndpoint(attendanceEndpoints.deleteShift, { params: { id } });
    expect((await fetchWeek(admin)).workedMinutes).toBe(0);
  });
});
