import type { Page } from '@playwright/test';
import { createChatGroup } from '../support/chat';
import { expect, PC_WIDTH, test } from './support';

/** The events of an Esc that cancels an input method's conversion. As in Safari, neither has `isComposing`. */
async function cancelConversion(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Escape',
    windowsVirtualKeyCode: 229,
  });
  await session.send('Input.dispatchKeyEvent', { type: 'keyUp', key: 'Escape', windowsVirtualKeyCode: 27 });
}

test('the keyboard opens the next unread room, edits the last message and lists the shortcuts', async ({
  server,
  openPage,
}) => {
  const { alice, bob, room } = await createChatGroup(server);
  await alice.sendMessage(room.id, 'Meet at three');
  await bob.sendMessage(room.id, 'Four is better');
  const page = await openPage(alice, '/chats');
  await page.getByText('Four is better').waitFor();

  await page.keyboard.press('Alt+Shift+ArrowDown');
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeFocused();

  await page.keyboard.press('ArrowUp');
  await expect(page.locator('textarea:focus')).toHaveValue('Meet at three');

  await page.keyboard.press('Control+/');
  await expect(page.getByRole('dialog', { name: 'Keyboard shortcuts' }).getByRole('listitem')).toHaveCount(7);
});

test('search is left with Esc, and its results are chosen with the arrow keys', async ({
  server,
  openPage,
}) => {
  const { alice, room } = await createChatGroup(server);
  const page = await openPage(alice, '/chats');
  await page.getByText('Launch').waitFor();

  await test.step('Esc', async () => {
    await page.keyboard.press('Control+k');
    await page.getByRole('searchbox').press('Escape');
    await expect(page).toHaveURL('/app/chats');
  });

  await test.step('arrow keys', async () => {
    await page.keyboard.press('Control+k');
    await page.getByRole('searchbox').press('ArrowDown');
    await page.keyboard.press('Enter');
    await expect(page).toHaveURL(`/app/chats/${room.id}`);
  });
});

test('Enter in the member picker opens the chat with the first match', async ({ server, openPage }) => {
  const { alice } = await createChatGroup(server);
  const page = await openPage(alice, '/chats/new-direct');
  await page.getByText('Carol Nguyen').waitFor();

  await page.keyboard.type('carol\n');

  await expect(page.getByRole('heading', { name: 'Carol Nguyen' })).toBeVisible();
});

test('Alt+Down opens the next chat and scrolls the list to it', async ({ server, openPage }) => {
  const { alice, bob, room } = await createChatGroup(server);
  const previousRoom = await alice.createRoom('group', [bob], { name: 'Design' });
  for (const name of ['Sales', 'Finance', 'Support']) await alice.createRoom('group', [bob], { name });
  const page = await openPage(alice, `/chats/${previousRoom.id}`, {
    viewport: { width: PC_WIDTH, height: 360 },
  });
  await page.getByRole('heading', { name: 'Design' }).waitFor();

  await page.keyboard.press('Alt+ArrowDown');

  await expect(page).toHaveURL(`/app/chats/${room.id}`);
  await expect(page.getByRole('button', { name: /^Launch/ })).toBeInViewport({ ratio: 0.9 });
});

test('the Esc that cancels a conversion keeps a sheet open', async ({ server, openPage }) => {
  const { alice, room } = await createChatGroup(server);
  const page = await openPage(alice, `/chats/${room.id}/details`);
  await page.getByRole('button', { name: 'Add members' }).click();
  await page.getByRole('searchbox').click();

  await cancelConversion(page);
  await page.keyboard.type('carol');

  await expect(page.getByRole('searchbox')).toHaveValue('carol');
});

test('the Esc that cancels a conversion keeps Search open', async ({ admin, openPage }) => {
  const page = await openPage(admin, '/search');
  await page.getByRole('searchbox').click();

  await cancelConversion(page);
  await page.keyboard.type('plan');

  await expect(page.getByRole('searchbox')).toHaveValue('plan');
});
