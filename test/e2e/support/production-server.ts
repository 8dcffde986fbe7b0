import { createServerEnvironment } from '../../support/server-environment';
import { startServerProcess } from '../../support/server-process';

export type ProductionServer = Awaited<ReturnType<typeof startProductionServer>>;

/** Runs the output of `npm run build` in its own process, on its own database and SMTP server. */
export async function startProductionServer(settings: Record<string, string> = {}) {
  const environment = await createServerEnvironment({ RATE_LIMIT_SCALE: '100', ...settings });
  let serverProcess = await startServerProcess(environment.settings, 'build');
  let isRunning = true;

  async function stopServer(signal: NodeJS.Signals = 'SIGKILL') {
    await serverProcess.stopProcess(signal);
    isRunning = false;
  }

  return {
    ...environment,
    stopServer,
    /** Starts a stopped server again, with the same port and database. */
    async startServer() {
      if (!isRunning) serverProcess = await startServerProcess(environment.settings, 'build');
      isRunning = true;
    },
    async close() {
      await stopServer();
      await environment.close();
    },
  };
}
