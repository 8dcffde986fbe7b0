import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import getPort from 'get-port';
import { expect, onTestFinished, test } from 'vitest';
import { presenceEvent, presenceSnapshotEvent, sendTypingEvent, typingEvent } from '@/contract/presence';
import { sendHeartbeat } from '@/server/src/modules/presence/online.service';
import { queuePresenceUpdate } from '@/server/src/modules/presence/presence-updates';
import { createChatGroup } from '@/test/support/chat';
import { startServerProcess } from '@/test/support/server-process';
import { connectSocket } from '@/test/support/socket-client';
import { setUpTestServer } from '@/test/support/test-server';

const server = setUpTestServer();

function getReportedState(observer, member) {
  const updates = observer.listPayloads(presenceEvent).flatMap((payload) => payload.updates);
  return updates.findLast(({ memberId }) => memberId === member.id)?.isOnline;
}

const waitForState = (observer, member, isOnline) =>
  expect.poll(() => getReportedState(observer, member)).toBe(isOnline);
const listOnlineIds = async (caller, memberIds?) =>
  (await caller.emitEvent(presenceSnapshotEvent, { memberIds })).onlineMemberIds;

async function createOnlineGroup() {
  const group = await createChatGroup(server);
  await Promise.all([group.bob, group.carol].map((member) => waitForState(member, member, true)));
  return group;
}

test('a member is online until their last device disconnects', async () => {
  const { alice, bob, carol } = await createOnlineGroup();
  await bob.connectSocket();
  bob.socket.disconnect();
  carol.socket.disconnect();
  await waitForState(alice, carol, false);
  expect(await listOnlineIds(alice, [bob.id, carol.id])).toEqual([bob.id]);
});

test('presence does not cross workspaces', async () => {
  const [{ alice }, { bob: nonMember }] = await Promise.all([createOnlineGroup(), createOnlineGroup()]);
  expect(await listOnlineIds(alice, [nonMember.id])).toEqual([]);
  expect(getReportedState(alice, nonMember)).toBeUndefined();
});

test('a crashed node takes offline only the members with no socket on another node', async () => {
  const secondNode = await startServerProcess(
    { ...server.settings, PORT: String(await getPort()) },
    'source',
  );
  onTestFinished(() => secondNode.stopProcess('SIGKILL'));
  const { alice, bob, carol } = await createOnlineGroup();
  carol.socket.disconnect();
  await waitForState(alice, carol, false);
  await connectSocket(secondNode.url, bob.accessToken);
  await connectSocket(secondNode.url, carol.accessToken);
  await expect.poll(() => listOnlineIds(alice)).toContain(carol.id);

  await secondNode.stopProcess('SIGKILL');
  server.clock.advanceMinutes(1);
  await sendHeartbeat(server.getContext());
  await expect.poll(() => listOnlineIds(alice, [bob.id, carol.id])).toEqual([bob.id]);
});

test('a mass reconnect is reported without listing the members', async () => {
  const { alice } = await createOnlineGroup();
  for (const memberId of range(1000).map(() => randomUUID())) {
    queuePresenceUpdate(server.getContext(), alice.member.workspaceId, { memberId, isOnline: true });
  }
  await expect
    .poll(() => alice.listPayloads(presenceEvent).at(-1))
    .toEqual({ updates: [], isOnlineStale: true });
});

test('typing reaches only the other members of the room', async () => {
  const { alice, bob, carol, room } = await createChatGroup(server);
  await alice.emitEvent(sendTypingEvent, { roomId: room.id });
  await Promise.all([bob.waitForPendingEvents(), carol.waitForPendingEvents()]);
  expect([alice, bob, carol].map((member) => member.listPayloads(typingEvent))).toEqual([
    [],
    [{ roomId: room.id, parentId: null, memberId: alice.id }],
    [],
  ]);
});
