import * as z from '@/tree-shaken/zod';
import { defineEndpoint } from './endpoint';
import { counterSchema } from './fields';

export const MAX_IMPORT_ROW_COUNT = 10_000;
export const MAX_IMPORT_FILE_BYTES = 5 * 1024 * 1024;

export const IMPORT_COLUMNS = ['email', 'name', 'title', 'department', 'phone', 'timeZone'] as const;
const importColumnSchema = z.enum(IMPORT_COLUMNS);
export type ImportColumn = z.infer<typeof importColumnSchema>;

const importErrorSchema = z.object({
  /** The one-based row number that a spreadsheet shows. */
  row: counterSchema,
  code: z.enum([
    'required',
    'too_long',
    'invalid_character',
    'invalid_email',
    'invalid_phone',
    'invalid_time_zone',
    'duplicate_email',
    'member_deactivated',
    'department_too_deep',
    'too_many_cells',
    'duplicate_column',
    'unclosed_quote',
  ]),
  column: importColumnSchema.optional(),
  value: z.string().optional(),
});
export type ImportError = z.infer<typeof importErrorSchema>;

const importChangeSchema = z.object({
  row: counterSchema,
  type: z.enum(['created', 'updated']),
  email: z.string(),
  name: z.string(),
  /** The row's values that differ from the stored member's. */
  values: z.partialRecord(importColumnSchema, z.string()),
});
export type ImportChange = z.infer<typeof importChangeSchema>;

const importResultSchema = z.object({
  created: counterSchema,
  updated: counterSchema,
  unchanged: counterSchema,
  /** A row with an error is skipped. `duplicate_column` and `unclosed_quote` skip the whole file. */
  errors: z.array(importErrorSchema),
  changes: z.array(importChangeSchema),
  /** The paths of the departments that the import adds. */
  newDepartments: z.array(z.string()),
  ignoredColumns: z.array(z.string()),
});
export type ImportResult = z.infer<typeof importResultSchema>;

export const memberImportEndpoints = {
  /** The body is multipart, with the CSV in the `file` field. */
  importMembers: defineEndpoint({
    method: 'post',
    path: '/members/import',
    access: 'admin',
    query: z.object({ preview: z.stringbool().default(false) }),
    response: importResultSchema,
  }),
};
