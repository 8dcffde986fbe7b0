import { once } from 'node:events';
import { createServer, type Server as HttpServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Config } from './config';
import type { ServerContext, ServerServices } from './context';
import { createDatabase } from './db/database';
import { applyMigrations, runWithSchemaLock } from './db/migrations';
import { createHttpApp } from './http/http-app';
import { createJobQueue, installJobQueues, startJobWorker, stopJobQueue } from './jobs/job-queue';
import { createLogger } from './logger';
import { backgroundTasks, jobWorkers, routes, socketHandlers, subscriptions } from './modules';
import { createSocketServer, registerSocketHandlers } from './realtime/socket-server';
import { StartupError } from './startup-error';
import { getFileStorage } from './storage';

/** Node's default of five minutes would end a 300 MB upload on any link slower than 8 Mbit/s. */
const REQUEST_TIMEOUT_MS = 60 * 60_000;
const REQUEST_DRAIN_TIMEOUT_MS = 10_000;

export type RunningServer = { context: ServerContext; port: number; close: () => Promise<void> };

function createContext(config: Config, services: ServerServices): ServerContext {
  const logger = createLogger(config);
  const db = createDatabase(config.DATABASE_URL, logger);
  const jobQueue = createJobQueue(db, logger);
  return { ...services, config, logger, db, jobQueue, subscriptions, io: createSocketServer() };
}

async function openPort(httpServer: HttpServer, { HOST, PORT }: Config): Promise<number> {
  await once(httpServer.listen(PORT, HOST), 'listening').catch((error: Error) => {
    throw new StartupError(`Cannot listen on HOST=${HOST} PORT=${PORT}: ${error.message}`);
  });
  return (httpServer.address() as AddressInfo).port;
}

/** Disconnects the sockets, stops listening and waits for the requests in progress. */
async function closePort(context: ServerContext, httpServer: HttpServer): Promise<void> {
  const timer = setTimeout(() => httpServer.closeAllConnections(), REQUEST_DRAIN_TIMEOUT_MS);
  await context.io.close();
  clearTimeout(timer);
}

/** Applies migrations, starts the background work and listens. Resolves once the server is ready. */
export async function startServer(config: Config, services: ServerServices): Promise<RunningServer> {
  const context = createContext(config, services);
  await getFileStorage(context).assertWritable();
  await runWithSchemaLock(context.db, async () => {
    await applyMigrations(context.db);
    await installJobQueues(context.jobQueue, jobWorkers);
  });

  const httpServer = createServer({ requestTimeout: REQUEST_TIMEOUT_MS }, createHttpApp(context, routes));
  context.io.attach(httpServer);
  registerSocketHandlers(context, socketHandlers);
  await Promise.all(jobWorkers.map((worker) => startJobWorker(context, worker)));
  const stopFunctions = await Promise.all(backgroundTasks.map((startTask) => startTask(context)));
  const port = await openPort(httpServer, config);

  return {
    context,
    port,
    async close() {
      await closePort(context, httpServer);
      await Promise.all(stopFunctions.map((stopTask) => stopTask()));
      await stopJobQueue(context.jobQueue);
      await context.db.$client.end();
    },
  };
}
