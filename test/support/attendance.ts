import { attendanceEndpoints, type ClockAction } from '@/contract/attendance';
import { vacationEndpoints } from '@/contract/vacations';
import { refreshAccount, type TestAccount } from './accounts';
import type { TestServer } from './test-server';

export function sendClockAction(account: TestAccount, action: ClockAction) {
  return account.callEndpoint(attendanceEndpoints.recordClockAction, { body: { action } });
}

export function fetchToday(viewer: TestAccount, id = viewer.id) {
  return viewer.callEndpoint(attendanceEndpoints.getToday, { params: { id } });
}

export function fetchWeek(viewer: TestAccount, week?: string, id = viewer.id) {
  return viewer.callEndpoint(attendanceEndpoints.getWeek, { params: { id }, query: { week } });
}

export async function addShift(
  account: TestAccount,
  date: string,
  clockInTime: string,
  clockOutTime: string | null,
) {
  const request = { params: { id: account.id }, body: { date, clockInTime, clockOutTime } };
  return (await account.callEndpoint(attendanceEndpoints.addShift, request)).record;
}

export async function addVacation(account: TestAccount, date: string, fields = {}) {
  const body = { startDate: date, endDate: date, kind: 'annual', ...fields };
  return (await account.callEndpoint(vacationEndpoints.createVacation, { body })).vacation;
}

/** Moves the server's clock, and renews the tokens of `account` in place. */
export async function setServerTime(server: TestServer, instant: string, account: TestAccount) {
  server.clock.setTime(instant);
  Object.assign(account, await refreshAccount(account));
}
