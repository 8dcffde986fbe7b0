import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { parse as parseShellCommand } from 'shell-quote';
import { expect, test } from 'vitest';
import { openApiDocumentEndpoint, openApiEndpoints } from '@/contract/open-api';
import { roomEndpoints } from '@/contract/rooms';
import { addMember, createAdmin } from '@/test/support/accounts';
import { createApiKeyClient } from '@/test/support/open-api';
import { setUpTestServer } from '@/test/support/test-server';

const EXAMPLE_PATTERN = /```sh\ncurl (?<command>[^`]+)```\s+```json\n(?<expectedJson>[^`]+)```/g;

const server = setUpTestServer();

/** Sends what curl would, so that the tests need no curl. An option other than `-H` and `-d` throws. */
async function sendCurlRequest(command: string, variables: Record<string, string>) {
  const { values, positionals } = parseArgs({
    args: parseShellCommand(command.replaceAll('\\\n', ''), variables) as string[],
    options: { header: { type: 'string', short: 'H', multiple: true }, data: { type: 'string', short: 'd' } },
    allowPositionals: true,
  });
  const headerLines = ['Content-Type: application/x-www-form-urlencoded', ...values.header!];
  const headers = Object.fromEntries(headerLines.map((line) => line.split(': ')));
  const response = await fetch(positionals[0]!, { method: 'POST', headers, body: values.data });
  return response.json();
}

async function fetchOpenApiDocument() {
  return (await fetch(server.url + openApiDocumentEndpoint.path)).json();
}

test('every curl example gives its documented answer', async () => {
  const admin = await createAdmin(server);
  await addMember(admin, 'Mina', 'mina@example.com');
  const { room } = await admin.callEndpoint(roomEndpoints.createRoom, {
    body: { type: 'channel', name: 'office' },
  });
  const variables = {
    MADANG_URL: server.url,
    MADANG_KEY: (await createApiKeyClient(admin)).secret,
    ROOM_ID: room.id,
  };
  const page = readFileSync('docs/open-api.md', 'utf8');
  const examples = [...page.matchAll(EXAMPLE_PATTERN)].map((match) => match.groups!);

  expect(examples).toHaveLength(page.match(/^curl /gm)!.length);
  for (const { command, expectedJson } of examples) {
    expect(await sendCurlRequest(command!, variables), command).toMatchObject(JSON.parse(expectedJson!));
  }
});

test('the OpenAPI document lists every endpoint of the contract', async () => {
  const { paths } = await fetchOpenApiDocument();
  expect(Object.keys(paths)).toEqual(Object.values(openApiEndpoints).map(({ path }) => path));
});

test("the OpenAPI document describes a batch's rows", async () => {
  const { paths } = await fetchOpenApiDocument();
  const { schema } = paths['/api/v1/vacation/batch'].post.requestBody.content['application/json'];
  expect(schema.properties.rows).toMatchObject({
    maxItems: 500,
    items: { required: ['startDate', 'endDate', 'kind'], properties: { startDate: { format: 'date' } } },
  });
});
