import { and, between, desc, max, sql } from 'drizzle-orm';
import type { SearchResults } from '@/contract/search';
import { getFirstRow } from '../../../db/database';
import { addPlainText, listIndexedMessages } from '../indexed-messages';
import { matchSenderAndDate, matchTerms, orderAfterFiltering, preventIndexUse } from '../search-conditions';
import { type GroupRequest, matchScopeRooms, type SearchScope } from '../search-scope';
import { messageTerms } from '../search.tables';
import { createSnippet } from '../text/highlights';
import { splitPhrases, type Term } from '../text/lexemes';
import { findExactThenRelaxed } from '../text/query-terms';

const FIRST_WINDOW_SIZE = 5000;
/** A window is this much larger than its estimate, so that another is seldom needed. */
const WINDOW_MARGIN = 2;

/** A range of ordinals, both ends included. */
type HistoryWindow = { start: number; end: number; isFirst: boolean };

async function getNewestOrdinal({ context }: SearchScope): Promise<number> {
  const rows = await context.db.select({ ordinal: max(messageTerms.ordinal) }).from(messageTerms);
  return getFirstRow(rows).ordinal ?? 0;
}

async function searchWindow(
  scope: SearchScope,
  { filters, limit }: GroupRequest,
  terms: Term[],
  { start, end, isFirst }: HistoryWindow,
): Promise<number[]> {
  const { ordinal } = messageTerms;
  const isInWindow = between(ordinal, start, end);
  const isInRooms = matchScopeRooms(scope, filters.roomId);
  const rows = await scope.context.db
    .select({ ordinal })
    .from(messageTerms)
    .where(
      and(
        // The BRIN index makes PostgreSQL recheck whole pages, which is wasted on a window that excludes none.
        isFirst || start > 0 ? isInWindow : preventIndexUse(isInWindow),
        isFirst ? undefined : matchTerms(messageTerms.terms, splitPhrases(terms)),
        isInRooms,
        matchSenderAndDate(messageTerms.senderId, messageTerms.createdAt, filters),
        // `case` fixes the order, so that the terms of other rooms' rows are not decompressed.
        sql`case when ${isInRooms} then ${matchTerms(messageTerms.terms, terms)} end`,
      ),
    )
    .orderBy(isFirst ? desc(ordinal) : orderAfterFiltering(ordinal))
    .limit(limit);
  return rows.map((row) => row.ordinal);
}

/**
 * The GIN index has no order, so it reads every match, and the planner cannot estimate the match count. This
 * scans a small window of the newest rows, which fills the page for a frequent term. The match rate so far then
 * sizes each older window for the index. With no match yet, that window is all of the remaining history.
 */
async function findOrdinals(scope: SearchScope, request: GroupRequest, terms: Term[]): Promise<number[]> {
  const { limit } = request;
  const newestOrdinal = await getNewestOrdinal(scope);
  const ordinals: number[] = [];
  let searchedCount = 0;
  let windowSize = FIRST_WINDOW_SIZE;
  while (searchedCount < newestOrdinal && ordinals.length < limit) {
    const end = newestOrdinal - searchedCount;
    const window = { start: Math.max(end - windowSize + 1, 0), end, isFirst: searchedCount === 0 };
    ordinals.push(
      ...(await searchWindow(scope, { ...request, limit: limit - ordinals.length }, terms, window)),
    );
    searchedCount += windowSize;
    const rowsPerMatch = ordinals.length === 0 ? Infinity : searchedCount / ordinals.length;
    windowSize = Math.max(searchedCount, Math.ceil((limit - ordinals.length) * rowsPerMatch * WINDOW_MARGIN));
  }
  return ordinals;
}

export async function searchMessages(
  scope: SearchScope,
  request: GroupRequest,
): Promise<SearchResults['messages']> {
  const matches = await findExactThenRelaxed(request.terms, request.limit, async (terms) =>
    listIndexedMessages(scope, await findOrdinals(scope, request, terms)),
  );
  const page = await addPlainText(scope, matches.slice(request.offset));
  return page.map(({ plainText, ...message }) => ({
    ...message,
    snippet: createSnippet(plainText, request.terms.relaxed),
  }));
}
