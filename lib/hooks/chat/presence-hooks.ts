import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { PresenceUpdate } from '@/contract/presence';
import { getTimelineKey } from '@/services/sync';
import { useChatServices } from './useChatServices';

/** `undefined` until the server reports it, and while this device is disconnected. */
export function useMemberPresence(memberId: string | null | undefined): PresenceUpdate | undefined {
  const { presence } = useChatServices();
  useEffect(() => (memberId ? presence.watchMember(memberId) : undefined), [presence, memberId]);
  return useStore(
    presence.store,
    useShallow(({ presenceByMemberId }) => (memberId ? presenceByMemberId[memberId] : undefined)),
  );
}

export function useTypingMemberIds(roomId: string, parentId?: string | null): string[] {
  const timelineKey = getTimelineKey({ roomId, parentId });
  return useStore(
    useChatServices().typing.store,
    useShallow(({ typingMembers }) =>
      typingMembers
        .filter((typingMember) => typingMember.timelineKey === timelineKey)
        .map(({ memberId }) => memberId)
        .sort(),
    ),
  );
}
