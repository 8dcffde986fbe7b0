import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import express, { type Router } from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { routes } from '@/server/src/modules';
import { StartupError } from '@/server/src/startup-error';

type GatewayOptions = {
  host: string;
  port: number;
  serverUrl: string;
  metroUrl: string;
  devRouters: Router[];
};

function getFirstSegment(url: string): string {
  return url.split(/[/?]/)[1] ?? '';
}

const API_SEGMENTS = new Set([
  'socket.io',
  'healthz',
  ...routes.map((route) => getFirstSegment(route.endpoint.path)),
]);

/** API paths that a browser opens as a page or a download. */
const NAVIGABLE_API_SEGMENTS = new Set(['api', 'files', 'healthz']);

/** Metro serves screens at `/`, not at `/app`, so `/search` is both a screen and an endpoint. */
function isApiRequest({ url = '', headers }: IncomingMessage): boolean {
  const isNavigation = headers.accept?.includes('text/html');
  return (isNavigation ? NAVIGABLE_API_SEGMENTS : API_SEGMENTS).has(getFirstSegment(url));
}

/** Serves the API, Metro and the stand-ins from one origin, so cookies work as they do in production. */
export async function startGateway({
  host,
  port,
  serverUrl,
  metroUrl,
  devRouters,
}: GatewayOptions): Promise<void> {
  const proxy = createProxyMiddleware({
    router: (request) => (isApiRequest(request) ? serverUrl : metroUrl),
  });
  const app = express();
  app.use('/dev', devRouters);
  app.use('/app', (request, response, next) => {
    if (request.path.endsWith('.bundle')) return next();
    response.redirect(request.url);
  });
  app.use(proxy);

  const httpServer = app.listen(port, host).on('upgrade', proxy.upgrade);
  await once(httpServer, 'listening').catch((error: Error) => {
    throw new StartupError(`${error.message}\nChoose another port: PORT=${port + 1} npm run dev`);
  });
}
