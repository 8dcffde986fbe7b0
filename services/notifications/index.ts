export {
  DEFAULT_ACTION_ID,
  type LocalNotification,
  type NotificationPress,
  subscribeToNotificationPresses,
} from './local-notification';
export * from './notifier';
