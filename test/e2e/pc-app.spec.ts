import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import type { Page } from '@playwright/test';
import express from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { DEPARTMENTS_TOPIC } from '@/contract/departments';
import { todoEndpoints } from '@/contract/todos';
import { createChatGroup } from '../support/chat';
import { expect, PHONE_WIDTH, test } from './support';

test.use({ serviceWorkers: 'allow' });

function waitForServiceWorker(page: Page) {
  return page.waitForFunction(() => navigator.serviceWorker.controller !== null, null, { timeout: 0 });
}

/** A proxy for `serverUrl` whose service worker changes on `publishUpdate`, as it does with a new build. */
async function startUpdateProxy(serverUrl: string) {
  let script = readFileSync('dist/web/service-worker.js', 'utf8');
  const proxy = createProxyMiddleware({ target: serverUrl });
  const httpServer = express()
    .get('/app/service-worker.js', (_request, response) => {
      response.type('js').set('Service-Worker-Allowed', '/').send(script);
    })
    .use(proxy)
    .listen(0, '127.0.0.1')
    .on('upgrade', proxy.upgrade)
    .unref();
  await once(httpServer, 'listening');
  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    publishUpdate() {
      script += '// The next version.';
    },
  };
}

test('the app starts with no network and shows cached rooms, messages and members', async ({
  server,
  openPage,
}) => {
  const { alice, bob, room } = await createChatGroup(server);
  await bob.sendMessage(room.id, 'The launch is on Monday');
  const page = await openPage(alice, `/chats/${room.id}`);
  await waitForServiceWorker(page);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('The launch is on Monday'));

  await server.stopServer();
  await page.context().setOffline(true);
  await page.goto('/');
  await page.getByText('Launch', { exact: true }).click();

  await expect(page.getByText('The launch is on Monday', { exact: true })).toBeVisible();
  await expect(page.getByText('Bob Tanaka', { exact: true })).toBeVisible();
  await expect(page.getByText('Offline').filter({ visible: true })).toBeVisible();
});

test('the org chart and to-dos open with no network, without an earlier visit', async ({
  server,
  openPage,
}) => {
  const { alice } = await createChatGroup(server);
  await alice.callEndpoint(todoEndpoints.createTodo, { body: { title: 'Book the venue' } });
  const page = await openPage(alice, '/chats', { width: PHONE_WIDTH });
  await waitForServiceWorker(page);
  await page.waitForFunction(
    (texts) => texts.every((text) => JSON.stringify(localStorage).includes(text)),
    ['Book the venue', 'Carol Nguyen', DEPARTMENTS_TOPIC],
  );

  await server.stopServer();
  await page.context().setOffline(true);

  await page.goto('/app/todos');
  await expect(page.getByText('Book the venue')).toBeVisible();
  await page.goto('/app/org');
  await expect(page.getByText('Carol Nguyen')).toBeVisible();
});

test('a new version offers a reload that keeps the draft', async ({ server, openPage }) => {
  const { alice, room } = await createChatGroup(server);
  const { url, publishUpdate } = await startUpdateProxy(server.url);
  const page = await openPage({ ...alice, server: { ...server, url } }, `/chats/${room.id}`);
  const composer = page.getByRole('textbox', { name: 'Message' });
  const reloadButton = page.getByRole('button', { name: 'Reload' });
  await waitForServiceWorker(page);
  await composer.fill('Half a thought');

  publishUpdate();
  await page.context().setOffline(true);
  await page.getByText('Offline').waitFor();
  await page.context().setOffline(false);
  await reloadButton.waitFor();
  await Promise.all([page.waitForEvent('load'), reloadButton.click()]);

  await expect(composer).toHaveValue('Half a thought');
  expect(await page.evaluate(async () => (await navigator.serviceWorker.ready).waiting)).toBeNull();
});

test('Chromium finds nothing in the manifest that prevents installing', async ({ openPage }) => {
  const page = await openPage(null, '/sign-in', { serviceWorkers: 'block' });
  const devTools = await page.context().newCDPSession(page);

  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');

  // Every Playwright context is an incognito profile.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});
