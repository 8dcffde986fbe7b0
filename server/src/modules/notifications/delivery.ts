import { type AppNotification, notificationEvent } from '@/contract/notifications';
import { truncateText } from '@/contract/text-truncation';
import type { ServerContext } from '../../context';
import { emitEvent } from '../../realtime/broadcast';
import { queuePushes } from './push.service';
import type { Recipient } from './recipients';

/** In code points. It keeps a payload below the 4,096 bytes that every push service accepts. */
const PREVIEW_MAX_LENGTH = 200;

export type Delivery = { recipient: Recipient; notification: AppNotification };

/** Shortens the preview, or removes it if the recipient hides previews. */
function limitPreview({ recipient, notification }: Delivery): AppNotification {
  if (!('preview' in notification)) return notification;
  if (!recipient.showsPreviews) return { ...notification, preview: '' };
  const preview = truncateText(notification.preview, PREVIEW_MAX_LENGTH);
  return preview === notification.preview ? notification : { ...notification, preview: `${preview}…` };
}

export function deliverToOpenApps(context: ServerContext, deliveries: Delivery[]): void {
  for (const delivery of deliveries) {
    emitEvent(context, 'member', [delivery.recipient.memberId], notificationEvent, limitPreview(delivery));
  }
}

export function deliverToClosedApps(context: ServerContext, deliveries: Delivery[]): void {
  const pushes = deliveries.map((delivery) => ({
    memberId: delivery.recipient.memberId,
    payload: { language: delivery.recipient.language, notification: limitPreview(delivery) },
  }));
  queuePushes(context, pushes);
}

/** Sends `deliveries`, which have passed the notification rule, to every device of their recipients. */
export function deliverNotifications(context: ServerContext, deliveries: Delivery[]): void {
  deliverToOpenApps(context, deliveries);
  deliverToClosedApps(context, deliveries);
}
