import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type NotificationAndroid,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { compact, escape } from '@/tree-shaken/es-toolkit';
import {
  DEFAULT_ACTION_ID,
  dispatchNotificationPress,
  type LocalNotification,
  type ShownNotification,
} from './local-notification';

// The only module that imports notifee.

/** The id of the notification that the Android foreground service shows. */
let serviceNotificationId: string | undefined;
let finishServiceTask: (() => void) | undefined;

async function handleEvent({ type, detail: { notification, pressAction } }: Event): Promise<void> {
  if ((type !== EventType.PRESS && type !== EventType.ACTION_PRESS) || !notification?.id) return;
  await dispatchNotificationPress({
    notificationId: notification.id,
    actionId: pressAction?.id ?? DEFAULT_ACTION_ID,
    data: (notification.data ?? {}) as Record<string, string>,
  });
}

/** Call once from the entry point: the system delivers background events without mounting any component. */
export function registerNotificationHandlers(): void {
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
  // While this task is pending, Android keeps JavaScript's timers running in the background.
  notifee.registerForegroundService(() => new Promise((resolve) => (finishServiceTask = resolve)));
}

/** notifee renders titles and bodies as HTML on Android. */
function formatText(text: string): string {
  return Platform.OS === 'android' ? escape(text) : text;
}

/** Android 14 throws if a service declares the microphone or the camera without that permission. */
function createServiceOptions(ongoing: NonNullable<LocalNotification['ongoing']>): NotificationAndroid {
  return {
    asForegroundService: true,
    foregroundServiceTypes: compact([
      AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK,
      ongoing.usesMicrophone && AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE,
      ongoing.usesCamera && AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CAMERA,
    ]),
    ongoing: true,
    autoCancel: false,
    onlyAlertOnce: true,
    ...(ongoing.startedAtMs && { timestamp: ongoing.startedAtMs, showChronometer: true }),
  };
}

function createAndroidOptions({ channel, actions = [], ongoing }: LocalNotification): NotificationAndroid {
  return {
    channelId: channel.id,
    smallIcon: 'ic_notification',
    pressAction: { id: DEFAULT_ACTION_ID, launchActivity: 'default' },
    actions: actions.map(({ id, title, opensApp }) => ({
      title,
      pressAction: opensApp ? { id, launchActivity: 'default' } : { id },
    })),
    ...(ongoing && createServiceOptions(ongoing)),
  };
}

/** Android takes a notification's importance from its channel, and iOS its actions from its category. */
async function registerChannel({ channel, actions = [] }: LocalNotification): Promise<void> {
  if (Platform.OS === 'android') {
    const importance = channel.isUrgent ? AndroidImportance.HIGH : AndroidImportance.LOW;
    await notifee.createChannel({ id: channel.id, name: channel.name, importance });
    return;
  }
  const categories = await notifee.getNotificationCategories();
  await notifee.setNotificationCategories([
    ...categories.filter(({ id }) => id !== channel.id),
    {
      id: channel.id,
      actions: actions.map(({ id, title, opensApp }) => ({ id, title, foreground: opensApp })),
    },
  ]);
}

export async function showNotification(notification: LocalNotification): Promise<void> {
  const { id, title, body, data = {}, channel, ongoing } = notification;
  await registerChannel(notification);
  if (ongoing) serviceNotificationId = id;
  await notifee.displayNotification({
    id,
    title: formatText(title),
    body: formatText(body),
    data,
    android: createAndroidOptions(notification),
    ios: {
      categoryId: channel.id,
      interruptionLevel: channel.isUrgent ? 'active' : 'passive',
      foregroundPresentationOptions: { list: true, banner: channel.isUrgent, sound: channel.isUrgent },
    },
  });
}

export async function cancelNotification(id: string): Promise<void> {
  if (id === serviceNotificationId) {
    serviceNotificationId = undefined;
    finishServiceTask?.();
    await notifee.stopForegroundService();
  }
  await notifee.cancelNotification(id);
}

export async function listNotifications(): Promise<ShownNotification[]> {
  const displayed = await notifee.getDisplayedNotifications();
  return displayed.flatMap(({ notification: { id, data = {} } }) =>
    id ? { id, data: data as Record<string, string> } : [],
  );
}

/** Only iOS shows it. An Android launcher counts the app's notifications itself. */
export function setBadgeCount(count: number): Promise<void> {
  return notifee.setBadgeCount(count);
}

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

export async function checkNotificationAccess(): Promise<boolean> {
  return isAuthorized(await notifee.getNotificationSettings());
}

export async function requestNotificationAccess(): Promise<boolean> {
  return isAuthorized(await notifee.requestPermission());
}
