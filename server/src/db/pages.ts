/** `rows` come from a query with `limit + 1`. The extra row, if present, means that another page follows. */
export function splitPage<Row, Cursor>(
  rows: Row[],
  limit: number,
  getCursor: (row: Row) => Cursor,
): { page: Row[]; nextCursor: Cursor | null } {
  const page = rows.slice(0, limit);
  const lastRow = page.at(-1);
  return { page, nextCursor: lastRow !== undefined && rows.length > limit ? getCursor(lastRow) : null };
}
