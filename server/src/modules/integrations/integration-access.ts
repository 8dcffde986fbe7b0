import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { buildPath } from '@/contract/endpoint';
import { type Integration, integrationEndpoints, MAX_ACTIVE_INTEGRATIONS } from '@/contract/integrations';
import type { Config } from '../../config';
import type { Actor, ServerContext } from '../../context';
import type { Executor } from '../../db/database';
import { createNotFoundError } from '../../errors/api-error';
import { matchMembership } from '../rooms/room-access';
import { roomMembers, rooms } from '../rooms/rooms.tables';
import { type IntegrationRow, integrations } from './integrations.tables';
import { decryptSecret } from './secret-encryption';

const MAX_LISTED_INTEGRATIONS = 2 * MAX_ACTIVE_INTEGRATIONS;
const ID_PREFIX_LENGTH = 8;

/** An integration with what decides how much of it one admin may see. */
export type IntegrationView = {
  row: IntegrationRow;
  roomName: string | null;
  isRoomPublic: boolean;
  isRoomMember: boolean;
};

function selectViews(executor: Executor, actor: Actor, condition?: SQL): Promise<IntegrationView[]> {
  return (
    executor
      .select({
        row: integrations,
        roomName: rooms.name,
        isRoomPublic: rooms.isPublic,
        isRoomMember: sql<boolean>`${roomMembers.memberId} is not null`,
      })
      .from(integrations)
      .innerJoin(rooms, eq(rooms.id, integrations.targetRoomId))
      .leftJoin(roomMembers, matchMembership(actor.memberId, rooms.id))
      .where(and(eq(integrations.workspaceId, actor.workspaceId), condition))
      // Descending order puts NULL, an active integration, first.
      .orderBy(desc(integrations.revokedAt), desc(integrations.createdAt))
      .limit(MAX_LISTED_INTEGRATIONS)
  );
}

export async function getIntegrationView(
  executor: Executor,
  actor: Actor,
  integrationId: string,
): Promise<IntegrationView> {
  const [view] = await selectViews(executor, actor, eq(integrations.id, integrationId));
  if (!view) throw createNotFoundError('Integration');
  return view;
}

/** Identifies an integration to admins outside its private room, whose subject the label could reveal. */
export function getRedactedLabel({ id }: IntegrationRow): string {
  return `#${id.slice(0, ID_PREFIX_LENGTH)}`;
}

function getStatus({ revokedAt, errorCause }: IntegrationRow): Integration['status'] {
  if (revokedAt !== null) return 'revoked';
  return errorCause === null ? 'connected' : 'error';
}

async function getWebhookUrl(
  config: Config,
  { kind, encryptedSecret }: IntegrationRow,
): Promise<string | null> {
  const token = kind === 'custom' ? await decryptSecret(config, encryptedSecret) : null;
  return token && config.PUBLIC_URL + buildPath(integrationEndpoints.receiveWebhook, { token });
}

async function serializeIntegration(config: Config, view: IntegrationView): Promise<Integration> {
  const { row, roomName, isRoomPublic, isRoomMember } = view;
  const isRedacted = !isRoomPublic && !isRoomMember;
  const details = isRedacted
    ? { label: getRedactedLabel(row), targetRoomName: null, host: null, webhookUrl: null }
    : {
        label: row.label,
        targetRoomName: roomName,
        host: row.host,
        webhookUrl: await getWebhookUrl(config, row),
      };
  return {
    ...pick(row, [
      'id',
      'workspaceId',
      'kind',
      'errorCause',
      'targetRoomId',
      'createdBy',
      'createdAt',
      'lastActiveAt',
    ]),
    status: getStatus(row),
    isRedacted,
    ...details,
  };
}

export async function getIntegration(
  context: ServerContext,
  actor: Actor,
  integrationId: string,
): Promise<Integration> {
  return serializeIntegration(context.config, await getIntegrationView(context.db, actor, integrationId));
}

export async function listIntegrations(context: ServerContext, actor: Actor): Promise<Integration[]> {
  const views = await selectViews(context.db, actor);
  return Promise.all(views.map((view) => serializeIntegration(context.config, view)));
}
