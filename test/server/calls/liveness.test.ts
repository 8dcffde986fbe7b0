import getPort from 'get-port';
import { expect, test } from 'vitest';
import { callEvents, callPingEvent, PARTICIPANT_TIMEOUT_MS } from '@/contract/calls';
import { createAccount } from '../../support/accounts';
import { joinCall, listCallEvents, listCalls, listParticipantMemberIds } from '../../support/calls';
import { connectChatMember, createChatGroup } from '../../support/chat';
import { startServerProcess } from '../../support/server-process';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

test('the server pings a participant', async () => {
  const { alice, room } = await createChatGroup(server);

  await joinCall(alice, room.id);

  await expect.poll(() => alice.listPayloads(callPingEvent)).toHaveLength(1);
});

test('a participant without heartbeats is removed', async () => {
  const { alice, bob, room } = await createChatGroup(server);
  const caller = await joinCall(alice, room.id);
  await joinCall(bob, room.id);

  for (let step = 0; step < 3; step += 1) {
    server.clock.advanceMinutes(PARTICIPANT_TIMEOUT_MS / 3 / 60_000);
    await caller.sendHeartbeat();
  }

  await expect.poll(() => listParticipantMemberIds(alice)).toEqual([alice.id]);
});

test('a call continues on a new socket after a server restart', async () => {
  const { alice, bob, room } = await createChatGroup(server);
  const { participantId } = await joinCall(alice, room.id);
  await joinCall(bob, room.id);

  await server.restartServer();

  const socket = await alice.connectSocket();
  const { call } = await socket.emitEvent(callEvents.sendHeartbeat, { participantId });
  expect(call).toMatchObject({ state: 'active', participants: { length: 2 } });
});

test('another node ends the call of a crashed node, without counting the outage', async () => {
  const { alice, bob } = await createChatGroup(server);
  const channel = await alice.createRoom('channel', [bob], { name: 'launch' });
  const node = await startServerProcess({ ...server.settings, PORT: String(await getPort()) }, 'source');
  try {
    await joinCall(await connectChatMember(createAccount({ ...server, url: node.url }, alice)), channel.id);
  } finally {
    await node.stopProcess('SIGKILL');
  }
  expect(await listCalls(bob)).toHaveLength(1);

  server.clock.advanceMinutes(3);

  await expect.poll(() => listCalls(bob)).toEqual([]);
  const expected = { type: 'call_ended', durationSeconds: PARTICIPANT_TIMEOUT_MS / 1000 };
  expect((await listCallEvents(bob, channel.id)).at(-1)).toMatchObject(expected);
});
