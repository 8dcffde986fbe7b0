import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { ROOM_LIST_PAGE_SIZE, roomEndpoints } from '@/contract/rooms';
import { membershipChangedEvent } from '@/contract/sync';
import { deactivateMember, inviteMember, signInMember } from '@/test/support/accounts';
import { connectChatMember, createChatGroup, getCursors } from '@/test/support/chat';
import { setUpTestServer } from '@/test/support/test-server';

const server = setUpTestServer();

const updateRoom = (caller, id, body) =>
  caller.callEndpoint(roomEndpoints.updateRoom, { params: { id }, body });
const addMembers = (caller, id, memberIds) =>
  caller.callEndpoint(roomEndpoints.addRoomMembers, { params: { id }, body: { memberIds } });
const joinChannel = (caller, id) => caller.callEndpoint(roomEndpoints.joinChannel, { params: { id } });
const listChannels = (caller, query = {}) => caller.callEndpoint(roomEndpoints.listChannels, { query });
const updateMembership = (caller, id, body) =>
  caller.callEndpoint(roomEndpoints.updateMembership, { params: { id }, body });
const getOnlyRoom = async (member) => (await member.syncRooms()).patches[0].room;

test('both members starting a direct chat at once get the same room', async () => {
  const { alice, bob } = await createChatGroup(server);
  const created = await Promise.all(
    range(3).flatMap(() => [alice.createRoom('direct', [bob]), bob.createRoom('direct', [alice])]),
  );
  expect(new Set(created.map(({ id }) => id)).size).toBe(1);
});

test('a member has one chat with themselves', async () => {
  const { alice } = await createChatGroup(server);
  const notes = await alice.createRoom('direct', []);
  expect(await alice.createRoom('direct', [alice])).toMatchObject({ id: notes.id, memberCount: 1 });
});

test('a direct chat cannot start with three members', async () => {
  const { alice, bob, carol } = await createChatGroup(server);
  await expect(alice.createRoom('direct', [bob, carol])).rejects.toMatchObject({
    fields: { memberIds: 'too_many' },
  });
});

test('the members of a direct chat are fixed', async () => {
  const { alice, bob, carol } = await createChatGroup(server);
  const { id } = await alice.createRoom('direct', [bob]);
  await expect(addMembers(alice, id, [carol.id])).rejects.toMatchObject({ code: 'forbidden' });
  await expect(alice.removeRoomMember(id, alice.id)).rejects.toMatchObject({ code: 'forbidden' });
});

test('a channel requires a name', async () => {
  const { alice } = await createChatGroup(server);
  await expect(alice.createRoom('channel', [], { name: ' ' })).rejects.toMatchObject({
    fields: { name: 'required' },
  });
});

test('an invited member finds the room at their first sign-in', async () => {
  const { alice, room } = await createChatGroup(server);
  const invited = await inviteMember(alice);
  await addMembers(alice, room.id, [invited.id]);
  const newMember = await connectChatMember(await signInMember(server, invited));
  expect((await newMember.syncRooms()).roomIds).toEqual([room.id]);
});

test('a deactivated member cannot be added', async () => {
  const { alice, carol, room } = await createChatGroup(server);
  await deactivateMember(alice, carol.id);
  await expect(addMembers(alice, room.id, [carol.id])).rejects.toMatchObject({
    fields: { memberIds: 'invalid' },
  });
});

test('each change to a room posts one system event', async () => {
  const { alice, bob, carol, room } = await createChatGroup(server);
  await addMembers(bob, room.id, [carol.id, alice.id]);
  await updateRoom(alice, room.id, { name: 'Spring launch' });
  await updateRoom(bob, room.id, { topic: 'March' });
  await alice.removeRoomMember(room.id, carol.id);
  await bob.removeRoomMember(room.id, bob.id);
  expect(
    (await alice.listMessages(room.id)).map(({ senderId, systemEvent }) => [senderId, systemEvent]),
  ).toEqual([
    [bob.id, { type: 'members_added', memberIds: [carol.id], memberCount: 1 }],
    [alice.id, { type: 'room_renamed', name: 'Spring launch' }],
    [bob.id, { type: 'topic_changed', topic: 'March' }],
    [alice.id, { type: 'member_removed', memberId: carol.id }],
    [bob.id, { type: 'member_left' }],
  ]);
});

test.each([
  ['rename', ({ bob, room }) => updateRoom(bob, room.id, { name: 'Mine' })],
  ['archive', ({ bob, room }) => updateRoom(bob, room.id, { archived: true })],
  ['appoint a manager', ({ bob, room }) => updateRoom(bob, room.id, { managerId: bob.id })],
  ['remove a member', ({ alice, bob, room }) => bob.removeRoomMember(room.id, alice.id)],
])('only the manager may %s', async (_action, attemptAction) => {
  await expect(attemptAction(await createChatGroup(server))).rejects.toMatchObject({ code: 'forbidden' });
});

test('the member who joined first becomes manager when the manager leaves', async () => {
  const { alice, bob, carol, room } = await createChatGroup(server);
  await addMembers(alice, room.id, [carol.id]);
  await alice.removeRoomMember(room.id, alice.id);
  expect(await getOnlyRoom(bob)).toMatchObject({ managerId: bob.id, memberCount: 2 });
});

test('a room gets a new manager when its manager is deactivated', async () => {
  const { alice, bob, carol } = await createChatGroup(server);
  await bob.createRoom('group', [carol]);
  await deactivateMember(alice, bob.id);
  expect(await getOnlyRoom(carol)).toMatchObject({ managerId: carol.id });
});

test('the manager role transfers only to a member of the room', async () => {
  const { alice, bob, carol, room } = await createChatGroup(server);
  await expect(updateRoom(alice, room.id, { managerId: carol.id })).rejects.toMatchObject({
    fields: { managerId: 'invalid' },
  });
  expect((await updateRoom(alice, room.id, { managerId: bob.id })).room.managerId).toBe(bob.id);
});

test('an archived room refuses sends until it is unarchived', async () => {
  const { alice, bob, room } = await createChatGroup(server);
  await updateRoom(alice, room.id, { archived: true });
  await expect(bob.sendMessage(room.id, 'hello')).rejects.toMatchObject({ code: 'room_archived' });
  await updateRoom(alice, room.id, { archived: false });
  expect(await bob.sendMessage(room.id, 'hello')).toMatchObject({ body: 'hello' });
});

test('a member joins a public channel from the browse list', async () => {
  const { alice, carol } = await createChatGroup(server);
  const { id } = await alice.createRoom('channel', [], { name: 'General', isPublic: true });
  expect((await listChannels(carol, { q: 'gen' })).channels).toMatchObject([{ id, isMember: false }]);
  await joinChannel(carol, id);
  expect((await listChannels(carol)).channels).toMatchObject([{ id, isMember: true, memberCount: 2 }]);
});

test('the first member to join an empty channel manages it', async () => {
  const { alice, carol } = await createChatGroup(server);
  const { id } = await alice.createRoom('channel', [], { name: 'General', isPublic: true });
  await alice.removeRoomMember(id, alice.id);
  expect((await joinChannel(carol, id)).room.managerId).toBe(carol.id);
});

test('a private channel is not listed, even for an admin', async () => {
  const { alice, bob } = await createChatGroup(server);
  await bob.createRoom('channel', [], { name: 'Surprise party' });
  expect((await listChannels(alice)).channels).toEqual([]);
});

test('of two public channels created with one name, one is refused', async () => {
  const { alice, bob } = await createChatGroup(server);
  const results = await Promise.allSettled([
    alice.createRoom('channel', [], { name: 'General', isPublic: true }),
    bob.createRoom('channel', [], { name: 'general', isPublic: true }),
  ]);
  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { fields: { name: 'name_taken' } } },
  ]);
});

test('a public channel cannot be renamed to the name of another', async () => {
  const { alice } = await createChatGroup(server);
  await alice.createRoom('channel', [], { name: 'General', isPublic: true });
  const { id } = await alice.createRoom('channel', [], { name: 'Sales', isPublic: true });
  await expect(
    alice.callEndpoint(roomEndpoints.updateRoom, { params: { id }, body: { name: 'General' } }),
  ).rejects.toMatchObject({ fields: { name: 'name_taken' } });
});

test('a private channel does not reserve its name', async () => {
  const { alice, bob } = await createChatGroup(server);
  await alice.createRoom('channel', [], { name: 'Merger' });
  await expect(bob.createRoom('channel', [], { name: 'Merger', isPublic: true })).resolves.toMatchObject({
    name: 'Merger',
  });
});

test('the browse list pages by name', async () => {
  const { alice } = await createChatGroup(server);
  const names = range(ROOM_LIST_PAGE_SIZE + 2).map((index) => `channel-${1000 + index}`);
  await Promise.all(names.map((name) => alice.createRoom('channel', [], { name, isPublic: true })));
  const firstPage = await listChannels(alice);
  const secondPage = await listChannels(alice, { after: firstPage.nextCursor });
  expect([...firstPage.channels, ...secondPage.channels].map(({ name }) => name)).toEqual(names);
  expect(secondPage.nextCursor).toBeNull();
});

test('a preference reaches the member’s other device', async () => {
  const { bob, room } = await createChatGroup(server);
  const otherDevice = await bob.connectSocket();
  await updateMembership(bob, room.id, { muted: true, isFavorite: true });
  await expect
    .poll(() => otherDevice.listPayloads(membershipChangedEvent))
    .toMatchObject([{ membership: { muted: true, notificationLevel: 'muted', isFavorite: true } }]);
});

test('a preference is invisible to the other members', async () => {
  const { alice, bob, room } = await createChatGroup(server);
  const before = await alice.syncRooms();
  await updateMembership(bob, room.id, { notificationLevel: 'muted' });
  expect(await alice.syncRooms()).toEqual(before);
  expect(alice.listPayloads(membershipChangedEvent)).toEqual([]);
});

test('a preference set while a device was offline arrives by sync', async () => {
  const { bob, room } = await createChatGroup(server);
  const cursors = getCursors(await bob.syncRooms());
  await updateMembership(bob, room.id, { notificationLevel: 'mentions' });
  expect(await bob.syncRooms(cursors)).toMatchObject({
    patches: [],
    memberships: [{ notificationLevel: 'mentions', muted: false }],
  });
});
