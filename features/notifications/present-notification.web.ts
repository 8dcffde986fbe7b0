import type { AppNotification } from '@/contract/notifications';
import { i18n } from '@/lib/i18n';
import { formatNotification } from '@/lib/notifications/format-notification';
import { showNotification } from '@/services/notifications';
import { noop } from '@/tree-shaken/es-toolkit';

/** An open tab raises a desktop notification, except for a call whose card the member can see. */
export function presentNotification(notification: AppNotification): void {
  if (notification.type === 'call' && document.hasFocus()) return;
  // The permission can be withdrawn between the check and the call.
  showNotification(formatNotification(notification, i18n.t)).catch(noop);
}
