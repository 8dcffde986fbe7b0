import { randomUUID } from 'node:crypto';
import { range, uniqBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createMentionToken, EVERYONE } from '@/contract/mentions';
import { messageEndpoints } from '@/contract/messages';
import { roomEndpoints } from '@/contract/rooms';
import { membershipChangedEvent, patchEvents } from '@/contract/sync';
import { getRoomBadge, MAX_BADGE_COUNT } from '@/contract/unread';
import { postMessage } from '@/server/src/modules/messages/sending.service';
import { deactivateMember } from '@/test/support/accounts';
import { createChatGroup } from '@/test/support/chat';
import { setUpTestServer } from '@/test/support/test-server';

const server = setUpTestServer();

const getMembership = async (member) => (await member.syncRooms()).memberships[0];

async function listUnreadCounts(caller, id, seqs) {
  const { counts } = await caller.callEndpoint(messageEndpoints.listUnreadCounts, {
    params: { id },
    query: { seqs: seqs.join() },
  });
  return counts.map(({ unreadCount }) => unreadCount);
}

test('a receipt reaches the sender', async () => {
  const { alice, bob, room } = await createChatGroup(server);
  const { seq, rev } = await alice.sendMessage(room.id, 'hello');
  await bob.readRoom(room.id, seq);
  await expect
    .poll(() => alice.listPayloads(patchEvents.receiptRead))
    .toMatchObject([{ fromRev: rev, members: [{ memberId: bob.id, lastReadSeq: seq }] }]);
});

test('a receipt sends the reader their new badge', async () => {
  const { alice, bob, room } = await createChatGroup(server);
  await Promise.all(range(3).map(() => alice.sendMessage(room.id, 'hello')));
  await bob.readRoom(room.id, 2);
  expect(bob.listPayloads(membershipChangedEvent)).toMatchObject([
    { membership: { lastReadSeq: 2, unreadCount: 1, countedSeq: 3 } },
  ]);
});

test('a deferred receipt is broadcast before the next message', async () => {
  const { alice, bob, room } = await createChatGroup(server);
  await bob.readRoom(room.id, (await alice.sendMessage(room.id, 'first')).seq);
  await alice.sendMessage(room.id, 'second');
  await alice.waitForPendingEvents();
  const patchNames = alice.receivedEvents
    .filter(({ payload }) => payload.roomId === room.id)
    .map(({ name }) => name);
  expect(patchNames).toEqual(['room:changed', 'message:new', 'receipt:read', 'message:new']);
});

test('a read marker never moves back', async () => {
  const { alice, bob, room } = await createChatGroup(server);
  await Promise.all(range(5).map(() => alice.sendMessage(room.id, 'hello')));
  await Promise.all([1, 2, 4, 3].map((seq) => bob.readRoom(room.id, seq)));
  await bob.readRoom(room.id, 2);
  expect((await getMembership(bob)).lastReadSeq).toBe(4);
});

test('a read marker never passes the last message', async () => {
  const { alice, bob, room } = await createChatGroup(server);
  await alice.sendMessage(room.id, 'hello');
  await bob.readRoom(room.id, Number.MAX_SAFE_INTEGER);
  expect((await getMembership(bob)).lastReadSeq).toBe(1);
});

test('the unread count beside a message leaves out the sender and deactivated members', async () => {
  const { alice, bob, carol } = await createChatGroup(server);
  const room = await alice.createRoom('group', [bob, carol]);
  await deactivateMember(alice, carol.id);
  await Promise.all(range(2).map(() => alice.sendMessage(room.id, 'hello')));
  expect(await listUnreadCounts(alice, room.id, [1, 2])).toEqual([1, 1]);
  await bob.readRoom(room.id, 1);
  expect(await listUnreadCounts(alice, room.id, [1, 2])).toEqual([0, 1]);
});

test('the members who have not read a message are listed', async () => {
  const { alice, bob, carol } = await createChatGroup(server);
  const { id } = await alice.createRoom('group', [bob, carol]);
  const { seq } = await alice.sendMessage(id, 'hello');
  await bob.readRoom(id, seq);
  const { members } = await alice.callEndpoint(roomEndpoints.listRoomMembers, {
    params: { id },
    query: { unreadSeq: seq },
  });
  expect(members).toMatchObject([{ memberId: carol.id }]);
});

test('a new room member sees the history and has nothing unread', async () => {
  const { alice, carol, room } = await createChatGroup(server);
  const message = await alice.sendMessage(room.id, 'before Carol');
  await alice.callEndpoint(roomEndpoints.addRoomMembers, {
    params: { id: room.id },
    body: { memberIds: [carol.id] },
  });
  const { patches, memberships } = await carol.syncRooms();
  expect(patches[0].messages).toContainEqual(message);
  expect(memberships).toMatchObject([{ unreadCount: 0 }]);
});

test('the server and the contract compute the same badge', async () => {
  const { alice, bob, room } = await createChatGroup(server);
  const emptyMembership = await getMembership(bob);
  const parent = await alice.sendMessage(room.id, 'counted');
  await alice.sendMessage(room.id, createMentionToken(bob.id));
  await alice.sendMessage(room.id, createMentionToken(bob.id) + createMentionToken(EVERYONE));
  await alice.sendMessage(room.id, createMentionToken(bob.id), { parentId: parent.id });
  await bob.sendMessage(room.id, createMentionToken(EVERYONE));
  await postMessage(server.getContext(), {
    roomId: room.id,
    kind: 'integration',
    senderLabel: 'CI',
    body: 'counted',
  });
  for (const type of ['call_started', 'call_missed']) {
    const systemEvent = { type, callId: randomUUID(), mode: 'voice' };
    await postMessage(server.getContext(), {
      roomId: room.id,
      kind: 'system',
      senderId: alice.id,
      systemEvent,
    });
  }

  const expectedBadge = { unreadCount: 5, mentionCount: 2 };
  expect(await getMembership(bob)).toMatchObject(expectedBadge);
  const receivedMessages = bob.listPayloads(patchEvents.messageNew).flatMap(({ messages }) => messages);
  expect(
    getRoomBadge(
      emptyMembership,
      uniqBy(receivedMessages, ({ id }) => id),
    ),
  ).toEqual(expectedBadge);
});

test('a badge stops counting at its limit', async () => {
  const { alice, bob, room } = await createChatGroup(server);
  await Promise.all(range(MAX_BADGE_COUNT + 5).map(() => alice.sendMessage(room.id, 'hello')));
  expect((await getMembership(bob)).unreadCount).toBe(MAX_BADGE_COUNT);
});
