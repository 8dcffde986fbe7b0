import axios, { AxiosError, type AxiosRequestConfig } from 'axios';
import { buildPath, type Endpoint, type EndpointInput, type EndpointResponse } from '@/contract/endpoint';
import { ApiError, parseErrorResponse } from './api-error';
import { reportSlowRead, SLOW_REQUEST_THRESHOLD_MS } from './slow-reads';

const REQUEST_TIMEOUT_MS = 30_000;

export type RequestTarget = { serverUrl: string; accessToken?: string };

/** For transfers: `data` carries a `FormData`, and `timeout: 0` removes the time limit. */
export type RequestOptions = Pick<
  AxiosRequestConfig,
  'data' | 'headers' | 'signal' | 'timeout' | 'responseType' | 'onUploadProgress' | 'onDownloadProgress'
>;

type RequestParts = { params?: Record<string, string | number>; query?: object; body?: unknown };

const httpClient = axios.create({ timeout: REQUEST_TIMEOUT_MS, transitional: { clarifyTimeoutError: true } });

function convertAxiosError({ code, message, response }: AxiosError): ApiError {
  if (code === AxiosError.ERR_CANCELED) return new ApiError('cancelled', { message });
  if (code === AxiosError.ETIMEDOUT) return new ApiError('timeout', { message });
  if (!response) return new ApiError('network_error', { message });
  // A response without an error body comes from a proxy, so even its 401 does not end the session.
  const fallbackCode = response.status >= 500 ? 'unavailable' : 'unexpected_response';
  return parseErrorResponse(response.data) ?? new ApiError(fallbackCode, { message });
}

/** Sends one request with no token refresh. Rejects with an `ApiError`. */
export async function sendRequest<E extends Endpoint>(
  { serverUrl, accessToken }: RequestTarget,
  endpoint: E,
  input?: EndpointInput<E>,
  options: RequestOptions = {},
): Promise<EndpointResponse<E>> {
  const { params, query, body } = (input ?? {}) as RequestParts;
  const slowReadTimer =
    endpoint.method === 'get' ? setTimeout(reportSlowRead, SLOW_REQUEST_THRESHOLD_MS) : undefined;
  try {
    const { data } = await httpClient.request<EndpointResponse<E>>({
      baseURL: serverUrl,
      method: endpoint.method,
      url: buildPath(endpoint, params),
      params: query,
      data: body,
      ...options,
      headers: { ...options.headers, Authorization: accessToken && `Bearer ${accessToken}` },
    });
    // A captive portal answers 200 with a web page.
    if (endpoint.response && typeof data !== 'object') {
      throw new ApiError('unexpected_response', { message: `${endpoint.path} did not return JSON.` });
    }
    return data;
  } catch (error) {
    throw axios.isAxiosError(error) ? convertAxiosError(error) : error;
  } finally {
    clearTimeout(slowReadTimer);
  }
}
