import type { Page } from '@playwright/test';
import { roomEndpoints } from '@/contract/rooms';
import type { TestAccount } from '../../support/accounts';
import { PHONE_WIDTH } from '../support';

export type TestFile = { name: string; mimeType: string; buffer: Buffer };

export function createTestFile(
  name: string,
  buffer: Buffer,
  mimeType = 'application/octet-stream',
): TestFile {
  return { name, mimeType, buffer };
}

/** Creates a channel and returns its address. */
export async function createRoomPath(account: TestAccount, otherMembers: TestAccount[] = []) {
  const body = { type: 'channel' as const, name: 'launch', memberIds: otherMembers.map(({ id }) => id) };
  const { room } = await account.callEndpoint(roomEndpoints.createRoom, { body });
  return `/chats/${room.id}`;
}

export async function attachFiles(page: Page, files: TestFile[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Attach files' }).click();
  if (page.viewportSize()?.width === PHONE_WIDTH) await page.getByRole('menuitem', { name: 'File' }).click();
  await (await fileChooser).setFiles(files);
}

export async function sendFiles(page: Page, files: TestFile[]) {
  await attachFiles(page, files);
  await page.getByRole('button', { name: 'Send' }).click();
}

/** Whether the page has an image from `/files` that the browser could decode. */
export function hasLoadedFileImage(page: Page) {
  return page
    .locator('img[src*="/files/"]')
    .evaluateAll((images: HTMLImageElement[]) => images.some((image) => image.naturalWidth > 0));
}
