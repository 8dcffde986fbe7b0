import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import {
  MAX_EMOJIS_PER_MESSAGE,
  MAX_PINS_PER_ROOM,
  messageEndpoints,
  toggleReactionEvent,
} from '@/contract/messages';
import { roomEndpoints } from '@/contract/rooms';
import { patchEvents } from '@/contract/sync';
import { createChatGroup } from '@/test/support/chat';
import { setUpTestServer } from '@/test/support/test-server';

const server = setUpTestServer();

async function callMessageEndpoint(caller, name, id, body?) {
  return (await caller.callEndpoint(messageEndpoints[name], { params: { id }, body })).message;
}
const getMessage = (caller, id) => callMessageEndpoint(caller, 'getMessage', id);
const pinMessage = (caller, id, isPinned = true) =>
  callMessageEndpoint(caller, 'pinMessage', id, { isPinned });
const forwardMessage = (caller, id, roomId, clientId = randomUUID()) =>
  callMessageEndpoint(caller, 'forwardMessage', id, { roomId, clientId });
const toggleReaction = (caller, messageId, emoji, on = true) =>
  caller.emitEvent(toggleReactionEvent, { messageId, emoji, on });
const listPins = async (caller, id) =>
  (await caller.callEndpoint(messageEndpoints.listPinnedMessages, { params: { id } })).messages;

async function createGroupWithMessage() {
  const group = await createChatGroup(server);
  return { ...group, message: await group.alice.sendMessage(group.room.id, 'confidential') };
}

test('an edit reaches the room as room:changed', async () => {
  const { alice, bob, message } = await createGroupWithMessage();
  await alice.editMessage(message.id, 'corrected');
  await expect
    .poll(() => bob.listPayloads(patchEvents.roomChanged).at(-1).messages)
    .toMatchObject([{ seq: message.seq, body: 'corrected', editedAt: expect.any(String) }]);
});

test('an edit cannot empty a text message', async () => {
  const { alice, message } = await createGroupWithMessage();
  await expect(alice.editMessage(message.id, ' ')).rejects.toMatchObject({ fields: { body: 'required' } });
});

test.each([
  ['edit', (caller, id, body) => caller.editMessage(id, body)],
  ['delete', (caller, id) => caller.deleteMessage(id)],
])('only the sender may %s a message', async (_action, attemptChange) => {
  const { bob, message } = await createGroupWithMessage();
  await expect(attemptChange(bob, message.id, 'changed')).rejects.toMatchObject({ code: 'forbidden' });
});

test('the text of a deleted message is not served again', async () => {
  const { alice, bob, room, message } = await createGroupWithMessage();
  await pinMessage(bob, message.id);
  await alice.deleteMessage(message.id);
  const responses = await Promise.all([
    bob.listMessages(room.id),
    bob.syncRooms(),
    getMessage(bob, message.id),
    listPins(bob, room.id),
  ]);
  expect(responses[0]).toMatchObject([{ id: message.id, deletedAt: expect.any(String) }]);
  expect(JSON.stringify(responses)).not.toContain('confidential');
});

test('a repeated delete changes nothing', async () => {
  const { alice, message } = await createGroupWithMessage();
  const deleted = await alice.deleteMessage(message.id);
  expect(await alice.deleteMessage(message.id)).toEqual(deleted);
});

const MESSAGE_ACTIONS = [
  ['edited', ({ alice, message }) => alice.editMessage(message.id, 'changed')],
  ['pinned', ({ alice, message }) => pinMessage(alice, message.id)],
  ['reacted to', ({ alice, message }) => toggleReaction(alice, message.id, '👍')],
  ['forwarded to its room', ({ alice, message }) => forwardMessage(alice, message.id, message.roomId)],
];

test.each(MESSAGE_ACTIONS)('a deleted message cannot be %s', async (_action, attemptAction) => {
  const group = await createGroupWithMessage();
  await group.alice.deleteMessage(group.message.id);
  await expect(attemptAction(group)).rejects.toMatchObject({ code: 'message_deleted' });
});

test.each(MESSAGE_ACTIONS)('a message in an archived room cannot be %s', async (_action, attemptAction) => {
  const group = await createGroupWithMessage();
  await group.alice.callEndpoint(roomEndpoints.updateRoom, {
    params: { id: group.room.id },
    body: { archived: true },
  });
  await expect(attemptAction(group)).rejects.toMatchObject({ code: 'room_archived' });
});

test('two encodings of one emoji share a reaction', async () => {
  const { alice, bob, message } = await createGroupWithMessage();
  await toggleReaction(alice, message.id, '\u2764');
  await toggleReaction(bob, message.id, '\u2764\uFE0F');
  await bob.waitForPendingEvents();
  expect(bob.listPayloads(patchEvents.reactionToggle).at(-1).messages[0].reactions).toEqual([
    { emoji: '\u2764\uFE0F', memberIds: [alice.id, bob.id] },
  ]);
});

test('concurrent and repeated reactions count each member once', async () => {
  const { alice, bob, message } = await createGroupWithMessage();
  await Promise.all([alice, bob, alice, bob].map((member) => toggleReaction(member, message.id, '👍')));
  expect((await getMessage(bob, message.id)).reactions[0].memberIds.toSorted()).toEqual(
    [alice.id, bob.id].toSorted(),
  );
});

test('toggles sent without waiting apply in the order sent', async () => {
  const { bob, message } = await createGroupWithMessage();
  const emojis = ['👍', '🎉', '👀', '🙏', '🔥', '🍵'];
  await Promise.all(
    emojis.flatMap((emoji) => [true, false].map((on) => toggleReaction(bob, message.id, emoji, on))),
  );
  expect((await getMessage(bob, message.id)).reactions).toEqual([]);
});

test('a message accepts a limited number of distinct emojis', async () => {
  const { bob, message } = await createGroupWithMessage();
  await Promise.all(
    range(MAX_EMOJIS_PER_MESSAGE).map((index) =>
      toggleReaction(bob, message.id, String.fromCodePoint(0x1f600 + index)),
    ),
  );
  await expect(toggleReaction(bob, message.id, '👍')).rejects.toMatchObject({
    code: 'reaction_limit_reached',
  });
});

test('any member pins and unpins', async () => {
  const { alice, bob, room, message } = await createGroupWithMessage();
  await pinMessage(bob, message.id);
  expect(await listPins(alice, room.id)).toMatchObject([{ id: message.id }]);
  await pinMessage(alice, message.id, false);
  expect(await listPins(alice, room.id)).toEqual([]);
});

test('a room accepts a limited number of pins', async () => {
  const { bob, room, message } = await createGroupWithMessage();
  const others = await Promise.all(range(MAX_PINS_PER_ROOM).map(() => bob.sendMessage(room.id, 'note')));
  await Promise.all(others.map(({ id }) => pinMessage(bob, id)));
  await expect(pinMessage(bob, message.id)).rejects.toMatchObject({ code: 'pin_limit_reached' });
});

test('a repeated forward stores one copy', async () => {
  const { bob, carol, message } = await createGroupWithMessage();
  const direct = await bob.createRoom('direct', [carol]);
  const { clientId } = await forwardMessage(bob, message.id, direct.id);
  await forwardMessage(bob, message.id, direct.id, clientId);
  expect(await carol.listMessages(direct.id)).toMatchObject([
    { senderId: bob.id, body: 'confidential', isForwarded: true },
  ]);
});

test('a forward that is retried after the original is deleted returns the stored copy', async () => {
  const { alice, bob, room, message } = await createGroupWithMessage();
  const copy = await forwardMessage(bob, message.id, room.id);
  await alice.deleteMessage(message.id);
  expect(await forwardMessage(bob, message.id, room.id, copy.clientId)).toEqual(copy);
});

test('a forward remains after the original is deleted', async () => {
  const { alice, bob, room, message } = await createGroupWithMessage();
  const copy = await forwardMessage(bob, message.id, room.id);
  await alice.deleteMessage(message.id);
  expect(await getMessage(bob, copy.id)).toEqual(copy);
});

test.each([
  [{}, [7, 8, 9, 10], true, false],
  [{ before: 7 }, [3, 4, 5, 6], true, true],
  [{ before: 5 }, [1, 2, 3, 4], false, true],
  [{ after: 0 }, [1, 2, 3, 4], false, true],
  [{ after: 6 }, [7, 8, 9, 10], true, false],
  [{ around: 5 }, [3, 4, 5, 6], true, true],
])(
  'the history page %j of ten messages holds the seqs %j',
  async (anchor, expectedSeqs, hasOlder, hasNewer) => {
    const { alice, room } = await createChatGroup(server);
    await Promise.all(range(10).map(() => alice.sendMessage(room.id, 'hello')));
    const page = await alice.callEndpoint(messageEndpoints.listMessages, {
      params: { id: room.id },
      query: { ...anchor, limit: 4 },
    });
    expect(page).toMatchObject({ messages: expectedSeqs.map((seq) => ({ seq })), hasOlder, hasNewer });
  },
);
