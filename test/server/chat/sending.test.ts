import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { eventRejectedEvent } from '@/contract/realtime';
import { patchEvents } from '@/contract/sync';
import { postMessage } from '@/server/src/modules/messages/sending.service';
import { deactivateMember } from '@/test/support/accounts';
import { connectChatMember, createChatGroup } from '@/test/support/chat';
import { setUpTestServer } from '@/test/support/test-server';

const server = setUpTestServer();

function postAlert(roomId, body, clientId?) {
  return postMessage(server.getContext(), {
    roomId,
    kind: 'integration',
    senderLabel: 'Payroll',
    body,
    clientId,
  });
}

test('a sent message reaches the other member as a patch', async () => {
  const { alice, bob, room } = await createChatGroup(server);
  const message = await alice.sendMessage(room.id, '안녕하세요 👋');
  await expect
    .poll(() => bob.listPayloads(patchEvents.messageNew))
    .toEqual([
      {
        roomId: room.id,
        fromRev: room.rev,
        toRev: message.rev,
        lastSeq: 1,
        members: [],
        messages: [message],
      },
    ]);
});

test('the acknowledged message equals the stored one', async () => {
  const { alice, bob, room } = await createChatGroup(server);
  const message = await alice.sendMessage(room.id, '  "quoted" \\u0000 \\ $1 {a,b}\n\tñ  ');
  expect(await bob.listMessages(room.id)).toEqual([message]);
  expect((await bob.syncRooms()).patches[0].messages).toEqual([message]);
});

test('concurrent sends get consecutive seqs and keep each sender’s order', async () => {
  const { alice, bob, room } = await createChatGroup(server);
  const sendAll = (sender) =>
    Promise.all(range(40).map((index) => sender.sendMessage(room.id, String(index))));
  await Promise.all([sendAll(alice), sendAll(bob)]);

  const messages = await alice.listMessages(room.id, { limit: 100 });
  expect(messages.map(({ seq }) => seq)).toEqual(range(1, 81));
  expect(messages.filter(({ senderId }) => senderId === bob.id).map(({ body }) => Number(body))).toEqual(
    range(40),
  );
});

test('the patches of concurrent sends leave no gap', async () => {
  const { alice, room } = await createChatGroup(server);
  await Promise.all(range(40).map(() => alice.sendMessage(room.id, 'hello')));
  await alice.waitForPendingEvents();
  const patches = alice.listPayloads(patchEvents.messageNew);
  expect(patches.slice(1).map(({ fromRev }) => fromRev)).toEqual(
    patches.slice(0, -1).map(({ toRev }) => toRev),
  );
  expect(patches.flatMap(({ messages }) => messages)).toHaveLength(40);
});

test('a retry after a server restart returns the stored row', async () => {
  const { alice, room } = await createChatGroup(server);
  const message = await alice.sendMessage(room.id, 'once');
  await server.restartServer();

  const reconnected = await connectChatMember(alice);
  expect(await reconnected.sendMessage(room.id, 'once', { clientId: message.clientId })).toEqual(message);
  expect(await reconnected.listMessages(room.id)).toHaveLength(1);
});

test('concurrent repeats of one clientId store one row and consume one seq', async () => {
  const { alice, room } = await createChatGroup(server);
  const clientId = randomUUID();
  await Promise.all([
    alice.sendMessage(room.id, 'first'),
    ...range(5).map(() => alice.sendMessage(room.id, 'repeated', { clientId })),
  ]);
  expect((await alice.sendMessage(room.id, 'last')).seq).toBe(3);
});

test('two members may use the same clientId', async () => {
  const { alice, bob, room } = await createChatGroup(server);
  const { clientId } = await alice.sendMessage(room.id, 'from Alice');
  expect(await bob.sendMessage(room.id, 'from Bob', { clientId })).toMatchObject({
    seq: 2,
    body: 'from Bob',
  });
});

test('a retry of a deleted message does not restore its text', async () => {
  const { alice, room } = await createChatGroup(server);
  const { id, clientId } = await alice.sendMessage(room.id, 'secret');
  await alice.deleteMessage(id);
  expect(await alice.sendMessage(room.id, 'secret', { clientId })).toMatchObject({ id, body: '' });
});

test('a refused send does not affect the others in its batch', async () => {
  const { alice, room } = await createChatGroup(server);
  const roomIds = [room.id, room.id, randomUUID(), room.id];
  const results = await Promise.allSettled(roomIds.map((roomId) => alice.sendMessage(roomId, 'hello')));
  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled', 'rejected', 'fulfilled']);
});

test('a send that PostgreSQL rejects does not affect the others in its batch', async () => {
  const { alice, room } = await createChatGroup(server);
  await Promise.allSettled(['one', 'two', 'NUL \0', 'three'].map((body) => postAlert(room.id, body)));
  expect(await alice.listMessages(room.id)).toMatchObject([
    { seq: 1, body: 'one' },
    { seq: 2, body: 'two' },
    { seq: 3, body: 'three' },
  ]);
});

test('an integration message with a repeated clientId is stored once', async () => {
  const { alice, room } = await createChatGroup(server);
  const clientId = randomUUID();
  await postAlert(room.id, 'Payslips are ready', clientId);
  await postAlert(room.id, 'Payslips are ready', clientId);
  expect(await alice.listMessages(room.id)).toMatchObject([
    { kind: 'integration', senderId: null, senderLabel: 'Payroll' },
  ]);
});

test('a body of 10,000 characters is accepted', async () => {
  const { alice, room } = await createChatGroup(server);
  expect((await alice.sendMessage(room.id, '가'.repeat(10_000))).body).toHaveLength(10_000);
});

test.each([
  ['a body of 10,001 characters', { body: 'a'.repeat(10_001) }, { body: 'too_long' }],
  ['a blank body', { body: ' \n' }, { body: 'required' }],
  ['a NUL character', { body: 'a\0b' }, { body: 'invalid_character' }],
  ['a malformed roomId', { roomId: '1' }, { roomId: 'invalid_id' }],
  ['no clientId', { clientId: undefined }, { clientId: 'required' }],
  ['an unknown parentId', { parentId: randomUUID() }, { parentId: 'invalid' }],
])('a send with %s is refused', async (_description, overrides, expectedFields) => {
  const { alice, room } = await createChatGroup(server);
  await expect(alice.sendMessage(room.id, 'hello', overrides)).rejects.toMatchObject({
    code: 'invalid_request',
    fields: expectedFields,
  });
});

test('a send without an acknowledgement callback is reported and not stored', async () => {
  const { alice, room } = await createChatGroup(server);
  alice.socket.emit('message:send', { roomId: room.id, clientId: randomUUID(), body: 'hello' });
  await expect.poll(() => alice.listPayloads(eventRejectedEvent)).toHaveLength(1);
  expect(await alice.listMessages(room.id)).toEqual([]);
});

test('a direct chat with a deactivated member keeps its history and refuses sends', async () => {
  const { alice, bob } = await createChatGroup(server);
  const direct = await alice.createRoom('direct', [bob]);
  const message = await bob.sendMessage(direct.id, 'Goodbye');
  await deactivateMember(alice, bob.id);

  await expect(alice.sendMessage(direct.id, 'Hello?')).rejects.toMatchObject({
    code: 'recipient_deactivated',
  });
  expect(await alice.listMessages(direct.id)).toEqual([message]);
});
