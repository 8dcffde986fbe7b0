import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { toggleReactionEvent } from '@/contract/messages';
import { RESET_MESSAGE_COUNT } from '@/contract/sync';
import { MAX_PATCH_MESSAGE_COUNT } from '@/server/src/modules/sync/sync-plan';
import { createChatGroup, getCursors } from '@/test/support/chat';
import { setUpTestServer } from '@/test/support/test-server';

const server = setUpTestServer();

/** Syncs from `cursors` until `more` is false, and returns every response. */
async function syncAllPages(member, cursors = {}) {
  const response = await member.syncRooms(cursors);
  if (!response.more) return [response];
  return [response, ...(await syncAllPages(member, { ...cursors, ...getCursors(response) }))];
}

test('a sync with no changes lists the rooms and nothing else', async () => {
  const { alice, bob, room } = await createChatGroup(server);
  const { seq, rev } = await alice.sendMessage(room.id, 'hello');
  expect(await bob.syncRooms({ [room.id]: { seq, rev } })).toEqual({
    roomIds: [room.id],
    patches: [],
    memberships: [],
    threadReads: [],
    more: false,
  });
});

test('an edit, a deletion and a reaction on old messages arrive after time offline', async () => {
  const { alice, bob, room } = await createChatGroup(server);
  const [edited, deleted, reacted] = await Promise.all(
    range(30).map(() => alice.sendMessage(room.id, 'old')),
  );
  const cursors = getCursors(await bob.syncRooms());
  await alice.editMessage(edited.id, 'new');
  await alice.deleteMessage(deleted.id);
  await alice.emitEvent(toggleReactionEvent, { messageId: reacted.id, emoji: '👍', on: true });

  expect((await bob.syncRooms(cursors)).patches[0].messages).toMatchObject([
    { id: edited.id, body: 'new' },
    { id: deleted.id, body: '', deletedAt: expect.any(String) },
    { id: reacted.id, reactions: [{ emoji: '👍', memberIds: [alice.id] }] },
  ]);
});

test('a departure arrives after time offline', async () => {
  const { alice, bob, room } = await createChatGroup(server);
  const cursors = getCursors(await alice.syncRooms());
  await bob.removeRoomMember(room.id, bob.id);
  expect((await alice.syncRooms(cursors)).patches).toMatchObject([
    { room: { memberCount: 1 }, members: [{ memberId: bob.id, hasLeft: true }] },
  ]);
});

test('an acknowledged receipt is in the next sync', async () => {
  const { alice, bob, room } = await createChatGroup(server);
  const { seq, rev } = await alice.sendMessage(room.id, 'hello');
  await bob.readRoom(room.id, seq);
  expect((await alice.syncRooms({ [room.id]: { seq, rev } })).patches).toMatchObject([
    { members: [{ memberId: bob.id, lastReadSeq: seq }] },
  ]);
});

test('a device far behind gets a reset with the newest messages', async () => {
  const { alice, bob, room } = await createChatGroup(server);
  const cursors = getCursors(await bob.syncRooms());
  const sent = await Promise.all(
    range(MAX_PATCH_MESSAGE_COUNT + 1).map(() => alice.sendMessage(room.id, 'hello')),
  );
  expect((await bob.syncRooms(cursors)).patches).toMatchObject([
    { reset: { hasOlder: true }, room, messages: sent.slice(-RESET_MESSAGE_COUNT) },
  ]);
});

test('a cursor ahead of the server gets a reset', async () => {
  const { bob, room } = await createChatGroup(server);
  const { patches } = await bob.syncRooms({ [room.id]: { seq: 50, rev: 90 } });
  expect(patches).toMatchObject([{ reset: { hasOlder: false }, toRev: room.rev }]);
});

test('a first sync of many rooms is paged and returns each room once', async () => {
  const { carol } = await createChatGroup(server);
  const rooms = await Promise.all(range(120).map(() => carol.createRoom('group', [])));
  const pages = await syncAllPages(carol);
  expect(pages).toHaveLength(2);
  const syncedIds = pages.flatMap(({ patches }) => patches).map(({ roomId }) => roomId);
  expect(syncedIds.toSorted()).toEqual(rooms.map(({ id }) => id).toSorted());
});

test('long bodies split a sync into more responses', async () => {
  const { carol } = await createChatGroup(server);
  const rooms = await Promise.all(range(7).map(() => carol.createRoom('group', [])));
  const body = 'a'.repeat(10_000);
  await Promise.all(
    rooms.flatMap(({ id }) => range(RESET_MESSAGE_COUNT).map(() => carol.sendMessage(id, body))),
  );
  expect((await syncAllPages(carol)).map(({ patches }) => patches.length)).toEqual([5, 2]);
});

test('a malformed cursor is refused', async () => {
  const { bob } = await createChatGroup(server);
  await expect(bob.syncRooms({ general: { seq: -1, rev: 0 } })).rejects.toMatchObject({
    code: 'invalid_request',
  });
});
