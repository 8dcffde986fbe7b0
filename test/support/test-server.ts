import { afterAll, afterEach, beforeAll } from 'vitest';
import { parseConfig } from '@/server/src/config';
import { createSmtpMailer } from '@/server/src/mail/mailer';
import { startServer } from '@/server/src/start-server';
import { createAdjustableClock } from '../fakes/adjustable-clock';
import { createServerEnvironment } from './server-environment';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Runs the real server in this process, on its own database and SMTP server. */
export async function startTestServer(settings: Record<string, string> = {}) {
  const environment = await createServerEnvironment(settings);
  const config = parseConfig(environment.settings);
  const services = { mailer: createSmtpMailer(config), clock: createAdjustableClock() };
  let runningServer = await startServer(config, services);
  return {
    ...environment,
    clock: services.clock,
    getContext: () => runningServer.context,
    async restartServer() {
      await runningServer.close();
      runningServer = await startServer(config, services);
    },
    async close() {
      await runningServer.close();
      await environment.close();
    },
  };
}

/** One server for the enclosing file or `describe` block. Each test creates its own workspace on it. */
export function setUpTestServer(settings: Record<string, string> = {}) {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(settings));
  });
  afterEach(() => server.clock.resetTime());
  afterAll(() => server.close());
  return server;
}
