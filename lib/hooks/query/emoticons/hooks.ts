import { type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listEmoticonLinks, revokeEmoticonLink } from '@/api/emoticons/emoticon-links.api';
import { type EmoticonLink, EMOTICONS_TOPIC } from '@/contract/emoticons';
import { PERSISTED_QUERY } from '@/lib/query';
import { useTopicMutation } from '../useTopicMutation';

export function useEmoticonLinks(): UseQueryResult<EmoticonLink[]> {
  return useQuery({ queryKey: [EMOTICONS_TOPIC], queryFn: listEmoticonLinks, ...PERSISTED_QUERY });
}

export function useRevokeEmoticonLink(): UseMutationResult<void, Error, string> {
  return useTopicMutation(EMOTICONS_TOPIC, revokeEmoticonLink);
}
