import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { messageEndpoints, readThreadEvent, toggleReactionEvent } from '@/contract/messages';
import { sendTypingEvent } from '@/contract/presence';
import { changedEvent } from '@/contract/realtime';
import { roomEndpoints } from '@/contract/rooms';
import { SYNC_TOPIC } from '@/contract/sync';
import { createAdmin } from '@/test/support/accounts';
import { connectChatMember, createChatGroup } from '@/test/support/chat';
import { setUpTestServer } from '@/test/support/test-server';

const server = setUpTestServer();

const callOnRoom =
  (endpoint, input = {}) =>
  (caller, { roomId }) =>
    caller.callEndpoint(endpoint, { params: { id: roomId }, ...input });
const callOnMessage =
  (endpoint, input = {}) =>
  (caller, { id }) =>
    caller.callEndpoint(endpoint, { params: { id }, ...input });

/** Each takes the caller and a message of the protected room. */
const OPERATIONS = Object.entries({
  updateRoom: callOnRoom(roomEndpoints.updateRoom, { body: { topic: 'changed' } }),
  joinChannel: callOnRoom(roomEndpoints.joinChannel),
  listRoomMembers: callOnRoom(roomEndpoints.listRoomMembers),
  addRoomMembers: (caller, message) =>
    callOnRoom(roomEndpoints.addRoomMembers, { body: { memberIds: [caller.id] } })(caller, message),
  removeRoomMember: (caller, { roomId, senderId }) => caller.removeRoomMember(roomId, senderId),
  updateMembership: callOnRoom(roomEndpoints.updateMembership, { body: { muted: true } }),
  listMessages: callOnRoom(messageEndpoints.listMessages),
  listPinnedMessages: callOnRoom(messageEndpoints.listPinnedMessages),
  listUnreadCounts: callOnRoom(messageEndpoints.listUnreadCounts, { query: { seqs: '1' } }),
  listReplies: callOnMessage(messageEndpoints.listReplies),
  getMessage: callOnMessage(messageEndpoints.getMessage),
  editMessage: callOnMessage(messageEndpoints.editMessage, { body: { body: 'changed' } }),
  deleteMessage: callOnMessage(messageEndpoints.deleteMessage),
  pinMessage: callOnMessage(messageEndpoints.pinMessage, { body: { isPinned: true } }),
  async forwardMessage(caller, message) {
    const body = { roomId: (await caller.createRoom('direct', [])).id, clientId: randomUUID() };
    return callOnMessage(messageEndpoints.forwardMessage, { body })(caller, message);
  },
  sendMessage: (caller, { roomId }) => caller.sendMessage(roomId, 'hello'),
  repeatClientId: (caller, { roomId, clientId }) => caller.sendMessage(roomId, 'hello', { clientId }),
  toggleReaction: (caller, { id }) =>
    caller.emitEvent(toggleReactionEvent, { messageId: id, emoji: '👍', on: true }),
  readRoom: (caller, { roomId }) => caller.readRoom(roomId, 1),
  readThread: (caller, { id }) => caller.emitEvent(readThreadEvent, { parentId: id, seq: 1 }),
  sendTyping: (caller, { roomId }) => caller.emitEvent(sendTypingEvent, { roomId }),
});

describe.each(['admin', 'removedMember', 'otherWorkspace'])(
  'a private channel, as seen by %s',
  (callerName) => {
    let caller;
    let message;

    beforeAll(async () => {
      const { alice, bob, carol } = await createChatGroup(server);
      const channel = await bob.createRoom('channel', [carol], { name: 'Private' });
      message = await carol.sendMessage(channel.id, 'confidential');
      await bob.removeRoomMember(channel.id, carol.id);
      const callers = {
        admin: alice,
        removedMember: carol,
        otherWorkspace: await connectChatMember(await createAdmin(server)),
      };
      caller = callers[callerName];
    });

    test.each(OPERATIONS)('%s answers not_found', async (_name, runOperation) => {
      await expect(runOperation(caller, message)).rejects.toMatchObject({ code: 'not_found' });
    });

    test('sync ignores a cursor for it', async () => {
      const response = await caller.syncRooms({ [message.roomId]: { seq: 0, rev: 0 } });
      expect(JSON.stringify(response)).not.toContain(message.roomId);
    });
  },
);

test('a member removed with an open socket gets one notice and nothing about the room', async () => {
  const { alice, bob, room } = await createChatGroup(server);
  await bob.waitForPendingEvents();
  bob.receivedEvents.length = 0;
  await alice.removeRoomMember(room.id, bob.id);
  await alice.emitEvent(sendTypingEvent, { roomId: room.id });
  await alice.sendMessage(room.id, 'after Bob');

  expect((await bob.syncRooms()).roomIds).toEqual([]);
  expect(JSON.stringify(bob.receivedEvents)).not.toContain(room.id);
  expect(bob.listPayloads(changedEvent).filter(({ topic }) => topic === SYNC_TOPIC)).toHaveLength(1);
});

test('a public channel is inaccessible to another workspace', async () => {
  const [{ alice }, nonMember] = await Promise.all([createChatGroup(server), createAdmin(server)]);
  const { id } = await alice.createRoom('channel', [], { name: 'General', isPublic: true });
  expect((await nonMember.callEndpoint(roomEndpoints.listChannels)).channels).toEqual([]);
  await expect(nonMember.callEndpoint(roomEndpoints.joinChannel, { params: { id } })).rejects.toMatchObject({
    code: 'not_found',
  });
});

test.each(['direct', 'group'])('a %s room cannot hold a member of another workspace', async (type) => {
  const [{ alice }, nonMember] = await Promise.all([createChatGroup(server), createAdmin(server)]);
  await expect(alice.createRoom(type, [nonMember])).rejects.toMatchObject({
    fields: { memberIds: 'invalid' },
  });
});
