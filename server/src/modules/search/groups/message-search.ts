import { and, desc } from 'drizzle-orm';
import type { SearchResults } from '@/contract/search';
import { addPlainText, listIndexedMessages } from '../indexed-messages';
import { matchAnyId, matchSenderAndDate, matchTerms, orderAfterFiltering } from '../search-conditions';
import type { GroupRequest, SearchScope } from '../search-scope';
import { messageTerms } from '../search.tables';
import { createSnippet } from '../text/highlights';
import type { Term } from '../text/lexemes';
import { findExactThenRelaxed } from '../text/query-terms';

const RECENT_MESSAGE_COUNT = 10_000;

/**
 * A frequent term fills the page from the recent messages, and a rare one is cheap in the GIN index. The
 * planner cannot tell which it has, so the recent messages are always tried first.
 */
async function findOrdinals(
  { context: { db }, roomIds }: SearchScope,
  { filters, limit }: GroupRequest,
  terms: Term[],
): Promise<{ ordinal: number }[]> {
  const searchedRoomIds = roomIds.filter((roomId) => !filters.roomId || roomId === filters.roomId);
  const roomCondition = matchAnyId(messageTerms.roomId, searchedRoomIds);
  const recent = db
    .select()
    .from(messageTerms)
    .where(roomCondition)
    .orderBy(desc(messageTerms.ordinal))
    .limit(RECENT_MESSAGE_COUNT)
    .as('recent');
  const recentMatches = await db
    .select({ ordinal: recent.ordinal })
    .from(recent)
    .where(
      and(matchTerms(recent.terms, terms), matchSenderAndDate(recent.senderId, recent.createdAt, filters)),
    )
    .orderBy(desc(recent.ordinal))
    .limit(limit);
  if (recentMatches.length === limit) return recentMatches;

  const filterCondition = matchSenderAndDate(messageTerms.senderId, messageTerms.createdAt, filters);
  return db
    .select({ ordinal: messageTerms.ordinal })
    .from(messageTerms)
    .where(and(roomCondition, matchTerms(messageTerms.terms, terms), filterCondition))
    .orderBy(orderAfterFiltering(messageTerms.ordinal))
    .limit(limit);
}

export async function searchMessages(
  scope: SearchScope,
  request: GroupRequest,
): Promise<SearchResults['messages']> {
  const matches = await findExactThenRelaxed(request.terms, request.limit, async (terms) => {
    const rows = await findOrdinals(scope, request, terms);
    return listIndexedMessages(
      scope,
      rows.map(({ ordinal }) => ordinal),
    );
  });
  const page = await addPlainText(scope, matches.slice(request.offset));
  return page.map(({ plainText, ...message }) => ({
    ...message,
    snippet: createSnippet(plainText, request.terms.relaxed),
  }));
}
