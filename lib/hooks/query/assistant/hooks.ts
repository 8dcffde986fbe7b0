import { useInfiniteQuery, type UseMutationResult } from '@tanstack/react-query';
import { askQuestion, clearHistory, listTurns } from '@/api/assistant/assistant.api';
import { ASSISTANT_TOPIC, type AssistantTurn } from '@/contract/assistant';
import { createPagedList, type PagedList } from '../paged-list';
import { useTopicMutation } from '../useTopicMutation';
import { assistantKeys } from './keys';

/** Oldest first. `loadMore` prepends earlier turns. */
export function useAssistantTurns(): PagedList<AssistantTurn> {
  const query = useInfiniteQuery({
    queryKey: assistantKeys.history,
    queryFn: ({ pageParam }) => listTurns(pageParam),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.turns).reverse(),
    // The server withdraws an answer whose source changed, without an event.
    staleTime: 0,
  });
  return createPagedList(query);
}

export function useAskQuestion(): UseMutationResult<void, Error, string> {
  return useTopicMutation(ASSISTANT_TOPIC, askQuestion);
}

export function useClearAssistantHistory(): UseMutationResult<void, Error, void> {
  return useTopicMutation(ASSISTANT_TOPIC, clearHistory);
}
