import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import {
  CALL_PING_INTERVAL_MS,
  type CallAccess,
  callEvents,
  callPingEvent,
  PARTICIPANT_TIMEOUT_MS,
} from '@/contract/calls';
import { startHeartbeat } from '@/services/calls/call-heartbeat';
import { createFakeSocket } from '../../fakes/fake-socket';

function startFakeHeartbeat() {
  const socket = createFakeSocket();
  socket.openConnection();
  socket.stubEvent(callEvents.sendHeartbeat, () => ({}) as CallAccess);
  const onRemoved = vi.fn();
  startHeartbeat({ socket, participantId: 'participant', onResponse() {}, onRemoved });
  return { socket, onRemoved, openConnection: vi.spyOn(socket, 'openConnection') };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('a socket that receives pings is left connected', async () => {
  const { socket, openConnection } = startFakeHeartbeat();

  for (let pingCount = 0; pingCount < 20; pingCount += 1) {
    await vi.advanceTimersByTimeAsync(CALL_PING_INTERVAL_MS);
    socket.deliverEvent(callPingEvent, {});
  }

  expect(openConnection).not.toHaveBeenCalled();
});

test('a silent socket is reconnected before the server would remove the participant', async () => {
  const { openConnection } = startFakeHeartbeat();

  await vi.advanceTimersByTimeAsync(PARTICIPANT_TIMEOUT_MS / 2);

  expect(openConnection).toHaveBeenCalledOnce();
});

test('the call ends on the device when the server stays unreachable', async () => {
  const { socket, onRemoved } = startFakeHeartbeat();
  socket.setReachable(false);

  await vi.advanceTimersByTimeAsync(PARTICIPANT_TIMEOUT_MS * 2);

  expect(onRemoved).toHaveBeenCalledOnce();
});
