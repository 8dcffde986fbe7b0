import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  dismissSummary,
  getNotificationState,
  getPeerOffHours,
  notifyAnyway,
  updateNotificationSettings,
} from '@/api/notifications/notifications.api';
import {
  NOTIFICATIONS_TOPIC,
  type NotificationSettings,
  type NotificationState,
  type OffHours,
  PEER_OFF_HOURS_TOPIC,
} from '@/contract/notifications';
import { usePeerId } from '@/lib/hooks/chat';
import { PERSISTED_QUERY } from '@/lib/query';
import { useTopicMutation } from '../useTopicMutation';

export function useNotificationState(): UseQueryResult<NotificationState> {
  return useQuery({ ...PERSISTED_QUERY, queryKey: [NOTIFICATIONS_TOPIC], queryFn: getNotificationState });
}

/** `null` unless the room is a direct chat whose other member is in off hours. */
export function usePeerOffHours(roomId: string): OffHours | null {
  const { data } = useQuery({
    queryKey: [PEER_OFF_HOURS_TOPIC, roomId],
    queryFn: () => getPeerOffHours(roomId),
    enabled: usePeerId(roomId) !== undefined,
  });
  return data ?? null;
}

export function useUpdateNotificationSettings(): UseMutationResult<
  void,
  Error,
  Partial<NotificationSettings>
> {
  return useTopicMutation(NOTIFICATIONS_TOPIC, updateNotificationSettings);
}

export function useDismissSummary(): UseMutationResult<void, Error, void> {
  return useTopicMutation(NOTIFICATIONS_TOPIC, dismissSummary);
}

/** Takes a message id. */
export function useNotifyAnyway(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: notifyAnyway });
}
