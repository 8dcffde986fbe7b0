import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { API_KEYS_TOPIC, apiKeyEndpoints } from '@/contract/api-keys';
import { authEndpoints } from '@/contract/auth';
import { integrationEndpoints } from '@/contract/integrations';
import { postEndpoints } from '@/contract/posts';
import { changedEvent } from '@/contract/realtime';
import { roomEndpoints } from '@/contract/rooms';
import { systemLinkEndpoints } from '@/contract/system-links';
import { todoEndpoints } from '@/contract/todos';
import { addMember, createAdmin, generateEmail, verifyEmail } from '@/test/support/accounts';
import { createApiClient } from '@/test/support/api-client';
import { createAlertChannel } from '@/test/support/integrations';
import { createPost } from '@/test/support/search';
import { setUpTestServer } from '@/test/support/test-server';

const server = setUpTestServer();

/** Sends the same request twice at once, as when a retry overlaps a slow first attempt. */
function sendTwice(client, endpoint, body, params?) {
  const input = { params, body: { ...body, clientId: randomUUID() } };
  return Promise.all([client.callEndpoint(endpoint, input), client.callEndpoint(endpoint, input)]);
}

test.each([
  ['todo', todoEndpoints.createTodo, { title: 'Call Mai' }],
  ['post', postEndpoints.createPost, { title: 'Office update', body: '' }],
  ['room', roomEndpoints.createRoom, { type: 'channel', name: 'launch' }],
  ['systemLink', systemLinkEndpoints.createSystemLink, { label: 'Wiki', url: 'https://wiki.example.com' }],
])('a repeated request creates one %s', async (resourceName, endpoint, body) => {
  const [first, second] = await sendTwice(await createAdmin(server), endpoint, body);
  expect(second[resourceName].id).toBe(first[resourceName].id);
});

test('a repeated request creates one comment', async () => {
  const admin = await createAdmin(server);
  const params = { id: (await createPost(admin)).id };
  await sendTwice(admin, postEndpoints.createComment, { body: 'Thanks' }, params);
  expect((await admin.callEndpoint(postEndpoints.getPost, { params })).post.commentCount).toBe(1);
});

test('a repeated request creates one integration', async () => {
  const admin = await createAdmin(server);
  const body = { kind: 'custom', label: 'Builds', targetRoomId: await createAlertChannel(admin) };
  await sendTwice(admin, integrationEndpoints.createIntegration, body);
  expect((await admin.callEndpoint(integrationEndpoints.listIntegrations)).integrations).toHaveLength(1);
});

test('a repeated request creates one workspace', async () => {
  const { ticket } = await verifyEmail(server, generateEmail());
  const body = { ticket, name: 'Acme', memberName: 'Alice Park', timeZone: 'Asia/Seoul' };
  const [first, second] = await sendTwice(createApiClient(server.url), authEndpoints.createWorkspace, body);
  expect(second.member).toEqual(first.member);
});

test('a repeated request creates one API key', async () => {
  const admin = await createAdmin(server);
  await sendTwice(admin, apiKeyEndpoints.createApiKey, { label: 'HR', scopes: ['message:write'] });
  expect((await admin.callEndpoint(apiKeyEndpoints.listApiKeys)).apiKeys).toHaveLength(1);
});

test('the secret from a repeated API key request works', async () => {
  const admin = await createAdmin(server);
  const body = { label: 'HR', scopes: ['message:write' as const], clientId: randomUUID() };
  await admin.callEndpoint(apiKeyEndpoints.createApiKey, { body });
  const { secret } = await admin.callEndpoint(apiKeyEndpoints.createApiKey, { body });

  const { data } = await createApiClient(server.url, secret).sendRequest({
    method: 'post',
    url: '/api/v1/messages',
    data: { email: admin.member.email, body: 'Payslips are ready' },
  });

  expect(data).toMatchObject({ body: 'Payslips are ready' });
});

test('a repeated API key request notifies devices, which list the end of the secret', async () => {
  const admin = await createAdmin(server);
  const body = { label: 'HR', scopes: ['message:write' as const], clientId: randomUUID() };
  await admin.callEndpoint(apiKeyEndpoints.createApiKey, { body });
  const client = await admin.connectSocket();

  await admin.callEndpoint(apiKeyEndpoints.createApiKey, { body });

  await expect.poll(() => client.listPayloads(changedEvent)).toContainEqual({ topic: API_KEYS_TOPIC });
});

test('a repeated request gets no secret for a revoked API key', async () => {
  const admin = await createAdmin(server);
  const body = { label: 'HR', scopes: ['message:write' as const], clientId: randomUUID() };
  const { apiKey } = await admin.callEndpoint(apiKeyEndpoints.createApiKey, { body });
  await admin.callEndpoint(apiKeyEndpoints.revokeApiKey, { params: { id: apiKey.id } });

  await expect(admin.callEndpoint(apiKeyEndpoints.createApiKey, { body })).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('two members may use the same client id', async () => {
  const admin = await createAdmin(server);
  const bob = await addMember(admin);
  const clientId = randomUUID();
  await admin.callEndpoint(todoEndpoints.createTodo, { body: { title: 'Private', clientId } });

  const { todo } = await bob.callEndpoint(todoEndpoints.createTodo, { body: { title: 'Mine', clientId } });

  expect(todo).toMatchObject({ memberId: bob.id, title: 'Mine' });
});
