import { ERROR_STATUS, type ErrorCode, type ErrorResponse } from '@/contract/errors';

/** Failures that the app detects itself, without an error body from the server. */
export type ClientErrorCode = 'network_error' | 'timeout' | 'cancelled' | 'unexpected_response';
export type ApiErrorCode = ErrorCode | ClientErrorCode;

type ApiErrorDetails = Partial<Omit<ErrorResponse['error'], 'code'>>;

const TRANSIENT_CODES: ApiErrorCode[] = ['network_error', 'timeout', 'unavailable', 'internal_error'];
const AUTHENTICATION_CODES: ApiErrorCode[] = [
  'token_expired',
  'unauthorized',
  'session_revoked',
  'member_deactivated',
];

/** The one error type of REST calls and socket acknowledgements. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** Maps a field path to a `FieldErrorCode`. Empty unless validation failed. */
  readonly fields: Record<string, string>;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ApiErrorCode, details: ApiErrorDetails = {}) {
    super(details.message ?? code);
    this.name = 'ApiError';
    this.code = code;
    this.fields = details.fields ?? {};
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}

/** Reads `{error}` from a response body, an acknowledgement or `connect_error` data. Returns `null` if absent. */
export function parseErrorResponse(body: unknown): ApiError | null {
  const { error } = Object(body) as Partial<ErrorResponse>;
  if (!error?.code) return null;
  // A server newer than the app may send a code that has no translation here.
  return new ApiError(error.code in ERROR_STATUS ? error.code : 'unexpected_response', error);
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(error, ...TRANSIENT_CODES);
}

/** Whether the server refused the token. A refresh then either replaces it or ends the session. */
export function isAuthenticationError(error: unknown): boolean {
  return hasErrorCode(error, ...AUTHENTICATION_CODES);
}
