import compression from 'compression';
import cookieParser from 'cookie-parser';
import { sql } from 'drizzle-orm';
import express, { type Express } from 'express';
import type { ServerContext } from '../context';
import { ApiError, createNotFoundError } from '../errors/api-error';
import { deriveKey } from '../secrets';
import { createApiRouter } from './api-router';
import { createErrorHandler } from './error-handler';
import type { Route } from './route';
import { createSecurityHeaders } from './security-headers';
import { createWebAppRouter } from './web-app-router';

async function assertDatabaseReachable(context: ServerContext): Promise<void> {
  try {
    await context.db.execute(sql`select 1`);
  } catch {
    throw new ApiError('unavailable', 'The database is unreachable.');
  }
}

export function createHttpApp(context: ServerContext, routes: Route[]): Express {
  const app = express();
  app.set('trust proxy', context.config.TRUST_PROXY);
  // API responses are `no-store`, so hashing them for an ETag has no use.
  app.set('etag', false);
  app.use(createSecurityHeaders(context.config));

  app.get('/', (_request, response) => response.redirect('/app'));
  app.get('/healthz', async (_request, response) => {
    await assertDatabaseReachable(context);
    response.json({ status: 'ok' });
  });
  app.use('/app', createWebAppRouter());
  const cookieSecret = deriveKey(context.config, 'cookies').toString('hex');
  app.use(compression(), cookieParser(cookieSecret), createApiRouter(context, routes));

  app.use(() => {
    throw createNotFoundError('Path');
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
