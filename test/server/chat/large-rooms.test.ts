import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { messageEndpoints } from '@/contract/messages';
import { MAX_SYNCED_MEMBER_COUNT, roomEndpoints } from '@/contract/rooms';
import { patchEvents } from '@/contract/sync';
import { members } from '@/server/src/modules/members/members.tables';
import { getReceiptQueue } from '@/server/src/modules/receipts/receipts.service';
import { generateEmail } from '@/test/support/accounts';
import { createChatGroup, getCursors } from '@/test/support/chat';
import { setUpTestServer } from '@/test/support/test-server';

const server = setUpTestServer({ DEFAULT_PLAN: 'premium' });

/** A channel of Alice, Bob and `otherCount` more active members, with one message from Alice. */
async function createChannel(otherCount) {
  const { alice, bob } = await createChatGroup(server);
  const fields = {
    workspaceId: alice.member.workspaceId,
    name: 'Reader',
    status: 'active',
    language: 'en',
    rev: 1,
  };
  const others = await server
    .getContext()
    .db.insert(members)
    .values(range(otherCount).map(() => ({ ...fields, email: generateEmail() })))
    .returning();
  const channel = await alice.createRoom('channel', [bob, ...others], { name: 'Everyone' });
  await alice.sendMessage(channel.id, 'announcement');
  return { alice, bob, others, channel };
}

test('500 readers of one message cause at most two broadcasts', async () => {
  const { alice, others, channel } = await createChannel(500);
  const queue = getReceiptQueue(server.getContext());
  await Promise.all(others.map(({ id }) => queue.enqueueItem({ roomId: channel.id, memberId: id, seq: 1 })));
  await expect
    .poll(() => alice.listPayloads(patchEvents.receiptRead).flatMap((patch) => patch.members))
    .toHaveLength(500);
  expect(alice.listPayloads(patchEvents.receiptRead).length).toBeLessThanOrEqual(2);
});

test('a large room syncs without member rows', async () => {
  const { bob } = await createChannel(MAX_SYNCED_MEMBER_COUNT);
  expect((await bob.syncRooms()).patches[0]).toMatchObject({
    room: { isLarge: true, memberCount: MAX_SYNCED_MEMBER_COUNT + 2 },
    members: [],
  });
});

test('a receipt in a large room leaves the other members’ cursors current', async () => {
  const { alice, bob, channel } = await createChannel(MAX_SYNCED_MEMBER_COUNT);
  const cursors = getCursors(await alice.syncRooms());
  await bob.readRoom(channel.id, 1);
  expect((await alice.syncRooms(cursors)).patches).toEqual([]);
});

test('a receipt in a large room lowers the unread count', async () => {
  const { alice, bob, channel } = await createChannel(MAX_SYNCED_MEMBER_COUNT);
  await bob.readRoom(channel.id, 1);
  const { counts } = await alice.callEndpoint(messageEndpoints.listUnreadCounts, {
    params: { id: channel.id },
    query: { seqs: '1' },
  });
  expect(counts).toEqual([{ seq: 1, unreadCount: MAX_SYNCED_MEMBER_COUNT }]);
});

test('the member list pages through every member once', async () => {
  const { alice, channel } = await createChannel(148);
  const listPage = (after?) =>
    alice.callEndpoint(roomEndpoints.listRoomMembers, { params: { id: channel.id }, query: { after } });
  const firstPage = await listPage();
  const secondPage = await listPage(firstPage.nextCursor);
  expect(new Set([...firstPage.members, ...secondPage.members].map(({ memberId }) => memberId)).size).toBe(
    150,
  );
  expect(secondPage.nextCursor).toBeNull();
});
