import * as z from '@/tree-shaken/zod';
import { defineEndpoint } from './endpoint';
import { counterParamSchema, counterSchema, idSchema, instantSchema } from './fields';

export const AUDIT_TOPIC = 'audit';
export const AUDIT_PAGE_SIZE = 50;

/** Every audited action, with the names of the values that its sentence in the app interpolates. */
const VALUE_NAMES_BY_ACTION = {
  member_invited: ['name', 'email'],
  invite_resent: ['name', 'email'],
  invite_cancelled: ['name', 'email'],
  member_updated: ['name'],
  member_deactivated: ['name'],
  member_reactivated: ['name'],
  device_signed_out: ['name'],
  admin_restored: [],
  members_imported: ['createdCount', 'updatedCount'],

  department_created: ['name'],
  department_updated: ['name'],
  department_reordered: ['name'],
  department_deleted: ['name'],
  department_time_zone_set: ['name', 'memberCount'],

  system_link_created: ['name'],
  system_link_updated: ['name'],
  system_link_reordered: ['name'],
  system_link_deleted: ['name'],

  workspace_updated: [],

  attendance_corrected: ['name', 'date'],
  attendance_rules_updated: [],

  files_removed: ['fileCount'],

  post_pinned: ['title'],
  post_unpinned: ['title'],
  post_removed: ['title'],
  comment_removed: ['title'],

  api_key_created: ['name'],
  api_key_revoked: ['name'],

  integration_created: ['name'],
  integration_updated: ['name'],
  integration_tested: ['name'],
  integration_revoked: ['name'],
} as const;

export type AuditAction = keyof typeof VALUE_NAMES_BY_ACTION;

/** Values are copied at the time of the action, so an entry stays true after a rename or a deletion. */
export type AuditValues<Action extends AuditAction> = Record<
  (typeof VALUE_NAMES_BY_ACTION)[Action][number],
  string | number
>;

const auditFieldSchema = z.enum([
  'name',
  'title',
  'phone',
  'role',
  'language',
  'timeZone',
  'workHours',
  'workdays',
  'department',
  'parentDepartment',
  'head',
  'url',
  'clockIn',
  'clockOut',
  'reason',
  'weeklyLimitMinutes',
  'breakMinutes',
]);
export type AuditField = z.infer<typeof auditFieldSchema>;

const auditValueSchema = z.union([z.string(), z.number()]);

/** `null` means that the field had, or has, no value. */
const auditChangeSchema = z.object({
  field: auditFieldSchema,
  from: auditValueSchema.nullable(),
  to: auditValueSchema.nullable(),
});
export type AuditChange = z.infer<typeof auditChangeSchema>;

const auditEntrySchema = z.object({
  id: counterSchema,
  actorId: idSchema,
  action: z.enum(Object.keys(VALUE_NAMES_BY_ACTION) as AuditAction[]),
  values: z.record(z.string(), auditValueSchema),
  changes: z.array(auditChangeSchema),
  createdAt: instantSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const auditEndpoints = {
  /** Returns the newest `AUDIT_PAGE_SIZE` entries whose id is below `before`. */
  listAuditEntries: defineEndpoint({
    method: 'get',
    path: '/audit-log',
    access: 'admin',
    query: z.object({ before: counterParamSchema.optional() }),
    response: z.object({ entries: z.array(auditEntrySchema) }),
  }),
};
