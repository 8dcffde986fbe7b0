import { and, eq, isNull } from 'drizzle-orm';
import type { ApiScope } from '@/contract/endpoint';
import { OPEN_API_REQUESTS_PER_MINUTE } from '@/contract/open-api';
import type { ServerContext } from '../../context';
import { ApiError } from '../../errors/api-error';
import { defineRateLimit } from '../../rate-limits/rate-limit';
import { hashToken } from '../../secrets';
import { apiKeys } from './api-keys.tables';

/** The authenticated caller of an open API endpoint. */
export type ApiKeyActor = { apiKeyId: string; workspaceId: string; label: string; createdBy: string };

const apiKeyRequestLimit = defineRateLimit({
  name: 'requests-per-api-key',
  maxCount: OPEN_API_REQUESTS_PER_MINUTE,
  windowSeconds: 60,
  store: 'database',
  isScaled: false,
});

/** Checks, in this order, that `secret` is an active key, is within its rate limit and has an accepted scope. */
export async function authorizeApiKey(
  context: ServerContext,
  secret: string | undefined,
  acceptedScopes: readonly ApiScope[],
): Promise<ApiKeyActor> {
  if (secret === undefined)
    throw new ApiError('unauthorized', 'Send the API key as "Authorization: Bearer <key>".');
  const [apiKey] = await context.db
    .select()
    .from(apiKeys)
    .where(and(eq(apiKeys.hash, hashToken(secret)), isNull(apiKeys.revokedAt)));
  if (!apiKey) throw new ApiError('unauthorized', 'The API key is unknown or revoked.');

  const { id: apiKeyId, workspaceId, label, createdBy, scopes } = apiKey;
  await apiKeyRequestLimit.consumePoint(context, apiKeyId);
  await context.db
    .update(apiKeys)
    .set({ lastUsedAt: context.clock.now().toISOString() })
    .where(eq(apiKeys.id, apiKeyId));
  if (!acceptedScopes.some((scope) => scopes.includes(scope))) {
    throw new ApiError('forbidden', `This endpoint requires the scope ${acceptedScopes.join(' or ')}.`);
  }
  return { apiKeyId, workspaceId, label, createdBy };
}
