import { noop } from 'es-toolkit';
import { expect, test } from 'vitest';
import { ApiError } from '@/api/http/api-error';
import { patchEvents, syncEvent } from '@/contract/sync';
import {
  buildMessage,
  buildMessages,
  buildPatch,
  buildResetResponse,
  ROOM_ID,
} from '../../support/chat-fixtures';
import { setUpFakeTimers, startFakeChat } from '../../support/fake-chat-services';

setUpFakeTimers();

/** The device holds messages 3 and 4, and has requested the page of 1 and 2. */
async function requestPage() {
  const chat = await startFakeChat({ rooms: [{ messages: buildMessages(3, 4) }] });
  let resolveResponse: (page: object) => void;
  chat.callEndpoint.mockReturnValue(new Promise((resolve) => (resolveResponse = resolve)));
  const pageLoad = chat.history.loadPage({ roomId: ROOM_ID }, { before: 3 });
  function deliverPage() {
    resolveResponse({ messages: buildMessages(1, 2), hasOlder: false, hasNewer: true, threadReads: [] });
    return pageLoad;
  }
  return { ...chat, deliverPage };
}

test('a delayed page does not restore deleted text', async () => {
  const { socket, deliverPage, getRoomState } = await requestPage();
  socket.deliverEvent(patchEvents.roomChanged, buildPatch([buildMessage(1, { rev: 5, body: '' })]));
  await deliverPage();
  expect(getRoomState().messages.map(({ body }) => body)).toEqual([
    '',
    'Message 2',
    'Message 3',
    'Message 4',
  ]);
});

test('a page requested before a reset is dropped', async () => {
  const { socket, sync, deliverPage, getRoomState } = await requestPage();
  socket.stubEvent(syncEvent, () => buildResetResponse({ messages: [buildMessage(500)] }));
  await sync.syncRooms();
  await deliverPage();
  expect(getRoomState().messages).toEqual([buildMessage(500)]);
});

test('a page that is already loading is not requested again', async () => {
  const { history, callEndpoint, deliverPage } = await requestPage();
  await Promise.all([history.loadPage({ roomId: ROOM_ID }, { before: 3 }), deliverPage()]);
  expect(callEndpoint).toHaveBeenCalledOnce();
});

test('a page that was loading before a reset is requested again', async () => {
  const { socket, sync, history, callEndpoint, deliverPage } = await requestPage();
  socket.stubEvent(syncEvent, () => buildResetResponse({ messages: [buildMessage(500)] }));
  await sync.syncRooms();
  await Promise.all([history.loadPage({ roomId: ROOM_ID }, { before: 3 }), deliverPage()]);
  expect(callEndpoint).toHaveBeenCalledTimes(2);
});

test('a page that failed is requested again', async () => {
  const { history, callEndpoint } = await startFakeChat({ rooms: [{ messages: buildMessages(3, 4) }] });
  callEndpoint.mockRejectedValue(new ApiError('timeout'));
  await history.loadPage({ roomId: ROOM_ID }, { before: 3 }).catch(noop);
  await history.loadPage({ roomId: ROOM_ID }, { before: 3 }).catch(noop);
  expect(callEndpoint).toHaveBeenCalledTimes(2);
});
