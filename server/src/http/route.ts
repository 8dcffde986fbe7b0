import type { Request, Response } from 'express';
import type { Endpoint, EndpointResponse, ParsedEndpointInput } from '@/contract/endpoint';
import type { Actor, ServerContext } from '../context';
import type { ApiKeyActor } from '../modules/api-keys/api-key-authorization.service';

type ActorByAccess = { public: undefined; member: Actor; admin: Actor; apiKey: ApiKeyActor };

export type RouteRequest<E extends Endpoint> = ParsedEndpointInput<E> & {
  context: ServerContext;
  actor: ActorByAccess[E['access']];
  request: Request;
  response: Response;
};

/**
 * Returns the response, as a value or as JSON that is already encoded. If the endpoint declares none, the
 * handler writes to `response` itself.
 */
type RouteHandler<E extends Endpoint> = (request: RouteRequest<E>) => Promise<EndpointResponse<E> | Buffer>;

export type Route = {
  endpoint: Endpoint;
  handleRequest: (request: RouteRequest<Endpoint>) => Promise<unknown>;
};

export function defineRoute<E extends Endpoint>(endpoint: E, handleRequest: RouteHandler<E>): Route {
  return { endpoint, handleRequest: handleRequest as Route['handleRequest'] };
}
