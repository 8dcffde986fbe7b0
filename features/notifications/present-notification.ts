import { AppState } from 'react-native';
import type { AppNotification } from '@/contract/notifications';
import { i18n } from '@/lib/i18n';
import { formatNotification } from '@/lib/notifications/format-notification';
import { showInAppBanner } from './components/InAppBanner';

/** The open phone app shows a banner. An incoming call has its own card, and the background is a gateway's job. */
export function presentNotification(notification: AppNotification): void {
  if (AppState.currentState !== 'active' || notification.type === 'call') return;
  showInAppBanner(formatNotification(notification, i18n.t));
}
