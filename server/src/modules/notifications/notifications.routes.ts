import { notificationEndpoints } from '@/contract/notifications';
import { defineRoute, type Route } from '../../http/route';
import { dismissSummary, getNotificationState, updateNotificationSettings } from './notifications.service';
import { savePushSubscription } from './push.service';
import { getPeerOffHours, notifyAnyway } from './urgent.service';

export const notificationRoutes: Route[] = [
  defineRoute(notificationEndpoints.getState, ({ context, actor }) =>
    getNotificationState(context, actor.memberId),
  ),
  defineRoute(notificationEndpoints.updateSettings, async ({ context, actor, body }) => {
    await updateNotificationSettings(context, actor, body);
    return {};
  }),
  defineRoute(notificationEndpoints.dismissSummary, async ({ context, actor }) => {
    await dismissSummary(context, actor.memberId);
    return {};
  }),
  defineRoute(notificationEndpoints.savePushSubscription, async ({ context, actor, body }) => {
    await savePushSubscription(context.db, actor.sessionId, body);
    return {};
  }),
  defineRoute(notificationEndpoints.getPeerOffHours, async ({ context, actor, params }) => ({
    offHours: await getPeerOffHours(context.db, actor.memberId, params.id),
  })),
  defineRoute(notificationEndpoints.notifyAnyway, async ({ context, actor, params }) => {
    await notifyAnyway(context, actor.memberId, params.id);
    return {};
  }),
];
