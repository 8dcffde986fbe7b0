import type { AppNotification } from '@/contract/notifications';
import type { Unsubscribe } from '@/services/socket';

export type NotificationListener = (notification: AppNotification) => void;

/** Subscribes to the socket events that passed the notification rule. */
export type NotificationFeed = (listener: NotificationListener) => Unsubscribe;

/** Shows notifications while the app is not open. */
export interface PushGateway {
  /**
   * Registers this device, and resolves with whether the gateway can now reach it. `token` is the server's
   * VAPID public key, or `null` if the operator has set none.
   */
  register: (token: string | null) => Promise<boolean>;
  /** Stops deliveries to this device without contacting the server. */
  unregister: () => Promise<void>;
  /** Calls `handler` for each notification that the gateway shows while the app's code is running. */
  onMessage: (handler: NotificationListener) => Unsubscribe;
}

export type CreatePushGateway = (feed: NotificationFeed) => PushGateway;
