import type { Config } from './config';
import type { ServerContext, ServerServices } from './context';
import { applyMigrations, runWithSchemaLock } from './db/migrations';
import { createHttpApp } from './http/http-app';
import { createHttpServer } from './http/http-server';
import { installJobQueues, startJobWorker, stopJobQueue } from './jobs/job-queue';
import { backgroundTasks, jobWorkers, routes, socketHandlers } from './modules';
import { closeContext, openContext } from './open-context';
import { registerSocketHandlers } from './realtime/socket-server';

export type RunningServer = { context: ServerContext; port: number; close: () => Promise<void> };

/** Applies migrations, starts the background work and listens. Resolves once the server is ready. */
export async function startServer(config: Config, services: ServerServices): Promise<RunningServer> {
  const context = await openContext(config, services);
  await context.fileStorage.assertWritable();
  await runWithSchemaLock(config.DATABASE_URL, async (client) => {
    await applyMigrations(client);
    await installJobQueues(context.jobQueue, jobWorkers);
  });

  const httpServer = createHttpServer(createHttpApp(context, routes));
  context.io.attach(httpServer.server);
  const { drainSockets } = registerSocketHandlers(context, socketHandlers);
  await Promise.all(jobWorkers.map((worker) => startJobWorker(context, worker)));
  const stopFunctions = await Promise.all(backgroundTasks.map((startTask) => startTask(context)));
  const port = await httpServer.openPort(config);

  return {
    context,
    port,
    async close() {
      await Promise.all([httpServer.closePort(), drainSockets()]);
      await context.io.close();
      await Promise.all(stopFunctions.map((stopTask) => stopTask()));
      await stopJobQueue(context.jobQueue, jobWorkers);
      await closeContext(context);
    },
  };
}
