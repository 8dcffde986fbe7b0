import { readFileSync, statSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { sumBy } from 'es-toolkit';
import { expect, test } from './support';

/** docs/development.md says how to stay below it. */
const MAX_FIRST_LOAD_BYTES = 500_000;

function listFirstLoadScripts(): string[] {
  return readFileSync('dist/web/index.html', 'utf8').match(/(?<=<script src="\/app\/)[^"]+/g) ?? [];
}

async function openWithOnlyFirstLoad(page: Page, path: string): Promise<void> {
  const allowedPaths = listFirstLoadScripts().map((scriptPath) => `/app/${scriptPath}`);
  await page.route(
    ({ pathname }) => pathname.endsWith('.js') && !allowedPaths.includes(pathname),
    (route) => route.abort(),
  );
  await page.goto(path);
}

test('the scripts of the first load stay within their size limit', () => {
  const scriptPaths = listFirstLoadScripts();

  expect(scriptPaths).not.toHaveLength(0);
  expect(sumBy(scriptPaths, (path) => statSync(`dist/web/${path}.br`).size)).toBeLessThanOrEqual(
    MAX_FIRST_LOAD_BYTES,
  );
});

test('Sign-in needs no script beyond the first load', async ({ openPage }) => {
  const page = await openPage(null, '/manifest.webmanifest');

  await openWithOnlyFirstLoad(page, '/app/sign-in');

  await expect(page.getByLabel('Work e-mail')).toBeEditable();
});

test('Chats needs no script beyond the first load', async ({ admin, openPage }) => {
  const page = await openPage(admin, '/manifest.webmanifest');

  await openWithOnlyFirstLoad(page, '/app/chats');

  await expect(page.getByText('No conversations yet')).toBeVisible();
});

test('a screen whose bundle fails to download offers a retry', async ({ admin, openPage }) => {
  const page = await openPage(admin, '/manifest.webmanifest');
  // A preload that started after `unrouteAll` would succeed without the retry.
  const preloadFailure = page.waitForEvent('requestfailed', (request) => request.url().includes('/bundle-'));
  await openWithOnlyFirstLoad(page, '/app/chats');
  await preloadFailure;
  await page.getByRole('link', { name: 'Settings' }).click();
  const retryButton = page.getByRole('button', { name: 'Try again' });
  await retryButton.waitFor();
  await page.unrouteAll();

  await retryButton.click();

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('a retry for a bundle that an upgrade removed offers a reload', async ({ admin, openPage }) => {
  const page = await openPage(admin, '/manifest.webmanifest');
  await page.route('**/bundle-*.js', (route) => route.fulfill({ status: 404 }));
  await page.goto('/app/settings');
  // The socket's connection repeats the download, which would replace the button during the click.
  await page.getByRole('button', { name: 'Account' }).getByLabel('Online').waitFor();
  await page.getByRole('button', { name: 'Try again' }).click();
  const reloadButton = page.getByRole('button', { name: 'Reload' });
  await reloadButton.waitFor();
  await page.unrouteAll();

  await reloadButton.click();

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});
