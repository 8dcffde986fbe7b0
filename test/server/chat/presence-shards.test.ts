import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { presenceEvent } from '@/contract/presence';
import { broadcastPresence } from '@/server/src/modules/presence/presence-broadcast';
import { createAdmin } from '@/test/support/accounts';
import { connectChatMember } from '@/test/support/chat';
import { setUpTestServer } from '@/test/support/test-server';

const DEVICE_COUNT = 110;

const server = setUpTestServer();

async function countAwayUpdates(device) {
  await device.waitForPendingEvents();
  const updates = device.listPayloads(presenceEvent).flatMap((payload) => payload.updates);
  return updates.filter(({ attendanceStatus }) => attendanceStatus === 'away').length;
}

test('a sharded broadcast reaches each device of the workspace once, and no other', async () => {
  const admin = await createAdmin(server);
  const nonMember = await connectChatMember(await createAdmin(server));
  const devices = await Promise.all(range(DEVICE_COUNT).map(() => connectChatMember(admin)));
  await broadcastPresence(server.getContext(), admin.member.workspaceId, {
    updates: [{ memberId: admin.id, attendanceStatus: 'away' }],
  });
  expect(await Promise.all([nonMember, ...devices].map(countAwayUpdates))).toEqual([
    0,
    ...devices.map(() => 1),
  ]);
});
