import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  addRoomMembers,
  createRoom,
  joinChannel,
  type NewRoom,
  removeRoomMember,
  updateMembership,
  updateRoom,
} from '@/api/rooms/rooms.api';
import type { MembershipUpdate, Room, RoomUpdate } from '@/contract/rooms';
import { useIdempotentCreation } from '@/lib/hooks/useIdempotentCreation';
import { useChatServices } from './useChatServices';

/** Settles after a sync, so that the caller's `onSuccess` finds the change in the store. */
function useRoomMutation<Result, Input>(
  mutationFn: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const { sync } = useChatServices();
  return useMutation({ mutationFn, onSuccess: sync.syncRooms, meta: { handledField: 'name' } });
}

/** For `type: 'direct'`, returns the existing chat if there is one. */
export function useCreateRoom(): UseMutationResult<Room, Error, NewRoom> {
  return useRoomMutation(useIdempotentCreation(createRoom));
}

export function useJoinChannel(): UseMutationResult<Room, Error, string> {
  return useRoomMutation(joinChannel);
}

export function useUpdateRoom(roomId: string): UseMutationResult<Room, Error, RoomUpdate> {
  return useRoomMutation((update) => updateRoom(roomId, update));
}

export function useAddRoomMembers(roomId: string): UseMutationResult<void, Error, string[]> {
  return useRoomMutation((memberIds) => addRoomMembers(roomId, memberIds));
}

export function useRemoveRoomMember(roomId: string): UseMutationResult<void, Error, string> {
  return useRoomMutation((memberId) => removeRoomMember(roomId, memberId));
}

export function useUpdateMembership(roomId: string): UseMutationResult<void, Error, MembershipUpdate> {
  return useRoomMutation((update) => updateMembership(roomId, update));
}
