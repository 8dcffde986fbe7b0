import type { ServerContext } from '@/server/src/context';
import { updateNotificationSettings } from '@/server/src/modules/notifications/notifications.service';
import type { DemoCompany } from './company';

/** One member has quiet hours at night. Clock-outs and vacations give others their off hours. */
export async function seedNotifications(context: ServerContext, { actors }: DemoCompany): Promise<void> {
  await updateNotificationSettings(context, actors.daniel, {
    holdsInQuietHours: true,
    quietHours: { start: '20:00', end: '08:00' },
  });
}
