import { createChatGroup } from '../support/chat';
import { expect, test } from './support';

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
