export {
  type LocalNotification,
  type NotificationPress,
  subscribeToNotificationPresses,
} from './local-notification';
export * from './notifier';
