import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { generateEmail } from '@/test/support/accounts';
import { connectSocket } from '@/test/support/socket-client';
import { setUpTestServer } from '@/test/support/test-server';

// Outside programs rely on these paths, event names and fields. The other tests take them from `contract/`, and so
// would still pass after a rename.

const server = setUpTestServer();
const ANY_STRING = expect.any(String);

let admin;
let room;

async function sendRequest(route: string, body?: object, token = admin?.accessToken) {
  const [method, path] = route.split(' ');
  const isForm = body instanceof FormData;
  const response = await fetch(server.url + path, {
    method,
    headers: { Authorization: `Bearer ${token}`, ...(!isForm && { 'Content-Type': 'application/json' }) },
    body: isForm ? body : JSON.stringify(body),
  });
  return JSON.parse(await response.text());
}

function createFileForm(name: string, content: string) {
  const form = new FormData();
  form.append('file', new Blob([content]), name);
  return form;
}

async function verifyAddress(email: string) {
  await sendRequest('POST /auth/start', { email });
  return sendRequest('POST /auth/verify', { email, code: await server.mailbox.readSignInCode(email) });
}

async function emitEvent(name: string, payload: object) {
  const { socket } = await connectSocket(server.url, admin.accessToken);
  return socket.emitWithAck(name, payload).finally(() => socket.close());
}

async function sendMessage(body = 'Hello') {
  return (await emitEvent('message:send', { roomId: room.id, clientId: randomUUID(), body })).message;
}

beforeAll(async () => {
  const { ticket } = await verifyAddress(generateEmail());
  admin = await sendRequest('POST /workspaces', {
    ticket,
    name: 'Acme',
    memberName: 'Alice',
    timeZone: 'Asia/Seoul',
  });
  ({ room } = await sendRequest('POST /rooms', { type: 'channel', name: 'general', memberIds: [] }));
});

test('an invited address starts a session', async () => {
  const email = generateEmail();
  const { members } = await sendRequest('POST /invites', { invites: [{ email, name: 'Bob' }] });
  const { ticket, workspaces } = await verifyAddress(email);

  expect(await sendRequest('POST /auth/session', { ticket, workspaceId: workspaces[0].id })).toMatchObject({
    accessToken: ANY_STRING,
    refreshToken: ANY_STRING,
    member: { id: members[0].id, status: 'active' },
  });
});

test('POST /auth/refresh returns a token pair', async () => {
  expect(await sendRequest('POST /auth/refresh', { refreshToken: admin.refreshToken })).toMatchObject({
    accessToken: ANY_STRING,
    refreshToken: ANY_STRING,
  });
});

test('an error has a code, a message and field errors', async () => {
  expect(await sendRequest('POST /rooms', { type: 'hall' })).toEqual({
    error: { code: 'invalid_request', message: ANY_STRING, fields: { type: ANY_STRING } },
  });
});

test('POST /members/import returns its counts', async () => {
  const form = createFileForm('members.csv', 'email,name\nmai@example.com,Mai');
  expect(await sendRequest('POST /members/import?preview=true', form)).toMatchObject({
    created: 1,
    updated: 0,
    errors: [],
  });
});

test('GET /members lists what PATCH /members/:id returned', async () => {
  const { member } = await sendRequest(`PATCH /members/${admin.member.id}`, { timeZone: 'Asia/Tokyo' });
  expect((await sendRequest('GET /members')).members).toContainEqual({ ...member, timeZone: 'Asia/Tokyo' });
});

test('DELETE /rooms/:id/members/:memberId leaves a room', async () => {
  const { id } = (await sendRequest('POST /rooms', { type: 'group', memberIds: [] })).room;
  await sendRequest(`DELETE /rooms/${id}/members/${admin.member.id}`);
  expect((await emitEvent('sync', { rooms: {} })).roomIds).toEqual([room.id]);
});

test('GET /rooms/:id/messages returns the newest messages before a seq, oldest first', async () => {
  for (const body of ['one', 'two', 'three']) await sendMessage(body);
  const { seq } = await sendMessage('four');
  expect(await sendRequest(`GET /rooms/${room.id}/messages?before=${seq}&limit=2`)).toMatchObject({
    messages: [{ body: 'two' }, { body: 'three' }],
  });
});

test.each([
  ['PATCH', { body: 'Edited' }, { body: 'Edited', editedAt: ANY_STRING }],
  ['DELETE', undefined, { body: '', deletedAt: ANY_STRING }],
])('%s /messages/:id returns the message', async (method, body, expectedMessage) => {
  const { id } = await sendMessage();
  expect(await sendRequest(`${method} /messages/${id}`, body)).toMatchObject({ message: expectedMessage });
});

test('GET /files/:id returns the bytes from POST /files', async () => {
  const { file } = await sendRequest('POST /files', createFileForm('figures.json', '[1,2]'));
  expect(await sendRequest(`GET /files/${file.id}`)).toEqual([1, 2]);
});

test('GET /search returns five groups', async () => {
  const { id } = await sendMessage('The harbor tour is booked');
  expect(await sendRequest('GET /search?q=harbor')).toMatchObject({
    members: [],
    departments: [],
    messages: [{ id }],
    files: [],
    posts: [],
  });
});

test('POST /assistant returns an answer with citations', async () => {
  const { id, body } = await sendMessage('Expense reports are due on Friday.');
  expect(await sendRequest('POST /assistant', { question: 'When are expense reports due?' })).toMatchObject({
    answer: ANY_STRING,
    citations: [{ type: 'message', id, excerpt: body }],
  });
});

test('POST /integrations returns a webhook address', async () => {
  const body = { kind: 'custom', label: 'Builds', targetRoomId: room.id };
  expect(await sendRequest('POST /integrations', body)).toMatchObject({
    integration: body,
    webhookUrl: ANY_STRING,
  });
});

test('GET /members/:id/attendance counts a shift from POST /api/v1/attendance', async () => {
  const { secret } = await sendRequest('POST /api-keys', { label: 'HR', scopes: ['attendance:write'] });
  const { id, email } = admin.member;
  const shift = {
    email,
    date: '2025-03-03',
    clockIn: '2025-03-03T09:00:00+09:00',
    clockOut: '2025-03-03T17:00:00+09:00',
  };
  await sendRequest('POST /api/v1/attendance', shift, secret);

  expect(await sendRequest(`GET /members/${id}/attendance?week=2025-03-05`)).toMatchObject({
    days: expect.arrayContaining([
      expect.objectContaining({ date: shift.date, status: ANY_STRING, workedMinutes: 480 }),
    ]),
    workedMinutes: 480,
    overLimit: false,
  });
});

test('receipt:read is acknowledged with an empty object', async () => {
  const { seq } = await sendMessage();
  expect(await emitEvent('receipt:read', { roomId: room.id, seq })).toEqual({});
});

test('reaction:toggle is acknowledged with an empty object', async () => {
  const { id } = await sendMessage();
  expect(await emitEvent('reaction:toggle', { messageId: id, emoji: '👍', on: true })).toEqual({});
});

test('sync returns a patch with the changes after a cursor', async () => {
  const { seq, rev } = await sendMessage();
  const { id } = await sendMessage();
  expect(await emitEvent('sync', { rooms: { [room.id]: { seq, rev } } })).toMatchObject({
    patches: [
      {
        roomId: room.id,
        fromRev: rev,
        toRev: expect.any(Number),
        members: expect.any(Array),
        messages: [{ id }],
      },
    ],
    more: false,
  });
});
