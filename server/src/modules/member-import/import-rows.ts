import { timeZonesNames } from '@vvo/tzdb';
import { isEqual, omitBy, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { MAX_DEPARTMENT_DEPTH } from '@/contract/departments';
import { getFieldErrorCode } from '@/contract/field-errors';
import { emailSchema, nameSchema, phoneSchema, timeZoneSchema } from '@/contract/fields';
import type { ImportColumn, ImportError } from '@/contract/member-import';
import { titleSchema } from '@/contract/members';
import type { CsvRow } from './csv-table';
import { splitDepartmentPath } from './department-paths';
import { buildMemberName } from './member-names';

const ERROR_VALUE_MAX_LENGTH = 120;
/** What people and exports write for "no value". "NA" is absent because it can mean North America. */
const EMPTY_VALUE_MARKER = /^(\p{Pd}+|#?n\/a|null|none|\\N)$/iu;
const TIME_ZONE_BY_LOWER_CASE_NAME = new Map(timeZonesNames.map((name) => [name.toLowerCase(), name]));

/** Removes the `'…` and `="…"` wrappers that keep a number as text in a spreadsheet. */
function normalizePhone(cell: string): string {
  return cell
    .normalize('NFKC')
    .replace(/^'|^="|"$/g, '')
    .replace(/[\p{Pd}−]/gu, '-');
}

function normalizeTimeZone(cell: string): string {
  return TIME_ZONE_BY_LOWER_CASE_NAME.get(cell.toLowerCase().replaceAll(' ', '_')) ?? cell;
}

const departmentPathSchema = z
  .array(nameSchema)
  .min(1)
  .max(MAX_DEPARTMENT_DEPTH, { error: 'department_too_deep' satisfies ImportError['code'] });

const importValuesSchema = z.object({
  email: z.string().normalize('NFKC').pipe(emailSchema),
  name: nameSchema,
  title: titleSchema.optional(),
  department: z.string().transform(splitDepartmentPath).pipe(departmentPathSchema).optional(),
  phone: z.string().transform(normalizePhone).pipe(phoneSchema).optional(),
  timeZone: z.string().transform(normalizeTimeZone).pipe(timeZoneSchema).optional(),
});

export type ImportRow = { row: number; values: z.infer<typeof importValuesSchema> };

/** Reports the first issue of each cell. */
function listCellErrors({ row, cells }: CsvRow, error: z.ZodError): ImportError[] {
  return uniqBy(error.issues, ({ path }) => path[0]).map((issue) => {
    const column = issue.path[0] as ImportColumn;
    const code = issue.message as ImportError['code'];
    return { row, column, code, value: cells[column]?.slice(0, ERROR_VALUE_MAX_LENGTH) };
  });
}

/** Returns the valid rows, one per e-mail address. An exact repeat of a row is not an error. */
export function validateRows(csvRows: CsvRow[]): { rows: ImportRow[]; errors: ImportError[] } {
  const rowsByEmail = new Map<string, ImportRow>();
  const errors: ImportError[] = [];
  for (const csvRow of csvRows) {
    const filledCells = omitBy(csvRow.cells, (cell = '') => EMPTY_VALUE_MARKER.test(cell));
    const cells = { ...filledCells, name: buildMemberName(filledCells) };
    const { data: values, error } = importValuesSchema.safeParse(cells, { error: getFieldErrorCode });
    if (error) {
      errors.push(...listCellErrors(csvRow, error));
      continue;
    }
    const firstRow = rowsByEmail.get(values.email);
    if (!firstRow) {
      rowsByEmail.set(values.email, { row: csvRow.row, values });
    } else if (!isEqual(firstRow.values, values)) {
      errors.push({ row: csvRow.row, column: 'email', code: 'duplicate_email', value: values.email });
    }
  }
  return { rows: [...rowsByEmail.values()], errors };
}
