import { type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listDevices, signOutDevice } from '@/api/devices/devices.api';
import { type Device, DEVICES_TOPIC } from '@/contract/devices';
import { useTopicMutation } from '../useTopicMutation';
import { deviceKeys } from './keys';

/** A sign-in sends no `changed` event, so each mount refetches. */
export function useDevices(memberId: string): UseQueryResult<Device[]> {
  return useQuery({
    queryKey: deviceKeys.getList(memberId),
    queryFn: () => listDevices(memberId),
    staleTime: 0,
  });
}

export function useSignOutDevice(memberId: string): UseMutationResult<void, Error, string> {
  return useTopicMutation(DEVICES_TOPIC, (deviceId: string) => signOutDevice(memberId, deviceId));
}
