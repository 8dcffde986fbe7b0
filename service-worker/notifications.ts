import {
  DEFAULT_ACTION_ID,
  type LocalNotification,
  type NotificationPress,
} from '@/services/notifications/local-notification';

declare const self: ServiceWorkerGlobalScope;

/** Reports the press to the tabs, and focuses the most recently used one if the action opens the app. */
async function forwardNotificationPress({ notification, action }: NotificationEvent): Promise<void> {
  const { id, data = {}, actions = [] } = notification.data as LocalNotification;
  const notificationPress: NotificationPress = {
    notificationId: id,
    actionId: action || DEFAULT_ACTION_ID,
    data,
  };
  const tabs = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  // One tab opens the source. Any tab may hold the call that another press controls.
  const receivingTabs = data.path ? tabs.slice(0, 1) : tabs;
  receivingTabs.forEach((tab) => tab.postMessage({ notificationPress }));

  const opensApp = actions.find((candidate) => candidate.id === action)?.opensApp ?? true;
  if (opensApp) await (tabs[0]?.focus() ?? self.clients.openWindow(`/app${data.path ?? ''}`));
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(forwardNotificationPress(event));
});
