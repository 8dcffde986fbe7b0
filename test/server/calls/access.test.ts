import { expect, test } from 'vitest';
import { janusEvents, sendSignalEvent, signalReceivedEvent } from '@/contract/call-signals';
import { callEvents, callStateEvent } from '@/contract/calls';
import { roomEndpoints } from '@/contract/rooms';
import { deactivateMember } from '../../support/accounts';
import { getLastCallState, joinCall, listCalls, listParticipantMemberIds } from '../../support/calls';
import { createChatGroup } from '../../support/chat';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

const NOT_FOUND = { code: 'not_found' };

/** Alice and Bob are in a call. `message` is a signal from Bob to Alice. */
async function createActiveCall() {
  const group = await createChatGroup(server);
  const caller = await joinCall(group.alice, group.room.id);
  const callee = await joinCall(group.bob, group.room.id);
  const signal = { type: 'ready' } as const;
  const message = { participantId: callee.participantId, recipientId: caller.participantId, signal };
  return { ...group, caller, callee, message };
}

test('a signal reaches another participant of the call', async () => {
  const { alice, bob, message } = await createActiveCall();

  await bob.emitEvent(sendSignalEvent, message);

  await expect.poll(() => alice.listPayloads(signalReceivedEvent)).toEqual([message]);
});

test('a member outside the room cannot join its call', async () => {
  const { carol, room } = await createActiveCall();

  await expect(joinCall(carol, room.id)).rejects.toMatchObject(NOT_FOUND);
});

test('a member outside the room does not see its call', async () => {
  const { carol } = await createActiveCall();

  expect(await listCalls(carol)).toEqual([]);
  expect(carol.listPayloads(callStateEvent)).toEqual([]);
});

test('a signal under the participant id of another member is refused', async () => {
  const { alice, message } = await createActiveCall();

  await expect(alice.emitEvent(sendSignalEvent, message)).rejects.toMatchObject(NOT_FOUND);
});

test('a signal to a participant of another call is refused', async () => {
  const { carol, message } = await createActiveCall();
  const channel = await carol.createRoom('channel', [], { name: 'other' });
  const { participantId } = await joinCall(carol, channel.id);

  await expect(carol.emitEvent(sendSignalEvent, { ...message, participantId })).rejects.toMatchObject(
    NOT_FOUND,
  );
});

test('a member cannot make another participant leave', async () => {
  const { alice, bob, callee } = await createActiveCall();

  await alice.emitEvent(callEvents.leaveCall, { participantId: callee.participantId });

  expect(await listParticipantMemberIds(alice)).toEqual([alice.id, bob.id]);
});

test('a peer-to-peer call refuses Janus requests', async () => {
  const { bob, callee } = await createActiveCall();
  const request = { participantId: callee.participantId, sdp: 'v=0' };

  await expect(bob.emitEvent(janusEvents.publishFeed, request)).rejects.toMatchObject(NOT_FOUND);
});

test('removal from the room removes the participant', async () => {
  const { alice, bob, room } = await createActiveCall();

  await alice.removeRoomMember(room.id, bob.id);

  await expect.poll(() => listParticipantMemberIds(alice)).toEqual([alice.id]);
});

test('a removed member can no longer signal', async () => {
  const { alice, bob, room, message } = await createActiveCall();

  await alice.removeRoomMember(room.id, bob.id);

  await expect(bob.emitEvent(sendSignalEvent, message)).rejects.toMatchObject(NOT_FOUND);
});

test('deactivation removes the participant', async () => {
  const { alice, bob } = await createActiveCall();

  await deactivateMember(alice, bob.id);

  await expect.poll(() => listParticipantMemberIds(alice)).toEqual([alice.id]);
});

test('a member who is added to the room receives its call', async () => {
  const { alice, carol, room, caller } = await createActiveCall();

  await alice.callEndpoint(roomEndpoints.addRoomMembers, {
    params: { id: room.id },
    body: { memberIds: [carol.id] },
  });

  await expect.poll(() => getLastCallState(carol)?.id).toBe(caller.call.id);
});

test('archiving the room ends its call', async () => {
  const { alice, bob, room } = await createActiveCall();

  await alice.callEndpoint(roomEndpoints.updateRoom, { params: { id: room.id }, body: { archived: true } });

  await expect.poll(() => getLastCallState(bob)?.state).toBe('ended');
});
