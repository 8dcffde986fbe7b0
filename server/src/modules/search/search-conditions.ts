import { and, eq, gte, lte, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { SearchFilters } from '@/contract/search';
import { buildTsquery, type Term } from './text/lexemes';

export function matchTerms(column: PgColumn, terms: Term[]): SQL<boolean> {
  return sql`${column} @@ ${buildTsquery(terms)}::tsquery`;
}

/** The same condition, in a form that the planner can only apply as a filter. */
export function preventIndexUse(condition: SQL): SQL {
  return sql`(${condition}) is true`;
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

/** Newest first. The `+ 0` stops the planner from scanning the column's index instead of the GIN index. */
export function orderAfterFiltering(ordinalColumn: PgColumn): SQL {
  return sql`${ordinalColumn} + 0 desc`;
}
