import { and, eq, not } from 'drizzle-orm';
import type { SearchFilters } from '@/contract/search';
import type { Actor, ServerContext } from '../../context';
import { roomMembers } from '../rooms/rooms.tables';
import { indexPendingMessages } from './indexing/message-index.service';
import type { QueryTerms } from './text/query-terms';

const MAX_INDEX_BATCHES_PER_REQUEST = 5;

/** Who searches, and the rooms that they belong to now. */
export type SearchScope = { context: ServerContext; actor: Actor; roomIds: string[] };

/** Asks one group for its results from index `offset` up to, but excluding, `limit`. */
export type GroupRequest = { terms: QueryTerms; filters: SearchFilters; offset: number; limit: number };

/** Also indexes what is pending in the actor's rooms, so results do not wait for the background indexer. */
export async function prepareSearchScope(context: ServerContext, actor: Actor): Promise<SearchScope> {
  const memberships = await context.db
    .select({ roomId: roomMembers.roomId })
    .from(roomMembers)
    .where(and(eq(roomMembers.memberId, actor.memberId), not(roomMembers.hasLeft)));
  const roomIds = memberships.map(({ roomId }) => roomId);
  await indexPendingMessages(context.db, MAX_INDEX_BATCHES_PER_REQUEST, roomIds);
  return { context, actor, roomIds };
}
