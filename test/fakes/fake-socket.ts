import { createStore } from 'zustand/vanilla';
import { ApiError } from '@/api/http/api-error';
import type {
  ClientEvent,
  EventPayload,
  EventRequest,
  EventResponse,
  ServerEvent,
} from '@/contract/socket-event';
import type { ConnectionStatus, SocketClient } from '@/services/socket';
import { createEventListeners } from '@/services/socket/event-listeners';

/** A `SocketClient` whose server is the test. An event without a stub is refused with `not_found`. */
export function createFakeSocket() {
  const store = createStore<{ status: ConnectionStatus }>(() => ({ status: 'connecting' }));
  const { subscribeToEvent, dispatchEvent } = createEventListeners();
  const handlerByName = new Map<string, (payload: never) => unknown>();
  const emittedEvents: { name: string; payload: unknown }[] = [];
  let isReachable = true;

  const client: SocketClient = {
    store,
    subscribeToEvent,
    async emitEvent<E extends ClientEvent>({ name }: E, payload: EventRequest<E>) {
      if (store.getState().status !== 'connected') throw new ApiError('network_error');
      emittedEvents.push({ name, payload });
      const handleEvent = handlerByName.get(name);
      if (!handleEvent) throw new ApiError('not_found');
      return (await handleEvent(payload as never)) as EventResponse<E>;
    },
    openConnection: () => store.setState({ status: isReachable ? 'connected' : 'unreachable' }),
    closeConnection: () => store.setState({ status: 'connecting' }),
  };

  return {
    ...client,
    stubEvent<E extends ClientEvent>(
      event: E,
      handleEvent: (payload: EventRequest<E>) => EventResponse<E> | Promise<EventResponse<E>>,
    ) {
      handlerByName.set(event.name, handleEvent);
    },
    deliverEvent: <E extends ServerEvent>(event: E, payload: EventPayload<E>) =>
      dispatchEvent(event.name, payload),
    listEmittedPayloads: <E extends ClientEvent>(event: E) =>
      emittedEvents
        .filter(({ name }) => name === event.name)
        .map(({ payload }) => payload as EventRequest<E>),
    setReachable(value: boolean) {
      isReachable = value;
      client.openConnection();
    },
  };
}
