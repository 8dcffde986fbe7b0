import { sql } from 'drizzle-orm';
import { Router } from 'express';
import type { ServerContext } from '../context';
import { ApiError, createUnavailableError } from '../errors/api-error';
import { getBearerToken } from '../http/authorization';
import { isSameSecret } from '../secrets';
import { getMetrics } from './metrics';

export function createMonitoringRouter(context: ServerContext): Router {
  const router = Router();
  router.get('/healthz', async (_request, response) => {
    await context.db.execute(sql`select 1`).catch(() => {
      throw createUnavailableError('database');
    });
    response.json({ status: 'ok' });
  });

  const metrics = getMetrics(context);
  const expectedToken = context.config.METRICS_TOKEN;
  if (metrics && expectedToken) {
    router.get('/metrics', async (request, response) => {
      if (!isSameSecret(getBearerToken(request) ?? '', expectedToken)) {
        throw new ApiError('unauthorized', 'The bearer token does not match METRICS_TOKEN.');
      }
      response.type(metrics.registry.contentType).send(await metrics.registry.metrics());
    });
  }
  return router;
}
