import type { Logger } from 'pino';
import type { ErrorCode, ErrorResponse } from '@/contract/errors';
import type { FieldErrors } from '@/contract/field-errors';
import { isConnectionError } from '../db/connection-errors';

/** The delay between a device's three send attempts, so that they span a database restart. */
const OUTAGE_RETRY_AFTER_SECONDS = 10;

type ErrorDetails = { fields?: FieldErrors; retryAfterSeconds?: number };

/** A refusal that the caller receives as `{error}`, over REST or in a socket acknowledgement. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}

/** The single error for "does not exist" and "not accessible", so that it reveals neither. */
export function createNotFoundError(resourceName: string): ApiError {
  return new ApiError('not_found', `${resourceName} not found.`);
}

export function createFieldError(fields: FieldErrors): ApiError {
  return new ApiError('invalid_request', 'The request has invalid fields; see `fields`.', { fields });
}

export function createUnavailableError(serviceName: string): ApiError {
  const details = { retryAfterSeconds: OUTAGE_RETRY_AFTER_SECONDS };
  return new ApiError('unavailable', `The ${serviceName} is unavailable.`, details);
}

/** Converts a thrown value to its wire form. Unexpected errors are logged and their details withheld. */
export function serializeError(error: unknown, logger: Logger): ErrorResponse {
  if (error instanceof ApiError) {
    return { error: { code: error.code, message: error.message, ...error.details } };
  }
  logger.error({ err: error }, 'Request failed');
  if (isConnectionError(error)) return serializeError(createUnavailableError('database'), logger);
  return { error: { code: 'internal_error', message: 'Internal server error.' } };
}
