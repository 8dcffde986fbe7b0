import { expect, test, vi } from 'vitest';
import { ApiError } from '@/api/http/api-error';
import { sendMessageEvent } from '@/contract/messages';
import { disconnectSockets } from '@/server/src/realtime/broadcast';
import { isSocketConnected, subscribeToConnection } from '@/services/socket';
import { deactivateMember } from '../../support/accounts';
import { createChatGroup } from '../../support/chat';
import { type ChatDevice, createChatDevice, getRoomState, startChatDevice } from '../../support/chat-device';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

function waitForEmptyOutbox({ outbox }: ChatDevice) {
  return expect.poll(() => outbox.store.getState().entries).toEqual([]);
}

test('a retry after a lost acknowledgement and a server restart leaves one row with the same seq', async () => {
  const { alice, room } = await createChatGroup(server);
  const device = await startChatDevice(alice);
  await device.sync.syncRooms();
  const { emitEvent } = device.socket;
  let storedMessage;
  vi.spyOn(device.socket, 'emitEvent').mockImplementationOnce(async (_event, draft: any) => {
    const { message } = await emitEvent(sendMessageEvent, draft);
    await server.restartServer();
    storedMessage = message;
    throw new ApiError('network_error');
  });

  await device.outbox.enqueueMessage({ roomId: room.id, body: 'once' });
  await waitForEmptyOutbox(device);

  expect(await alice.listMessages(room.id)).toEqual([storedMessage]);
});

test('messages written offline reach the server once and in order after the app restarts', async () => {
  const { alice, room } = await createChatGroup(server);
  const offlineApp = await createChatDevice(alice);
  for (const body of ['one', 'two', 'three'])
    await offlineApp.outbox.enqueueMessage({ roomId: room.id, body });

  await waitForEmptyOutbox(await startChatDevice(alice, offlineApp.deviceStorage));

  expect((await alice.listMessages(room.id)).map(({ body }) => body)).toEqual(['one', 'two', 'three']);
});

test("a removed member's send fails with the server's reason", async () => {
  const { alice, bob, room } = await createChatGroup(server);
  const { outbox } = await startChatDevice(bob);
  await alice.removeRoomMember(room.id, bob.id);

  await outbox.enqueueMessage({ roomId: room.id, body: 'too late' });

  await expect
    .poll(() => outbox.store.getState().entries)
    .toMatchObject([{ status: 'failed', errorCode: 'not_found' }]);
});

test('the socket reconnects after a server-side disconnect and fetches what it missed', async () => {
  const { alice, bob, room } = await createChatGroup(server);
  const device = await startChatDevice(bob);

  disconnectSockets(server.getContext(), 'member', bob.id);
  await alice.sendMessage(room.id, 'missed');

  await expect.poll(() => getRoomState(device, room.id).messages).toMatchObject([{ body: 'missed' }]);
});

test('a handshake with an expired token refreshes it and retries without reporting an outage', async () => {
  const { bob } = await createChatGroup(server);
  const { socket, session } = await startChatDevice(bob);
  const statuses: string[] = [];
  socket.store.subscribe(({ status }) => statuses.push(status));
  server.clock.advanceMinutes(60);

  socket.openConnection();

  await expect.poll(() => statuses).toEqual(['connecting', 'connected']);
  expect(await session.getAccessToken()).not.toBe(bob.accessToken);
});

test('the socket retries after a failed handshake', async () => {
  const { bob } = await createChatGroup(server);
  const { socket } = await startChatDevice(bob);
  const statuses: string[] = [];
  socket.store.subscribe(({ status }) => statuses.push(status));
  const handshakeErrors = [new Error('The database is unavailable.')];
  server.getContext().io.use((_socket, next) => next(handshakeErrors.pop()));

  socket.openConnection();

  await expect.poll(() => statuses).toEqual(['connecting', 'unreachable', 'connected']);
});

test('repeated reconnect requests result in one connection', async () => {
  const { bob } = await createChatGroup(server);
  const { socket, sync } = await startChatDevice(bob);
  const connectionChanges: boolean[] = [];
  subscribeToConnection(socket, (isConnected) => connectionChanges.push(isConnected));

  socket.openConnection();
  socket.openConnection();
  await expect.poll(() => isSocketConnected(socket)).toBe(true);
  await sync.syncRooms();

  expect(connectionChanges).toEqual([false, true]);
});

test("deactivation ends the session and erases the device's rooms", async () => {
  const { alice, bob, room } = await createChatGroup(server);
  const { session, sync, deviceStorage } = await startChatDevice(bob);
  await sync.saveCache();

  await deactivateMember(alice, bob.id);

  await expect.poll(() => session.store.getState().endReason).toBe('deactivated');
  await expect.poll(() => [...deviceStorage.items.keys()].join()).not.toContain(room.id);
});
