import { beforeEach, expect, test } from 'vitest';
import { integrationEndpoints } from '@/contract/integrations';
import { roomEndpoints } from '@/contract/rooms';
import { addMember, createAdmin } from '@/test/support/accounts';
import { connectChatMember } from '@/test/support/chat';
import {
  connectIntegration,
  createAlertChannel,
  listFeedMessages,
  testIntegration,
} from '@/test/support/integrations';
import { setUpTestServer } from '@/test/support/test-server';

const server = setUpTestServer();
let admin;
let roomId;
let olderAlert;
let newerAlert;

beforeEach(async () => {
  admin = await createAdmin(server);
  roomId = await createAlertChannel(admin, { isPublic: true });
  const webhook = await connectIntegration(admin, { targetRoomId: roomId });
  await testIntegration(admin, webhook);
  await testIntegration(admin, webhook);
  [olderAlert, newerAlert] = await listFeedMessages(admin);
});

async function countUnreadAlerts(account) {
  return (await account.callEndpoint(integrationEndpoints.countUnreadAlerts)).unreadCount;
}

function markAlertsRead({ id }) {
  return admin.callEndpoint(integrationEndpoints.markAlertsRead, { body: { messageId: id } });
}

test('alerts are unread for a member who has no feed marker', async () => {
  expect(await countUnreadAlerts(admin)).toBe(2);
});

test('only the alerts above the feed marker are unread', async () => {
  await markAlertsRead(olderAlert);

  const { items } = await admin.callEndpoint(integrationEndpoints.listAlerts, { query: {} });
  expect(items.map(({ isUnread }) => isUnread)).toEqual([true, false]);
  expect(await countUnreadAlerts(admin)).toBe(1);
});

test('the feed marker never moves back', async () => {
  await markAlertsRead(newerAlert);
  await markAlertsRead(olderAlert);

  expect(await countUnreadAlerts(admin)).toBe(0);
});

test('an alert that was read in its room is not counted', async () => {
  await (await connectChatMember(admin)).readRoom(roomId, olderAlert.seq);

  expect(await countUnreadAlerts(admin)).toBe(1);
});

test('alerts from before a member joined the room are not counted', async () => {
  const member = await addMember(admin);
  await member.callEndpoint(roomEndpoints.joinChannel, { params: { id: roomId } });

  expect(await countUnreadAlerts(member)).toBe(0);
});
