import { once } from 'node:events';
import { parseConfig } from './config';
import { systemClock } from './context';
import { createSmtpMailer } from './mail/mailer';
import { startServer } from './start-server';
import { exitWithError } from './startup-error';

async function runServer(): Promise<void> {
  const config = parseConfig(process.env);
  const server = await startServer(config, { mailer: createSmtpMailer(config), clock: systemClock });
  server.context.logger.info({ host: config.HOST, port: server.port }, `Ready at ${config.PUBLIC_URL}`);

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await server.close();
  process.exit(0);
}

runServer().catch(exitWithError);
