import type { ErrorCause } from '@/contract/integrations';

export class ScanError extends Error {
  constructor(readonly code: ErrorCause) {
    super(`Scan failed: ${code}`);
  }
}

/** The error for a response that has `status` and lacks the expected content. */
export function createStatusError(status: number): ScanError {
  if (status === 401 || status === 403) return new ScanError('unauthorized');
  if (status === 404 || status === 410) return new ScanError('not_found');
  return new ScanError(status >= 500 || status === 429 ? 'server_error' : 'invalid_response');
}

/** tsdav and ical.js throw untyped errors on content that they cannot parse. */
export function getErrorCause(error: unknown): ErrorCause {
  return error instanceof ScanError ? error.code : 'invalid_response';
}
