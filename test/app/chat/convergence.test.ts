import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { createLinkedEmoticonRef } from '@/contract/emoticons';
import { createMentionToken } from '@/contract/mentions';
import { messageEndpoints, readThreadEvent, toggleReactionEvent } from '@/contract/messages';
import { type MembershipUpdate, roomEndpoints, type RoomUpdate } from '@/contract/rooms';
import { usageEndpoints } from '@/contract/usage';
import { MAX_PATCH_MESSAGE_COUNT } from '@/server/src/modules/sync/sync-plan';
import { getRoomSummary } from '@/services/sync';
import { deactivateMember } from '../../support/accounts';
import { type ChatMember, createChatGroup } from '../../support/chat';
import {
  fetchFreshState,
  getRoomState,
  getVisibleState,
  loadMissingHistory,
  startChatDevice,
} from '../../support/chat-device';
import { uploadFile } from '../../support/files';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer({ RATE_LIMIT_SCALE: '100' });

type Scenario = Awaited<ReturnType<typeof createScenario>>;

/** Bob has not read Alice's three messages, of which one mentions him, nor her reply to the first. */
async function createScenario() {
  const group = await createChatGroup(server);
  const { alice, bob, room } = group;
  const first = await alice.sendMessage(room.id, 'first');
  const mention = await alice.sendMessage(room.id, createMentionToken(bob.id));
  const last = await sendFile(alice, room.id, 'last');
  const reply = await alice.sendMessage(room.id, 'reply', { parentId: first.id });
  await setReaction(alice, first, true);
  return { ...group, first, mention, last, reply };
}

async function sendFile(member: ChatMember, roomId: string, body: string) {
  return member.sendMessage(roomId, body, { fileId: (await uploadFile(member)).id });
}

/** A job updates the message after the request has returned. */
async function removeFile({ alice, last }: Scenario) {
  await alice.callEndpoint(usageEndpoints.removeFiles, { body: { fileIds: [last.fileId!] } });
  await expect
    .poll(() => alice.callEndpoint(messageEndpoints.getMessage, { params: { id: last.id } }))
    .toMatchObject({ message: { file: null } });
}

function setReaction(member: ChatMember, { id }: { id: string }, on: boolean) {
  return member.emitEvent(toggleReactionEvent, { messageId: id, emoji: '👍', on });
}

function updateRoom({ alice, room }: Scenario, body: RoomUpdate) {
  return alice.callEndpoint(roomEndpoints.updateRoom, { params: room, body });
}

function updateMembership({ bob, room }: Scenario, body: MembershipUpdate) {
  return bob.callEndpoint(roomEndpoints.updateMembership, { params: room, body });
}

function addRoomMember({ alice, room }: Scenario, { id }: { id: string }) {
  return alice.callEndpoint(roomEndpoints.addRoomMembers, { params: room, body: { memberIds: [id] } });
}

const CHANGES: Record<string, (scenario: Scenario) => Promise<unknown>> = {
  'a message': ({ alice, room }) => alice.sendMessage(room.id, 'new'),
  'my message from another device': ({ bob, room }) => bob.sendMessage(room.id, 'mine'),
  'a reply': ({ alice, room, last }) => alice.sendMessage(room.id, 'new', { parentId: last.id }),
  'my reply from another device': ({ bob, room, first }) =>
    bob.sendMessage(room.id, 'mine', { parentId: first.id }),
  'a forward': ({ alice, room, first }) =>
    alice.callEndpoint(messageEndpoints.forwardMessage, {
      params: first,
      body: { roomId: room.id, clientId: randomUUID() },
    }),
  'a file': ({ alice, room }) => sendFile(alice, room.id, ''),
  'a removed file': removeFile,
  'a starter emoticon': ({ alice, room }) => alice.sendMessage(room.id, '', { emoticonRef: 'starter:hello' }),
  'a linked emoticon': async ({ alice, room }) =>
    alice.sendMessage(room.id, '', { emoticonRef: createLinkedEmoticonRef((await uploadFile(alice)).id) }),
  'an edit': ({ alice, first }) => alice.editMessage(first.id, 'edited'),
  'an edit that mentions me': ({ alice, bob, last }) =>
    alice.editMessage(last.id, createMentionToken(bob.id)),
  'a deletion': ({ alice, last }) => alice.deleteMessage(last.id),
  'the deletion of a mention': ({ alice, mention }) => alice.deleteMessage(mention.id),
  'the deletion of a reply': ({ alice, reply }) => alice.deleteMessage(reply.id),
  'a reaction': ({ alice, reply }) => setReaction(alice, reply, true),
  'a removed reaction': ({ alice, first }) => setReaction(alice, first, false),
  'a pin': ({ alice, first }) =>
    alice.callEndpoint(messageEndpoints.pinMessage, { params: first, body: { isPinned: true } }),
  'a read receipt': ({ bob, room, mention }) => bob.readRoom(room.id, mention.seq),
  'a thread marker': ({ bob, first, reply }) =>
    bob.emitEvent(readThreadEvent, { parentId: first.id, seq: reply.seq }),
  'a rename': (scenario) => updateRoom(scenario, { name: 'Renamed' }),
  'a topic': (scenario) => updateRoom(scenario, { topic: 'March release' }),
  archiving: (scenario) => updateRoom(scenario, { archived: true }),
  'a new manager': (scenario) => updateRoom(scenario, { managerId: scenario.bob.id }),
  muting: (scenario) => updateMembership(scenario, { muted: true }),
  'a favourite': (scenario) => updateMembership(scenario, { isFavorite: true }),
  'an added member': (scenario) => addRoomMember(scenario, scenario.carol),
  'a leaving manager': ({ alice, room }) => alice.removeRoomMember(room.id, alice.id),
  'a deactivated manager': async (scenario) => {
    await addRoomMember(scenario, scenario.carol);
    await updateRoom(scenario, { managerId: scenario.carol.id });
    await deactivateMember(scenario.alice, scenario.carol.id);
  },
  'my removal': ({ alice, bob, room }) => alice.removeRoomMember(room.id, bob.id),
  'a new room': ({ bob, carol }) => carol.createRoom('direct', [bob]),
};

describe('old state plus what was sent equals a fresh fetch, live and after time offline', () => {
  test.each(Object.entries(CHANGES))('for %s', async (_name, applyChange) => {
    const scenario = await createScenario();
    const liveDevice = await startChatDevice(scenario.bob);
    const offlineDevice = await startChatDevice(scenario.bob);
    await Promise.all([liveDevice, offlineDevice].map(loadMissingHistory));
    offlineDevice.socket.closeConnection();

    await applyChange(scenario);
    const expected = await fetchFreshState(scenario.bob);
    expect(getVisibleState(offlineDevice)).not.toEqual(expected);
    offlineDevice.socket.openConnection();

    await expect.poll(() => getVisibleState(liveDevice)).toEqual(expected);
    await expect.poll(() => getVisibleState(offlineDevice)).toEqual(expected);
  });
});

test('a restarted app gets an edit, a deletion and a reaction made to its cached messages', async () => {
  const { alice, bob, room, first, mention, last } = await createScenario();
  const closedApp = await startChatDevice(bob);
  await closedApp.sync.saveCache();
  closedApp.stopServices();

  await alice.editMessage(first.id, 'edited');
  await alice.deleteMessage(mention.id);
  await setReaction(alice, last, true);
  const reopenedApp = await startChatDevice(bob, closedApp.deviceStorage);

  expect(getRoomState(reopenedApp, room.id).messages).toMatchObject([
    { body: 'edited' },
    { body: '', deletedAt: expect.any(String) },
    { reactions: [{ emoji: '👍', memberIds: [alice.id] }] },
  ]);
});

test('a device too far behind for a patch converges through a reset', async () => {
  const { alice, bob, room, first } = await createScenario();
  const device = await startChatDevice(bob);
  device.socket.closeConnection();
  await alice.deleteMessage(first.id);
  await Promise.all(range(MAX_PATCH_MESSAGE_COUNT).map((index) => alice.sendMessage(room.id, `${index}`)));

  device.socket.openConnection();
  await expect.poll(() => getRoomState(device, room.id).lastSeq).toBeGreaterThan(MAX_PATCH_MESSAGE_COUNT);
  await loadMissingHistory(device);

  expect(getVisibleState(device)).toEqual(await fetchFreshState(bob));
});

test('the badge is 0 after a reload when the newest item is a reply and room and thread were read', async () => {
  const { bob, room, first, last, reply } = await createScenario();
  const device = await startChatDevice(bob);

  device.sync.markTimelineRead({ roomId: room.id }, last.seq);
  device.sync.markTimelineRead({ roomId: room.id, parentId: first.id }, reply.seq);
  await expect.poll(() => getRoomState(device, room.id).unsentReadSeqs).toEqual({});

  const reloadedDevice = await startChatDevice(bob);
  expect(getRoomSummary(getRoomState(reloadedDevice, room.id)).unreadCount).toBe(0);
});
