import { useShallow } from 'zustand/react/shallow';
import type { SelectOption } from '@/components/ui';
import { getRoomTitle } from '@/lib/chat';
import { useRoomIds, useSyncState } from '@/lib/hooks/chat';
import { useMembersById } from '@/lib/hooks/query/members';

/** The member's rooms by title, most recently active first. */
export function useRoomOptions(): SelectOption<string>[] {
  const roomIds = [...useRoomIds(), ...useRoomIds('archived')];
  const membersById = useMembersById();
  const titles = useSyncState(
    useShallow(({ rooms }) => roomIds.map((id) => rooms[id] && getRoomTitle(rooms[id], membersById))),
  );
  return roomIds.map((value, index) => ({ value, label: titles[index] ?? '' }));
}
