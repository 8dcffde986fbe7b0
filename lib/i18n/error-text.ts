import { ApiError } from '@/api/http/api-error';
import type { FieldErrorCode } from '@/contract/field-errors';
import { englishCatalogue } from './catalogues';
import { i18n } from './i18n';

function isFieldErrorCode(code: string): code is FieldErrorCode {
  return code in englishCatalogue.fieldErrors;
}

/** Returns the text to show for any thrown value. */
export function translateError(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t('errors.internal_error');
  if (error.code === 'rate_limited' && error.retryAfterSeconds) {
    return i18n.t('common.retryAfterMinutes', { count: Math.ceil(error.retryAfterSeconds / 60) });
  }
  return i18n.t(`errors.${error.code}`);
}

/** Returns the text for a `FieldErrorCode` from a form's resolver or from `ApiError.fields`. */
export function translateFieldError(code: string): string {
  return i18n.t(`fieldErrors.${isFieldErrorCode(code) ? code : 'invalid'}`);
}
