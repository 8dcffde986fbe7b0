import { eq } from 'drizzle-orm';
import { formatAlertBody } from '@/contract/alert-text';
import type { Alert } from '@/contract/alerts';
import { type ErrorCause, INTEGRATIONS_TOPIC } from '@/contract/integrations';
import { MESSAGE_MAX_LENGTH } from '@/contract/messages';
import { patchEvents } from '@/contract/sync';
import { truncateText } from '@/contract/text-truncation';
import type { ServerContext } from '../../context';
import { getFirstRow, type Transaction } from '../../db/database';
import { publishChange } from '../../realtime/change-notices';
import { changeRooms, getWriter, type RoomWriters } from '../rooms/room-transaction';
import { workspaces } from '../workspaces/workspaces.tables';
import { type IntegrationRow, integrations } from './integrations.tables';

type DeliveryError = Extract<ErrorCause, 'creator_left' | 'room_archived'>;

/** Makes external text storable, and breaks up its mention tokens so that it notifies nobody by name. */
export function sanitizeBody(text: string): string {
  const body = text.replace(/[\0\p{Surrogate}]/gu, '').replaceAll('<@', '< @');
  const isWithinLimit = truncateText(body, MESSAGE_MAX_LENGTH) === body;
  return isWithinLimit ? body : `${truncateText(body, MESSAGE_MAX_LENGTH - 1)}…`;
}

/** Posts `contents` to the target room, or returns why the room refuses this integration. */
export function postContents(
  context: ServerContext,
  tx: Transaction,
  { targetRoomId, createdBy, label }: IntegrationRow,
  contents: { body: string; alert: Alert | null }[],
): Promise<DeliveryError | null> {
  async function addMessages(writers: RoomWriters): Promise<DeliveryError | null> {
    const writer = getWriter(writers, targetRoomId);
    if (!writer.memberIds.has(createdBy)) return 'creator_left';
    if (writer.room.archived) return 'room_archived';
    for (const { body, alert } of contents)
      writer.addMessage({ kind: 'integration', senderLabel: label, body: sanitizeBody(body), alert });
    return null;
  }
  return changeRooms(context, tx, [targetRoomId], addMessages, patchEvents.messageNew);
}

export async function postAlerts(
  context: ServerContext,
  tx: Transaction,
  integration: IntegrationRow,
  alerts: Alert[],
): Promise<DeliveryError | null> {
  const locale = await tx
    .select({ language: workspaces.defaultLanguage, timeZone: workspaces.timeZone })
    .from(workspaces)
    .where(eq(workspaces.id, integration.workspaceId))
    .then(getFirstRow);
  const contents = alerts.map((alert) => ({ alert, body: formatAlertBody(alert, locale) }));
  return postContents(context, tx, integration, contents);
}

/** Stores the result of a scan, test or webhook request. An `errorCause` of `null` clears an earlier error. */
export async function recordActivity(
  context: ServerContext,
  tx: Transaction,
  integration: IntegrationRow,
  errorCause: ErrorCause | null,
): Promise<void> {
  const lastActiveAt = context.clock.now().toISOString();
  await tx.update(integrations).set({ errorCause, lastActiveAt }).where(eq(integrations.id, integration.id));
  if (errorCause !== integration.errorCause)
    tx.afterCommit(() => publishChange(context, 'workspace', integration.workspaceId, INTEGRATIONS_TOPIC));
}
