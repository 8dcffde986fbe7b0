import { getRoomSummary, type RoomStates, type RoomSummary } from '@/services/sync';
import { orderBy, sumBy } from '@/tree-shaken/es-toolkit';

export type RoomFilter = 'all' | 'unread' | 'channels' | 'direct' | 'archived';

const FILTER_PREDICATES: Record<RoomFilter, (summary: RoomSummary) => boolean> = {
  all: ({ room }) => !room.archived,
  unread: ({ room, unreadCount }) => !room.archived && unreadCount > 0,
  channels: ({ room }) => !room.archived && room.type === 'channel',
  direct: ({ room }) => !room.archived && room.type !== 'channel',
  archived: ({ room }) => room.archived,
};

/** Favourites first, then by the newest message. */
export function listRoomIds(rooms: RoomStates, filter: RoomFilter): string[] {
  const summaries = Object.values(rooms).map(getRoomSummary).filter(FILTER_PREDICATES[filter]);
  return orderBy(
    summaries,
    [({ membership }) => membership.isFavorite, 'lastActivityAt', ({ room }) => room.id],
    ['desc', 'desc', 'asc'],
  ).map(({ room }) => room.id);
}

/** A muted room adds only its mentions, and an archived room nothing. */
export function countTotalUnread(rooms: RoomStates): number {
  const summaries = Object.values(rooms).map(getRoomSummary).filter(FILTER_PREDICATES.all);
  return sumBy(summaries, (summary) =>
    summary.membership.muted ? summary.mentionCount : summary.unreadCount,
  );
}
