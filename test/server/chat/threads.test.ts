import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createMentionToken, EVERYONE } from '@/contract/mentions';
import { messageEndpoints, readThreadEvent } from '@/contract/messages';
import { roomEndpoints } from '@/contract/rooms';
import { createChatGroup, getCursors } from '@/test/support/chat';
import { setUpTestServer } from '@/test/support/test-server';

const server = setUpTestServer();

const sendReply = (sender, parent, body = 'reply') =>
  sender.sendMessage(parent.roomId, body, { parentId: parent.id });
const readThread = (reader, { parentId, seq }) => reader.emitEvent(readThreadEvent, { parentId, seq });
const listReplies = (caller, id) =>
  caller.callEndpoint(messageEndpoints.listReplies, { params: { id }, query: {} });
const listActivity = (caller, query = {}) => caller.callEndpoint(messageEndpoints.listActivity, { query });

async function createThread() {
  const group = await createChatGroup(server);
  return { ...group, parent: await group.alice.sendMessage(group.room.id, 'question') };
}

test('a reply is counted on its parent and absent from the main list', async () => {
  const { alice, bob, room, parent } = await createThread();
  await Promise.all([sendReply(bob, parent), sendReply(bob, parent), sendReply(bob, parent)]);
  expect(await alice.listMessages(room.id)).toMatchObject([
    { id: parent.id, replyCount: 3, lastReply: { seq: 4, senderId: bob.id } },
  ]);
});

test('a thread lists its parent and replies', async () => {
  const { alice, bob, parent } = await createThread();
  const reply = await sendReply(bob, parent);
  expect(await listReplies(alice, parent.id)).toMatchObject({ parent: { id: parent.id }, messages: [reply] });
});

test('a reply to a reply is refused', async () => {
  const { bob, parent } = await createThread();
  await expect(sendReply(bob, await sendReply(bob, parent))).rejects.toMatchObject({
    fields: { parentId: 'invalid' },
  });
});

test('a reply to a message of another room is refused', async () => {
  const { carol, parent } = await createThread();
  const notes = await carol.createRoom('direct', []);
  await expect(sendReply(carol, { ...parent, roomId: notes.id })).rejects.toMatchObject({
    fields: { parentId: 'invalid' },
  });
});

test('the badge is 0 after opening the room and the thread when the newest item is a reply', async () => {
  const { alice, bob, room, parent } = await createThread();
  const reply = await sendReply(alice, parent);
  await bob.readRoom(room.id, parent.seq);
  await readThread(bob, reply);
  expect(await bob.syncRooms()).toMatchObject({
    memberships: [{ unreadCount: 0, lastReadSeq: reply.seq }],
    threadReads: [{ parentId: parent.id, lastReadSeq: reply.seq }],
  });
});

test('opening a thread leaves an unseen top-level message unread', async () => {
  const { alice, bob, room, parent } = await createThread();
  await bob.readRoom(room.id, parent.seq);
  await alice.sendMessage(room.id, 'unseen');
  await readThread(bob, await sendReply(alice, parent));
  expect((await bob.syncRooms()).memberships).toMatchObject([{ unreadCount: 1, lastReadSeq: parent.seq }]);
});

test('a thread marker never moves back', async () => {
  const { alice, bob, parent } = await createThread();
  const [first, second] = await Promise.all([sendReply(alice, parent), sendReply(alice, parent)]);
  await readThread(bob, second);
  await readThread(bob, first);
  expect((await listReplies(bob, parent.id)).threadReads).toMatchObject([{ lastReadSeq: second.seq }]);
});

test('a thread marker set while a device was offline arrives by sync', async () => {
  const { alice, bob, parent } = await createThread();
  const reply = await sendReply(alice, parent);
  const cursors = getCursors(await bob.syncRooms());
  await readThread(bob, reply);
  expect((await bob.syncRooms(cursors)).threadReads).toMatchObject([{ lastReadSeq: reply.seq }]);
});

test('the activity list pages through mentions and replies, newest first', async () => {
  const { alice, bob, room, parent } = await createThread();
  const reply = await sendReply(bob, parent);
  const mention = await bob.sendMessage(room.id, `${createMentionToken(alice.id)}님`);
  await bob.sendMessage(room.id, 'unrelated');
  const announcement = await bob.sendMessage(room.id, createMentionToken(EVERYONE));

  const firstPage = await listActivity(alice, { limit: 2 });
  expect(firstPage.items).toEqual([
    { reason: 'mention', message: announcement, isUnread: true },
    { reason: 'mention', message: mention, isUnread: true },
  ]);
  expect(await listActivity(alice, { before: firstPage.nextCursor })).toEqual({
    items: [{ reason: 'reply', message: reply, isUnread: true }],
    nextCursor: null,
  });
});

test('a member who replied sees the later replies in their activity', async () => {
  const { alice, bob, parent } = await createThread();
  await sendReply(alice, parent, 'before Bob');
  await sendReply(bob, parent, createMentionToken(EVERYONE));
  await readThread(bob, await sendReply(alice, parent, 'after Bob'));
  expect((await listActivity(bob)).items).toMatchObject([
    { message: { body: 'after Bob' }, isUnread: false },
  ]);
});

test.each([
  ['is edited out', ({ alice }, id) => alice.editMessage(id, 'nobody')],
  ['is deleted', ({ alice }, id) => alice.deleteMessage(id)],
  ['is in a room that the member left', ({ bob, room }) => bob.removeRoomMember(room.id, bob.id)],
])('a mention that %s leaves the activity list', async (_description, applyChange) => {
  const group = await createChatGroup(server);
  const { id } = await group.alice.sendMessage(group.room.id, createMentionToken(group.bob.id));
  await applyChange(group, id);
  expect((await listActivity(group.bob)).items).toEqual([]);
});

test('a forward does not repeat the original’s mention', async () => {
  const { alice, bob, room } = await createChatGroup(server);
  const { id } = await alice.sendMessage(room.id, createMentionToken(bob.id));
  await alice.callEndpoint(messageEndpoints.forwardMessage, {
    params: { id },
    body: { roomId: room.id, clientId: randomUUID() },
  });
  expect((await listActivity(bob)).items).toMatchObject([{ message: { id } }]);
});

test('mentions from before a member joined are not their activity', async () => {
  const { alice, carol, room } = await createChatGroup(server);
  await alice.sendMessage(room.id, createMentionToken(carol.id));
  await alice.sendMessage(room.id, createMentionToken(EVERYONE));
  await alice.callEndpoint(roomEndpoints.addRoomMembers, {
    params: { id: room.id },
    body: { memberIds: [carol.id] },
  });
  expect((await listActivity(carol)).items).toEqual([]);
});
