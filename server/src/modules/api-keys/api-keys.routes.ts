import { apiKeyEndpoints } from '@/contract/api-keys';
import { defineRoute, type Route } from '../../http/route';
import { createApiKey, listApiKeys, revokeApiKey } from './api-keys.service';

export const apiKeyRoutes: Route[] = [
  defineRoute(apiKeyEndpoints.listApiKeys, async ({ context, actor }) => ({
    apiKeys: await listApiKeys(context.db, actor.workspaceId),
  })),
  defineRoute(apiKeyEndpoints.createApiKey, ({ context, actor, body }) => createApiKey(context, actor, body)),
  defineRoute(apiKeyEndpoints.revokeApiKey, async ({ context, actor, params }) => ({
    apiKey: await revokeApiKey(context, actor, params.id),
  })),
];
