import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createAdmin } from '@/test/support/accounts';
import { createApiClient } from '@/test/support/api-client';
import { connectChatMember } from '@/test/support/chat';
import { createServerEnvironment, type ServerEnvironment } from '@/test/support/server-environment';
import { startServerProcess } from '@/test/support/server-process';
import { setUpTestServer } from '@/test/support/test-server';

const METRICS_TOKEN = 'metrics-token-for-tests';
const SECRET_TEXT = 'confidential';

describe('by default', () => {
  const server = setUpTestServer();

  test('/metrics does not exist', async () => {
    expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
  });

  test('the content security policy allows only same-origin scripts', async () => {
    const policy = (await fetch(`${server.url}/healthz`)).headers.get('Content-Security-Policy');
    expect(policy).toContain("default-src 'self';");
    expect(policy).not.toContain('script-src');
  });
});

describe('with metrics and debug logging', () => {
  let server: ServerEnvironment;
  let serverProcess: Awaited<ReturnType<typeof startServerProcess>>;
  const logLines: string[] = [];

  beforeAll(async () => {
    server = await createServerEnvironment({ METRICS_TOKEN, LOG_LEVEL: 'debug' });
    serverProcess = await startServerProcess(server.settings, 'source', (line) => logLines.push(line));
  });
  afterAll(async () => {
    await serverProcess.stopProcess();
    await server.close();
  });

  function fetchMetrics(token = METRICS_TOKEN) {
    return createApiClient(server.url, token).sendRequest({ url: '/metrics' });
  }

  async function waitForLogEntry(requestId: string) {
    const findLine = () => logLines.find((line) => line.includes(requestId));
    await expect.poll(findLine).toBeDefined();
    return JSON.parse(findLine()!);
  }

  test('/metrics refuses a wrong token', async () => {
    expect((await fetchMetrics('wrong')).status).toBe(401);
  });

  test('metrics count requests by route pattern', async () => {
    await fetch(`${server.url}/posts/1`);
    expect((await fetchMetrics()).data).toContain('_count{method="GET",route="/posts/:id",status="401"} 1');
  });

  test('a request is logged under the id in its response', async () => {
    const response = await fetch(`${server.url}/todos`);
    const entry = await waitForLogEntry(response.headers.get('X-Request-Id')!);
    expect(entry).toMatchObject({ method: 'GET', route: '/todos', status: 401 });
  });

  test('no token, code or user input reaches the log or the metrics', async () => {
    const alice = await connectChatMember(await createAdmin(server));
    const code = await server.mailbox.readSignInCode(alice.member.email);
    const room = await alice.createRoom('channel', [], { name: SECRET_TEXT });
    await alice.sendMessage(room.id, SECRET_TEXT);
    await alice.socket.emitWithAck(SECRET_TEXT, {});
    await alice.sendRequest({ url: `/search?q=${SECRET_TEXT}` });
    for (const url of [`/webhooks/${SECRET_TEXT}`, `/webhooks/${SECRET_TEXT}%`]) {
      for (const method of ['get', 'post']) await alice.sendRequest({ method, url });
    }
    const data = { endpoint: `${server.url}/${SECRET_TEXT}` };
    await alice.sendRequest({ method: 'put', url: '/notifications/push-subscription', data });

    const metrics = await fetchMetrics();
    await waitForLogEntry(metrics.headers['x-request-id']);
    const output = [...logLines, metrics.data].join('\n');
    for (const secret of [SECRET_TEXT, `"${code}"`, METRICS_TOKEN, alice.accessToken, alice.refreshToken]) {
      expect(output).not.toContain(secret);
    }
  });
});
