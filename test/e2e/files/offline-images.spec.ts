import type { Page } from '@playwright/test';
import { createImage } from '../../support/files';
import { expect, test } from '../support';
import { createRoomPath, createTestFile, hasLoadedFileImage, sendFiles } from './attachment-page';

test.use({ serviceWorkers: 'allow' });

function countCachedFiles(page: Page) {
  return page.evaluate(async () => {
    const openCaches = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(openCaches.map((cache) => cache.keys()));
    return requests.flat().filter(({ url }) => new URL(url).pathname.startsWith('/files/')).length;
  });
}

let page: Page;

test.beforeEach(async ({ admin, openPage }) => {
  page = await openPage(admin, await createRoomPath(admin));
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null, null, { timeout: 0 });
  await sendFiles(page, [createTestFile('photo.png', await createImage().png().toBuffer())]);
  await expect.poll(() => countCachedFiles(page)).toBe(1);
});

test('an image that was seen displays after an offline restart', async ({ server }) => {
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('hasPreview'));

  await server.stopServer();
  await page.context().setOffline(true);
  await page.reload();

  await expect.poll(() => hasLoadedFileImage(page)).toBe(true);
});

test('signing out erases the cached images', async () => {
  await page.getByRole('button', { name: 'Account' }).click();
  await page.getByText('Sign out').click();
  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect.poll(() => countCachedFiles(page)).toBe(0);
});
