import { type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  createSystemLink,
  deleteSystemLink,
  listSystemLinks,
  updateSystemLink,
} from '@/api/system-links/system-links.api';
import {
  type NewSystemLink,
  SYSTEM_LINKS_TOPIC,
  type SystemLink,
  type SystemLinkUpdate,
} from '@/contract/system-links';
import { useIdempotentCreation } from '@/lib/hooks/useIdempotentCreation';
import { PERSISTED_QUERY } from '@/lib/query';
import { useTopicMutation } from '../useTopicMutation';
import { systemLinkKeys } from './keys';

export function useSystemLinks(): UseQueryResult<SystemLink[]> {
  return useQuery({ queryKey: systemLinkKeys.list, queryFn: listSystemLinks, ...PERSISTED_QUERY });
}

export function useCreateSystemLink(): UseMutationResult<void, Error, NewSystemLink> {
  return useTopicMutation(SYSTEM_LINKS_TOPIC, useIdempotentCreation(createSystemLink));
}

export function useUpdateSystemLink(): UseMutationResult<
  void,
  Error,
  { id: string; update: SystemLinkUpdate }
> {
  return useTopicMutation(SYSTEM_LINKS_TOPIC, ({ id, update }) => updateSystemLink(id, update));
}

export function useDeleteSystemLink(): UseMutationResult<void, Error, string> {
  return useTopicMutation(SYSTEM_LINKS_TOPIC, deleteSystemLink);
}
