import type { Page } from '@playwright/test';
import { zipSync } from 'fflate';
import { MATRIX_ACCOUNT, startHomeserver } from '../../fakes/matrix-homeserver';
import { createAnimation } from '../../support/files';
import { getTimeline, PHONE } from '../conversation/room-page';
import { expect, test } from '../support';
import { createRoomPath, createTestFile, hasLoadedFileImage } from './attachment-page';

async function openPicker(page: Page, roomPath: string) {
  await page.goto(`/app${roomPath}`);
  await page.getByRole('button', { name: 'Emoticons' }).click();
}

async function chooseLinkAction(page: Page, actionName: string) {
  await page.goto('/app/settings/emoticons');
  await page.getByRole('button', { name: 'Options for' }).click();
  await page.getByRole('menuitem', { name: actionName }).click();
}

async function submitPassword(page: Page, password: string) {
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Link', exact: true }).click();
}

/** The app only reaches https homeservers, so the browser's requests are relayed to the stand-in on loopback. */
async function connectHomeserver(page: Page) {
  const homeserver = await startHomeserver({
    accountData: { 'm.image_pack.rooms': { rooms: { '!a': { '': {} } } } },
    roomState: {
      '!a/m.room.image_pack/': {
        pack: { display_name: 'Cats' },
        images: { wave: { url: 'mxc://matrix.test/wave' } },
      },
    },
    media: { 'matrix.test/wave': await (await createAnimation()).gif().toBuffer() },
  });
  page.once('close', homeserver.close);
  const baseUrl = 'https://homeserver.matrix.test';
  await page.route('https://matrix.test/.well-known/matrix/client', (route) =>
    route.fulfill({ json: { 'm.homeserver': { base_url: baseUrl } } }),
  );
  await page.route(`${baseUrl}/**`, async (route) => {
    const response = await route.fetch({ url: route.request().url().replace(baseUrl, homeserver.url) });
    await route.fulfill({ response });
  });
}

test('a starter emoticon is sent from the picker', async ({ admin, openPage }) => {
  const page = await openPage(admin, await createRoomPath(admin), PHONE);
  await page.getByRole('button', { name: 'Emoticons' }).click();
  await page.getByRole('button', { name: 'Thank you' }).click();
  await expect(getTimeline(page).getByRole('img', { name: 'Thank you' })).toBeVisible();
});

test('an emoticon from a pack file still displays after its pack is unlinked', async ({
  admin,
  openPage,
}) => {
  const roomPath = await createRoomPath(admin);
  const page = await openPage(admin, '/settings/emoticons');
  const archive = zipSync({
    'title.txt': Buffer.from('Cats'),
    '1.webp': await (await createAnimation()).webp().toBuffer(),
  });
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Import a pack file' }).click();
  await (await fileChooser).setFiles(createTestFile('cats.wastickers', Buffer.from(archive)));
  await expect(page.getByText('Added 1 emoticon.')).toBeVisible();

  await openPicker(page, roomPath);
  await page.getByRole('tab', { name: 'Cats' }).click();
  await page.getByRole('button', { name: 'Cats 1' }).click();
  await expect(getTimeline(page).getByRole('img', { name: 'Emoticon' })).toBeVisible();

  await chooseLinkAction(page, 'Unlink');
  await page.getByRole('button', { name: 'Unlink' }).click();
  await expect(page.getByText('1 emoticon · Cats')).toBeHidden();

  await openPicker(page, roomPath);
  await expect(page.getByRole('dialog').getByRole('tab')).toHaveCount(1);
  await expect.poll(() => hasLoadedFileImage(page)).toBe(true);
});

test('a Matrix account’s packs are in the picker until linking it again fails', async ({
  admin,
  openPage,
}) => {
  const roomPath = await createRoomPath(admin);
  const page = await openPage(admin, '/settings/emoticons', { serviceWorkers: 'block' });
  await connectHomeserver(page);
  await page.getByRole('button', { name: 'Link a Matrix account' }).click();
  await page.getByRole('textbox', { name: 'Matrix ID' }).fill(MATRIX_ACCOUNT.userId);
  await submitPassword(page, MATRIX_ACCOUNT.password);
  await expect(page.getByText('Added 1 emoticon.')).toBeVisible();
  await openPicker(page, roomPath);
  await expect(page.getByRole('tab', { name: 'Cats' })).toBeVisible();

  await chooseLinkAction(page, 'Link again');
  await submitPassword(page, 'wrong password');
  await expect(page.getByText('Your homeserver refused the sign-in.')).toBeVisible();
  await openPicker(page, roomPath);
  await expect(page.getByRole('dialog').getByRole('tab')).toHaveCount(1);
});
