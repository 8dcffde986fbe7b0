import { beforeEach, expect, test } from 'vitest';
import { vacationEndpoints } from '@/contract/vacations';
import { addMember, createAdmin, type TestAccount } from '@/test/support/accounts';
import { addVacation, fetchToday, fetchWeek } from '@/test/support/attendance';
import { setUpTestServer } from '@/test/support/test-server';

const server = setUpTestServer();
let admin: TestAccount;

beforeEach(async () => {
  server.clock.setTime('2027-03-08T10:00:00+09:00');
  admin = await createAdmin(server);
});

test('a morning and an afternoon half day on one date are both kept', async () => {
  await addVacation(admin, '2027-03-08', { part: 'am' });
  await addVacation(admin, '2027-03-08', { part: 'pm' });
  expect((await fetchWeek(admin)).days[0]!.vacations).toMatchObject([{ part: 'am' }, { part: 'pm' }]);
});

test('saving the same vacation twice stores it once', async () => {
  const first = await addVacation(admin, '2027-03-08');
  expect(await addVacation(admin, '2027-03-08')).toEqual(first);
});

test('a vacation cannot overlap another', async () => {
  await addVacation(admin, '2027-03-08', { endDate: '2027-03-10' });
  await expect(addVacation(admin, '2027-03-10', { part: 'pm' })).rejects.toMatchObject({
    fields: { startDate: 'overlapping' },
  });
});

test('a vacation cannot end before it starts', async () => {
  await expect(addVacation(admin, '2027-03-08', { endDate: '2027-03-07' })).rejects.toMatchObject({
    fields: { endDate: 'before_start' },
  });
});

test('cancelling a vacation restores the status', async () => {
  const { id } = await addVacation(admin, '2027-03-08');
  await admin.callEndpoint(vacationEndpoints.cancelVacation, { params: { id } });
  expect(await fetchToday(admin)).toMatchObject({ status: 'off', vacations: [] });
});

test("a member cannot cancel a colleague's vacation", async () => {
  const { id } = await addVacation(admin, '2027-03-08');
  const bob = await addMember(admin);
  await expect(bob.callEndpoint(vacationEndpoints.cancelVacation, { params: { id } })).rejects.toMatchObject({
    status: 404,
  });
});
