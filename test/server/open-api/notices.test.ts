import { beforeEach, expect, test } from 'vitest';
import { memberEndpoints } from '@/contract/members';
import { messageEndpoints } from '@/contract/messages';
import { openApiEndpoints } from '@/contract/open-api';
import { roomEndpoints } from '@/contract/rooms';
import { addMember, createAdmin, deactivateMember } from '@/test/support/accounts';
import { connectChatMember } from '@/test/support/chat';
import { createApiKeyClient } from '@/test/support/open-api';
import { setUpTestServer } from '@/test/support/test-server';

const server = setUpTestServer();
let admin;
let bob;
let client;

beforeEach(async () => {
  admin = await createAdmin(server);
  bob = await addMember(admin);
  client = await createApiKeyClient(admin, ['message:write'], 'Payroll');
});

async function createChannel(creator, isPublic, memberIds: string[] = []) {
  const body = { type: 'channel', name: 'notices', isPublic, memberIds };
  return (await creator.callEndpoint(roomEndpoints.createRoom, { body })).room.id;
}

function postNotice(target) {
  return client.callEndpoint(openApiEndpoints.postMessage, {
    body: { body: 'Payslips are ready.', ...target },
  });
}

function postIdempotentNotice(sender, data) {
  return sender.sendRequest({
    method: 'post',
    url: '/api/v1/messages',
    headers: { 'Idempotency-Key': 'march' },
    data,
  });
}

async function deactivateKeyCreator() {
  await admin.callEndpoint(memberEndpoints.updateMember, { params: { id: bob.id }, body: { role: 'admin' } });
  await deactivateMember(bob, admin.id);
}

async function listMessages(reader, id) {
  return (await reader.callEndpoint(messageEndpoints.listMessages, { params: { id }, query: {} })).messages;
}

test("a notice appears in a public channel under the key's label", async () => {
  const roomId = await createChannel(bob, true);
  await postNotice({ roomId });
  expect(await listMessages(bob, roomId)).toMatchObject([
    { kind: 'integration', senderId: null, senderLabel: 'Payroll' },
  ]);
});

test('a key reaches a private room only while its creator is in it', async () => {
  const roomId = await createChannel(bob, false, [admin.id]);
  await postNotice({ roomId });
  await bob.callEndpoint(roomEndpoints.removeRoomMember, { params: { id: roomId, memberId: admin.id } });
  await expect(postNotice({ roomId })).rejects.toMatchObject({ status: 404 });
});

test('a key cannot reach a private room after its creator is deactivated', async () => {
  const roomId = await createChannel(bob, false, [admin.id]);
  await deactivateKeyCreator();
  await expect(postNotice({ roomId })).rejects.toMatchObject({ status: 404 });
});

test('a key reaches a public channel after its creator is deactivated', async () => {
  const roomId = await createChannel(bob, true);
  await deactivateKeyCreator();
  expect(await postNotice({ roomId })).toMatchObject({ roomId });
});

test("a key cannot reach another workspace's public channel", async () => {
  const roomId = await createChannel(await createAdmin(server), true);
  await expect(postNotice({ roomId })).rejects.toMatchObject({ status: 404 });
});

test('notices to one member share one room', async () => {
  const { roomId } = await postNotice({ email: bob.member.email });
  await postNotice({ memberId: bob.id });
  expect(await listMessages(bob, roomId)).toHaveLength(2);
});

test("a notice to one member is hidden from the key's creator", async () => {
  const { roomId } = await postNotice({ email: bob.member.email });
  await expect(listMessages(admin, roomId)).rejects.toMatchObject({ status: 404 });
});

test('a member cannot post in their notice room', async () => {
  const { roomId } = await postNotice({ memberId: bob.id });
  const recipient = await connectChatMember(bob);
  await expect(recipient.sendMessage(roomId, 'Thanks')).rejects.toMatchObject({ code: 'forbidden' });
});

test('a notice to a deactivated member is refused', async () => {
  await deactivateMember(admin, bob.id);
  await expect(postNotice({ memberId: bob.id })).rejects.toMatchObject({
    fields: { memberId: 'unknown_member' },
  });
});

test('concurrent requests with one Idempotency-Key post once', async () => {
  const notice = { memberId: bob.id, body: 'Hello' };
  const responses = await Promise.all(Array.from({ length: 4 }, () => postIdempotentNotice(client, notice)));
  const messages = await listMessages(bob, responses[0].data.roomId);
  expect(messages).toHaveLength(1);
  expect(responses.map(({ data }) => data.id)).toEqual(Array(4).fill(messages[0].id));
});

test('two API keys can use the same Idempotency-Key', async () => {
  const roomId = await createChannel(bob, true);
  await postIdempotentNotice(client, { roomId, body: 'Hello' });
  await postIdempotentNotice(await createApiKeyClient(admin), { roomId, body: 'Hello' });
  expect(await listMessages(bob, roomId)).toHaveLength(2);
});

test('a notice with two targets is refused', async () => {
  const roomId = await createChannel(bob, true);
  await expect(postNotice({ roomId, email: bob.member.email })).rejects.toMatchObject({
    fields: { email: 'conflicting' },
  });
});

test('a blank notice is refused', async () => {
  await expect(postNotice({ memberId: bob.id, body: ' ' })).rejects.toMatchObject({
    fields: { body: 'required' },
  });
});
