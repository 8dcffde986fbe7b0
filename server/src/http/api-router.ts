import { type RequestHandler, Router } from 'express';
import type { ServerContext } from '../context';
import { parseInput } from '../errors/parse-input';
import { authorizeRequest } from './authorization';
import { readJsonBody } from './json-body';
import type { Route } from './route';

function createRequestHandler(context: ServerContext, { endpoint, handleRequest }: Route): RequestHandler {
  return async (request, response) => {
    response.set('Cache-Control', 'no-store');
    const actor = await authorizeRequest(context, request, endpoint);
    const params = endpoint.params && parseInput(endpoint.params, request.params);
    const query = endpoint.query && parseInput(endpoint.query, request.query);
    const body = endpoint.body && parseInput(endpoint.body, await readJsonBody(request, response));
    const result = await handleRequest({ context, actor, params, query, body, request, response });
    if (!endpoint.response) return;
    response.status(endpoint.status ?? 200);
    if (Buffer.isBuffer(result)) response.type('json').send(result);
    else response.json(result);
  };
}

export function createApiRouter(context: ServerContext, routes: Route[]): Router {
  const router = Router();
  for (const route of routes) {
    router[route.endpoint.method](route.endpoint.path, createRequestHandler(context, route));
  }
  return router;
}
