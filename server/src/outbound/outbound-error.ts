import { type AxiosError, isCancel } from 'axios';

type OutboundErrorCode = 'address_not_allowed' | 'timeout' | 'too_large' | 'unreachable';

/** A request that produced no usable response. It omits the URL and headers, which can hold secrets. */
export class OutboundError extends Error {
  constructor(readonly code: OutboundErrorCode) {
    super(`Outbound request failed: ${code}`);
    this.name = 'OutboundError';
  }
}

/** Neither the agent's refusal nor axios's size limit has an error code of its own. */
export function convertToOutboundError(error: AxiosError): OutboundError {
  if (/^DNS lookup .* is not allowed/.test(error.message)) return new OutboundError('address_not_allowed');
  if (error.message.startsWith('maxContentLength')) return new OutboundError('too_large');
  return new OutboundError(isCancel(error) ? 'timeout' : 'unreachable');
}
