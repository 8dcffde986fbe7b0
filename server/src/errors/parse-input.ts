import type { z } from 'zod';
import { collectFieldErrors, getFieldErrorCode } from '@/contract/field-errors';
import { createFieldError } from './api-error';

/** Returns `input` parsed by `schema`, or throws `invalid_request` with field errors. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input, { error: getFieldErrorCode });
  if (!result.success) throw createFieldError(collectFieldErrors(result.error));
  return result.data;
}
