import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from './support';

const SERVER_SOURCE_PATTERN = /^\.\.\/(src|\.\.\/contract|\.\.\/tree-shaken)\//;

test('the server build is compiled only from server/src, contract and tree-shaken', () => {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync('server/dist/main.mjs.map', 'utf8'));

  expect(sources).toContain('../src/main.ts');
  expect(sources.filter((source) => !SERVER_SOURCE_PATTERN.test(source))).toEqual([]);
});

test('the web build holds no test login and no dev address', () => {
  const scriptNames = readdirSync('dist/web', { recursive: true, encoding: 'utf8' }).filter((name) =>
    name.endsWith('.js'),
  );
  const code = scriptNames.map((name) => readFileSync(join('dist/web', name), 'utf8')).join();

  expect(code.includes('/auth/start')).toBe(true);
  expect(code.match(/Test logins|\/dev\/[\w-]+/g)).toBeNull();
});

test('the production server issues no ticket without a code', async ({ server, request }) => {
  const response = await request.post(`${server.url}/dev/tickets`, { data: { email: 'alice@example.com' } });

  expect(response.status()).toBe(404);
});
