import { savePushSubscription } from '@/api/notifications/notifications.api';
import { type AppNotification, pushSubscriptionSchema } from '@/contract/notifications';
import { isEqual } from '@/tree-shaken/es-toolkit';
import * as z from '@/tree-shaken/zod';
import type { CreatePushGateway, PushGateway } from './push-gateway';

async function subscribeToPush(vapidPublicKey: string): Promise<PushSubscription> {
  const { pushManager } = await navigator.serviceWorker.ready;
  const applicationServerKey = z.util.base64urlToUint8Array(vapidPublicKey);
  const current = await pushManager.getSubscription();
  const currentKey = current?.options.applicationServerKey;
  // `subscribe` rejects while a subscription for the operator's previous key exists.
  if (currentKey && !isEqual(new Uint8Array(currentKey), applicationServerKey)) await current.unsubscribe();
  return pushManager.subscribe({ userVisibleOnly: true, applicationServerKey });
}

/** Standard Web Push. The service worker shows the notifications. */
function createWebPushGateway(): PushGateway {
  return {
    async register(token) {
      if (token === null) return false;
      const subscription = await subscribeToPush(token);
      await savePushSubscription(pushSubscriptionSchema.parse(subscription.toJSON()));
      return true;
    },
    async unregister() {
      const registration = await navigator.serviceWorker.getRegistration();
      const subscription = await registration?.pushManager.getSubscription();
      await subscription?.unsubscribe();
    },
    onMessage(handler) {
      function handleMessage({ data }: MessageEvent<{ pushedNotification?: AppNotification }>): void {
        if (data.pushedNotification) handler(data.pushedNotification);
      }
      navigator.serviceWorker.addEventListener('message', handleMessage);
      return () => navigator.serviceWorker.removeEventListener('message', handleMessage);
    },
  };
}

/** Plain HTTP has no Web Push, and Safari on iOS has it only in an installed web app. */
export const createPlatformGateway: CreatePushGateway | undefined =
  'serviceWorker' in navigator && 'PushManager' in window ? createWebPushGateway : undefined;
