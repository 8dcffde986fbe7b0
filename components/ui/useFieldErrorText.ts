import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { translateFieldError } from '@/lib/i18n';

/** Translates a form error whose message is a field error code. */
export function useFieldErrorText(error: FieldError | undefined): string | undefined {
  // Subscribes to the language, which `translateFieldError` reads.
  useTranslation();
  return error && translateFieldError(error.message ?? 'invalid');
}
