/** The action reported for a press on the notification itself. */
export const DEFAULT_ACTION_ID = 'default';

export type NotificationAction = { id: string; title: string; opensApp: boolean };

export type LocalNotification = {
  /** Showing a notification replaces an earlier one with the same `id`. */
  id: string;
  /** The group under which the system's settings list the notification. An urgent one shows as a banner. */
  channel: { id: string; name: string; isUrgent: boolean };
  title: string;
  body: string;
  data?: Record<string, string>;
  actions?: NotificationAction[];
  /** Makes the notification permanent, and on Android keeps the app running for as long as it shows. */
  ongoing?: { usesMicrophone: boolean; usesCamera: boolean; startedAtMs?: number };
};

export type ShownNotification = { id: string; data: Record<string, string> };

export type NotificationPress = { notificationId: string; actionId: string; data: Record<string, string> };

type PressHandler = (press: NotificationPress) => Promise<void> | void;

const pressHandlers = new Set<PressHandler>();

/** Receives presses in the foreground and in the background. Returns the unsubscribe function. */
export function subscribeToNotificationPresses(handlePress: PressHandler): () => void {
  pressHandlers.add(handlePress);
  return () => pressHandlers.delete(handlePress);
}

export async function dispatchNotificationPress(press: NotificationPress): Promise<void> {
  await Promise.all([...pressHandlers].map((handlePress) => handlePress(press)));
}
