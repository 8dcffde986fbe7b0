import axios, { type AxiosRequestConfig } from 'axios';
import { buildPath, type Endpoint, type EndpointInput, type EndpointResponse } from '@/contract/endpoint';

export type ApiClient = ReturnType<typeof createApiClient>;

type RequestParts = { params?: Record<string, string>; query?: object; body?: unknown };

export function createApiClient(serverUrl: string, accessToken?: string) {
  const http = axios.create({
    baseURL: serverUrl,
    headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
    proxy: false,
    validateStatus: null,
  });
  return {
    /** Sends any request and resolves with the response, whatever its status. */
    sendRequest: (config: AxiosRequestConfig) => http.request(config),

    /** Resolves with the response, checked against the contract, or rejects with `{status, code, fields}`. */
    async callEndpoint<E extends Endpoint>(endpoint: E, input?: EndpointInput<E>) {
      const { params, query, body } = (input ?? {}) as RequestParts;
      const url = buildPath(endpoint, params);
      const { status, data } = await http.request({
        method: endpoint.method,
        url,
        params: query,
        data: body,
      });
      if (status >= 400) throw Object.assign(new Error(), data.error, { status });
      return (endpoint.response ? endpoint.response.parse(data) : data) as EndpointResponse<E>;
    },
  };
}
