import {
  notificationEndpoints,
  notificationEvent,
  type NotificationSettings,
} from '@/contract/notifications';
import { type NotificationLevel, roomEndpoints } from '@/contract/rooms';
import type { TestAccount } from './accounts';
import { type ChatMember, createChatGroup } from './chat';
import type { ServerAddress } from './server-environment';

/** `createChatGroup`, plus the direct chat of Alice and Bob. */
export async function createDirectChat(server: ServerAddress) {
  const group = await createChatGroup(server);
  return { ...group, directRoom: await group.alice.createRoom('direct', [group.bob]) };
}

export function fetchNotificationState(account: TestAccount) {
  return account.callEndpoint(notificationEndpoints.getState, {});
}

export function updateSettings(account: TestAccount, body: Partial<NotificationSettings>) {
  return account.callEndpoint(notificationEndpoints.updateSettings, { body });
}

export function setRoomLevel(account: TestAccount, id: string, notificationLevel: NotificationLevel) {
  return account.callEndpoint(roomEndpoints.updateMembership, {
    params: { id },
    body: { notificationLevel },
  });
}

export function notifyAnyway(account: TestAccount, id: string) {
  return account.callEndpoint(notificationEndpoints.notifyAnyway, { params: { id } });
}

/** Every `notification` event that the server has emitted to `member` so far. */
export async function listNotifications(member: ChatMember) {
  await member.waitForPendingEvents();
  return member.listPayloads(notificationEvent);
}
