import type { z } from 'zod';

/** Why a field was refused. Forms and server responses share these codes, and the app translates them. */
export type FieldErrorCode =
  | 'required'
  | 'invalid'
  | 'too_long'
  | 'too_many'
  | 'out_of_range'
  | 'before_start'
  | 'in_future'
  | 'overlapping'
  | 'date_mismatch'
  | 'conflicting'
  | 'unknown_member'
  | 'name_taken'
  | 'invalid_character'
  | 'invalid_id'
  | 'invalid_email'
  | 'invalid_phone'
  | 'invalid_url'
  | 'invalid_date'
  | 'invalid_time'
  | 'invalid_instant'
  | 'invalid_time_zone'
  | 'invalid_code_format';

export type FieldErrors = Record<string, FieldErrorCode>;

const CODE_BY_FORMAT: Record<string, FieldErrorCode> = {
  guid: 'invalid_id',
  email: 'invalid_email',
  url: 'invalid_url',
  date: 'invalid_date',
  time: 'invalid_time',
  datetime: 'invalid_instant',
};

/** Type-checks the code that a zod check reports: `.refine(isValid, reportCode('invalid'))`. */
export function reportCode(code: FieldErrorCode): { error: FieldErrorCode } {
  return { error: code };
}

/** A zod error map that replaces the default messages with field error codes. */
export function getFieldErrorCode(issue: z.core.$ZodRawIssue): FieldErrorCode {
  if (issue.input === undefined || issue.input === '') return 'required';
  switch (issue.code) {
    case 'invalid_format':
      return CODE_BY_FORMAT[issue.format] ?? 'invalid';
    case 'too_small':
      return issue.origin === 'array' ? 'required' : 'out_of_range';
    case 'too_big':
      if (issue.origin === 'string') return 'too_long';
      return issue.origin === 'array' ? 'too_many' : 'out_of_range';
    default:
      return 'invalid';
  }
}

/** Keeps the first issue of each field. `error` must come from a parse that used `getFieldErrorCode`. */
export function collectFieldErrors(error: z.ZodError): FieldErrors {
  const fields: FieldErrors = {};
  for (const issue of error.issues) {
    fields[issue.path.join('.') || 'payload'] ??= issue.message as FieldErrorCode;
  }
  return fields;
}
