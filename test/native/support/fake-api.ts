import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import type { Endpoint } from '@/contract/endpoint';
import { ERROR_STATUS, type ErrorCode } from '@/contract/errors';

type FakeRequest = { serverUrl?: string; url: string; query: object; body: any };

let stubs: { endpoint: Endpoint; createResponse: (request: FakeRequest) => any }[] = [];

/** Answers `endpoint` with what `createResponse` returns: a response, or `{error: {code}}`. Returns a spy. */
export function stubEndpoint(endpoint: Endpoint, createResponse: (request: FakeRequest) => unknown) {
  const spy = jest.fn(createResponse);
  stubs.unshift({ endpoint, createResponse: spy });
  return spy;
}

function matchesEndpoint({ method, path }: Endpoint, config: InternalAxiosRequestConfig) {
  return method === config.method && new RegExp(`^${path.replace(/:\w+/g, '[^/]+')}$`).test(config.url!);
}

// The app's axios instance inherits this adapter. An endpoint without a stub fails as it would offline.
axios.defaults.adapter = async (config) => {
  const stub = stubs.find(({ endpoint }) => matchesEndpoint(endpoint, config));
  if (!stub) throw new AxiosError(`No stub for ${config.url}`, AxiosError.ERR_NETWORK, config);
  const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
  const data = await stub.createResponse({
    serverUrl: config.baseURL,
    url: config.url!,
    query: config.params,
    body,
  });
  const status = data.error ? ERROR_STATUS[data.error.code as ErrorCode] : 200;
  const response = { data, status, statusText: '', headers: {}, config };
  if (data.error) throw new AxiosError(data.error.code, AxiosError.ERR_BAD_REQUEST, config, null, response);
  return response;
};

afterEach(() => {
  stubs = [];
});
