import axios, { type AxiosResponse, isAxiosError } from 'axios';
import type { ServerContext } from '../context';
import { getOutboundAgents } from './outbound-agents';
import { OutboundError, convertToOutboundError } from './outbound-error';

const DEFAULT_TIMEOUT_MS = 15_000;
const DEFAULT_MAX_RESPONSE_BYTES = 10 * 1024 * 1024;
const MAX_REDIRECT_COUNT = 5;

export type OutboundRequest = {
  url: string;
  method?: string;
  headers?: Record<string, string>;
  body?: string | Buffer;
  /** Covers the whole exchange, including redirects and the response body. */
  timeoutMs?: number;
  /** Measured after decompression. */
  maxResponseBytes?: number;
  followsRedirects?: boolean;
};

/** Sends a request to a user-supplied address. Resolves for every HTTP status; otherwise throws `OutboundError`. */
export async function sendOutboundRequest(
  context: ServerContext,
  request: OutboundRequest,
): Promise<AxiosResponse<Buffer>> {
  if (!/^https?:\/\//i.test(request.url)) throw new OutboundError('address_not_allowed');
  try {
    return await axios.request<Buffer>({
      ...getOutboundAgents(context),
      url: request.url,
      method: request.method,
      headers: request.headers,
      data: request.body,
      responseType: 'arraybuffer',
      validateStatus: null,
      signal: AbortSignal.timeout(request.timeoutMs ?? DEFAULT_TIMEOUT_MS),
      maxContentLength: request.maxResponseBytes ?? DEFAULT_MAX_RESPONSE_BYTES,
      maxRedirects: request.followsRedirects === false ? 0 : MAX_REDIRECT_COUNT,
      // By default these headers would follow a redirect to a subdomain.
      sensitiveHeaders: ['Authorization', 'Cookie'],
      // Through HTTP_PROXY, the agents would check the proxy's address and not the destination's.
      proxy: false,
    });
  } catch (error) {
    throw isAxiosError(error) ? convertToOutboundError(error) : error;
  }
}
