import { describe, expect, test } from 'vitest';
import { memberEndpoints } from '@/contract/members';
import { eventRejectedEvent } from '@/contract/realtime';
import { createAdmin } from '@/test/support/accounts';
import { connectSocket } from '@/test/support/socket-client';
import { setUpTestServer } from '@/test/support/test-server';

const server = setUpTestServer();

describe('REST', () => {
  test.each([
    ['malformed JSON', '/auth/start', '{"email":', 400, 'invalid_request'],
    ['a missing body', '/auth/start', undefined, 400, 'invalid_request'],
    [
      'a body over 1 MB',
      '/auth/start',
      JSON.stringify({ email: 'a'.repeat(1_100_000) }),
      413,
      'payload_too_large',
    ],
    ['malformed percent-encoding', '/invites/%E0%A4%A/resend', '{}', 400, 'invalid_request'],
    ['an unknown path', '/unknown', '{}', 404, 'not_found'],
  ])('%s is refused', async (_description, path, body, expectedStatus, expectedCode) => {
    const response = await fetch(server.url + path, { method: 'POST', body });
    expect(response.status).toBe(expectedStatus);
    expect(await response.json()).toMatchObject({ error: { code: expectedCode } });
  });

  test.each([
    [{ name: 'a\0b' }, { name: 'invalid_character' }],
    [{ name: 'a\uD800' }, { name: 'invalid_character' }],
    [{ name: 'a\r\nBcc: b' }, { name: 'invalid_character' }],
    [{ name: '   ' }, { name: 'required' }],
    [{ name: 'a'.repeat(101) }, { name: 'too_long' }],
    [{ timeZone: 'Mars/Olympus' }, { timeZone: 'invalid_time_zone' }],
  ])('%j gets a field error', async (body, expectedFields) => {
    const admin = await createAdmin(server);
    const request = admin.callEndpoint(memberEndpoints.updateMember, { params: { id: admin.id }, body });
    await expect(request).rejects.toMatchObject({ status: 400, fields: expectedFields });
  });

  test('a malformed id gets a field error', async () => {
    const admin = await createAdmin(server);
    const request = admin.callEndpoint(memberEndpoints.updateMember, { params: { id: '42' }, body: {} });
    await expect(request).rejects.toMatchObject({ status: 400, fields: { id: 'invalid_id' } });
  });
});

describe('socket', () => {
  test('a handshake without a token is refused', async () => {
    await expect(connectSocket(server.url)).rejects.toMatchObject({ code: 'unauthorized' });
  });

  test('an unknown event is acknowledged with an error', async () => {
    const { socket } = await (await createAdmin(server)).connectSocket();
    expect(await socket.emitWithAck('unknown', {})).toMatchObject({ error: { code: 'not_found' } });
  });

  test('an event without an acknowledgement callback is reported', async () => {
    const client = await (await createAdmin(server)).connectSocket();
    client.socket.emit('sync', { rooms: {} });
    await expect
      .poll(() => client.listPayloads(eventRejectedEvent))
      .toMatchObject([{ error: { code: 'invalid_request' } }]);
  });
});
