import { randomUUID } from 'node:crypto';
import type { Request, RequestHandler } from 'express';
import type { ServerContext } from '../context';
import { getClientAddress } from '../http/authorization';
import { getMetrics } from './metrics';

export const REQUEST_ID_HEADER = 'X-Request-Id';

/** nginx's status for a request that the client abandoned before the response. */
const CLIENT_CLOSED_STATUS = 499;

/** The URL itself is never recorded: a path can hold a webhook secret, and a query can hold search text. */
function getRoutePattern(request: Request): string {
  if (request.originalUrl.startsWith('/app')) return '/app';
  return (request.route as { path: string } | undefined)?.path ?? 'unmatched';
}

/** Gives each request an id, and writes its log line and its metric when the response ends. */
export function createRequestRecorder(context: ServerContext): RequestHandler {
  const metrics = getMetrics(context);
  return (request, response, next) => {
    const requestId = randomUUID();
    const clientAddress = getClientAddress(request);
    const startedAtMs = performance.now();
    response.set(REQUEST_ID_HEADER, requestId);
    response.once('close', () => {
      const durationMs = performance.now() - startedAtMs;
      const status = response.headersSent ? response.statusCode : CLIENT_CLOSED_STATUS;
      const labels = { method: request.method, route: getRoutePattern(request), status };
      const level = labels.route === '/healthz' || labels.route === '/metrics' ? 'debug' : 'info';
      context.logger[level](
        { requestId, clientAddress, ...labels, durationMs: Math.round(durationMs) },
        'Request',
      );
      metrics?.requestDuration.observe(labels, durationMs / 1000);
    });
    next();
  };
}
