import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import getPort from 'get-port';
import { createTemporaryDatabase } from './database';
import { type Mailbox, startMailbox } from './mailbox';

/** What the account functions need, whether the server runs in this process or in its own. */
export type ServerAddress = { url: string; mailbox: Mailbox };

export type ServerEnvironment = Awaited<ReturnType<typeof createServerEnvironment>>;

/** A temporary database and file directory, a mailbox and a free port, with a server's settings for them. */
export async function createServerEnvironment(overrides: Record<string, string> = {}) {
  const [database, mailbox] = await Promise.all([createTemporaryDatabase(), startMailbox()]);
  const port = await getPort({ host: '127.0.0.1' });
  const url = `http://127.0.0.1:${port}`;
  const filesDirectory = await mkdtemp(join(tmpdir(), 'madang-files-'));
  const settings: Record<string, string> = {
    DATABASE_URL: database.url,
    SECRET_KEY: 'test-secret-key-of-at-least-32-characters',
    PUBLIC_URL: url,
    PORT: String(port),
    FILES_DIR: filesDirectory,
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'Madang <madang@example.com>',
    WORKSPACE_CREATORS: '*',
    LOG_LEVEL: 'error',
    ...overrides,
  };
  return {
    url,
    mailbox,
    database,
    filesDirectory,
    settings,
    async close() {
      await Promise.all([mailbox.close(), database.dropDatabase(), rm(filesDirectory, { recursive: true })]);
    },
  };
}
