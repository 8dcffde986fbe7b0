import { range } from 'es-toolkit';
import { beforeAll, expect, test } from 'vitest';
import type { Message } from '@/contract/messages';
import {
  findAnchorRange,
  getTimelineId,
  LATEST_SEQ,
  listRangeMessages,
  type TimelineAnchor,
} from '@/services/sync';
import { createChatGroup } from '../../support/chat';
import { type ChatDevice, getRoomState, startChatDevice } from '../../support/chat-device';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer({ RATE_LIMIT_SCALE: '100' });

let group: Awaited<ReturnType<typeof createChatGroup>>;
let roomId: string;
let messages: Message[];
let oldMessage: Message;
let reply: Message;

beforeAll(async () => {
  group = await createChatGroup(server);
  roomId = group.room.id;
  messages = await Promise.all(range(150).map((index) => group.alice.sendMessage(roomId, `${index}`)));
  oldMessage = messages[60]!;
  reply = await group.alice.sendMessage(roomId, 'reply', { parentId: oldMessage.id });
});

function getWindow(device: ChatDevice, anchor: TimelineAnchor, parentId?: string) {
  const state = getRoomState(device, roomId);
  const seqRange = findAnchorRange(state, getTimelineId(parentId), anchor)!;
  const bodies = listRangeMessages(state.messages, getTimelineId(parentId), seqRange).map(({ body }) => body);
  return { ...seqRange, bodies };
}

test('a window around an old message is separate from the newest messages', async () => {
  const device = await startChatDevice(group.bob);
  const anchor = { anchorMessageId: oldMessage.id };

  await device.history.loadWindow({ roomId }, anchor);

  expect(getWindow(device, anchor).bodies).toEqual(expect.arrayContaining(['59', '60', '61']));
  expect(getWindow(device, {}).bodies).toEqual(range(130, 150).map(String));
});

test('paging in both directions joins the window to the whole history', async () => {
  const device = await startChatDevice(group.bob);
  const anchor = { anchorMessageId: oldMessage.id };
  await device.history.loadWindow({ roomId }, anchor);

  await device.history.loadPage({ roomId }, { before: getWindow(device, anchor).fromSeq });
  await device.history.loadPage({ roomId }, { after: getWindow(device, anchor).toSeq });

  expect(getWindow(device, anchor)).toEqual({
    fromSeq: 0,
    toSeq: LATEST_SEQ,
    bodies: range(150).map(String),
  });
});

test('a link to a reply opens the room at its parent', async () => {
  const device = await startChatDevice(group.bob);
  await device.history.loadWindow({ roomId }, { anchorMessageId: reply.id });
  expect(getWindow(device, { anchorMessageId: reply.id }).bodies).toContain('60');
});

test('a thread opens although its parent is outside the loaded range', async () => {
  const device = await startChatDevice(group.bob);
  await device.history.loadWindow({ roomId, parentId: oldMessage.id });
  expect(getWindow(device, {}, oldMessage.id).bodies).toEqual(['reply']);
});

test("a link with another room's message is refused", async () => {
  const otherRoom = await group.alice.createRoom('direct', [group.bob]);
  const device = await startChatDevice(group.bob);
  const loading = device.history.loadWindow({ roomId: otherRoom.id }, { anchorMessageId: oldMessage.id });
  await expect(loading).rejects.toMatchObject({ code: 'not_found' });
});
