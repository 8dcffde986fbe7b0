import { io } from 'socket.io-client';
import type {
  ClientEvent,
  EventPayload,
  EventRequest,
  EventResponse,
  ServerEvent,
} from '@/contract/socket-event';

/** Opens a real socket that records every event. Rejects with `{code}` if the handshake is refused. */
export async function connectSocket(serverUrl: string, token?: string) {
  const socket = io(serverUrl, {
    transports: ['websocket'],
    auth: { token },
    reconnection: false,
    forceNew: true,
  });
  const receivedEvents: { name: string; payload: unknown }[] = [];
  socket.onAny((name, payload) => receivedEvents.push({ name, payload }));
  await new Promise<void>((resolve, reject) => {
    socket.once('connect', resolve);
    socket.once('connect_error', (error: Error & { data?: { error: object } }) => {
      reject(Object.assign(error, error.data?.error));
    });
  });
  return {
    socket,
    receivedEvents,

    listPayloads<E extends ServerEvent>(event: E) {
      const matches = receivedEvents.filter(({ name }) => name === event.name);
      return matches.map(({ payload }) => event.payload.parse(payload) as EventPayload<E>);
    },

    /** Resolves with the acknowledgement, checked against the contract, or rejects with `{code, fields}`. */
    async emitEvent<E extends ClientEvent>(event: E, payload: EventRequest<E>) {
      const acknowledgement = await socket.emitWithAck(event.name, payload);
      if (acknowledgement.error) throw Object.assign(new Error(), acknowledgement.error);
      return event.response.parse(acknowledgement) as EventResponse<E>;
    },
  };
}
