import { type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  createIntegration,
  listIntegrations,
  revokeIntegration,
  testIntegration,
  updateIntegration,
} from '@/api/integrations/integrations.api';
import { type Integration, INTEGRATIONS_TOPIC, type NewIntegration } from '@/contract/integrations';
import { useIdempotentCreation } from '@/lib/hooks/useIdempotentCreation';
import { useTopicMutation } from '../useTopicMutation';
import { integrationKeys } from './keys';

type SaveRequest = { id?: string; values: NewIntegration };

/** A scan sends no `changed` event unless the status changes, so each mount refetches the time of last activity. */
export function useIntegrations(): UseQueryResult<Integration[]> {
  return useQuery({ queryKey: integrationKeys.list, queryFn: listIntegrations, staleTime: 0 });
}

/** Updates the integration `id`, or creates one when there is no `id`. */
export function useSaveIntegration(): UseMutationResult<Integration, Error, SaveRequest> {
  const createIntegrationOnce = useIdempotentCreation(createIntegration);
  return useTopicMutation(INTEGRATIONS_TOPIC, ({ id, values }: SaveRequest) =>
    id ? updateIntegration(id, values) : createIntegrationOnce(values),
  );
}

export function useTestIntegration(): UseMutationResult<Integration, Error, string> {
  return useTopicMutation(INTEGRATIONS_TOPIC, testIntegration);
}

export function useRevokeIntegration(): UseMutationResult<void, Error, string> {
  return useTopicMutation(INTEGRATIONS_TOPIC, revokeIntegration);
}
