import { once } from 'node:events';
import { withTimeout } from 'es-toolkit';
import { parseConfig } from './config';
import { systemClock } from './context';
import { createSmtpMailer } from './mail/mailer';
import { startServer } from './start-server';
import { exitWithError } from './startup-error';

const STOP_TIMEOUT_MS = 45_000;

async function runServer(): Promise<void> {
  const config = parseConfig(process.env);
  const server = await startServer(config, { mailer: createSmtpMailer(config), clock: systemClock });
  const { logger } = server.context;
  // pg-boss does not await the statement that records a job's outcome, so a database outage would end the process.
  process.on('unhandledRejection', (error) => logger.error({ err: error }, 'Unhandled rejection'));
  logger.info({ host: config.HOST, port: server.port }, `Ready at ${config.PUBLIC_URL}`);

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info('Stopping');
  await withTimeout(server.close, STOP_TIMEOUT_MS);
  process.exit(0);
}

runServer().catch(exitWithError);
