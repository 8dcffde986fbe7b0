import { Agent } from 'node:http';
import { parseEnv } from 'node:util';
import { beforeAll, expect, test } from 'vitest';
import { MAX_FILE_BYTES } from '@/contract/files';
import { patchEvents } from '@/contract/sync';
import { createAdmin } from '@/test/support/accounts';
import { createApiClient } from '@/test/support/api-client';
import { createChatGroup } from '@/test/support/chat';
import { streamUpload } from '@/test/support/files';
import { createServerEnvironment, type ServerAddress } from '@/test/support/server-environment';
import { startServerProcess } from '@/test/support/server-process';
import { readDeploymentBlock } from '../support/deployment-page';
import { startNginx } from '../support/nginx';

let server: ServerAddress;
const logLines: string[] = [];

beforeAll(async () => {
  const environment = await createServerEnvironment({ LOG_LEVEL: 'info' });
  const nginx = await startNginx(environment.settings.PORT!);
  const settings = {
    ...parseEnv(readDeploymentBlock('madang.env')),
    ...environment.settings,
    PUBLIC_URL: nginx.url,
  };
  const node = await startServerProcess(settings, 'build', (line) => logLines.push(line));
  server = { url: nginx.url, mailbox: environment.mailbox };
  return async () => {
    await Promise.all([nginx.stopProgram(), node.stopProcess()]);
    await environment.close();
  };
});

test('the root URL leads to the web app', async () => {
  expect(await fetch(server.url)).toMatchObject({ status: 200, url: `${server.url}/app` });
});

test('WebSockets deliver a message', async () => {
  const { alice, bob, room } = await createChatGroup(server);
  await alice.sendMessage(room.id, 'hello');
  await expect
    .poll(() => bob.listPayloads(patchEvents.messageNew))
    .toMatchObject([{ messages: [{ body: 'hello' }] }]);
});

test('a 300 MB upload is stored', async () => {
  const { data } = await streamUpload(await createAdmin(server), MAX_FILE_BYTES);
  expect(data).toMatchObject({ file: { sizeBytes: MAX_FILE_BYTES } });
});

test("the server sees the client's address, whatever the client claims", async () => {
  const { headers } = await createApiClient(server.url).sendRequest({
    url: '/todos',
    headers: { 'X-Forwarded-For': '192.0.2.1' },
    httpAgent: new Agent({ localAddress: '127.0.0.2' }),
  });
  const findLogLine = () => logLines.find((line) => line.includes(headers['x-request-id']));
  await expect.poll(findLogLine).toContain('"clientAddress":"127.0.0.2"');
});
