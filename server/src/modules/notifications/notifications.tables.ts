import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import {
  DEFAULT_NOTIFICATION_SETTINGS,
  type NotificationSettings,
  type OffHours,
  type OffHoursSummary,
  type WebPushSubscription,
} from '@/contract/notifications';
import { instant } from '../../db/columns';
import { sessions } from '../auth/auth.tables';
import { members } from '../members/members.tables';
import { messages } from '../messages/messages.tables';
import { posts } from '../posts/posts.tables';

/** A member without a row has the default settings and is not in off hours. */
export const notificationStates = pgTable(
  'notification_states',
  {
    memberId: uuid()
      .primaryKey()
      .references(() => members.id),
    settings: jsonb().$type<NotificationSettings>().notNull().default(DEFAULT_NOTIFICATION_SETTINGS),
    /** Derived from attendance and `settings` by `refreshOffHours`. */
    offHours: jsonb().$type<OffHours>(),
    /** When `offHours` last stopped being null. */
    heldSince: instant(),
    /** When the passage of time can next change `offHours`. */
    expiresAt: instant(),
    summary: jsonb().$type<OffHoursSummary>(),
    /** No later e-mail digest covers a message that was sent up to this instant. */
    digestedUntil: instant(),
  },
  (table) => [index('notification_states_expiry_index').on(table.expiresAt)],
);

export type NotificationStateRow = typeof notificationStates.$inferSelect;

export const pushSubscriptions = pgTable(
  'push_subscriptions',
  {
    sessionId: uuid()
      .primaryKey()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    endpoint: text().notNull(),
    keys: jsonb().$type<WebPushSubscription['keys']>().notNull(),
    /** When a push to the endpoint last failed. */
    failedAt: instant(),
  },
  (table) => [index('push_subscriptions_endpoint_index').using('hash', table.endpoint)],
);

/** The messages for which "Notify anyway" was used. */
export const urgentMessages = pgTable('urgent_messages', {
  messageId: uuid()
    .primaryKey()
    .references(() => messages.id, { onDelete: 'cascade' }),
});

/** When each post was last pinned, for the summaries of members who were off at that time. */
export const postPins = pgTable(
  'post_pins',
  {
    postId: uuid()
      .primaryKey()
      .references(() => posts.id, { onDelete: 'cascade' }),
    adminId: uuid()
      .notNull()
      .references(() => members.id),
    pinnedAt: instant().notNull(),
  },
  (table) => [index('post_pins_time_index').on(table.pinnedAt)],
);
