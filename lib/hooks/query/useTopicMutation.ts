import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { invalidateTopic } from '@/lib/query';

/** A mutation that stays pending until the queries of `topic` have refetched and show its change. */
export function useTopicMutation<Result, Variables>(
  topic: string,
  mutationFn: (variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  return useMutation({ mutationFn, onSuccess: () => invalidateTopic(topic) });
}
