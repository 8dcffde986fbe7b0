import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { createCallController } from '@/services/calls/call-controller';
import { selectIncomingCall } from '@/services/calls/call-store';
import { createSocketIoClient, isSocketConnected } from '@/services/socket';
import { createLoopbackCallMedia, isTransportOpen } from '../../fakes/loopback-call-media';
import { listCalls } from '../../support/calls';
import { type ChatMember, createChatGroup } from '../../support/chat';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

/** The app's controller and socket client against the real server, with loopback media. */
async function connectDevice(member: ChatMember) {
  const socket = createSocketIoClient({
    getServerUrl: () => server.url,
    runAuthorized: (operation) => operation(member.accessToken),
    hasSessionEnded: () => false,
  });
  const { device, loadMedia } = createLoopbackCallMedia();
  const endReasons: string[] = [];
  const controller = createCallController({
    memberId: member.id,
    socket,
    generateId: randomUUID,
    loadMedia,
    onCallEnd: (reason) => endReasons.push(reason),
    onVideoFailure: () => {},
  });
  onTestFinished(socket.closeConnection);
  onTestFinished(controller.startController());
  socket.openConnection();
  await expect.poll(() => isSocketConnected(socket)).toBe(true);
  const getJoinedCall = () => controller.store.getState().joinedCall;
  return {
    ...controller,
    socket,
    media: device,
    endReasons,
    getJoinedCall,
    getIncomingCall: () => selectIncomingCall(controller.store.getState(), member.id),
    setMuted: (isMuted: boolean) => controller.getSession()!.localMedia!.setMuted(isMuted),
    listMuteStates: () => getJoinedCall()?.call?.participants.map(({ isMuted }) => isMuted),
    listReceivedSources: () =>
      Object.values(getJoinedCall()?.remoteMedia ?? {}).flatMap(({ tracks }) => Object.keys(tracks)),
  };
}

async function connectDevices() {
  const group = await createChatGroup(server);
  const [caller, callee] = [await connectDevice(group.alice), await connectDevice(group.bob)];
  return { ...group, caller, callee, target: { roomId: group.room.id, mode: 'video' } as const };
}

async function createActiveCall() {
  const devices = await connectDevices();
  await devices.caller.joinCall(devices.target);
  await devices.callee.joinCall(devices.target);
  await expect.poll(devices.caller.listReceivedSources).toEqual(['microphone', 'camera']);
  return devices;
}

test('a device that connects during the ringing also rings', async () => {
  const { caller, bob, target } = await connectDevices();
  await caller.joinCall(target);

  const lateDevice = await connectDevice(bob);

  await expect.poll(lateDevice.getIncomingCall).toMatchObject({ roomId: target.roomId });
});

test('muting stops sending the microphone and notifies the others', async () => {
  const { caller, callee } = await createActiveCall();

  await callee.setMuted(true);

  expect(caller.listReceivedSources()).toEqual(['camera']);
  await expect.poll(caller.listMuteStates).toEqual([false, true]);
});

test('a refused camera joins with voice', async () => {
  const { caller, callee, target } = await connectDevices();
  callee.media.failures.camera = 'refused';

  await caller.joinCall(target);
  await callee.joinCall(target);

  await expect.poll(caller.listReceivedSources).toEqual(['microphone']);
});

test('a missing microphone joins listen-only', async () => {
  const { caller, callee, target } = await connectDevices();
  callee.media.failures.microphone = 'unavailable';

  await caller.joinCall(target);
  await callee.joinCall(target);

  expect(callee.listMuteStates()).toEqual([false, true]);
  expect(callee.listReceivedSources()).toContain('microphone');
});

test('leaving releases the tracks and the transport, and is safe to repeat', async () => {
  const { callee } = await createActiveCall();
  const { participantId } = callee.getJoinedCall()!;

  await Promise.all([callee.leaveCall(), callee.leaveCall()]);

  expect(callee.getJoinedCall()).toBeNull();
  expect(callee.media.openTracks.size).toBe(0);
  expect(isTransportOpen(participantId)).toBe(false);
});

test('leaving during the permission prompt starts no call and keeps no track', async () => {
  const { alice, caller, target } = await connectDevices();
  let answerPrompt = () => {};
  caller.media.prompt = new Promise((resolve) => (answerPrompt = resolve));
  const join = caller.joinCall(target);
  await expect.poll(() => caller.media.captureCount).toBe(1);

  await caller.leaveCall();
  answerPrompt();
  await join;

  expect(caller.media.openTracks.size).toBe(0);
  expect(await listCalls(alice)).toEqual([]);
});

test('a refused join releases the tracks', async () => {
  const { caller, target } = await connectDevices();

  await expect(caller.joinCall({ ...target, callId: randomUUID() })).rejects.toMatchObject({
    code: 'call_ended',
  });

  expect(caller.media.openTracks.size).toBe(0);
});

test('a mute made while the socket is disconnected reaches the others after the reconnect', async () => {
  const { caller, callee } = await createActiveCall();
  callee.socket.closeConnection();
  await callee.setMuted(true);

  callee.socket.openConnection();

  await expect.poll(caller.listMuteStates).toEqual([false, true]);
});

test('joining on a second device ends the call on the first', async () => {
  const { bob, callee, target } = await createActiveCall();

  await (await connectDevice(bob)).joinCall(target);

  await expect.poll(() => callee.endReasons).toEqual(['moved']);
});

test('removal from the room releases the tracks of the removed member', async () => {
  const { alice, bob, callee, room } = await createActiveCall();

  await alice.removeRoomMember(room.id, bob.id);

  await expect.poll(() => callee.media.openTracks.size).toBe(0);
});

test('removal from the room stops the ringing', async () => {
  const { alice, bob, caller, callee, target } = await connectDevices();
  await caller.joinCall(target);
  await expect.poll(callee.getIncomingCall).toBeDefined();

  await alice.removeRoomMember(target.roomId, bob.id);

  await expect.poll(callee.getIncomingCall).toBeUndefined();
});
