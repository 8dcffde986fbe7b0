import { parseConfig } from '@/server/src/config';
import { systemClock } from '@/server/src/context';
import { startServer } from '@/server/src/start-server';
import { exitWithError } from '@/server/src/startup-error';
import { seedDemoCompany } from './demo';
import { startGateway } from './gateway';
import { prepareDevDatabase } from './local-database';
import { createMailSink } from './mail-sink';
import { startMetro } from './metro';
import { createPartnerServicesRouter } from './partner-services';
import { createServiceWorkerRouter } from './service-worker';
import { createTokenIssuer } from './token-issuer';

async function runDevServer(): Promise<void> {
  // Exiting runs the `exit` listener that stops Metro. The default signal action would skip it.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.once(signal, () => process.exit(0));

  const { HOST: host = '127.0.0.1', PORT: port = '3000' } = process.env;
  const config = parseConfig({
    SECRET_KEY: 'development-only-secret-key-of-madang',
    PUBLIC_URL: `http://localhost:${port}`,
    // Required by the settings schema, but unused: the mail sink replaces SMTP.
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'madang@localhost',
    WORKSPACE_CREATORS: '*',
    LOG_LEVEL: 'warn',
    // The gateway serves the demo company's calendar and drive.
    OUTBOUND_ALLOW: '127.0.0.1',
    ...process.env,
    DATABASE_URL: await prepareDevDatabase(),
    // The gateway takes `host` and `port`; the server listens behind it on a free port.
    HOST: '127.0.0.1',
    PORT: '0',
  });

  console.log('Starting Madang. The first start compiles the app and takes a minute or two.');
  const mailSink = createMailSink();
  const server = await startServer(config, { mailer: mailSink.mailer, clock: systemClock });
  const [metroUrl] = await Promise.all([startMetro(), seedDemoCompany(server.context)]);
  await startGateway({
    host,
    port: Number(port),
    serverUrl: `http://127.0.0.1:${server.port}`,
    metroUrl,
    devRouters: [
      mailSink.router,
      createTokenIssuer(server.context),
      createServiceWorkerRouter(),
      createPartnerServicesRouter(),
    ],
  });
  console.log(`\nMadang is ready at ${config.PUBLIC_URL}\n`);
}

runDevServer().catch(exitWithError);
