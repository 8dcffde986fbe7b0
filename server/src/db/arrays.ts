import { type Placeholder, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/** Binds `ids` as one parameter, so the statement's text is the same for any length. */
export function bindIds(ids: string[] | Placeholder): SQL {
  return sql`${sql.param(ids)}::uuid[]`;
}

export function bindCounters(counters: number[] | Placeholder): SQL {
  return sql`${sql.param(counters)}::bigint[]`;
}

/** Like `inArray`, for id lists that are long or that a prepared statement takes. */
export function matchIds(column: SQLWrapper, ids: string[] | Placeholder): SQL {
  return sql`${column} = any(${bindIds(ids)})`;
}
