import { and, eq, gte, lte, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { SearchFilters } from '@/contract/search';
import { buildTsquery, type Term } from './text/lexemes';

export function matchTerms(column: PgColumn, terms: Term[]): SQL<boolean> {
  return sql`${column} @@ ${buildTsquery(terms)}::tsquery`;
}

/** Like `inArray`, with one parameter for a list of any length. */
export function matchAnyId(column: PgColumn, ids: string[]): SQL {
  return sql`${column} = any(${sql.param(ids)})`;
}

export function matchSenderAndDate(
  senderColumn: PgColumn,
  timeColumn: PgColumn,
  { senderId, from, to }: SearchFilters,
): SQL | undefined {
  return and(
    senderId ? eq(senderColumn, senderId) : undefined,
    from ? gte(timeColumn, from) : undefined,
    to ? lte(timeColumn, to) : undefined,
  );
}

/** Newest first. The `+ 0` stops the planner from walking the column's index instead of the GIN index. */
export function orderAfterFiltering(ordinalColumn: PgColumn): SQL {
  return sql`${ordinalColumn} + 0 desc`;
}
