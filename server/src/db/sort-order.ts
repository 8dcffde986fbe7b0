import { inArray, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { bindIds } from './arrays';
import type { Transaction } from './database';

type OrderedRow = { id: string; sortOrder: number };
type OrderedTable = PgTable & { id: PgColumn; sortOrder: PgColumn };

/** Returns the `sortOrder` that puts a new row after all of `rows`. */
export function getNextSortOrder(rows: OrderedRow[]): number {
  return Math.max(-1, ...rows.map((row) => row.sortOrder)) + 1;
}

/** Sets each row's `sortOrder` to its index in `ids`. */
export async function writeSortOrder(tx: Transaction, table: OrderedTable, ids: string[]): Promise<void> {
  await tx
    .update(table)
    .set({ sortOrder: sql`array_position(${bindIds(ids)}, ${table.id}) - 1` })
    .where(inArray(table.id, ids));
}

/** Returns the ids of `rows` with `movedId` at `index`, or last if `index` is past the end. */
export function moveToIndex(rows: OrderedRow[], movedId: string, index: number): string[] {
  const ids = rows.map((row) => row.id).filter((id) => id !== movedId);
  ids.splice(index, 0, movedId);
  return ids;
}
