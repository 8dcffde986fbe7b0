import type { MembersById } from '@/lib/hooks/query/members';
import { i18n } from '@/lib/i18n';
import type { RoomState } from '@/services/sync';
import { formatMemberNames } from './member-names';

const MAX_TITLE_NAME_COUNT = 3;

/** The other member of a direct chat. `undefined` for any other room, including notes to self. */
export function getPeerId({ room, members, membership }: RoomState): string | undefined {
  if (room.type !== 'direct') return undefined;
  return members.find(({ memberId }) => memberId !== membership.memberId)?.memberId;
}

/** The room's name, or for a room without one the names of its other members. */
export function getRoomTitle({ room, members, membership }: RoomState, membersById: MembersById): string {
  if (room.name) return room.name;
  if (room.isLarge) return i18n.t('rooms.memberCount', { count: room.memberCount });
  const otherIds = members.map(({ memberId }) => memberId).filter((id) => id !== membership.memberId);
  if (otherIds.length === 0) return i18n.t(room.type === 'direct' ? 'rooms.notesToSelf' : 'rooms.emptyGroup');
  return formatMemberNames(otherIds.slice(0, MAX_TITLE_NAME_COUNT), otherIds.length, membersById);
}
