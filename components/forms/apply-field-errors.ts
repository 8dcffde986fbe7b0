import type { FieldPath, FieldValues, UseFormSetError } from 'react-hook-form';
import { ApiError } from '@/api/http';

/** Shows the server's field errors beside the form fields of the same names. */
export function applyFieldErrors<Values extends FieldValues>(
  error: unknown,
  setError: UseFormSetError<Values>,
): void {
  if (!(error instanceof ApiError)) return;
  for (const [name, code] of Object.entries(error.fields))
    setError(name as FieldPath<Values>, { message: code });
}
