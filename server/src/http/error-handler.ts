import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ERROR_STATUS } from '@/contract/errors';
import { ApiError, serializeError } from '../errors/api-error';
import { REQUEST_ID_HEADER } from '../monitoring/request-recorder';

/** Express and its static file server mark client errors, such as a malformed URL, with a 4xx status. */
function convertExpressError(error: unknown): unknown {
  const { statusCode } = Object(error) as { statusCode?: number };
  if (statusCode === 404) return new ApiError('not_found', 'Path not found.');
  if (error instanceof URIError || (statusCode !== undefined && statusCode < 500)) {
    return new ApiError('invalid_request', 'The request URL or headers are malformed.');
  }
  return error;
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // Express identifies an error handler by its four parameters.
  return (thrown, _request, response, _next) => {
    const requestLogger = logger.child({ requestId: response.get(REQUEST_ID_HEADER) });
    const { error } = serializeError(convertExpressError(thrown), requestLogger);
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (error.retryAfterSeconds) response.set('Retry-After', String(error.retryAfterSeconds));
    response.status(ERROR_STATUS[error.code]).json({ error });
  };
}
