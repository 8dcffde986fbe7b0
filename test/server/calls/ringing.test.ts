import { expect, test } from 'vitest';
import { callEvents } from '@/contract/calls';
import { roomEndpoints } from '@/contract/rooms';
import { defineSubscription } from '@/server/src/events/domain-events';
import { callRingingEvent } from '@/server/src/modules/calls/calls.events';
import { deactivateMember } from '../../support/accounts';
import { getLastCallState, joinCall, listCallEvents, listCalls } from '../../support/calls';
import { createChatGroup } from '../../support/chat';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

/** Advances in steps below the participant timeout, with a heartbeat after each. */
async function advanceOneMinute(participants: Awaited<ReturnType<typeof joinCall>>[]) {
  for (let step = 0; step < 6; step += 1) {
    server.clock.advanceMinutes(1 / 6);
    await Promise.all(participants.map((participant) => participant.sendHeartbeat()));
  }
}

test('a group call rings on every device of the other members', async () => {
  const { alice, bob, room } = await createChatGroup(server);
  const secondDevice = await bob.connectSocket();

  await joinCall(alice, room.id);

  const expected = { state: 'ringing', ringingMemberIds: [bob.id] };
  await expect.poll(() => getLastCallState(bob)).toMatchObject(expected);
  await expect.poll(() => getLastCallState(secondDevice)).toMatchObject(expected);
});

test('answering on one device stops the ringing on the others', async () => {
  const { alice, bob, room } = await createChatGroup(server);
  const secondDevice = await bob.connectSocket();
  await joinCall(alice, room.id);

  await joinCall(bob, room.id);

  await expect
    .poll(() => getLastCallState(secondDevice))
    .toMatchObject({ state: 'active', ringingMemberIds: [] });
});

test('a channel call is active at once and rings nobody', async () => {
  const { alice, bob } = await createChatGroup(server);
  const channel = await alice.createRoom('channel', [bob], { name: 'launch' });

  await joinCall(alice, channel.id);

  await expect.poll(() => getLastCallState(bob)).toMatchObject({ state: 'active', ringingMemberIds: [] });
});

test('a muted group does not ring', async () => {
  const { alice, bob, room } = await createChatGroup(server);
  await bob.callEndpoint(roomEndpoints.updateMembership, { params: { id: room.id }, body: { muted: true } });

  const { call } = await joinCall(alice, room.id);

  expect(call.ringingMemberIds).toEqual([]);
});

test('the start of ringing is published once to other modules', async () => {
  const { alice, bob, room } = await createChatGroup(server);
  const publishedMemberIds: string[][] = [];
  server.getContext().subscriptions = [
    ...server.getContext().subscriptions,
    defineSubscription(
      callRingingEvent,
      (_context, { memberIds }) => void publishedMemberIds.push(memberIds),
    ),
  ];

  await joinCall(alice, room.id);
  await joinCall(bob, room.id);

  expect(publishedMemberIds).toEqual([[bob.id]]);
});

test('two members who start together end up in one call', async () => {
  const { alice, bob, room } = await createChatGroup(server);

  const [first, second] = await Promise.all([joinCall(alice, room.id), joinCall(bob, room.id)]);

  expect(first.call.id).toBe(second.call.id);
  expect(await listCalls(alice)).toMatchObject([{ state: 'active', participants: { length: 2 } }]);
});

test('a call that everyone declines ends and shows as declined', async () => {
  const { alice, bob, room } = await createChatGroup(server);
  const { call } = await joinCall(alice, room.id);

  await bob.emitEvent(callEvents.declineCall, { callId: call.id });

  expect(await listCalls(alice)).toEqual([]);
  expect(await listCallEvents(alice, room.id)).toMatchObject([
    { type: 'call_started' },
    { type: 'call_declined' },
  ]);
});

test('a group call keeps ringing for the others after one member declines', async () => {
  const { alice, bob, carol } = await createChatGroup(server);
  const room = await alice.createRoom('group', [bob, carol]);
  const { call } = await joinCall(alice, room.id);

  await bob.emitEvent(callEvents.declineCall, { callId: call.id });

  expect(await listCalls(alice)).toMatchObject([{ state: 'ringing', ringingMemberIds: [carol.id] }]);
});

test('a call that the caller cancels shows as missed', async () => {
  const { alice, bob, room } = await createChatGroup(server);
  const caller = await joinCall(alice, room.id);

  await caller.leaveCall();

  expect(await listCallEvents(bob, room.id)).toMatchObject([
    { type: 'call_started' },
    { type: 'call_missed' },
  ]);
});

test('a call that nobody answers times out and shows as missed', async () => {
  const { alice, bob, room } = await createChatGroup(server);
  const caller = await joinCall(alice, room.id);

  // The last heartbeats are refused if the call has timed out by then.
  await advanceOneMinute([caller]).catch((error) => expect(error.code).toBe('not_found'));

  await expect
    .poll(() => listCallEvents(bob, room.id), { timeout: 15_000 })
    .toMatchObject([{ type: 'call_started' }, { type: 'call_missed' }]);
});

test('answering a call that has ended does not start a new one', async () => {
  const { alice, bob, room } = await createChatGroup(server);
  const caller = await joinCall(alice, room.id);
  await caller.leaveCall();

  await expect(joinCall(bob, room.id, { callId: caller.call.id })).rejects.toMatchObject({
    code: 'call_ended',
  });
});

test('a late join shows in the room', async () => {
  const { alice, bob, carol } = await createChatGroup(server);
  const room = await alice.createRoom('group', [bob, carol]);
  await advanceOneMinute([await joinCall(alice, room.id), await joinCall(bob, room.id)]);

  await joinCall(carol, room.id);

  const messages = await alice.listMessages(room.id);
  expect(messages.at(-1)).toMatchObject({ senderId: carol.id, systemEvent: { type: 'call_joined' } });
});

test('a direct call ends with its duration when either side leaves', async () => {
  const { alice, bob } = await createChatGroup(server);
  const room = await alice.createRoom('direct', [bob]);
  const [caller, callee] = [await joinCall(alice, room.id), await joinCall(bob, room.id)];
  await advanceOneMinute([caller, callee]);

  await callee.leaveCall();

  const { answeredAt, endedAt } = getLastCallState(bob)!;
  const durationSeconds = Math.round((Date.parse(endedAt!) - Date.parse(answeredAt!)) / 1000);
  expect(durationSeconds).toBeGreaterThanOrEqual(60);
  expect((await listCallEvents(alice, room.id)).at(-1)).toMatchObject({
    type: 'call_ended',
    durationSeconds,
  });
});

test('a call to a deactivated member is refused', async () => {
  const { alice, bob } = await createChatGroup(server);
  const room = await alice.createRoom('direct', [bob]);
  await deactivateMember(alice, bob.id);

  await expect(joinCall(alice, room.id)).rejects.toMatchObject({ code: 'no_call_recipients' });
});
