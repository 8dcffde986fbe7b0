import { beforeEach, expect, test } from 'vitest';
import { apiKeyEndpoints } from '@/contract/api-keys';
import { openApiEndpoints } from '@/contract/open-api';
import { createAdmin } from '@/test/support/accounts';
import { fetchWeek } from '@/test/support/attendance';
import { createApiKeyClient } from '@/test/support/open-api';
import { setUpTestServer } from '@/test/support/test-server';

const server = setUpTestServer();
let admin;
let client;

beforeEach(async () => {
  admin = await createAdmin(server);
  client = await createApiKeyClient(admin, ['attendance:write']);
});

function buildRow(fields = {}) {
  return {
    email: admin.member.email,
    startDate: '2027-03-08',
    endDate: '2027-03-09',
    kind: 'annual',
    ...fields,
  };
}

function postVacation(fields = {}) {
  return client.callEndpoint(openApiEndpoints.storeVacation, { body: buildRow(fields) });
}

async function listMondayVacations() {
  return (await fetchWeek(admin, '2027-03-08')).days[0]!.vacations;
}

test('acceptance check 7: a key with the attendance scope posts a vacation', async () => {
  await postVacation();
  const { days } = await fetchWeek(admin, '2027-03-08');
  expect(days.slice(0, 3).map(({ status }) => status)).toEqual(['vacation', 'vacation', 'off']);
});

test('acceptance check 8: a revoked key gets 401 and stores nothing', async () => {
  await admin.callEndpoint(apiKeyEndpoints.revokeApiKey, { params: { id: client.id } });
  await expect(postVacation()).rejects.toMatchObject({ status: 401 });
  expect(await listMondayVacations()).toEqual([]);
});

test('the same vacation twice is one', async () => {
  await Promise.all([postVacation(), postVacation()]);
  expect(await listMondayVacations()).toHaveLength(1);
});

test('the same vacation twice in a batch is one', async () => {
  const body = { rows: [buildRow(), buildRow()] };
  const { results } = await client.callEndpoint(openApiEndpoints.storeVacationBatch, { body });
  const [stored] = await listMondayVacations();
  expect(results).toEqual([stored, stored]);
});

test('a morning and an afternoon are two', async () => {
  await postVacation({ part: 'am' });
  await postVacation({ part: 'pm' });
  expect(await listMondayVacations()).toMatchObject([{ part: 'am' }, { part: 'pm' }]);
});

test('cancelling removes only the named part', async () => {
  await postVacation({ part: 'am' });
  await postVacation({ part: 'pm' });
  await client.callEndpoint(openApiEndpoints.cancelVacation, { body: buildRow({ part: 'am' }) });
  expect(await listMondayVacations()).toMatchObject([{ part: 'pm' }]);
});

test('cancelling a vacation that does not exist reports a count of 0', async () => {
  expect(await client.callEndpoint(openApiEndpoints.cancelVacation, { body: buildRow() })).toEqual({
    cancelledCount: 0,
  });
});

test.each([
  [{ startDate: '2027-02-30' }, { startDate: 'invalid_date' }],
  [{ endDate: '2027-03-07' }, { endDate: 'before_start' }],
  [{ endDate: '2207-03-09' }, { endDate: 'out_of_range' }],
  [{ kind: undefined }, { kind: 'required' }],
  [{ part: 'evening' }, { part: 'invalid' }],
])('a vacation with %j gets only that field error', async (fields, expectedFields) => {
  await expect(postVacation(fields)).rejects.toHaveProperty('fields', expectedFields);
});
