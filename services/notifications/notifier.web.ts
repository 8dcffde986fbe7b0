import {
  dispatchNotificationPress,
  type LocalNotification,
  type NotificationPress,
} from './local-notification';

/** The message that the service worker posts to every tab when a notification is pressed. */
export type NotificationMessage = { notificationPress?: NotificationPress };

/** Safari on iOS has no `Notification` outside an installed web app, and plain HTTP has no service worker. */
function supportsNotifications(): boolean {
  return 'Notification' in window && 'serviceWorker' in navigator;
}

export async function checkNotificationAccess(): Promise<boolean> {
  return supportsNotifications() && Notification.permission === 'granted';
}

export async function requestNotificationAccess(): Promise<boolean> {
  return supportsNotifications() && (await Notification.requestPermission()) === 'granted';
}

/** Only a service worker's notifications can have actions. */
async function findRegistration(): Promise<ServiceWorkerRegistration | undefined> {
  if (!(await checkNotificationAccess())) return undefined;
  const registration = await navigator.serviceWorker.getRegistration();
  return registration?.active ? registration : undefined;
}

export function registerNotificationHandlers(): void {
  if (!supportsNotifications()) return;
  navigator.serviceWorker.addEventListener('message', ({ data }: MessageEvent<NotificationMessage>) => {
    if (data.notificationPress) void dispatchNotificationPress(data.notificationPress);
  });
}

export async function showNotification(notification: LocalNotification): Promise<void> {
  const { id, title, body, channel, actions = [] } = notification;
  const options = {
    tag: id,
    body,
    data: notification,
    silent: !channel.isUrgent,
    requireInteraction: actions.length > 0,
    actions: actions.map((action) => ({ action: action.id, title: action.title })),
  };
  await (await findRegistration())?.showNotification(title, options);
}

export async function cancelNotification(id: string): Promise<void> {
  const notifications = await (await findRegistration())?.getNotifications({ tag: id });
  notifications?.forEach((notification) => notification.close());
}
