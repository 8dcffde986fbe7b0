import * as z from '@/tree-shaken/zod';
import { defineEndpoint } from './endpoint';
import { reportCode } from './field-errors';
import {
  counterSchema,
  emptySchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  timeOfDaySchema,
} from './fields';
import type { Language } from './languages';
import type { Message } from './messages';
import { defineServerEvent } from './socket-event';

export const NOTIFICATIONS_TOPIC = 'notifications';
/** Sent to the members who have a direct chat with someone whose off hours changed. */
export const PEER_OFF_HOURS_TOPIC = 'peer-off-hours';

export const DIGEST_DELAY_MINUTES = 15;

/** Daily, in the member's time zone. An `end` before `start` falls on the next day. */
export const quietHoursSchema = z
  .object({ start: timeOfDaySchema, end: timeOfDaySchema })
  .refine(({ start, end }) => start !== end, { ...reportCode('invalid'), path: ['end'] });
export type QuietHours = z.infer<typeof quietHoursSchema>;

const settingsSchema = z.object({
  holdsAfterClockOut: z.boolean(),
  holdsOnVacation: z.boolean(),
  holdsInQuietHours: z.boolean(),
  quietHours: quietHoursSchema,
  showsPreviews: z.boolean(),
  sendsDigest: z.boolean(),
});
export type NotificationSettings = z.infer<typeof settingsSchema>;

export const DEFAULT_NOTIFICATION_SETTINGS: NotificationSettings = {
  holdsAfterClockOut: true,
  holdsOnVacation: true,
  holdsInQuietHours: false,
  quietHours: { start: '22:00', end: '07:00' },
  showsPreviews: true,
  sendsDigest: true,
};

const offHoursSchema = z.object({
  reason: z.enum(['vacation', 'clockedOut', 'quietHours']),
  until: instantSchema,
  /** The time zone of the member who is off. */
  timeZone: z.string(),
});
export type OffHours = z.infer<typeof offHoursSchema>;

const summaryCountsSchema = z.object({
  messageCount: counterSchema,
  /** The part of `messageCount` that mentions the member. */
  mentionCount: counterSchema,
  missedCallCount: counterSchema,
  todoCount: counterSchema,
  pinnedPostCount: counterSchema,
  commentCount: counterSchema,
});
export type SummaryCounts = z.infer<typeof summaryCountsSchema>;

const missedRoomSchema = summaryCountsSchema
  .pick({ messageCount: true, mentionCount: true, missedCallCount: true })
  .extend({ roomId: idSchema, firstMessageId: idSchema });
export type MissedRoom = z.infer<typeof missedRoomSchema>;

/** What was held from `since` and was still unread or open at `until`. */
const offHoursSummarySchema = z.object({
  since: instantSchema,
  until: instantSchema,
  counts: summaryCountsSchema,
  /** Rooms that address the member personally come first. */
  rooms: z.array(missedRoomSchema),
});
export type OffHoursSummary = z.infer<typeof offHoursSummarySchema>;

/** Empty if the member hides previews or the source has no text. */
const previewSchema = z.string();
const roomSourceSchema = z.object({
  roomId: idSchema,
  roomName: z.string().nullable(),
  senderName: z.string(),
});

const messageNotificationSchema = roomSourceSchema.extend({
  type: z.enum(['message', 'urgentMessage', 'missedCall']),
  messageId: idSchema,
  parentId: idSchema.nullable(),
  seq: counterSchema,
  preview: previewSchema,
});
export type MessageNotification = z.infer<typeof messageNotificationSchema>;

const notificationSchema = z.discriminatedUnion('type', [
  messageNotificationSchema,
  roomSourceSchema.extend({ type: z.literal('call'), callId: idSchema }),
  z.object({ type: z.literal('dueTodo'), todoId: idSchema, preview: previewSchema }),
  z.object({
    type: z.enum(['pinnedPost', 'comment']),
    postId: idSchema,
    senderName: z.string(),
    preview: previewSchema,
  }),
  z.object({ type: z.literal('summary'), counts: summaryCountsSchema }),
]);
/** The data of one notification. The device formats it in its own language. */
export type AppNotification = z.infer<typeof notificationSchema>;

export function createMessageNotification(
  { id, roomId, parentId, seq, kind }: Message,
  texts: Pick<MessageNotification, 'roomName' | 'senderName' | 'preview'>,
): MessageNotification {
  return {
    type: kind === 'system' ? 'missedCall' : 'message',
    messageId: id,
    roomId,
    parentId,
    seq,
    ...texts,
  };
}

/** Carries only what a device cannot derive from the `message:new` events that it receives anyway. */
export const notificationEvent = defineServerEvent({ name: 'notification', payload: notificationSchema });

/** The plaintext of a Web Push message. */
export type PushPayload = { language: Language; notification: AppNotification };

/** The JSON form of a browser's `PushSubscription`: a 65-byte P-256 point and a 16-byte secret. */
export const pushSubscriptionSchema = z.object({
  endpoint: z.url({ protocol: /^https?$/, normalize: true }).max(2048),
  keys: z.object({ p256dh: z.base64url().length(87), auth: z.base64url().length(22) }),
});
export type WebPushSubscription = z.infer<typeof pushSubscriptionSchema>;

const notificationStateSchema = z.object({
  settings: settingsSchema,
  offHours: offHoursSchema.nullable(),
  /** The summary of the latest off hours, until the member dismisses it. */
  summary: offHoursSummarySchema.nullable(),
  /** `null` while the operator has not set up push. */
  vapidPublicKey: z.string().nullable(),
});
export type NotificationState = z.infer<typeof notificationStateSchema>;

export const notificationEndpoints = {
  getState: defineEndpoint({
    method: 'get',
    path: '/notifications',
    access: 'member',
    response: notificationStateSchema,
  }),
  updateSettings: defineEndpoint({
    method: 'patch',
    path: '/notifications/settings',
    access: 'member',
    body: settingsSchema.partial(),
    response: emptySchema,
  }),
  dismissSummary: defineEndpoint({
    method: 'delete',
    path: '/notifications/summary',
    access: 'member',
    response: emptySchema,
  }),
  /** The subscription belongs to the caller's session, and ends with it. */
  savePushSubscription: defineEndpoint({
    method: 'put',
    path: '/notifications/push-subscription',
    access: 'member',
    body: pushSubscriptionSchema,
    response: emptySchema,
  }),
  /** The off hours of the other member of a direct chat. */
  getPeerOffHours: defineEndpoint({
    method: 'get',
    path: '/rooms/:id/off-hours',
    access: 'member',
    params: idParamsSchema,
    response: z.object({ offHours: offHoursSchema.nullable() }),
  }),
  /** Delivers the caller's own held message in a direct chat, once. For a `call_started` message, it rings. */
  notifyAnyway: defineEndpoint({
    method: 'post',
    path: '/messages/:id/notify-anyway',
    access: 'member',
    params: idParamsSchema,
    response: emptySchema,
  }),
};
