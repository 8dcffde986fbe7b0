import { and, between, desc, gt, max, type SQL, sql } from 'drizzle-orm';
import type { SearchFilters, SearchResults } from '@/contract/search';
import { definePerServer } from '../../../context';
import { getFirstRow } from '../../../db/database';
import { addPlainText, listIndexedMessages } from '../indexed-messages';
import { matchSenderAndDate, matchTerms, orderAfterFiltering, preventIndexUse } from '../search-conditions';
import {
  type GroupRequest,
  matchScopeRooms,
  matchScopeRoomsInIndex,
  type SearchScope,
} from '../search-scope';
import { messageTerms } from '../search.tables';
import { createSnippet } from '../text/highlights';
import { splitPhrases, type Term } from '../text/lexemes';
import { findExactThenRelaxed } from '../text/query-terms';
import { isUnspacedToken } from '../text/tokens';

const FIRST_WINDOW_SIZE = 5000;
/** A window is this much larger than its estimate, so that another is seldom needed. */
const WINDOW_MARGIN = 2;
const FREQUENCY_SAMPLE_SIZE = 1000;
/** A prefix this many times as frequent as a query's rarest term costs the index more than it excludes. */
const MAX_FREQUENCY_RATIO = 5;

const { ordinal } = messageTerms;

type MessageQuery = { scope: SearchScope; filters: SearchFilters; terms: Term[]; newestOrdinal: number };

/** A range of ordinals, both ends included. */
type HistoryWindow = { start: number; end: number };

const getNewestOrdinalQuery = definePerServer(({ db }) =>
  db
    .select({ ordinal: max(ordinal) })
    .from(messageTerms)
    .prepare('get_newest_ordinal'),
);

/** `case` fixes the order, so that the terms of other rooms' rows are not decompressed. */
function matchQuery({ scope, filters, terms }: MessageQuery): SQL | undefined {
  return and(
    matchSenderAndDate(messageTerms.senderId, messageTerms.createdAt, filters),
    sql`case when ${matchScopeRooms(scope, filters.roomId)} then ${matchTerms(messageTerms.terms, terms)} end`,
  );
}

async function scanNewestRows(query: MessageQuery, limit: number): Promise<number[]> {
  const { scope, filters, newestOrdinal } = query;
  const isInWindow = between(ordinal, newestOrdinal - FIRST_WINDOW_SIZE + 1, newestOrdinal);
  const rows = await scope.context.db
    .select({ ordinal })
    .from(messageTerms)
    .where(and(isInWindow, matchScopeRooms(scope, filters.roomId), matchQuery(query)))
    .orderBy(desc(ordinal))
    .limit(limit);
  return rows.map((row) => row.ordinal);
}

/**
 * Omits the frequent prefixes, such as the `s` of "Ana's", which `matchQuery` checks on the rows anyway. The GIN
 * index can skip through the matches of a whole lexeme, but it reads all those of a prefix.
 */
async function selectIndexTerms({ scope, terms, newestOrdinal }: MessageQuery): Promise<Term[]> {
  if (terms.length === 1 || terms.every(({ text }) => isUnspacedToken(text))) return terms;
  const counts = terms.map((term) => sql`count(*) filter (where ${matchTerms(messageTerms.terms, [term])})`);
  const { matchCounts } = await scope.context.db
    .select({ matchCounts: sql<number[]>`array[${sql.join(counts, sql`, `)}]::int[]` })
    .from(messageTerms)
    .where(gt(ordinal, newestOrdinal - FREQUENCY_SAMPLE_SIZE))
    .then(getFirstRow);
  const maxCount = MAX_FREQUENCY_RATIO * (Math.min(...matchCounts) + 1);
  return terms.filter(({ text }, index) => isUnspacedToken(text) || (matchCounts[index] ?? 0) <= maxCount);
}

async function searchIndex(
  query: MessageQuery,
  indexTerms: Term[],
  { start, end }: HistoryWindow,
  limit: number,
): Promise<number[]> {
  const isInWindow = between(ordinal, start, end);
  const rows = await query.scope.context.db
    .select({ ordinal })
    .from(messageTerms)
    .where(
      and(
        // The BRIN index makes PostgreSQL recheck whole pages, which is wasted on a window that excludes none.
        start > 0 ? isInWindow : preventIndexUse(isInWindow),
        matchTerms(messageTerms.terms, splitPhrases(indexTerms)),
        matchScopeRoomsInIndex(query.scope, query.filters.roomId),
        matchQuery(query),
      ),
    )
    .orderBy(orderAfterFiltering(ordinal))
    .limit(limit);
  return rows.map((row) => row.ordinal);
}

/**
 * The GIN index has no order, so it reads every match, and the planner cannot estimate the match count. This
 * scans a small window of the newest rows, which fills the page for a frequent term. The match rate so far then
 * sizes each older window for the index. With no match yet, that window is all of the remaining history.
 */
async function findOrdinals(query: MessageQuery, limit: number): Promise<number[]> {
  const ordinals = await scanNewestRows(query, limit);
  let searchedCount = FIRST_WINDOW_SIZE;
  let indexTerms: Term[] | undefined;
  while (searchedCount < query.newestOrdinal && ordinals.length < limit) {
    indexTerms ??= await selectIndexTerms(query);
    const missingCount = limit - ordinals.length;
    const rowsPerMatch = ordinals.length === 0 ? Infinity : searchedCount / ordinals.length;
    const windowSize = Math.max(searchedCount, Math.ceil(missingCount * rowsPerMatch * WINDOW_MARGIN));
    const end = query.newestOrdinal - searchedCount;
    const window = { start: Math.max(end - windowSize + 1, 0), end };
    ordinals.push(...(await searchIndex(query, indexTerms, window, missingCount)));
    searchedCount += windowSize;
  }
  return ordinals;
}

export async function searchMessages(
  scope: SearchScope,
  request: GroupRequest,
): Promise<SearchResults['messages']> {
  const { filters, limit } = request;
  const newestOrdinal = getFirstRow(await getNewestOrdinalQuery(scope.context).execute()).ordinal ?? 0;
  const matches = await findExactThenRelaxed(request.terms, limit, async (terms) =>
    listIndexedMessages(scope, await findOrdinals({ scope, filters, terms, newestOrdinal }, limit)),
  );
  const page = await addPlainText(scope, matches.slice(request.offset));
  return page.map(({ plainText, ...message }) => ({
    ...message,
    snippet: createSnippet(plainText, request.terms.relaxed),
  }));
}
