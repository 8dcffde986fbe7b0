import { and, desc, eq, isNull } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import {
  API_KEYS_TOPIC,
  type ApiKey,
  apiKeySchema,
  MAX_ACTIVE_API_KEYS,
  type NewApiKey,
} from '@/contract/api-keys';
import type { WithClientId } from '@/contract/fields';
import type { Actor, ServerContext } from '../../context';
import { type Executor, getFirstRow, runTransaction } from '../../db/database';
import { createRowId } from '../../db/row-id';
import { ApiError, createNotFoundError } from '../../errors/api-error';
import { publishChange } from '../../realtime/change-notices';
import { generateToken, hashToken } from '../../secrets';
import { recordAuditEntry } from '../audit/audit.service';
import { lockWorkspace } from '../workspaces/workspaces.service';
import { apiKeys } from './api-keys.tables';

/** Lets secret scanners recognise a leaked key. */
const SECRET_PREFIX = 'madang_';
const SECRET_SUFFIX_LENGTH = 4;
const MAX_LISTED_API_KEYS = 2 * MAX_ACTIVE_API_KEYS;

export async function listApiKeys(executor: Executor, workspaceId: string): Promise<ApiKey[]> {
  const rows = await executor
    .select()
    .from(apiKeys)
    .where(eq(apiKeys.workspaceId, workspaceId))
    // Descending order puts NULL, an active key, first.
    .orderBy(desc(apiKeys.revokedAt), desc(apiKeys.createdAt))
    .limit(MAX_LISTED_API_KEYS);
  return rows.map((row) => apiKeySchema.parse(row));
}

export function createApiKey(
  context: ServerContext,
  actor: Actor,
  { label, scopes, clientId }: WithClientId<NewApiKey>,
): Promise<{ apiKey: ApiKey; secret: string }> {
  const { workspaceId, memberId } = actor;
  const secret = SECRET_PREFIX + generateToken();
  const secretColumns = { hash: hashToken(secret), secretSuffix: secret.slice(-SECRET_SUFFIX_LENGTH) };
  const id = createRowId(memberId, clientId);
  return runTransaction(context.db, async (tx) => {
    await lockWorkspace(tx, workspaceId);
    tx.afterCommit(() => publishChange(context, 'workspace', workspaceId, API_KEYS_TOPIC));
    // Only a hash is stored, so the secret of a lost response is replaced.
    const [storedRow] = await tx.update(apiKeys).set(secretColumns).where(eq(apiKeys.id, id)).returning();
    if (storedRow?.revokedAt) throw createNotFoundError('API key');
    if (storedRow) return { apiKey: apiKeySchema.parse(storedRow), secret };

    const activeCount = await tx.$count(
      apiKeys,
      and(eq(apiKeys.workspaceId, workspaceId), isNull(apiKeys.revokedAt)),
    );
    if (activeCount >= MAX_ACTIVE_API_KEYS) {
      throw new ApiError(
        'api_key_limit_reached',
        `The workspace has ${MAX_ACTIVE_API_KEYS} active API keys.`,
      );
    }
    const row = await tx
      .insert(apiKeys)
      .values({
        ...secretColumns,
        id,
        workspaceId,
        label,
        scopes: uniq(scopes),
        createdBy: memberId,
        createdAt: context.clock.now().toISOString(),
      })
      .returning()
      .then(getFirstRow);
    await recordAuditEntry(context, tx, actor, { action: 'api_key_created', values: { name: label } });
    return { apiKey: apiKeySchema.parse(row), secret };
  });
}

export function revokeApiKey(context: ServerContext, actor: Actor, apiKeyId: string): Promise<ApiKey> {
  const isRequestedKey = and(eq(apiKeys.id, apiKeyId), eq(apiKeys.workspaceId, actor.workspaceId));
  return runTransaction(context.db, async (tx) => {
    const [row] = await tx.select().from(apiKeys).where(isRequestedKey).for('update');
    if (!row) throw createNotFoundError('API key');
    if (row.revokedAt !== null) return apiKeySchema.parse(row);

    const revokedAt = context.clock.now().toISOString();
    await tx.update(apiKeys).set({ revokedAt }).where(isRequestedKey);
    await recordAuditEntry(context, tx, actor, { action: 'api_key_revoked', values: { name: row.label } });
    tx.afterCommit(() => publishChange(context, 'workspace', actor.workspaceId, API_KEYS_TOPIC));
    return apiKeySchema.parse({ ...row, revokedAt });
  });
}
