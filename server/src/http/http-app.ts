import compression from 'compression';
import cookieParser from 'cookie-parser';
import express, { type Express } from 'express';
import type { ServerContext } from '../context';
import { createNotFoundError } from '../errors/api-error';
import { createMonitoringRouter } from '../monitoring/monitoring-router';
import { createRequestRecorder } from '../monitoring/request-recorder';
import { deriveKey } from '../secrets';
import { createApiRouter } from './api-router';
import { createErrorHandler } from './error-handler';
import type { Route } from './route';
import { createSecurityHeaders } from './security-headers';
import { createWebAppRouter } from './web-app-router';

export function createHttpApp(context: ServerContext, routes: Route[]): Express {
  const app = express();
  app.set('trust proxy', context.config.TRUST_PROXY);
  // API responses are `no-store`, so hashing them for an ETag has no use.
  app.set('etag', false);
  app.use(createRequestRecorder(context), createSecurityHeaders(context.config));

  app.get('/', (_request, response) => response.redirect('/app'));
  app.use(createMonitoringRouter(context));
  app.use('/app', createWebAppRouter());
  const cookieSecret = deriveKey(context.config, 'cookies').toString('hex');
  app.use(compression(), cookieParser(cookieSecret), createApiRouter(context, routes));

  app.use(() => {
    throw createNotFoundError('Path');
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
