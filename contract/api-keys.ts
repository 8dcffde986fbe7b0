import * as z from '@/tree-shaken/zod';
import { API_SCOPES, defineEndpoint } from './endpoint';
import { clientIdShape, idParamsSchema, idSchema, instantSchema, nameSchema } from './fields';

export const API_KEYS_TOPIC = 'api-keys';
export const MAX_ACTIVE_API_KEYS = 100;

const scopesSchema = z.array(z.enum(API_SCOPES));

export const apiKeySchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  label: z.string(),
  scopes: scopesSchema,
  /** The last characters of the secret, by which an admin identifies the system that uses the key. */
  secretSuffix: z.string(),
  createdBy: idSchema,
  createdAt: instantSchema,
  lastUsedAt: instantSchema.nullable(),
  revokedAt: instantSchema.nullable(),
});
export type ApiKey = z.infer<typeof apiKeySchema>;

export const newApiKeySchema = z.object({
  label: nameSchema,
  scopes: scopesSchema.min(1).max(API_SCOPES.length),
});
export type NewApiKey = z.infer<typeof newApiKeySchema>;

export const apiKeyEndpoints = {
  /** The active keys, newest first, and then the most recently revoked ones. */
  listApiKeys: defineEndpoint({
    method: 'get',
    path: '/api-keys',
    access: 'admin',
    response: z.object({ apiKeys: z.array(apiKeySchema) }),
  }),
  /** The only response that holds the secret. Repeating a `clientId` gives the same active key a new secret. */
  createApiKey: defineEndpoint({
    method: 'post',
    path: '/api-keys',
    access: 'admin',
    body: newApiKeySchema.extend(clientIdShape),
    response: z.object({ apiKey: apiKeySchema, secret: z.string() }),
  }),
  revokeApiKey: defineEndpoint({
    method: 'delete',
    path: '/api-keys/:id',
    access: 'admin',
    params: idParamsSchema,
    response: z.object({ apiKey: apiKeySchema }),
  }),
};
