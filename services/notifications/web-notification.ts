import { isEqual } from '@/tree-shaken/es-toolkit';
import type { LocalNotification } from './local-notification';

/** Shared by the page and the service worker. */
export async function showWebNotification(
  registration: ServiceWorkerRegistration,
  notification: LocalNotification,
): Promise<void> {
  const { id, title, body, channel, actions = [] } = notification;
  const [previous] = await registration.getNotifications({ tag: id });
  const options = {
    tag: id,
    body,
    icon: '/app/icon-192.png',
    data: notification,
    silent: !channel.isUrgent,
    // Every open tab shows the same notification, and only the first should make a sound.
    renotify: channel.isUrgent && !isEqual(previous?.data, notification),
    requireInteraction: actions.length > 0,
    actions: actions.map((action) => ({ action: action.id, title: action.title })),
  };
  await registration.showNotification(title, options);
}
