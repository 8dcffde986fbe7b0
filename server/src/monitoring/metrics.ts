import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { definePerServer, type ServerContext } from '../context';

const DURATION_BUCKETS_SECONDS = [0.005, 0.025, 0.1, 0.5, 2.5, 10];

/** Every label value comes from the source code. None contains a caller's input. */
export type Metrics = {
  registry: Registry;
  requestDuration: Histogram<'method' | 'route' | 'status'>;
  eventDuration: Histogram<'event' | 'outcome'>;
};

function registerGauge(registry: Registry, name: string, help: string, getValue: () => number): void {
  const gauge: Gauge = new Gauge({ name, help, registers: [registry], collect: () => gauge.set(getValue()) });
}

function createMetrics({ io, db, redis }: ServerContext): Metrics {
  const registry = new Registry();
  const pool = db.$client;
  collectDefaultMetrics({ register: registry });
  registerGauge(registry, 'madang_sockets', 'Sockets connected to this node.', () => io.sockets.sockets.size);
  registerGauge(registry, 'madang_database_connections', 'Open pool connections.', () => pool.totalCount);
  registerGauge(
    registry,
    'madang_database_waiting_queries',
    'Queries without a connection.',
    () => pool.waitingCount,
  );
  if (redis) {
    registerGauge(registry, 'madang_redis_up', '1 while Redis is connected.', () =>
      Number(redis.client.status === 'ready'),
    );
  }
  const histogramOptions = { registers: [registry], buckets: DURATION_BUCKETS_SECONDS };
  return {
    registry,
    requestDuration: new Histogram({
      ...histogramOptions,
      name: 'madang_http_request_duration_seconds',
      help: 'HTTP requests by route pattern.',
      labelNames: ['method', 'route', 'status'],
    }),
    eventDuration: new Histogram({
      ...histogramOptions,
      name: 'madang_socket_event_duration_seconds',
      help: 'Socket events. The outcome is "ok" or an error code.',
      labelNames: ['event', 'outcome'],
    }),
  };
}

/** `undefined` unless `METRICS_TOKEN` is set. */
export const getMetrics = definePerServer((context) =>
  context.config.METRICS_TOKEN ? createMetrics(context) : undefined,
);
