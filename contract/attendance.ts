import * as z from '@/tree-shaken/zod';
import { getWeekRange } from './calendar-dates';
import { defineEndpoint } from './endpoint';
import {
  createLineSchema,
  dateSchema,
  emptySchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  NAME_MAX_LENGTH,
  timeOfDaySchema,
} from './fields';
import { attendanceDateSchema, RECORD_SOURCES, vacationSchema } from './vacations';

export const ATTENDANCE_TOPIC = 'attendance';
export const CORRECTION_REASON_MAX_LENGTH = 200;
export const MAX_WEEKLY_LIMIT_HOURS = 168;
export const MAX_DAILY_BREAK_MINUTES = 240;
export const TEAM_PAGE_SIZE = 50;

export const ATTENDANCE_STATUSES = ['working', 'away', 'vacation', 'off'] as const;
export const attendanceStatusSchema = z.enum(ATTENDANCE_STATUSES);
export type AttendanceStatus = z.infer<typeof attendanceStatusSchema>;

export const clockActionSchema = z.enum(['in', 'out', 'away', 'back']);
export type ClockAction = z.infer<typeof clockActionSchema>;

export const attendancePolicySchema = z.object({
  weeklyLimitMinutes: z
    .int()
    .min(60)
    .max(MAX_WEEKLY_LIMIT_HOURS * 60),
  dailyBreakMinutes: z.int().min(0).max(MAX_DAILY_BREAK_MINUTES),
});
export type AttendancePolicy = z.infer<typeof attendancePolicySchema>;

export const DEFAULT_ATTENDANCE_POLICY: AttendancePolicy = {
  weeklyLimitMinutes: 52 * 60,
  dailyBreakMinutes: 0,
};

/** A shift, or, from the open API, a status for the whole date with no times. */
export const attendanceRecordSchema = z.object({
  id: idSchema,
  memberId: idSchema,
  /** The date on which the shift started, in the member's time zone. */
  date: dateSchema,
  clockIn: instantSchema.nullable(),
  clockOut: instantSchema.nullable(),
  status: attendanceStatusSchema,
  source: z.enum(RECORD_SOURCES),
  isCorrected: z.boolean(),
});
export type AttendanceRecord = z.infer<typeof attendanceRecordSchema>;

export const attendanceDaySchema = z.object({
  date: dateSchema,
  status: attendanceStatusSchema,
  workedMinutes: z.int(),
  records: z.array(attendanceRecordSchema.extend({ isClockOutMissing: z.boolean() })),
  vacations: z.array(vacationSchema),
});
export type AttendanceDay = z.infer<typeof attendanceDaySchema>;

export const attendanceWeekSchema = z.object({
  days: z.array(attendanceDaySchema),
  workedMinutes: z.int(),
  overLimit: z.boolean(),
  policy: attendancePolicySchema,
});
export type AttendanceWeek = z.infer<typeof attendanceWeekSchema>;

/** What every colleague may see. */
export const attendanceTodaySchema = z.object({
  date: dateSchema,
  timeZone: z.string(),
  status: attendanceStatusSchema,
  /** The shift in progress. It may have started on an earlier date. */
  currentShift: z.object({ clockIn: instantSchema, isAway: z.boolean() }).nullable(),
  shifts: z.array(z.object({ clockIn: instantSchema, clockOut: instantSchema.nullable() })),
  workedMinutes: z.int(),
  /** Whether open API records override anything that the member would record in the app now. */
  isManagedByApi: z.boolean(),
  /** The current and next vacations. `kind` is `null` unless `canViewHistory` is true. */
  vacations: z.array(vacationSchema.extend({ kind: z.string().nullable() })),
  canViewHistory: z.boolean(),
  /** Whether the caller is an admin or a department head. */
  canViewTeam: z.boolean(),
  /** Recent shifts with a forgotten clock-out, earliest first. Empty unless `canViewHistory` is true. */
  missingClockOuts: z.array(attendanceRecordSchema),
});
export type AttendanceToday = z.infer<typeof attendanceTodaySchema>;

/** Times are local to the member. A `clockOutTime` before `clockInTime` falls on the next day. */
export const shiftCorrectionSchema = z.object({
  clockInTime: timeOfDaySchema,
  /** `null` leaves the shift in progress. */
  clockOutTime: timeOfDaySchema.nullable(),
  reason: createLineSchema(CORRECTION_REASON_MAX_LENGTH).default(''),
});
export type ShiftCorrection = z.infer<typeof shiftCorrectionSchema>;

export const teamMemberWeekSchema = z.object({
  memberId: idSchema,
  /** The live status, whichever week is requested. */
  status: attendanceStatusSchema,
  /** Monday to Sunday. */
  dailyMinutes: z.array(z.int()),
  workedMinutes: z.int(),
  missingClockOutCount: z.int(),
});
export type TeamMemberWeek = z.infer<typeof teamMemberWeekSchema>;

export const STATUS_FILTERS = ['all', 'in', 'out', 'onLeave'] as const;
export type StatusFilter = (typeof STATUS_FILTERS)[number];

export const STATUSES_BY_FILTER: Record<StatusFilter, AttendanceStatus[]> = {
  all: [...ATTENDANCE_STATUSES],
  in: ['working', 'away'],
  out: ['off'],
  onLeave: ['vacation'],
};

export const teamWeekSchema = z.object({
  /** One page, by name. */
  members: z.array(teamMemberWeekSchema),
  nextCursor: idSchema.nullable(),
  /** Counts all pages. */
  countByFilter: z.record(z.enum(STATUS_FILTERS), z.int()),
  policy: attendancePolicySchema,
});
export type TeamWeek = z.infer<typeof teamWeekSchema>;

export function getTeamExportFileName(weekDate: string): string {
  return `attendance-${getWeekRange(weekDate).startDate}.csv`;
}

/** `week` is any date of the week. It defaults to today. */
const weekQuerySchema = z.object({ week: attendanceDateSchema.optional() });

/** `q` narrows the team to the members that a search for it finds. */
const teamQuerySchema = weekQuerySchema.extend({ q: createLineSchema(NAME_MAX_LENGTH).default('') });
export type TeamQuery = z.infer<typeof teamQuerySchema>;

const teamPageQuerySchema = teamQuerySchema.extend({
  filter: z.enum(STATUS_FILTERS).default('all'),
  after: idSchema.optional(),
});
export type TeamPageQuery = z.infer<typeof teamPageQuerySchema>;

const recordResponseSchema = z.object({ record: attendanceRecordSchema });
const policyResponseSchema = z.object({ policy: attendancePolicySchema });

export const attendanceEndpoints = {
  recordClockAction: defineEndpoint({
    method: 'post',
    path: '/attendance/clock',
    access: 'member',
    body: z.object({ action: clockActionSchema }),
    response: attendanceTodaySchema,
  }),
  getToday: defineEndpoint({
    method: 'get',
    path: '/members/:id/attendance/today',
    access: 'member',
    params: idParamsSchema,
    response: attendanceTodaySchema,
  }),
  getWeek: defineEndpoint({
    method: 'get',
    path: '/members/:id/attendance',
    access: 'member',
    params: idParamsSchema,
    query: weekQuerySchema,
    response: attendanceWeekSchema,
  }),
  addShift: defineEndpoint({
    method: 'post',
    path: '/members/:id/attendance',
    access: 'member',
    params: idParamsSchema,
    body: shiftCorrectionSchema.extend({ date: attendanceDateSchema }),
    response: recordResponseSchema,
  }),
  correctShift: defineEndpoint({
    method: 'put',
    path: '/attendance/records/:id',
    access: 'member',
    params: idParamsSchema,
    body: shiftCorrectionSchema,
    response: recordResponseSchema,
  }),
  deleteShift: defineEndpoint({
    method: 'delete',
    path: '/attendance/records/:id',
    access: 'member',
    params: idParamsSchema,
    response: emptySchema,
  }),
  getTeamWeek: defineEndpoint({
    method: 'get',
    path: '/attendance/team',
    access: 'member',
    query: teamPageQuerySchema,
    response: teamWeekSchema,
  }),
  listMembersNearLimit: defineEndpoint({
    method: 'get',
    path: '/attendance/team/near-limit',
    access: 'member',
    query: teamQuerySchema,
    response: z.object({ members: z.array(teamMemberWeekSchema) }),
  }),
  exportTeamWeek: defineEndpoint({
    method: 'get',
    path: '/attendance/team/export',
    access: 'member',
    query: weekQuerySchema,
  }),
  getPolicy: defineEndpoint({
    method: 'get',
    path: '/attendance/policy',
    access: 'member',
    response: policyResponseSchema,
  }),
  updatePolicy: defineEndpoint({
    method: 'put',
    path: '/attendance/policy',
    access: 'admin',
    body: attendancePolicySchema,
    response: policyResponseSchema,
  }),
};
