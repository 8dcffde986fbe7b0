import { describe, expect, test } from 'vitest';
import { parseConfig } from '@/server/src/config';
import { joinCall } from '../../support/calls';
import { createChatGroup } from '../../support/chat';
import { setUpTestServer } from '../../support/test-server';

describe('without TURN settings', () => {
  const server = setUpTestServer();

  test('a participant receives no ICE server', async () => {
    const { alice, room } = await createChatGroup(server);

    const { iceConfig } = await joinCall(alice, room.id);

    expect(iceConfig).toEqual({ iceServers: [], iceTransportPolicy: 'all' });
  });

  test('TURN_URLS alone stops the start and names the missing secret', () => {
    const settings = { ...server.settings, TURN_URLS: 'turn:turn.example.com' };

    expect(() => parseConfig(settings)).toThrow('TURN_SECRET: required when TURN_URLS is set');
  });
});

describe('with TURN settings', () => {
  const server = setUpTestServer({ TURN_URLS: 'turn:turn.example.com:3478', TURN_SECRET: 'relay-secret' });

  test('the relay credential names the member and expires after an hour', async () => {
    const { alice, room } = await createChatGroup(server);

    const { call, iceConfig } = await joinCall(alice, room.id);

    const [expirySeconds, memberId] = iceConfig.iceServers[0]!.username.split(':');
    const lifetimeMinutes = (Number(expirySeconds) - Date.parse(call.startedAt) / 1000) / 60;
    expect(memberId).toBe(alice.id);
    expect(Math.round(lifetimeMinutes)).toBe(60);
  });
});
