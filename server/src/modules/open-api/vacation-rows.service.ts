import { and, eq, sql } from 'drizzle-orm';
import { groupBy, keyBy } from 'es-toolkit';
import { type VacationCancellation, vacationRowSchema } from '@/contract/open-api';
import type { Vacation } from '@/contract/vacations';
import type { ServerContext } from '../../context';
import { getFirstRow } from '../../db/database';
import { parseInput } from '../../errors/parse-input';
import { vacations } from '../attendance/attendance.tables';
import { writeAttendance } from '../attendance/live-status.service';
import { loadMemberLookup } from './member-lookup.service';
import { isAccepted, mapAcceptedRows, type RowResult } from './row-results';

type VacationValues = Omit<Vacation, 'id'>;

function getIdentityKey({ memberId, startDate, endDate, part }: VacationValues): string {
  return `${memberId}:${startDate}:${endDate}:${part}`;
}

async function upsertVacations(
  context: ServerContext,
  workspaceId: string,
  values: VacationValues[],
): Promise<Vacation[]> {
  if (values.length === 0) return [];
  // PostgreSQL refuses an upsert that affects one row twice.
  const uniqueValues = Object.values(keyBy(values, getIdentityKey));
  const memberIds = values.map(({ memberId }) => memberId);
  return writeAttendance(context, workspaceId, memberIds, (tx) =>
    tx
      .insert(vacations)
      .values(uniqueValues)
      .onConflictDoUpdate({
        target: [vacations.memberId, vacations.endDate, vacations.startDate, vacations.part],
        set: { kind: sql`excluded.kind`, source: 'api' },
      })
      .returning(),
  );
}

export async function storeVacationRows(
  context: ServerContext,
  workspaceId: string,
  rows: unknown[],
): Promise<RowResult<Vacation>[]> {
  const parsedRows = mapAcceptedRows(rows, (row) => parseInput(vacationRowSchema, row));
  const getMember = await loadMemberLookup(context.db, workspaceId, parsedRows.filter(isAccepted));
  const values = mapAcceptedRows(parsedRows, (row): VacationValues => {
    const { startDate, endDate, kind, part } = row;
    return { memberId: getMember(row).id, startDate, endDate, kind, part, source: 'api' };
  });
  const storedVacations = await upsertVacations(context, workspaceId, values.filter(isAccepted));
  const storedVacationsByKey = groupBy(storedVacations, getIdentityKey);
  return mapAcceptedRows(values, (value) => getFirstRow(storedVacationsByKey[getIdentityKey(value)] ?? []));
}

/** Returns the number of deleted vacations, which is 0 for a repeated request. */
export async function cancelVacationPeriod(
  context: ServerContext,
  workspaceId: string,
  cancellation: VacationCancellation,
): Promise<number> {
  const getMember = await loadMemberLookup(context.db, workspaceId, [cancellation]);
  const memberId = getMember(cancellation).id;
  const isRequestedVacation = and(
    eq(vacations.memberId, memberId),
    eq(vacations.startDate, cancellation.startDate),
    eq(vacations.endDate, cancellation.endDate),
    eq(vacations.part, cancellation.part),
  );
  const deletedRows = await writeAttendance(context, workspaceId, [memberId], (tx) =>
    tx.delete(vacations).where(isRequestedVacation).returning({ id: vacations.id }),
  );
  return deletedRows.length;
}
