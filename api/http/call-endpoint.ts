import { session } from '@/api/session/session';
import type { Endpoint, EndpointInput, EndpointResponse } from '@/contract/endpoint';
import { type RequestOptions, sendRequest } from './send-request';

/** `input` may be omitted only when the endpoint declares no params, query or body. */
type CallArguments<E extends Endpoint> = keyof EndpointInput<E> extends never
  ? [input?: EndpointInput<E>, options?: RequestOptions]
  : [input: EndpointInput<E>, options?: RequestOptions];

/** Calls `endpoint` on the session's server, as the signed-in member. Rejects with an `ApiError`. */
export async function callEndpoint<E extends Endpoint>(
  endpoint: E,
  ...[input, options]: CallArguments<E>
): Promise<EndpointResponse<E>> {
  const serverUrl = session.getServerUrl();
  if (endpoint.access === 'public') return sendRequest({ serverUrl }, endpoint, input, options);
  return session.runAuthorized((accessToken) =>
    sendRequest({ serverUrl, accessToken }, endpoint, input, options),
  );
}
