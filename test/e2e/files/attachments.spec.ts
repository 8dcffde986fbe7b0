import { readFile } from 'node:fs/promises';
import { addMember } from '../../support/accounts';
import { createImage, MEGABYTE, setStorageLimit, uploadFile } from '../../support/files';
import { getComposer, getTimeline, PC, PHONE } from '../conversation/room-page';
import { expect, test } from '../support';
import {
  attachFiles,
  createRoomPath,
  createTestFile,
  hasLoadedFileImage,
  sendFiles,
} from './attachment-page';

const LIMIT_MESSAGE = 'Storage limit reached; ask your admin';
const report = createTestFile('3분기 báo cáo (1).xlsx', Buffer.alloc(MEGABYTE, 'x'));

for (const device of [PHONE, PC]) {
  test(`acceptance check 6: a full store refuses a 1 MB file at ${device.width} px`, async ({
    admin,
    server,
    openPage,
  }) => {
    await setStorageLimit(server, admin, (await uploadFile(admin)).sizeBytes);
    const page = await openPage(admin, await createRoomPath(admin), device);
    await attachFiles(page, [report]);
    await expect(page.getByText(LIMIT_MESSAGE)).toBeVisible();
    await expect(page.getByText(report.name)).toBeHidden();
  });
}

test('another member sees a sent image and downloads a sent file under its name', async ({
  admin,
  openPage,
}) => {
  const member = await addMember(admin);
  const roomPath = await createRoomPath(admin, [member]);
  const [senderPage, page] = await Promise.all([
    openPage(admin, roomPath, PHONE),
    openPage(member, roomPath),
  ]);
  await sendFiles(senderPage, [createTestFile('photo.png', await createImage().png().toBuffer()), report]);

  const downloadEvent = page.waitForEvent('download');
  await getTimeline(page).getByRole('button', { name: report.name }).click();
  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe(report.name);
  expect(report.buffer.equals(await readFile(await download.path()))).toBe(true);

  await expect.poll(() => hasLoadedFileImage(page)).toBe(true);
  await getTimeline(page).getByRole('button', { name: 'photo.png' }).click();
  await expect(page.getByRole('dialog').getByRole('img', { name: 'photo.png' })).toBeVisible();
});

test('a refused upload keeps its bytes across a reload and succeeds on retry', async ({
  admin,
  server,
  openPage,
}) => {
  const page = await openPage(admin, await createRoomPath(admin));
  await attachFiles(page, [report]);
  await expect(page.getByText(report.name)).toBeVisible();
  await setStorageLimit(server, admin, 1);
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(getTimeline(page).getByText(LIMIT_MESSAGE)).toBeVisible();

  await setStorageLimit(server, admin, MEGABYTE);
  await page.reload();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(getTimeline(page).getByRole('button', { name: 'XLSX · 1 MB' })).toBeVisible();
});

test('an upload shows progress and can be cancelled', async ({ admin, openPage }) => {
  const page = await openPage(admin, await createRoomPath(admin));
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.enable');
  await devTools.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 20_000,
  });
  await sendFiles(page, [report]);
  await expect(page.getByRole('progressbar', { name: `Uploading ${report.name}` })).toBeVisible();

  const abortedRequest = page.waitForEvent('requestfailed', (request) => request.url().endsWith('/files'));
  await page.getByRole('button', { name: 'Cancel uploading' }).click();
  await abortedRequest;
  await expect(getTimeline(page).getByText(report.name)).toBeHidden();
});

test('pasted and dropped files are staged in the composer', async ({ admin, openPage }) => {
  const page = await openPage(admin, await createRoomPath(admin));
  await getComposer(page).evaluate((input) => {
    const [clipboardData, dataTransfer] = ['pasted.txt', 'dropped.txt'].map((name) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File(['content'], name));
      return transfer;
    });
    input.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true }));
    input.dispatchEvent(new DragEvent('drop', { dataTransfer, bubbles: true }));
  });
  await expect(page.getByRole('button', { name: /^Remove (pasted|dropped).txt$/ })).toHaveCount(2);
});

test('a file removed in plan usage shows as "File removed" in its room', async ({ admin, openPage }) => {
  const roomPath = await createRoomPath(admin);
  const page = await openPage(admin, roomPath, PHONE);
  await sendFiles(page, [report]);
  await expect(page.getByRole('button', { name: 'XLSX · 1 MB' })).toBeVisible();

  await page.goto('/app/usage');
  await expect(page.getByText('1 MB of 100 GB')).toBeVisible();
  await page.getByRole('button', { name: 'Free up space' }).click();
  await page.getByRole('checkbox', { name: report.name }).click();
  await page.getByRole('button', { name: 'Remove 1 file (1 MB)' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect(page.getByText('No files yet')).toBeVisible();

  await page.goto(`/app${roomPath}`);
  await expect(getTimeline(page).getByText('File removed')).toBeVisible();
});
