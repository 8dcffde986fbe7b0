import { IncomingWebhook } from '@slack/webhook';
import { beforeEach, expect, test } from 'vitest';
import { integrationEndpoints } from '@/contract/integrations';
import { MESSAGE_MAX_LENGTH } from '@/contract/messages';
import { addMember, createAdmin } from '@/test/support/accounts';
import { connectIntegration, listFeedMessages } from '@/test/support/integrations';
import { setUpTestServer } from '@/test/support/test-server';

const server = setUpTestServer();
const FORM_TYPE = 'application/x-www-form-urlencoded';
let admin;
let webhook;

beforeEach(async () => {
  admin = await createAdmin(server);
  webhook = await connectIntegration(admin);
});

function postBody(body, contentType = 'application/json') {
  return fetch(webhook.webhookUrl, { method: 'POST', headers: { 'content-type': contentType }, body });
}

function postText(text) {
  return postBody(JSON.stringify({ text }));
}

test("the official Slack client posts under the integration's label", async () => {
  const result = await new IncomingWebhook(webhook.webhookUrl).send({
    text: 'Build passed',
    username: 'Alice Park',
  });

  expect(result.text).toBe('ok');
  expect(await listFeedMessages(admin)).toMatchObject([
    { roomId: webhook.targetRoomId, senderLabel: 'Team tool', body: 'Build passed' },
  ]);
});

test.each([
  ['a form field', new URLSearchParams({ payload: '{"text":"a+b 완료"}' }).toString()],
  ['JSON labelled as a form', '{"text":"a+b 완료"}'],
])('the payload can be %s', async (description, body) => {
  await postBody(body, FORM_TYPE);

  expect(await listFeedMessages(admin)).toMatchObject([{ body: 'a+b 완료' }]);
});

test.each(['', '{', '{}', '{"text":" "}', '{"blocks":"text"}', 'payload=null'])(
  'the body "%s" gets 400',
  async (body) => {
    expect((await postBody(body)).status).toBe(400);
  },
);

test('a body over 256 KB gets 413', async () => {
  expect((await postText('a'.repeat(300_000))).status).toBe(413);
});

test('a text over the message limit is truncated', async () => {
  await postText('a'.repeat(MESSAGE_MAX_LENGTH + 1));

  expect(await listFeedMessages(admin)).toMatchObject([{ body: `${'a'.repeat(MESSAGE_MAX_LENGTH - 1)}…` }]);
});

test('characters that PostgreSQL cannot store are removed', async () => {
  await postText('a\0b\ud800');

  expect(await listFeedMessages(admin)).toMatchObject([{ body: 'ab' }]);
});

test('the 61st request in a minute gets 429', async () => {
  await Promise.all(Array.from({ length: 60 }, () => postBody('{}')));

  expect((await postText('Build passed')).status).toBe(429);
});

test('a revoked webhook gets 404', async () => {
  await admin.callEndpoint(integrationEndpoints.revokeIntegration, { params: { id: webhook.id } });

  expect((await postText('Build passed')).status).toBe(404);
});

test("the feed omits the alerts of other members' rooms", async () => {
  await postText('Build passed');

  expect(await listFeedMessages(await addMember(admin))).toEqual([]);
});

test('the feed pages from the newest alert to the oldest', async () => {
  const texts = Array.from({ length: 35 }, (_, index) => `Build ${index}`);
  for (const text of texts) await postText(text);

  const firstPage = await admin.callEndpoint(integrationEndpoints.listAlerts, { query: {} });
  const lastPage = await admin.callEndpoint(integrationEndpoints.listAlerts, {
    query: { before: firstPage.nextCursor },
  });

  expect([...firstPage.items, ...lastPage.items].map(({ message }) => message.body)).toEqual(texts.reverse());
  expect(lastPage.nextCursor).toBeNull();
});
