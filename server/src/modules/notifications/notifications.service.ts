import { eq, sql } from 'drizzle-orm';
import {
  DEFAULT_NOTIFICATION_SETTINGS,
  NOTIFICATIONS_TOPIC,
  type NotificationSettings,
  type NotificationState,
} from '@/contract/notifications';
import type { Actor, ServerContext } from '../../context';
import { publishChange } from '../../realtime/change-notices';
import { writeAttendance } from '../attendance/live-status.service';
import { notificationStates } from './notifications.tables';
import { lockStates } from './recipients';

export async function getNotificationState(
  context: ServerContext,
  memberId: string,
): Promise<NotificationState> {
  const [row] = await context.db
    .select()
    .from(notificationStates)
    .where(eq(notificationStates.memberId, memberId));
  return {
    settings: row?.settings ?? DEFAULT_NOTIFICATION_SETTINGS,
    offHours: row?.offHours ?? null,
    summary: row?.summary ?? null,
    vapidPublicKey: context.config.VAPID_PUBLIC_KEY ?? null,
  };
}

/** `writeAttendance` recomputes the off hours now, and from then on whenever the member's time zone changes. */
export async function updateNotificationSettings(
  context: ServerContext,
  { workspaceId, memberId }: Actor,
  update: Partial<NotificationSettings>,
): Promise<void> {
  await writeAttendance(context, workspaceId, [memberId], async (tx) => {
    await lockStates(tx, [memberId]);
    await tx
      .update(notificationStates)
      .set({ settings: sql`${notificationStates.settings} || ${JSON.stringify(update)}::jsonb` })
      .where(eq(notificationStates.memberId, memberId));
  });
  publishChange(context, 'member', memberId, NOTIFICATIONS_TOPIC);
}

export async function dismissSummary(context: ServerContext, memberId: string): Promise<void> {
  await context.db
    .update(notificationStates)
    .set({ summary: null })
    .where(eq(notificationStates.memberId, memberId));
  publishChange(context, 'member', memberId, NOTIFICATIONS_TOPIC);
}
