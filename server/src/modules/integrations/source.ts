import type { AxiosResponse } from 'axios';
import { unescape } from 'node:querystring';
import type { IntegrationSettings } from '@/contract/integrations';
import type { ServerContext } from '../../context';
import { OutboundError } from '../../outbound/outbound-error';
import { sendOutboundRequest } from '../../outbound/outbound-request';
import { createStatusError, ScanError } from './scan-error';

/** Both limits apply to the sum of a scan's requests. */
const SCAN_TIMEOUT_MS = 40_000;
const MAX_SCAN_BYTES = 20 * 1024 * 1024;

/** A calendar or drive server for the duration of one scan. `url` holds no credentials. */
export type Source = { url: string; fetch: typeof fetch };

/** Returns one URL that holds the address and its credentials. */
export function buildSourceUrl({ url = '', username, password }: IntegrationSettings): URL {
  const sourceUrl = new URL(url);
  if (username) sourceUrl.username = encodeURIComponent(username);
  if (password) sourceUrl.password = encodeURIComponent(password);
  return sourceUrl;
}

function getAuthorizationHeaders({ username, password }: URL): Record<string, string> {
  if (!username && !password) return {};
  return { authorization: `Basic ${Buffer.from(unescape(`${username}:${password}`)).toString('base64')}` };
}

function convertResponse({ status, headers, data }: AxiosResponse<Buffer>): Response {
  return new Response(data.length > 0 ? data : null, {
    status,
    headers: Object.entries(headers).map(([name, value]) => [name, String(value)]),
  });
}

export function createSource(context: ServerContext, sourceUrl: URL): Source {
  const { origin, pathname, search } = sourceUrl;
  const deadlineMs = Date.now() + SCAN_TIMEOUT_MS;
  let receivedBytes = 0;

  const fetchResource: typeof fetch = async (input, init = {}) => {
    const url = new URL(String(input));
    const response = await sendOutboundRequest(context, {
      url: url.href,
      method: init.method,
      headers: {
        ...Object.fromEntries(new Headers(init.headers)),
        // A DAV response can name any URL, and the credentials are for this origin only.
        ...(url.origin === origin && getAuthorizationHeaders(sourceUrl)),
      },
      body: init.body?.toString(),
      followsRedirects: init.redirect !== 'manual',
      timeoutMs: Math.max(0, deadlineMs - Date.now()),
    }).catch((error: unknown) => {
      throw error instanceof OutboundError ? new ScanError(error.code) : error;
    });
    receivedBytes += response.data.length;
    if (receivedBytes > MAX_SCAN_BYTES) throw new ScanError('too_large');
    // tsdav would report these statuses as untyped errors. 501 only means that the method is unsupported.
    const { status } = response;
    if (status === 401 || (status >= 500 && status !== 501)) throw createStatusError(status);
    return convertResponse(response);
  };
  return { url: origin + pathname + search, fetch: fetchResource };
}
