import { callEndpoint } from '@/api/http';
import {
  notificationEndpoints,
  type NotificationSettings,
  type NotificationState,
  type OffHours,
  type WebPushSubscription,
} from '@/contract/notifications';

export function getNotificationState(): Promise<NotificationState> {
  return callEndpoint(notificationEndpoints.getState, {});
}

export async function updateNotificationSettings(body: Partial<NotificationSettings>): Promise<void> {
  await callEndpoint(notificationEndpoints.updateSettings, { body });
}

export async function dismissSummary(): Promise<void> {
  await callEndpoint(notificationEndpoints.dismissSummary, {});
}

export async function savePushSubscription(body: WebPushSubscription): Promise<void> {
  await callEndpoint(notificationEndpoints.savePushSubscription, { body });
}

export async function getPeerOffHours(roomId: string): Promise<OffHours | null> {
  return (await callEndpoint(notificationEndpoints.getPeerOffHours, { params: { id: roomId } })).offHours;
}

export async function notifyAnyway(messageId: string): Promise<void> {
  await callEndpoint(notificationEndpoints.notifyAnyway, { params: { id: messageId } });
}
