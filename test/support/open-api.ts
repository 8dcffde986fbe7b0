import { apiKeyEndpoints } from '@/contract/api-keys';
import { API_SCOPES, type ApiScope } from '@/contract/endpoint';
import type { TestAccount } from './accounts';
import { createApiClient } from './api-client';

/** Creates an API key and returns a REST client that authenticates with it. */
export async function createApiKeyClient(
  admin: TestAccount,
  scopes: ApiScope[] = [...API_SCOPES],
  label = 'HR system',
) {
  const { apiKey, secret } = await admin.callEndpoint(apiKeyEndpoints.createApiKey, {
    body: { label, scopes },
  });
  return { ...createApiClient(admin.server.url, secret), id: apiKey.id, secret };
}
