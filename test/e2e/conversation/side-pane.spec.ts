import { createChatGroup } from '../../support/chat';
import { expect, test as baseTest } from '../support';
import { chooseMessageAction, getComposer, getTimeline, PHONE } from './room-page';

const test = baseTest.extend({
  /** A PC that opened a room from the list, and then a thread. */
  page: async ({ server, openPage }, provide) => {
    const { alice, room } = await createChatGroup(server);
    await alice.sendMessage(room.id, 'Price list');
    const page = await openPage(alice, '/chats');
    await page.getByRole('button', { name: /^Launch/ }).click();
    await chooseMessageAction(page, 'Price list', 'Reply in thread');
    await getTimeline(page, 'Thread').waitFor();
    await page.waitForURL(/thread=/);
    await provide(page);
  },
});

test("the browser's Back closes the thread and keeps the room mounted", async ({ page }) => {
  const timeline = await getTimeline(page).elementHandle();

  await page.goBack();

  await expect(getTimeline(page, 'Thread')).toBeHidden();
  expect(await timeline!.isVisible()).toBe(true);
});

test("the browser's Forward reopens the thread", async ({ page }) => {
  await page.goBack();
  await getTimeline(page, 'Thread').waitFor({ state: 'hidden' });

  await page.goForward();

  await expect(getTimeline(page, 'Thread')).toBeVisible();
});

test('a second Back leaves the room', async ({ page }) => {
  await page.goBack();
  await getTimeline(page, 'Thread').waitFor({ state: 'hidden' });

  await page.goBack();

  await expect(page.getByText('Choose a conversation')).toBeVisible();
});

test("closing the thread returns the focus to the room's composer", async ({ page }) => {
  await page.keyboard.press('Escape');

  await expect(getComposer(page)).toBeFocused();
});

test("typing outside any field goes to the thread's composer", async ({ page }) => {
  await page.getByRole('heading', { name: 'Thread' }).click();

  await page.keyboard.type('Approved');

  await expect(getComposer(page, 'Reply')).toHaveValue('Approved');
});

test('a link to the details shows them in a window too narrow for a side pane', async ({
  server,
  openPage,
}) => {
  const { alice, room } = await createChatGroup(server);
  const page = await openPage(alice, `/chats/${room.id}?details=open`, PHONE);
  await expect(page.getByRole('button', { name: 'Leave' })).toBeVisible();

  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await expect(getComposer(page)).toBeVisible();
});
