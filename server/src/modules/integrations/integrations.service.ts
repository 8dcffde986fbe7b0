import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { WithClientId } from '@/contract/fields';
import {
  type Integration,
  INTEGRATIONS_TOPIC,
  type IntegrationSettings,
  MAX_ACTIVE_INTEGRATIONS,
  type NewIntegration,
} from '@/contract/integrations';
import type { Actor, ServerContext } from '../../context';
import { runTransaction, type Transaction } from '../../db/database';
import { createRowId } from '../../db/row-id';
import { ApiError, createNotFoundError } from '../../errors/api-error';
import { publishChange } from '../../realtime/change-notices';
import { generateToken, hashToken } from '../../secrets';
import { recordAuditEntry } from '../audit/audit.service';
import { getJoinedRoom } from '../rooms/room-access';
import { lockWorkspace } from '../workspaces/workspaces.service';
import { postAlerts, recordActivity } from './delivery.service';
import { getIntegration, getIntegrationView, getRedactedLabel } from './integration-access';
import { type IntegrationRow, integrations, integrationSnapshots } from './integrations.tables';
import { scanIntegration } from './scan.service';
import { encryptSecret } from './secret-encryption';
import { buildSourceUrl } from './source';

type AuditAction = `integration_${'created' | 'updated' | 'tested' | 'revoked'}`;

/** Every admin reads the audit log, so it never holds the label of a private room's integration. */
async function recordAction(
  context: ServerContext,
  tx: Transaction,
  actor: Actor,
  action: AuditAction,
  integrationId: string,
): Promise<void> {
  const { row, isRoomPublic } = await getIntegrationView(tx, actor, integrationId);
  const name = isRoomPublic ? row.label : getRedactedLabel(row);
  await recordAuditEntry(context, tx, actor, { action, values: { name } });
  tx.afterCommit(() => publishChange(context, 'workspace', actor.workspaceId, INTEGRATIONS_TOPIC));
}

function matchActive({ workspaceId }: Actor): SQL | undefined {
  return and(eq(integrations.workspaceId, workspaceId), isNull(integrations.revokedAt));
}

async function lockActiveIntegration(tx: Transaction, actor: Actor, id: string): Promise<IntegrationRow> {
  const [row] = await tx
    .select()
    .from(integrations)
    .where(and(eq(integrations.id, id), matchActive(actor)))
    .for('update');
  if (!row) throw createNotFoundError('Integration');
  return row;
}

async function createWebhookColumns({ config }: ServerContext): Promise<Partial<IntegrationRow>> {
  const token = generateToken();
  return { encryptedSecret: await encryptSecret(config, token), tokenHash: hashToken(token) };
}

async function createSourceColumns(
  { config, clock }: ServerContext,
  settings: IntegrationSettings,
): Promise<Partial<IntegrationRow>> {
  const { href, host } = buildSourceUrl(settings);
  return { encryptedSecret: await encryptSecret(config, href), host, scanDueAt: clock.now().toISOString() };
}

export async function createIntegration(
  context: ServerContext,
  actor: Actor,
  settings: WithClientId<NewIntegration>,
): Promise<Integration> {
  const { kind, label, targetRoomId } = settings;
  const room = await getJoinedRoom(context.db, actor.memberId, targetRoomId);
  if (room.archived) throw new ApiError('room_archived', 'The target room is archived and read-only.');
  const columns =
    kind === 'custom' ? await createWebhookColumns(context) : await createSourceColumns(context, settings);
  const origin = {
    workspaceId: actor.workspaceId,
    createdBy: actor.memberId,
    createdAt: context.clock.now().toISOString(),
  };
  const id = createRowId(actor.memberId, settings.clientId);

  await runTransaction(context.db, async (tx) => {
    await lockWorkspace(tx, actor.workspaceId);
    if ((await tx.$count(integrations, eq(integrations.id, id))) > 0) return;
    if ((await tx.$count(integrations, matchActive(actor))) >= MAX_ACTIVE_INTEGRATIONS)
      throw new ApiError(
        'integration_limit_reached',
        `The workspace has ${MAX_ACTIVE_INTEGRATIONS} integrations.`,
      );
    await tx.insert(integrations).values({ ...columns, ...origin, id, kind, label, targetRoomId });
    await recordAction(context, tx, actor, 'integration_created', id);
  });
  await scanIntegration(context, id);
  return getIntegration(context, actor, id);
}

export async function updateIntegration(
  context: ServerContext,
  actor: Actor,
  id: string,
  settings: IntegrationSettings,
): Promise<Integration> {
  await runTransaction(context.db, async (tx) => {
    const { kind, rev, targetRoomId } = await lockActiveIntegration(tx, actor, id);
    await getJoinedRoom(tx, actor.memberId, targetRoomId);
    const hasNewSource = kind !== 'custom' && Boolean(settings.url);
    const columns = hasNewSource ? await createSourceColumns(context, settings) : {};
    await tx
      .update(integrations)
      .set({ ...columns, label: settings.label, createdBy: actor.memberId, errorCause: null, rev: rev + 1 })
      .where(eq(integrations.id, id));
    if (hasNewSource) await tx.delete(integrationSnapshots).where(eq(integrationSnapshots.integrationId, id));
    await recordAction(context, tx, actor, 'integration_updated', id);
  });
  await scanIntegration(context, id);
  return getIntegration(context, actor, id);
}

export async function testIntegration(
  context: ServerContext,
  actor: Actor,
  id: string,
): Promise<Integration> {
  if ((await getIntegration(context, actor, id)).isRedacted) throw createNotFoundError('Room');
  await scanIntegration(context, id);
  await runTransaction(context.db, async (tx) => {
    const row = await lockActiveIntegration(tx, actor, id);
    const hasScanFailed = row.kind !== 'custom' && row.errorCause !== null;
    if (!hasScanFailed)
      await recordActivity(context, tx, row, await postAlerts(context, tx, row, [{ type: 'test' }]));
    await recordAction(context, tx, actor, 'integration_tested', id);
  });
  return getIntegration(context, actor, id);
}

/** Any admin may revoke. The secret and the snapshot are deleted, and posted alerts stay. */
export async function revokeIntegration(
  context: ServerContext,
  actor: Actor,
  id: string,
): Promise<Integration> {
  await runTransaction(context.db, async (tx) => {
    const { rev } = await lockActiveIntegration(tx, actor, id);
    const clearedColumns = { encryptedSecret: null, tokenHash: null, scanDueAt: null, errorCause: null };
    await tx
      .update(integrations)
      .set({ ...clearedColumns, revokedAt: context.clock.now().toISOString(), rev: rev + 1 })
      .where(eq(integrations.id, id));
    await tx.delete(integrationSnapshots).where(eq(integrationSnapshots.integrationId, id));
    await recordAction(context, tx, actor, 'integration_revoked', id);
  });
  return getIntegration(context, actor, id);
}
