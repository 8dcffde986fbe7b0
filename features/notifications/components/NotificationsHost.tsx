import { usePathname } from 'expo-router';
import { useCallback, useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useChatServices, useTotalUnreadCount } from '@/lib/hooks/chat';
import { useNotificationState } from '@/lib/hooks/query/notifications';
import { useIsAppActive } from '@/lib/hooks/useIsViewing';
import { useCurrentMember } from '@/lib/hooks/useSession';
import { usePermissionStore } from '@/lib/permissions';
import { subscribeToNotificationPresses } from '@/services/notifications';
import type { NotificationFeed } from '@/services/push/push-gateway';
import { combineSubscriptions } from '@/services/socket';
import { refreshNotificationPermission } from '../delivery-store';
import { usePushGateway } from '../hooks/usePushGateway';
import {
  cancelMemberNotifications,
  cancelNotificationsOfScreen,
  startNotificationCleanup,
} from '../notification-cleanup';
import { subscribeToNotifications } from '../notification-feed';
import { openNotificationSource } from '../open-notification';
import { presentNotification } from '../present-notification';
import { showUnreadBadge } from '../unread-badge';

/** Raises, opens and clears the signed-in member's notifications. Mount it once. */
export function NotificationsHost(): null {
  const services = useChatServices();
  const memberId = useCurrentMember().id;
  const { data: state } = useNotificationState();
  const pathname = usePathname();
  const isAppActive = useIsAppActive();
  const refusedPermissions = usePermissionStore(({ refusedNames }) => refusedNames);
  const unreadCount = useTotalUnreadCount();
  // The icon's badge is a form of notification, so off hours suppress it.
  const badgeCount = state?.offHours ? 0 : unreadCount;

  const getNotificationState = useLatestCallback(() => state);
  const isViewingPath = useLatestCallback((path: string) => isAppActive && path === pathname);
  const subscribeToFeed = useCallback<NotificationFeed>(
    (listener) => subscribeToNotifications({ ...services, getNotificationState, isViewingPath }, listener),
    [services, getNotificationState, isViewingPath],
  );
  usePushGateway(subscribeToFeed);

  useEffect(
    () =>
      combineSubscriptions(
        subscribeToFeed(presentNotification),
        subscribeToNotificationPresses(openNotificationSource),
        startNotificationCleanup(services, memberId),
        // These two run at sign-out.
        cancelMemberNotifications,
        () => showUnreadBadge(0),
      ),
    [subscribeToFeed, services, memberId],
  );

  useEffect(() => showUnreadBadge(badgeCount), [badgeCount]);

  useEffect(() => {
    if (isAppActive) cancelNotificationsOfScreen(pathname);
  }, [isAppActive, pathname]);

  // The permission can change in the system's settings, or through another feature's request.
  useEffect(() => {
    if (isAppActive) void refreshNotificationPermission();
  }, [isAppActive, refusedPermissions]);

  return null;
}
