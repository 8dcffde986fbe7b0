import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { auditEndpoints } from '@/contract/audit';
import { integrationEndpoints } from '@/contract/integrations';
import { memberEndpoints } from '@/contract/members';
import { roomEndpoints } from '@/contract/rooms';
import { startPartnerServer } from '@/test/fakes/partner-server';
import { addMember, createAdmin } from '@/test/support/accounts';
import {
  connectIntegration,
  createAlertChannel,
  listFeedMessages,
  testIntegration,
} from '@/test/support/integrations';
import { setUpTestServer } from '@/test/support/test-server';

const server = setUpTestServer();
let admin;

beforeEach(async () => {
  admin = await createAdmin(server);
});

async function addAdmin() {
  const account = await addMember(admin);
  await admin.callEndpoint(memberEndpoints.updateMember, {
    params: { id: account.id },
    body: { role: 'admin' },
  });
  return account;
}

async function listIntegrations(account) {
  return (await account.callEndpoint(integrationEndpoints.listIntegrations)).integrations;
}

function renameIntegration(account, { id }) {
  return account.callEndpoint(integrationEndpoints.updateIntegration, {
    params: { id },
    body: { label: 'Renamed' },
  });
}

function revokeIntegration(account, { id }) {
  return account.callEndpoint(integrationEndpoints.revokeIntegration, { params: { id } });
}

async function getWebhookStatus({ webhookUrl }) {
  return (await fetch(webhookUrl, { method: 'POST', body: '{"text":"Build passed"}' })).status;
}

async function connectAndLeaveRoom(otherAdmin) {
  const targetRoomId = await createAlertChannel(admin, { memberIds: [otherAdmin.id] });
  const webhook = await connectIntegration(admin, { targetRoomId });
  await admin.callEndpoint(roomEndpoints.removeRoomMember, {
    params: { id: targetRoomId, memberId: admin.id },
  });
  return webhook;
}

test('a member who is not an admin cannot connect a service', async () => {
  await expect(connectIntegration(await addMember(admin))).rejects.toMatchObject({ status: 403 });
});

test('the creator must be in the target room', async () => {
  const targetRoomId = await createAlertChannel(await addMember(admin));

  await expect(connectIntegration(admin, { targetRoomId })).rejects.toMatchObject({ status: 404 });
});

test.each([
  [undefined, 'required'],
  ['calendar.ics', 'invalid_url'],
  ['ftp://calendar.example/team.ics', 'invalid_url'],
  ['webcal://%zz/team.ics', 'invalid_url'],
])('the calendar address %s is the field error %s', async (url, code) => {
  await expect(connectIntegration(admin, { kind: 'calendar', url })).rejects.toMatchObject({
    fields: { url: code },
  });
});

test.each(['calendar', 'drive'])(
  'a %s on a private address is an error without OUTBOUND_ALLOW',
  async (kind) => {
    const partner = await startPartnerServer();
    onTestFinished(partner.close);

    expect(await connectIntegration(admin, { kind, url: partner.url })).toMatchObject({
      status: 'error',
      errorCause: 'address_not_allowed',
    });
  },
);

test('an admin outside a private room sees no name and no address, in the list or in the audit log', async () => {
  const otherAdmin = await addAdmin();
  await connectIntegration(admin);

  const integrations = await listIntegrations(otherAdmin);
  const auditLog = await otherAdmin.callEndpoint(auditEndpoints.listAuditEntries, { query: {} });

  expect(integrations).toMatchObject([{ isRedacted: true }]);
  expect(JSON.stringify([integrations, auditLog])).not.toMatch(/Team tool|alerts|\/webhooks\//);
});

test('an admin outside a public channel sees the whole integration', async () => {
  const webhook = await connectIntegration(admin, {
    targetRoomId: await createAlertChannel(admin, { isPublic: true }),
  });

  expect(await listIntegrations(await addAdmin())).toEqual([webhook]);
});

test.each([
  ['test', testIntegration],
  ['edit', renameIntegration],
])('an admin outside a private room cannot %s its integration', async (verb, runAction) => {
  await expect(runAction(await addAdmin(), await connectIntegration(admin))).rejects.toMatchObject({
    status: 404,
  });
});

test('an admin outside a private room can revoke its integration', async () => {
  const { integration } = await revokeIntegration(await addAdmin(), await connectIntegration(admin));

  expect(integration).toMatchObject({ status: 'revoked', isRedacted: true });
});

test("another workspace's admin cannot revoke an integration", async () => {
  await expect(
    revokeIntegration(await createAdmin(server), await connectIntegration(admin)),
  ).rejects.toMatchObject({ status: 404 });
});

test('a webhook stops when its creator leaves the room', async () => {
  const otherAdmin = await addAdmin();
  const webhook = await connectAndLeaveRoom(otherAdmin);

  expect(await getWebhookStatus(webhook)).toBe(403);
  expect(await listIntegrations(otherAdmin)).toMatchObject([{ status: 'error', errorCause: 'creator_left' }]);
});

test('an admin in the room takes over a webhook by saving it', async () => {
  const otherAdmin = await addAdmin();
  const webhook = await connectAndLeaveRoom(otherAdmin);

  await renameIntegration(otherAdmin, webhook);

  expect(await getWebhookStatus(webhook)).toBe(200);
});

test('a test posts an alert', async () => {
  await testIntegration(admin, await connectIntegration(admin));

  expect(await listFeedMessages(admin)).toMatchObject([
    { alert: { type: 'test' }, body: 'Test alert: The connection works.' },
  ]);
});

test('connecting, testing, editing and revoking are audited', async () => {
  const webhook = await connectIntegration(admin);
  for (const runAction of [testIntegration, renameIntegration, revokeIntegration])
    await runAction(admin, webhook);

  const { entries } = await admin.callEndpoint(auditEndpoints.listAuditEntries, { query: {} });

  expect(entries.map(({ action }) => action)).toEqual([
    'integration_revoked',
    'integration_updated',
    'integration_tested',
    'integration_created',
  ]);
});
