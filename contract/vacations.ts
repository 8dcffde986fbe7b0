import * as z from '@/tree-shaken/zod';
import { countDays, type DateRange } from './calendar-dates';
import { defineEndpoint } from './endpoint';
import { reportCode } from './field-errors';
import { createLineSchema, dateSchema, emptySchema, idParamsSchema, idSchema } from './fields';

export const MAX_VACATION_DAYS = 1100;
export const VACATION_KIND_MAX_LENGTH = 100;

/** The kinds that the app offers and translates. The open API accepts any text. */
export const VACATION_KINDS = ['annual', 'sick', 'family', 'unpaid', 'other'] as const;
export const VACATION_PARTS = ['full', 'am', 'pm'] as const;
export const RECORD_SOURCES = ['app', 'api'] as const;

/** Excludes years, such as 0000, that PostgreSQL or date arithmetic cannot represent. */
export const attendanceDateSchema = dateSchema.refine(
  (date) => date >= '1970-01-01' && date <= '2999-12-31',
  reportCode('out_of_range'),
);

export const vacationSchema = z.object({
  id: idSchema,
  memberId: idSchema,
  startDate: dateSchema,
  endDate: dateSchema,
  kind: z.string(),
  /** Applies to every date of the range. */
  part: z.enum(VACATION_PARTS),
  source: z.enum(RECORD_SOURCES),
});
export type Vacation = z.infer<typeof vacationSchema>;

const dateRangeFields = z.object({ startDate: attendanceDateSchema, endDate: attendanceDateSchema });
const endDateCheckOptions = {
  path: ['endDate'],
  when: ({ value }: z.core.ParsePayload) => dateRangeFields.safeParse(value).success,
};

export const dateRangeSchema = dateRangeFields
  .refine(({ startDate, endDate }: DateRange) => startDate <= endDate, {
    ...reportCode('before_start'),
    ...endDateCheckOptions,
  })
  .refine(({ startDate, endDate }: DateRange) => countDays(startDate, endDate) <= MAX_VACATION_DAYS, {
    ...reportCode('out_of_range'),
    ...endDateCheckOptions,
  });

/** Together with the member, these fields identify a vacation. */
export const vacationPeriodSchema = dateRangeSchema.safeExtend({
  part: z.enum(VACATION_PARTS).default('full'),
});
export type VacationPeriod = z.infer<typeof vacationPeriodSchema>;

export const newVacationSchema = vacationPeriodSchema.safeExtend({
  kind: createLineSchema(VACATION_KIND_MAX_LENGTH).min(1),
});
export type NewVacation = z.infer<typeof newVacationSchema>;

export const vacationEndpoints = {
  /** The vacations that overlap the range. For the member, the heads above them and admins. */
  listVacations: defineEndpoint({
    method: 'get',
    path: '/members/:id/vacations',
    access: 'member',
    params: idParamsSchema,
    query: dateRangeSchema,
    response: z.object({ vacations: z.array(vacationSchema) }),
  }),
  createVacation: defineEndpoint({
    method: 'post',
    path: '/vacations',
    access: 'member',
    body: newVacationSchema,
    response: z.object({ vacation: vacationSchema }),
  }),
  cancelVacation: defineEndpoint({
    method: 'delete',
    path: '/vacations/:id',
    access: 'member',
    params: idParamsSchema,
    response: emptySchema,
  }),
};
