import { and, eq } from 'drizzle-orm';
import type { NewVacation, Vacation, VacationPeriod } from '@/contract/vacations';
import type { Actor, ServerContext } from '../../context';
import { getFirstRow } from '../../db/database';
import { createFieldError, createNotFoundError } from '../../errors/api-error';
import { vacations } from './attendance.tables';
import { createManagedByApiError } from './clock.service';
import { writeAttendance } from './live-status.service';
import { listVacations } from './timesheets.service';

function isSameVacation(first: NewVacation, second: NewVacation): boolean {
  return (['startDate', 'endDate', 'part', 'kind'] as const).every((field) => first[field] === second[field]);
}

function haveCommonPart(first: VacationPeriod, second: VacationPeriod): boolean {
  return first.part === second.part || first.part === 'full' || second.part === 'full';
}

/** Returns the stored vacation for a repeated request, and refuses any other overlap. */
export function createVacation(
  context: ServerContext,
  actor: Actor,
  vacation: NewVacation,
): Promise<Vacation> {
  const { workspaceId, memberId } = actor;
  return writeAttendance(context, workspaceId, [memberId], async (tx) => {
    const storedVacations = await listVacations(tx, [memberId], vacation);
    const duplicate = storedVacations.find((stored) => isSameVacation(stored, vacation));
    if (duplicate) return duplicate;
    if (storedVacations.some((stored) => haveCommonPart(stored, vacation))) {
      throw createFieldError({ startDate: 'overlapping' });
    }
    return tx
      .insert(vacations)
      .values({ ...vacation, memberId, source: 'app' })
      .returning()
      .then(getFirstRow);
  });
}

export function cancelVacation(context: ServerContext, actor: Actor, vacationId: string): Promise<void> {
  const { workspaceId, memberId } = actor;
  return writeAttendance(context, workspaceId, [memberId], async (tx) => {
    const isOwnVacation = and(eq(vacations.id, vacationId), eq(vacations.memberId, memberId));
    const [vacation] = await tx.select().from(vacations).where(isOwnVacation);
    if (!vacation) throw createNotFoundError('Vacation');
    if (vacation.source === 'api') throw createManagedByApiError();
    await tx.delete(vacations).where(isOwnVacation);
  });
}
