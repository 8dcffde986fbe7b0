import type { SocketClient } from './socket-client';

type Subscription = { eventName: string; listener: (payload: never) => void };

export type EventListeners = Pick<SocketClient, 'subscribeToEvent'> & {
  dispatchEvent: (eventName: string, payload: unknown) => void;
};

/** Holds listeners apart from any one connection. */
export function createEventListeners(): EventListeners {
  const subscriptions = new Set<Subscription>();
  return {
    subscribeToEvent(event, listener) {
      const subscription = { eventName: event.name, listener };
      subscriptions.add(subscription);
      return () => void subscriptions.delete(subscription);
    },
    dispatchEvent(eventName, payload) {
      for (const subscription of [...subscriptions]) {
        if (subscription.eventName === eventName) subscription.listener(payload as never);
      }
    },
  };
}
