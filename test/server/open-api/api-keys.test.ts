import { expect, test } from 'vitest';
import { apiKeyEndpoints } from '@/contract/api-keys';
import { auditEndpoints } from '@/contract/audit';
import { memberEndpoints } from '@/contract/members';
import { openApiEndpoints } from '@/contract/open-api';
import { apiKeys } from '@/server/src/modules/api-keys/api-keys.tables';
import { addMember, createAdmin } from '@/test/support/accounts';
import { createApiClient } from '@/test/support/api-client';
import { createApiKeyClient } from '@/test/support/open-api';
import { setUpTestServer } from '@/test/support/test-server';

const server = setUpTestServer();

/** Sends an invalid body, so 400 means that the key was accepted. */
function sendEmptyRequest(client, url = '/api/v1/attendance') {
  return client.sendRequest({ method: 'post', url, data: {} });
}

test.each(Object.values(openApiEndpoints))(
  '$path answers 401 without a key, before validation',
  async ({ path }) => {
    expect((await sendEmptyRequest(createApiClient(server.url), path)).status).toBe(401);
  },
);

test("a member's access token is not an API key", async () => {
  expect((await sendEmptyRequest(await createAdmin(server))).status).toBe(401);
});

test('an API key is not an access token', async () => {
  const client = await createApiKeyClient(await createAdmin(server));
  await expect(client.callEndpoint(memberEndpoints.listMembers)).rejects.toMatchObject({ status: 401 });
});

test.each([
  ['attendance:write', { attendance: 400, vacation: 400, messages: 403 }],
  ['vacation:write', { attendance: 403, vacation: 400, messages: 403 }],
  ['message:write', { attendance: 403, vacation: 403, messages: 400 }],
] as const)('the scope %s gives %j', async (scope, expectedStatuses) => {
  const client = await createApiKeyClient(await createAdmin(server), [scope]);
  for (const [resource, expectedStatus] of Object.entries(expectedStatuses)) {
    expect((await sendEmptyRequest(client, `/api/v1/${resource}`)).status).toBe(expectedStatus);
  }
});

test('the 61st request in a minute gets 429 with Retry-After, also after a restart', async () => {
  const client = await createApiKeyClient(await createAdmin(server));
  const responses = await Promise.all(Array.from({ length: 60 }, () => sendEmptyRequest(client)));
  expect(responses.map(({ status }) => status)).not.toContain(429);
  await server.restartServer();
  const response = await sendEmptyRequest(client);
  expect(response.status).toBe(429);
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});

test('the secret is neither stored nor listed', async () => {
  const admin = await createAdmin(server);
  const { secret } = await createApiKeyClient(admin);
  const storedRows = await server.getContext().db.select().from(apiKeys);
  const { data: listing } = await admin.sendRequest({ url: '/api-keys' });
  expect(JSON.stringify([storedRows, listing])).not.toContain(secret);
});

test('the list shows the last use', async () => {
  const admin = await createAdmin(server);
  await sendEmptyRequest(await createApiKeyClient(admin));
  const listing = await admin.callEndpoint(apiKeyEndpoints.listApiKeys);
  expect(listing.apiKeys).toMatchObject([{ lastUsedAt: expect.any(String) }]);
});

test('creating and revoking a key are audited', async () => {
  const admin = await createAdmin(server);
  const { id } = await createApiKeyClient(admin);
  await admin.callEndpoint(apiKeyEndpoints.revokeApiKey, { params: { id } });
  const { entries } = await admin.callEndpoint(auditEndpoints.listAuditEntries, { query: {} });
  expect(entries.map(({ action }) => action)).toEqual(['api_key_revoked', 'api_key_created']);
});

test('a member cannot create a key', async () => {
  const bob = await addMember(await createAdmin(server));
  await expect(createApiKeyClient(bob)).rejects.toMatchObject({ status: 403 });
});

test("an admin cannot revoke another workspace's key", async () => {
  const { id } = await createApiKeyClient(await createAdmin(server));
  const otherAdmin = await createAdmin(server);
  await expect(
    otherAdmin.callEndpoint(apiKeyEndpoints.revokeApiKey, { params: { id } }),
  ).rejects.toMatchObject({ status: 404 });
});
