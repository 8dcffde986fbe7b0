import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EVERYONE } from '@/contract/mentions';
import { useRoom, useRoomMemberIds } from '@/lib/hooks/chat';
import { useCurrentMember, useDirectoryValue } from '@/lib/hooks/query/members';
import { createTextSearch } from '@/lib/text/matches-query';

const MAX_SUGGESTION_COUNT = 20;

export interface MentionSuggestion {
  target: string;
  name: string;
  /** Distinguishes members with the same name. */
  description: string;
}

/** The room's members who match `query`, then "everyone". Empty while no mention is being typed. */
export function useMentionSuggestions(roomId: string, query: string | undefined): MentionSuggestion[] {
  const { t } = useTranslation();
  const room = useRoom(roomId);
  const roomMemberIds = useRoomMemberIds(roomId);
  const membersById = useDirectoryValue((directory) => (query === undefined ? null : directory));
  const currentMemberId = useCurrentMember().id;

  const searchSuggestions = useMemo(() => {
    if (!membersById || !room) return null;
    // The device does not hold a large room's member list, so the whole directory is offered.
    const members = room.isLarge
      ? [...membersById.values()]
      : roomMemberIds.flatMap((id) => membersById.get(id) ?? []);
    const collator = new Intl.Collator();
    const suggestions = members
      .filter(({ id, status }) => id !== currentMemberId && status !== 'deactivated')
      .sort((first, second) => collator.compare(first.name, second.name))
      .map(({ id, name, title, email }) => ({
        target: id,
        name,
        description: [title, email].filter(Boolean).join(' · '),
      }));
    if (room.type !== 'direct') {
      suggestions.push({
        target: EVERYONE,
        name: t('rooms.everyone'),
        description: t('conversation.notifyEveryone'),
      });
    }
    return createTextSearch(suggestions, ({ target, name }) =>
      target === EVERYONE ? `${name} ${EVERYONE}` : name,
    );
  }, [room, roomMemberIds, membersById, currentMemberId, t]);

  return searchSuggestions?.(query ?? '').slice(0, MAX_SUGGESTION_COUNT) ?? [];
}
