import getPort from 'get-port';
import pg from 'pg';
import { createAccount, type TestAccount } from '../../support/accounts';
import { createServerEnvironment } from '../../support/server-environment';
import { startServerProcess } from '../../support/server-process';
import { LOOPBACK_ADDRESS } from './programs';
import { startRedis } from './redis';
import { startSeaweedFs } from './seaweedfs';
import { startTcpProxy } from './tcp-proxy';

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

async function startDatabaseProxy(databaseUrl: string) {
  const { host, port, user = '', password, database } = new pg.Client(databaseUrl);
  const proxy = await startTcpProxy(
    host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
  const credentials = new URLSearchParams({ user, password: password ?? '' });
  return { ...proxy, url: `postgres://${LOOPBACK_ADDRESS}:${proxy.port}/${database}?${credentials}` };
}

/** The same session, with its requests and sockets sent to `url`. */
export function routeAccount(account: TestAccount, { url }: { url: string }) {
  return createAccount({ ...account.server, url }, account);
}

/** Two nodes that reach PostgreSQL, Redis and an S3 server, each through a proxy that a test can break. */
export async function startCluster() {
  const [environment, redis, s3] = await Promise.all([
    createServerEnvironment(),
    startRedis(),
    startSeaweedFs(),
  ]);
  const proxies = {
    database: await startDatabaseProxy(environment.database.url),
    redis: await startTcpProxy({ host: LOOPBACK_ADDRESS, port: redis.port }),
    s3: await startTcpProxy({ host: LOOPBACK_ADDRESS, port: s3.port }),
  };
  const settings = {
    ...environment.settings,
    ...s3.settings,
    DATABASE_URL: proxies.database.url,
    REDIS_URL: `redis://${LOOPBACK_ADDRESS}:${proxies.redis.port}`,
    S3_ENDPOINT: `http://${LOOPBACK_ADDRESS}:${proxies.s3.port}`,
    // The tests cause failures on purpose, and each is logged as an error.
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
  };
  const processes: Awaited<ReturnType<typeof startServerProcess>>[] = [];

  async function startNode(overrides: Record<string, string> = {}) {
    const port = await getPort({ host: LOOPBACK_ADDRESS });
    const node = await startServerProcess({ ...settings, ...overrides, PORT: String(port) }, 'build');
    processes.push(node);
    return { ...node, address: { host: LOOPBACK_ADDRESS, port }, mailbox: environment.mailbox };
  }

  // Starting together, the nodes compete for the migrations of an empty database.
  const [firstNode, secondNode] = await Promise.all([startNode(), startNode()]);
  return {
    firstNode,
    secondNode,
    startNode,
    proxies,
    settings,
    database: environment.database,
    listObjectKeys: s3.listObjectKeys,
    async close() {
      await Promise.all(processes.map((node) => node.stopProcess('SIGKILL')));
      for (const proxy of Object.values(proxies)) proxy.close();
      await Promise.all([environment.close(), redis.stopProgram(), s3.stopProgram()]);
    },
  };
}
