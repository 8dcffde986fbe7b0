import type { SelectOption } from '@/components/ui';
import { getRoomTitle } from '@/lib/chat';
import { useRoomIds, useSyncState } from '@/lib/hooks/chat';
import { useMembersById } from '@/lib/hooks/query/members';

/** The member's rooms by title, most recently active first. */
export function useRoomOptions({ includesArchived = false } = {}): SelectOption<string>[] {
  const activeIds = useRoomIds();
  const archivedIds = useRoomIds('archived');
  const roomIds = includesArchived ? [...activeIds, ...archivedIds] : activeIds;
  const membersById = useMembersById();
  const titles = useSyncState(({ rooms }) =>
    roomIds.map((id) => rooms[id] && getRoomTitle(rooms[id], membersById)),
  );
  return roomIds.map((value, index) => ({ value, label: titles[index] ?? '' }));
}
