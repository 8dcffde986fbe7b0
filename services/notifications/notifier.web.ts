import {
  dispatchNotificationPress,
  type LocalNotification,
  type NotificationPress,
  type ShownNotification,
} from './local-notification';
import { showWebNotification } from './web-notification';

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
  const registration = await findRegistration();
  if (registration) await showWebNotification(registration, notification);
}

export async function cancelNotification(id: string): Promise<void> {
  const notifications = await (await findRegistration())?.getNotifications({ tag: id });
  notifications?.forEach((notification) => notification.close());
}

export async function listNotifications(): Promise<ShownNotification[]> {
  const notifications = (await (await findRegistration())?.getNotifications()) ?? [];
  return notifications.map(({ tag, data }) => ({
    id: tag,
    data: (data as LocalNotification | null)?.data ?? {},
  }));
}

/** Only an installed web app shows it. */
export async function setBadgeCount(count: number): Promise<void> {
  if ('setAppBadge' in navigator) await navigator.setAppBadge(count);
}
