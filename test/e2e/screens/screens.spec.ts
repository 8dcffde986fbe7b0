import type { Page } from '@playwright/test';
import { buildScreenPath, listRoutePatterns } from '../../support/screen-paths';
import { expect, PC_WIDTH, PHONE_WIDTH, test } from '../support';
import {
  CATALOGUES,
  listAxeViolations,
  listOverflowingContainers,
  listUntranslatedWords,
  type NonLatinLanguage,
} from './screen-checks';
import { LONG_TEXT, seedCompany } from './seed-company';

const DEVICES = [
  { width: PHONE_WIDTH, colorScheme: 'light', language: 'th', hasTouch: true, isMobile: true },
  { width: PC_WIDTH, colorScheme: 'dark', language: 'ja' },
] as const;

/** Navigates as the browser's history does, which is much quicker than loading the app again. */
function navigateInPage(page: Page, path: string) {
  return page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
    return new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 }));
  }, `/app${path}`);
}

async function waitForContent(page: Page) {
  const spinners = page.locator('[role=progressbar]:not([aria-valuenow])').filter({ visible: true });
  // Expo removes the script element of a route's bundle once it has loaded.
  await expect(page.locator('head > script[src]:not([defer])')).toHaveCount(0);
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(spinners).toHaveCount(0);
}

async function checkScreen(page: Page, pattern: string, language: NonLatinLanguage) {
  await waitForContent(page);
  expect.soft(await listAxeViolations(page), `axe violations on ${pattern}`).toEqual([]);
  expect.soft(await listOverflowingContainers(page), `overflow on ${pattern}`).toEqual([]);
  expect.soft(await listUntranslatedWords(page, language), `untranslated text on ${pattern}`).toEqual([]);
}

for (const device of DEVICES) {
  test.describe(`${device.width} px, ${device.colorScheme}, ${device.language}`, () => {
    test('every signed-in screen passes the screen checks', async ({ server, openPage }) => {
      test.slow();
      const { admin, params } = await seedCompany(server);
      const page = await openPage(admin, '/chats', device);
      await waitForContent(page);

      for (const pattern of listRoutePatterns('signed-in')) {
        await navigateInPage(page, buildScreenPath(pattern, params));
        await checkScreen(page, pattern, device.language);
      }
    });

    test("a room's thread, menu and sheets pass the screen checks", async ({ server, openPage }) => {
      const { admin, params } = await seedCompany(server);
      const { common, conversation } = CATALOGUES[device.language];
      const page = await openPage(admin, `/chats/${params.roomId}`, device);
      const dialog = page.getByRole('dialog');

      async function openMessageMenu() {
        await page.getByRole('log').getByText(LONG_TEXT, { exact: true }).click({ button: 'right' });
        await dialog.getByRole('menu').waitFor();
      }

      for (const name of [conversation.addReaction, conversation.makeTodo, conversation.forward]) {
        await openMessageMenu();
        await dialog.getByRole('menuitem', { name }).or(dialog.getByRole('button', { name })).click();
        await dialog.getByRole('textbox').or(dialog.getByRole('searchbox')).waitFor();
        await checkScreen(page, name, device.language);
        await dialog.getByRole('button', { name: common.close, exact: true }).click();
      }

      await openMessageMenu();
      await checkScreen(page, conversation.actions, device.language);
      await dialog.getByRole('menuitem', { name: conversation.replyInThread }).click();
      await page.getByRole('log', { name: conversation.thread }).waitFor();
      await checkScreen(page, conversation.thread, device.language);
    });

    test('every signed-out screen passes the screen checks', async ({ openPage }) => {
      for (const pattern of listRoutePatterns('signed-out')) {
        await checkScreen(await openPage(null, pattern, device), pattern, device.language);
      }
    });
  });
}
