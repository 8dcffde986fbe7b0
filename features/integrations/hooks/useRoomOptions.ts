import type { SelectOption } from '@/components/ui';
import { getRoomTitle } from '@/lib/chat';
import { useRoomIds, useSyncState } from '@/lib/hooks/chat';
import { useMembersById } from '@/lib/hooks/query/members';

/** The member's rooms that are not archived. */
export function useRoomOptions(): SelectOption<string>[] {
  const membersById = useMembersById();
  const roomIds = useRoomIds();
  const titles = useSyncState(({ rooms }) =>
    roomIds.map((id) => rooms[id] && getRoomTitle(rooms[id], membersById)),
  );
  return roomIds.map((id, index) => ({ value: id, label: titles[index] ?? '' }));
}
