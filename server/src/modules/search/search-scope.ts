import { and, eq, not, type SQL, sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';
import type { SearchFilters } from '@/contract/search';
import { type Actor, definePerServer, type ServerContext } from '../../context';
import { bindIds, matchIds } from '../../db/arrays';
import { roomMembers, rooms } from '../rooms/rooms.tables';
import { indexPendingMessages } from './indexing/message-index.service';
import { preventIndexUse } from './search-conditions';
import { messageTerms, searchCursors } from './search.tables';
import type { QueryTerms } from './text/query-terms';

const MAX_INDEX_BATCHES_PER_REQUEST = 5;
/** Above this, reading the rooms' index entries costs more than the row reads that it saves. */
const MAX_ROOM_INDEX_MESSAGE_COUNT = 50_000;
/** The GIN index compares each match with every room, and in more rooms it excludes too few matches. */
const MAX_GIN_ROOM_COUNT = 100;

/** The actor of a search, and their current rooms. */
export type SearchScope = {
  context: ServerContext;
  actor: Actor;
  roomIds: string[];
  messageCountByRoomId: Map<string, number>;
};

/** Requests one group's results from index `offset` up to, but excluding, `limit`. */
export type GroupRequest = { terms: QueryTerms; filters: SearchFilters; offset: number; limit: number };

const getMembershipsQuery = definePerServer(({ db }) =>
  db
    .select({ roomId: rooms.id, lastSeq: rooms.lastSeq, rev: rooms.rev, indexedRev: searchCursors.rev })
    .from(roomMembers)
    .innerJoin(rooms, eq(rooms.id, roomMembers.roomId))
    .leftJoin(searchCursors, eq(searchCursors.roomId, rooms.id))
    .where(and(eq(roomMembers.memberId, sql.placeholder('memberId')), not(roomMembers.hasLeft)))
    .prepare('list_search_rooms'),
);

/** Also indexes what is pending in the actor's rooms, so results do not wait for the background indexer. */
export async function prepareSearchScope(context: ServerContext, actor: Actor): Promise<SearchScope> {
  const memberships = await getMembershipsQuery(context).execute({ memberId: actor.memberId });
  const roomIds = memberships.map(({ roomId }) => roomId);
  const pendingIds = memberships
    .filter(({ rev, indexedRev }) => rev !== indexedRev)
    .map(({ roomId }) => roomId);
  if (pendingIds.length > 0)
    await indexPendingMessages(context.db, MAX_INDEX_BATCHES_PER_REQUEST, pendingIds);
  const messageCountByRoomId = new Map(memberships.map(({ roomId, lastSeq }) => [roomId, lastSeq]));
  return { context, actor, roomIds, messageCountByRoomId };
}

function selectSearchedRooms(
  { roomIds, messageCountByRoomId }: SearchScope,
  roomId?: string,
): { searchedIds: string[]; hasLongHistory: boolean } {
  const searchedIds = roomIds.filter((id) => roomId === undefined || id === roomId);
  const messageCount = sumBy(searchedIds, (id) => messageCountByRoomId.get(id) ?? 0);
  return { searchedIds, hasLongHistory: messageCount > MAX_ROOM_INDEX_MESSAGE_COUNT };
}

/** The condition on `message_terms` that the row is in one of the scope's rooms, and in `roomId` if given. */
export function matchScopeRooms(scope: SearchScope, roomId?: string): SQL {
  const { searchedIds, hasLongHistory } = selectSearchedRooms(scope, roomId);
  const condition = matchIds(messageTerms.roomId, searchedIds);
  return hasLongHistory ? preventIndexUse(condition) : condition;
}

/** `matchScopeRooms` for a lookup of terms. In a long history, the GIN index skips other rooms' matches unread. */
export function matchScopeRoomsInIndex(scope: SearchScope, roomId?: string): SQL {
  const { searchedIds, hasLongHistory } = selectSearchedRooms(scope, roomId);
  if (!hasLongHistory || searchedIds.length > MAX_GIN_ROOM_COUNT) return matchScopeRooms(scope, roomId);
  return sql`array[${messageTerms.roomId}] && ${bindIds(searchedIds)}`;
}
