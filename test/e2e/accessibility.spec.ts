import type { Locator, Page } from '@playwright/test';
import { createChatGroup } from '../support/chat';
import {
  chooseMessageAction,
  getComposer,
  getMessageRow,
  getTimeline,
  PHONE,
} from './conversation/room-page';
import { expect, test } from './support';

const MAX_KEY_PRESS_COUNT = 60;

/** Presses `key` until `target` has the focus. */
async function moveFocus(page: Page, target: Locator, key = 'Tab') {
  await target.waitFor();
  for (let pressCount = 0; pressCount < MAX_KEY_PRESS_COUNT; pressCount++) {
    if (await target.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press(key);
  }
  throw new Error(`${MAX_KEY_PRESS_COUNT} presses of ${key} did not focus ${target}.`);
}

async function activateByKeyboard(page: Page, target: Locator, key?: string) {
  await moveFocus(page, target, key);
  await page.keyboard.press('Enter');
}

async function submitByKeyboard(page: Page, field: Locator, text: string) {
  await moveFocus(page, field);
  await page.keyboard.type(`${text}\n`);
}

test('a member signs in, opens a room and replies in a thread by keyboard alone', async ({
  server,
  openPage,
}) => {
  const { alice, bob, room } = await createChatGroup(server);
  await bob.sendMessage(room.id, 'Lunch?');
  const page = await openPage(null);

  await submitByKeyboard(page, page.getByLabel('Work e-mail'), alice.member.email);
  await moveFocus(page, page.getByLabel('Six-digit code'));
  await page.keyboard.type(await server.mailbox.readSignInCode(alice.member.email));
  await activateByKeyboard(page, page.getByRole('button', { name: 'Acme' }));
  await activateByKeyboard(page, page.getByRole('button', { name: /^Launch/ }));
  await submitByKeyboard(page, getComposer(page), 'Yes');
  const menuButton = getMessageRow(page, 'Lunch?').getByRole('button', { name: 'Message actions' });
  await activateByKeyboard(page, menuButton, 'Shift+Tab');
  await activateByKeyboard(page, page.getByRole('menuitem', { name: 'Reply in thread' }));
  await submitByKeyboard(page, getComposer(page, 'Reply'), 'At noon');

  await expect(getMessageRow(getTimeline(page), 'Yes')).toBeVisible();
  await expect(getMessageRow(getTimeline(page), 'Lunch?')).toContainText('1 reply');
});

test('a to-do is added by keyboard alone, and the focus returns to its button', async ({
  admin,
  openPage,
}) => {
  const page = await openPage(admin, '/todos');
  const addButton = page.getByRole('button', { name: 'New to-do' }).first();

  await activateByKeyboard(page, addButton);
  await submitByKeyboard(page, page.getByRole('textbox', { name: 'Title' }), 'Book the room');

  await expect(page.getByRole('checkbox', { name: 'Book the room' })).toBeVisible();
  await expect(addButton).toBeFocused();
});

test("only another member's new message in the open room reaches the live region", async ({
  server,
  openPage,
}) => {
  const { alice, bob, room } = await createChatGroup(server);
  await bob.sendMessage(room.id, 'Old message');
  const page = await openPage(alice, `/chats/${room.id}`);
  await getMessageRow(page, 'Old message').waitFor();

  await alice.sendMessage(room.id, 'Own message');
  await bob.sendMessage(room.id, 'Lunch?');

  await expect(page.locator('#announcements[aria-live=polite]')).toHaveText('Bob Tanaka: Lunch?');
});

test('a toast does not slide when motion is reduced', async ({ server, openPage }) => {
  const { alice, room } = await createChatGroup(server);
  await alice.sendMessage(room.id, 'Lunch?');
  const page = await openPage(alice, `/chats/${room.id}`, {
    reducedMotion: 'reduce',
    permissions: ['clipboard-write'],
  });
  const toastPositions = await page.evaluateHandle(() => {
    const positions = new Set<number>();
    new MutationObserver(() => {
      const toast = document.querySelector('[role=alert]');
      if (toast?.checkVisibility({ opacityProperty: true })) positions.add(toast.getBoundingClientRect().top);
    }).observe(document.body, { subtree: true, childList: true, attributes: true });
    return positions;
  });

  await chooseMessageAction(page, 'Lunch?', 'Copy text');
  await page.waitForFunction((positions) => positions.size > 0, toastPositions);
  await expect(page.getByRole('alert')).toBeHidden();

  expect(await toastPositions.evaluate((positions) => positions.size)).toBe(1);
});

test('a filter chip accepts a touch across a height of 44 px', async ({ admin, openPage }) => {
  const page = await openPage(admin, '/todos', PHONE);
  const chip = page.getByRole('radio', { name: 'Done' });
  await chip.hover();
  const { x, y, width, height } = (await chip.boundingBox())!;

  // A click has no radius, whereas Chromium moves a tap to the nearest control.
  await page.mouse.click(x + width / 2, y + height / 2 + 21);

  await expect(chip).toBeChecked();
});
