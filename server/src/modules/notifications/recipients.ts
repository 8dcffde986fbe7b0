import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { Language } from '@/contract/languages';
import { DEFAULT_NOTIFICATION_SETTINGS } from '@/contract/notifications';
import type { Executor, Transaction } from '../../db/database';
import { members } from '../members/members.tables';
import { type NotificationStateRow, notificationStates } from './notifications.tables';

export type Recipient = {
  memberId: string;
  language: Language;
  timeZone: string;
  isOffHours: boolean;
  showsPreviews: boolean;
};

/** The condition on which a query left-joins `notification_states` to `members`, as the fragments below require. */
export const IS_MEMBER_STATE = eq(notificationStates.memberId, members.id);

export const IS_OFF_HOURS = sql<boolean>`(${notificationStates.heldSince} is not null)`;

export function selectSetting(name: 'showsPreviews' | 'sendsDigest'): SQL<boolean> {
  return sql`coalesce((${notificationStates.settings} ->> ${name}::text)::boolean, ${DEFAULT_NOTIFICATION_SETTINGS[name]})`;
}

export const recipientColumns = {
  memberId: members.id,
  language: members.language,
  timeZone: sql<string>`coalesce(${members.timeZone}, (select time_zone from workspaces where id = ${members.workspaceId}))`,
  isOffHours: IS_OFF_HOURS,
  showsPreviews: selectSetting('showsPreviews'),
};

/** Returns the active members that match `memberCondition`. */
export function listRecipients(executor: Executor, memberCondition: SQL | undefined): Promise<Recipient[]> {
  return executor
    .select(recipientColumns)
    .from(members)
    .leftJoin(notificationStates, IS_MEMBER_STATE)
    .where(and(memberCondition, eq(members.status, 'active')));
}

/** Creates the missing rows of the distinct `memberIds`, and locks all in id order to prevent deadlocks. */
export function lockStates(tx: Transaction, memberIds: string[]): Promise<NotificationStateRow[]> {
  return tx
    .insert(notificationStates)
    .values(memberIds.toSorted().map((memberId) => ({ memberId })))
    .onConflictDoUpdate({
      target: notificationStates.memberId,
      set: { settings: notificationStates.settings },
    })
    .returning();
}
