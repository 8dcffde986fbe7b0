import { io, type Socket } from 'socket.io-client';
import { createStore } from 'zustand/vanilla';
import { ApiError, parseErrorResponse } from '@/api/http/api-error';
import type { SessionClient } from '@/api/session/session-client';
import { eventsMissedEvent } from '@/contract/realtime';
import type { ClientEvent, EventRequest, EventResponse } from '@/contract/socket-event';
import { createEventListeners } from './event-listeners';
import { performHandshake } from './handshake';
import { addJitter } from './jitter';
import type { ConnectionStatus, SocketClient } from './socket-client';

const INITIAL_ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000;
const MAX_ACKNOWLEDGEMENT_TIMEOUT_MS = 60_000;
const INITIAL_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 10_000;

export type SocketSession = Pick<SessionClient, 'getServerUrl' | 'runAuthorized'> & {
  hasSessionEnded: () => boolean;
};

/**
 * Socket.IO does not reconnect after a server-side disconnect or a refused handshake, and it replays buffered
 * events when it does reconnect. This client therefore opens a new socket for every attempt.
 */
export function createSocketIoClient(session: SocketSession): SocketClient {
  const store = createStore<{ status: ConnectionStatus }>(() => ({ status: 'connecting' }));
  const { subscribeToEvent, dispatchEvent } = createEventListeners();
  let socket: Socket | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  /** Incremented on every close, which makes the outcome of an earlier attempt obsolete. */
  let currentAttemptId = 0;
  let failureCount = 0;
  /** Doubled after each timeout, so that a large response on a slow link arrives on a later attempt. */
  let acknowledgementTimeoutMs = INITIAL_ACKNOWLEDGEMENT_TIMEOUT_MS;

  function closeConnection(): void {
    currentAttemptId += 1;
    clearTimeout(reconnectTimer);
    socket?.off('disconnect', scheduleReconnect).disconnect();
    if (store.getState().status === 'connected') store.setState({ status: 'connecting' });
  }

  function scheduleReconnect(): void {
    closeConnection();
    const delayMs = Math.min(INITIAL_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
    reconnectTimer = setTimeout(openConnection, addJitter(delayMs));
  }

  async function connectSocket(token: string, attemptId: number): Promise<void> {
    if (attemptId !== currentAttemptId) return;
    socket = io(session.getServerUrl(), {
      auth: { token },
      transports: ['websocket'],
      autoConnect: false,
      reconnection: false,
      forceNew: true,
    });
    socket.onAny(dispatchEvent);
    socket.once(eventsMissedEvent.name, scheduleReconnect);
    socket.once('connect', () => {
      failureCount = 0;
      socket?.on('disconnect', scheduleReconnect);
      store.setState({ status: 'connected' });
    });
    await performHandshake(socket);
  }

  function openConnection(): void {
    closeConnection();
    if (session.hasSessionEnded()) return;
    const attemptId = currentAttemptId;
    session
      .runAuthorized((token) => connectSocket(token, attemptId))
      .catch(() => {
        if (attemptId !== currentAttemptId || session.hasSessionEnded()) return;
        failureCount += 1;
        scheduleReconnect();
        store.setState({ status: 'unreachable' });
      });
  }

  async function emitEvent<E extends ClientEvent>(
    event: E,
    payload: EventRequest<E>,
  ): Promise<EventResponse<E>> {
    const sender = socket;
    if (!sender?.connected) throw new ApiError('network_error', { message: 'The socket is disconnected.' });
    const acknowledgement: unknown = await sender
      .timeout(acknowledgementTimeoutMs)
      .emitWithAck(event.name, payload)
      .catch(({ message }: Error) => {
        if (!sender.connected) throw new ApiError('network_error', { message });
        acknowledgementTimeoutMs = Math.min(acknowledgementTimeoutMs * 2, MAX_ACKNOWLEDGEMENT_TIMEOUT_MS);
        // The connection is probably half-open, which the heartbeat would take much longer to detect.
        scheduleReconnect();
        throw new ApiError('timeout', { message });
      });
    const refusal = parseErrorResponse(acknowledgement);
    if (refusal) throw refusal;
    return acknowledgement as EventResponse<E>;
  }

  return { store, emitEvent, subscribeToEvent, openConnection, closeConnection };
}
