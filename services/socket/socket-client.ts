import type { StoreApi } from 'zustand/vanilla';
import type {
  ClientEvent,
  EventPayload,
  EventRequest,
  EventResponse,
  ServerEvent,
} from '@/contract/socket-event';

export type Unsubscribe = () => void;

/** `unreachable` lasts from a failed attempt until the next successful one. */
export type ConnectionStatus = 'connecting' | 'connected' | 'unreachable';

/** The signed-in member's one connection, typed by the contract's events. */
export type SocketClient = {
  store: StoreApi<{ status: ConnectionStatus }>;
  /** Resolves with the acknowledgement or rejects with an `ApiError`. Never buffers while disconnected. */
  emitEvent: <E extends ClientEvent>(event: E, payload: EventRequest<E>) => Promise<EventResponse<E>>;
  /** The subscription survives reconnects. */
  subscribeToEvent: <E extends ServerEvent>(
    event: E,
    listener: (payload: EventPayload<E>) => void,
  ) => Unsubscribe;
  /** Replaces any current connection with a new one at once, and keeps reconnecting until it is closed. */
  openConnection: () => void;
  closeConnection: () => void;
};

export function isSocketConnected(socket: SocketClient): boolean {
  return socket.store.getState().status === 'connected';
}

/** Calls `listener` with `true` after every connect and with `false` after every disconnect. */
export function subscribeToConnection(
  socket: SocketClient,
  listener: (isConnected: boolean) => void,
): Unsubscribe {
  return socket.store.subscribe((current, previous) => {
    const isConnected = current.status === 'connected';
    if (isConnected !== (previous.status === 'connected')) listener(isConnected);
  });
}

export function combineSubscriptions(...subscriptions: Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
