import type { z } from 'zod';

/** Who may call an endpoint. The server checks it before it reads the request body. */
export type Access = 'public' | 'member' | 'admin' | 'apiKey';

export const API_SCOPES = ['attendance:write', 'vacation:write', 'message:write'] as const;
export type ApiScope = (typeof API_SCOPES)[number];

/** One REST endpoint. The server's validation and the app's typed client both derive from it. */
export type Endpoint = {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** An Express path. `params` describes its `:name` segments. */
  path: string;
  access: Access;
  /** With `apiKey` access, the key must have at least one of these. */
  scopes?: readonly ApiScope[];
  /** Whether the web app's file cookie may stand for the bearer token. Only for endpoints that read a file. */
  acceptsFileCookie?: true;
  /** The success status. Defaults to 200. */
  status?: number;
  params?: z.ZodType;
  query?: z.ZodType;
  /** The JSON body. Omitted when the endpoint has no body or streams a multipart one. */
  body?: z.ZodType;
  /** The JSON response. Omitted when the endpoint sends bytes. */
  response?: z.ZodType;
};

type InputPart = 'params' | 'query' | 'body';

/** What a caller passes: only the parts that the endpoint declares. */
export type EndpointInput<E extends Endpoint> = { [Part in InputPart & keyof E]: z.input<E[Part]> };

/** The same parts after validation. */
export type ParsedEndpointInput<E extends Endpoint> = { [Part in InputPart & keyof E]: z.output<E[Part]> };

export type EndpointResponse<E extends Endpoint> = E extends { response: z.ZodType }
  ? z.output<E['response']>
  : void;

export function defineEndpoint<const E extends Endpoint>(endpoint: E): E {
  return endpoint;
}

/** Substitutes `params` into the `:name` segments of the endpoint's path. */
export function buildPath(endpoint: Endpoint, params: Record<string, string | number> = {}): string {
  return endpoint.path.replace(/:(\w+)/g, (_segment, name: string) => encodeURIComponent(params[name] ?? ''));
}
