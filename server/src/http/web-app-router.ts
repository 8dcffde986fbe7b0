import type { ServerResponse } from 'node:http';
import { extname } from 'node:path';
import { Router } from 'express';
import serveCompressedFiles from 'express-static-gzip';
import { WEB_BUILD_DIRECTORY } from '../paths';

const CONTENT_HASH_PATTERN = /[.-][0-9a-f]{32}[.@][^/]*$/;

function setCacheHeaders(response: ServerResponse, filePath: string): void {
  const isImmutable = CONTENT_HASH_PATTERN.test(filePath);
  response.setHeader('Cache-Control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** Serves the exported web app. A path without a file extension is a screen and gets `index.html`. */
export function createWebAppRouter(): Router {
  const router = Router();
  // The default scope, `/app/`, would leave `/` and `/app` unable to open offline.
  router.get('/service-worker.js', (_request, response, next) => {
    response.set('Service-Worker-Allowed', '/');
    next();
  });
  router.use(
    serveCompressedFiles(WEB_BUILD_DIRECTORY, {
      enableBrotli: true,
      orderPreference: ['br'],
      index: false,
      serveStatic: { redirect: false, cacheControl: false, setHeaders: setCacheHeaders },
    }),
  );
  router.get('/{*screenPath}', (request, response, next) => {
    if (extname(request.path)) return next();
    response.set('Cache-Control', 'no-cache').sendFile('index.html', { root: WEB_BUILD_DIRECTORY });
  });
  return router;
}
