import { useEffect, useMemo } from 'react';
import { session } from '@/api/session';
import { useAppServices } from '@/lib/app-services';
import { useChatServices } from '@/lib/hooks/chat';
import { useNotificationState } from '@/lib/hooks/query/notifications';
import { useIsOnline } from '@/lib/hooks/useIsOnline';
import type { NotificationFeed } from '@/services/push/push-gateway';
import { useDeliveryStore } from '../delivery-store';

/** Keeps this device registered with the entry point's gateway, if it passed one. */
export function usePushGateway(feed: NotificationFeed): void {
  const { createPushGateway } = useAppServices();
  const { resumeServices } = useChatServices();
  const token = useNotificationState().data?.vapidPublicKey;
  const isPermitted = useDeliveryStore((state) => state.isPermitted);
  const isOnline = useIsOnline();
  const gateway = useMemo(() => createPushGateway?.(feed), [createPushGateway, feed]);

  // The server pushes only to a device without a socket, so a push means that the connection is down.
  useEffect(() => gateway?.onMessage(resumeServices), [gateway, resumeServices]);

  // An offline sign-out reaches the server later, and until then it would keep pushing message previews.
  useEffect(
    () =>
      session.store.subscribe(({ member }) => {
        if (!member) void gateway?.unregister();
      }),
    [gateway],
  );

  useEffect(() => {
    if (!gateway || !isPermitted || !isOnline || token === undefined) return;
    gateway.register(token).then(
      (isRegistered) =>
        useDeliveryStore.setState({ pushStatus: isRegistered ? 'registered' : 'unconfigured' }),
      () => useDeliveryStore.setState({ pushStatus: 'failed' }),
    );
  }, [gateway, isPermitted, isOnline, token]);
}
