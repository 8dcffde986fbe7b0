import * as z from '@/tree-shaken/zod';
import { attendanceRecordSchema, attendanceStatusSchema } from './attendance';
import { defineEndpoint } from './endpoint';
import { errorResponseSchema } from './errors';
import { type FieldErrorCode, reportCode } from './field-errors';
import { createTextSchema, emailSchema, idSchema, instantSchema } from './fields';
import { MESSAGE_MAX_LENGTH, messageSchema } from './messages';
import { attendanceDateSchema, newVacationSchema, vacationPeriodSchema, vacationSchema } from './vacations';

export const OPEN_API_REQUESTS_PER_MINUTE = 60;
export const MAX_BATCH_ROWS = 500;
export const IDEMPOTENCY_KEY_HEADER = 'Idempotency-Key';

const MAX_SHIFT_DURATION_MS = 48 * 60 * 60 * 1000;

function addFieldError(context: z.RefinementCtx, field: string, code: FieldErrorCode): void {
  context.addIssue({ code: 'custom', path: [field], message: code });
}

/** Returns a check that exactly one of the fields has a value. */
function requireOneField<Field extends string>(firstField: Field, ...otherFields: Field[]) {
  return (value: Partial<Record<Field, unknown>>, context: z.RefinementCtx): void => {
    const [givenField, extraField] = [firstField, ...otherFields].filter((field) => value[field]);
    if (!givenField) addFieldError(context, firstField, 'required');
    if (extraField) addFieldError(context, extraField, 'conflicting');
  };
}

const memberFields = {
  email: emailSchema.nullish().describe("The member's e-mail address. Omit it if you send `memberId`."),
  memberId: idSchema.nullish().describe("The member's id."),
};
const requireMember = requireOneField('email', 'memberId');
export type MemberReference = { email?: string | null; memberId?: string | null };

/** Rows with the same member and date replace that date's earlier rows together. */
export const attendanceRowKeySchema = z.object({
  ...memberFields,
  date: attendanceDateSchema.describe("The date on which the shift starts, in the member's time zone."),
});

export const attendanceRowSchema = attendanceRowKeySchema
  .extend({
    clockIn: instantSchema.nullish().describe('ISO 8601 with an offset.'),
    clockOut: instantSchema.nullish().describe('At most 48 hours after `clockIn`. Omit it during the shift.'),
    status: attendanceStatusSchema
      .nullish()
      .describe('Defaults to `working` with only `clockIn`, else `off`.'),
  })
  .superRefine(requireMember)
  .superRefine(({ clockIn, clockOut }, context) => {
    if (!clockOut) return;
    if (!clockIn) return addFieldError(context, 'clockIn', 'required');
    const durationMs = Date.parse(clockOut) - Date.parse(clockIn);
    if (durationMs < 0) addFieldError(context, 'clockOut', 'before_start');
    if (durationMs > MAX_SHIFT_DURATION_MS) addFieldError(context, 'clockOut', 'out_of_range');
  });
export type AttendanceRow = z.infer<typeof attendanceRowSchema>;

export const vacationRowSchema = newVacationSchema.safeExtend(memberFields).superRefine(requireMember);

const vacationCancellationSchema = vacationPeriodSchema.safeExtend(memberFields).superRefine(requireMember);
export type VacationCancellation = z.infer<typeof vacationCancellationSchema>;

const noticeSchema = z
  .object({
    roomId: idSchema.nullish().describe('The target room. Omit it to notify one member.'),
    ...memberFields,
    body: createTextSchema(MESSAGE_MAX_LENGTH).refine((body) => body.trim() !== '', reportCode('required')),
  })
  .superRefine(requireOneField('roomId', 'email', 'memberId'));
export type Notice = z.infer<typeof noticeSchema>;

export const noticeHeadersSchema = z.object({
  [IDEMPOTENCY_KEY_HEADER]: z
    .string()
    .min(1)
    .max(255)
    .optional()
    .describe('A repeat with the same value and target returns the first message and posts nothing.'),
});

/** The server validates each row separately, so that one invalid row does not fail the batch. */
const batchSchema = z.object({ rows: z.array(z.unknown()).min(1).max(MAX_BATCH_ROWS) });
const batchCountFields = { storedCount: z.int(), failedCount: z.int() };

const ATTENDANCE_ACCESS = { access: 'apiKey', scopes: ['attendance:write'] } as const;
const VACATION_ACCESS = { access: 'apiKey', scopes: ['vacation:write', 'attendance:write'] } as const;

export const openApiEndpoints = {
  storeAttendance: defineEndpoint({
    method: 'post',
    path: '/api/v1/attendance',
    ...ATTENDANCE_ACCESS,
    body: attendanceRowSchema,
    response: attendanceRecordSchema,
  }),
  storeAttendanceBatch: defineEndpoint({
    method: 'post',
    path: '/api/v1/attendance/batch',
    ...ATTENDANCE_ACCESS,
    body: batchSchema,
    response: z.object({
      ...batchCountFields,
      results: z.array(z.union([attendanceRecordSchema, errorResponseSchema])),
    }),
  }),
  storeVacation: defineEndpoint({
    method: 'post',
    path: '/api/v1/vacation',
    ...VACATION_ACCESS,
    body: vacationRowSchema,
    response: vacationSchema,
  }),
  storeVacationBatch: defineEndpoint({
    method: 'post',
    path: '/api/v1/vacation/batch',
    ...VACATION_ACCESS,
    body: batchSchema,
    response: z.object({
      ...batchCountFields,
      results: z.array(z.union([vacationSchema, errorResponseSchema])),
    }),
  }),
  cancelVacation: defineEndpoint({
    method: 'post',
    path: '/api/v1/vacation/cancel',
    ...VACATION_ACCESS,
    body: vacationCancellationSchema,
    response: z.object({ cancelledCount: z.int() }),
  }),
  postMessage: defineEndpoint({
    method: 'post',
    path: '/api/v1/messages',
    access: 'apiKey',
    scopes: ['message:write'],
    body: noticeSchema,
    response: messageSchema,
  }),
};

export const openApiDocumentEndpoint = defineEndpoint({
  method: 'get',
  path: '/api/v1/openapi.json',
  access: 'public',
});
