import { callEndpoint } from '@/api/http';
import { type ApiKey, apiKeyEndpoints, type NewApiKey } from '@/contract/api-keys';

export async function listApiKeys(): Promise<ApiKey[]> {
  const { apiKeys } = await callEndpoint(apiKeyEndpoints.listApiKeys);
  return apiKeys;
}

/** Returns the new key's secret. */
export async function createApiKey(newApiKey: NewApiKey): Promise<string> {
  const { secret } = await callEndpoint(apiKeyEndpoints.createApiKey, { body: newApiKey });
  return secret;
}

export async function revokeApiKey(apiKeyId: string): Promise<void> {
  await callEndpoint(apiKeyEndpoints.revokeApiKey, { params: { id: apiKeyId } });
}
