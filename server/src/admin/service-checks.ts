import { randomUUID } from 'node:crypto';
import { compact, withTimeout } from 'es-toolkit';
import { pino } from 'pino';
import type { Config } from '../config';
import { createDatabase } from '../db/database';
import { createSmtpMailer, createSmtpTransport } from '../mail/mailer';
import { createTurnCredentials } from '../modules/calls/ice-config';
import { connectJanus } from '../modules/calls/janus/janus-client';
import { ensureJanusRoom } from '../modules/calls/janus/janus-rooms';
import { attachRedisAdapter } from '../realtime/redis-adapter';
import { createSocketServer } from '../realtime/socket-server';
import { StartupError } from '../startup-error';
import { createFileStorage } from '../storage';
import { checkTurnServer } from './turn-check';

const CHECK_TIMEOUT_MS = 15_000;

const logger = pino({ level: 'silent' });

type Check = [name: string, runCheck: () => Promise<void>];

async function checkDatabase(config: Config): Promise<void> {
  const pool = createDatabase(config.DATABASE_URL, logger).$client;
  await pool.query('select 1').finally(() => pool.end());
}

async function checkMail(config: Config, recipient: string | undefined): Promise<void> {
  await createSmtpTransport(config).verify();
  if (!recipient) return;
  const text = `The Madang server at ${config.PUBLIC_URL} can send mail.`;
  await createSmtpMailer(config).sendMail({ to: recipient, subject: 'Madang test mail', text });
}

async function checkStorage(config: Config): Promise<void> {
  const storage = await createFileStorage(config, logger);
  await storage.assertWritable();
}

async function checkRedis(config: Config, url: string): Promise<void> {
  const redis = await attachRedisAdapter({ config, logger, io: createSocketServer() }, url);
  await redis.close();
}

async function checkJanus(config: Config): Promise<void> {
  const client = await connectJanus(config);
  const handle = await client.attachHandle();
  const roomId = randomUUID();
  await ensureJanusRoom({ config }, handle, roomId);
  await handle.destroy({ room: roomId });
  await client.close();
}

function listChecks(config: Config, mailRecipient: string | undefined): Check[] {
  const { REDIS_URL, JANUS_URL, TURN_URLS = [], TURN_SECRET = '' } = config;
  const turnCredentials = createTurnCredentials(TURN_SECRET, 'check', new Date());
  return compact<Check | undefined>([
    ['PostgreSQL', () => checkDatabase(config)],
    ['Mail', () => checkMail(config, mailRecipient)],
    ['File storage', () => checkStorage(config)],
    REDIS_URL ? ['Redis', () => checkRedis(config, REDIS_URL)] : undefined,
    JANUS_URL ? ['Janus', () => checkJanus(config)] : undefined,
    ...TURN_URLS.map((url): Check => [url, () => checkTurnServer(url, turnCredentials)]),
  ]);
}

/** Prints the outcome and returns whether the check passed. */
async function reportCheck([name, runCheck]: Check): Promise<boolean> {
  try {
    await withTimeout(runCheck, CHECK_TIMEOUT_MS);
    console.log(`ok      ${name}`);
    return true;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    console.log(`FAILED  ${name}: ${message || code}`);
    return false;
  }
}

export async function checkServices(config: Config, mailRecipient: string | undefined): Promise<void> {
  const results = await Promise.all(listChecks(config, mailRecipient).map(reportCheck));
  const failureCount = results.filter((hasPassed) => !hasPassed).length;
  if (failureCount > 0) throw new StartupError(`${failureCount} of ${results.length} checks failed.`);
}
