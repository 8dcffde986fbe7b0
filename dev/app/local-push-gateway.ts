import { AppState } from 'react-native';
import { i18n } from '@/lib/i18n';
import { formatNotification } from '@/lib/notifications/format-notification';
import { showNotification } from '@/services/notifications';
import type { NotificationFeed, PushGateway } from '@/services/push/push-gateway';

/** Stands in for push on a phone: socket events become system notifications until the system suspends the app. */
export function createLocalPushGateway(subscribeToFeed: NotificationFeed): PushGateway {
  let isRegistered = false;
  return {
    async register() {
      isRegistered = true;
      return true;
    },
    async unregister() {
      isRegistered = false;
    },
    onMessage(handler) {
      return subscribeToFeed((notification) => {
        if (!isRegistered || AppState.currentState === 'active') return;
        void showNotification(formatNotification(notification, i18n.t));
        handler(notification);
      });
    },
  };
}
