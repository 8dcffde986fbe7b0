import { isNoticeRoom } from '@/contract/rooms';
import { getPeerId } from '@/lib/chat';
import { useRoomState } from '@/lib/hooks/chat';
import type { MembersById } from '@/lib/hooks/query/members';
import type { RoomState } from '@/services/sync';

type ReadOnlyReason = 'archived' | 'noticesOnly' | 'peerLeft';

/** Why nothing can be written to the room, or `undefined` if it is open. */
export function getReadOnlyReason(state: RoomState, membersById: MembersById): ReadOnlyReason | undefined {
  if (state.room.archived) return 'archived';
  if (isNoticeRoom(state.room)) return 'noticesOnly';
  const peerId = getPeerId(state);
  return peerId && membersById.get(peerId)?.status === 'deactivated' ? 'peerLeft' : undefined;
}

export function useReadOnlyReason(roomId: string): ReadOnlyReason | undefined {
  return useRoomState(roomId, getReadOnlyReason);
}
