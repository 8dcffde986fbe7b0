import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createApiKey, listApiKeys, revokeApiKey } from '@/api/api-keys/api-keys.api';
import { API_KEYS_TOPIC, type ApiKey, type NewApiKey } from '@/contract/api-keys';
import { useIdempotentCreation } from '@/lib/hooks/useIdempotentCreation';
import { invalidateTopic } from '@/lib/query';
import { useTopicMutation } from '../useTopicMutation';
import { apiKeyKeys } from './keys';

/** Using a key sends no `changed` event, so each mount refetches its time of last use. */
export function useApiKeys(): UseQueryResult<ApiKey[]> {
  return useQuery({ queryKey: apiKeyKeys.list, queryFn: listApiKeys, staleTime: 0 });
}

/** The result is the secret. `gcTime: 0` removes it from the cache when the caller unmounts. */
export function useCreateApiKey(): UseMutationResult<string, Error, NewApiKey> {
  return useMutation({
    mutationFn: useIdempotentCreation(createApiKey),
    gcTime: 0,
    onSuccess: () => invalidateTopic(API_KEYS_TOPIC),
  });
}

export function useRevokeApiKey(): UseMutationResult<void, Error, string> {
  return useTopicMutation(API_KEYS_TOPIC, revokeApiKey);
}
