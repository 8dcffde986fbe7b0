import { callEndpoint } from '@/api/http';
import type { DateRange } from '@/contract/calendar-dates';
import { type NewVacation, type Vacation, vacationEndpoints } from '@/contract/vacations';

export async function listVacations(memberId: string, range: DateRange): Promise<Vacation[]> {
  const { vacations } = await callEndpoint(vacationEndpoints.listVacations, {
    params: { id: memberId },
    query: range,
  });
  return vacations;
}

export async function createVacation(vacation: NewVacation): Promise<void> {
  await callEndpoint(vacationEndpoints.createVacation, { body: vacation });
}

export async function cancelVacation(vacationId: string): Promise<void> {
  await callEndpoint(vacationEndpoints.cancelVacation, { params: { id: vacationId } });
}
