import { setBadgeCount } from '@/services/notifications';

/** Shows `count` on the app's icon. */
export function showUnreadBadge(count: number): void {
  void setBadgeCount(count);
}
