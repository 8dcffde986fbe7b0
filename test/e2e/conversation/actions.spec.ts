import { roomEndpoints } from '@/contract/rooms';
import { createChatGroup } from '../../support/chat';
import { expect, test } from '../support';
import { chooseMessageAction, getComposer, getMessageRow, PHONE } from './room-page';

test('each message action changes the message', async ({ server, openPage }) => {
  const { alice, carol, room } = await createChatGroup(server);
  const directRoom = await alice.createRoom('direct', [carol]);
  await alice.sendMessage(room.id, 'Price list');
  const page = await openPage(alice, `/chats/${room.id}`);
  const row = getMessageRow(page, 'Price list');

  await test.step('react from the picker', async () => {
    await row.hover();
    await row.getByRole('button', { name: 'Add a reaction' }).click();
    await page.getByRole('searchbox', { name: 'Search emoji' }).fill('rocket');
    await page.getByRole('button', { name: 'rocket', exact: true }).click();
    await expect(row.getByRole('button', { name: '🚀 1', pressed: true })).toBeVisible();
  });
  await test.step('edit', async () => {
    await chooseMessageAction(page, 'Price list', 'Edit');
    await expect(getComposer(page, 'Edit message')).toBeFocused();
    await page.keyboard.type(' v2\n');
    await expect(row).toContainText(/Price list v2.*Edited/);
  });
  await test.step('pin', async () => {
    await chooseMessageAction(page, 'Price list', 'Pin');
    await expect(row).toContainText('Pinned');
  });
  await test.step('forward', async () => {
    await chooseMessageAction(page, 'Price list', 'Forward');
    await page.getByRole('button', { name: 'Send: Carol Nguyen' }).click();
    await expect(page.getByRole('dialog').getByText('Sent')).toBeVisible();
    await page.keyboard.press('Escape');
    expect(await carol.listMessages(directRoom.id)).toMatchObject([
      { body: 'Price list v2', isForwarded: true },
    ]);
  });
  await test.step('delete', async () => {
    await chooseMessageAction(page, 'Price list', 'Delete');
    await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
    await expect(page.getByRole('article')).toContainText('Message deleted');
  });
});

test('archiving a room removes the hover buttons that write to it', async ({ server, openPage }) => {
  const { alice, room } = await createChatGroup(server);
  await alice.sendMessage(room.id, 'Price list');
  const page = await openPage(alice, `/chats/${room.id}`);
  const row = getMessageRow(page, 'Price list');
  const writeButtons = row.getByRole('button', { name: /Add a reaction|Reply in thread/ });
  await row.hover();
  await expect(writeButtons).toHaveCount(2);

  await alice.callEndpoint(roomEndpoints.updateRoom, { params: { id: room.id }, body: { archived: true } });
  await page.getByText(/archived and read-only/).waitFor();
  await row.hover();

  await expect(writeButtons).toHaveCount(0);
});

test('releasing a long press chooses nothing from the menu that it opened', async ({ server, openPage }) => {
  const { alice, room } = await createChatGroup(server);
  await alice.sendMessage(room.id, 'Price list');
  const page = await openPage(alice, `/chats/${room.id}`, PHONE);
  const session = await page.context().newCDPSession(page);
  const text = page.getByText('Price list');
  const reactionButton = page.getByRole('button', { name: '👍' });
  await text.hover();
  const { x, y } = (await text.boundingBox())!;

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  await expect(reactionButton).toBeInViewport();
  await expect(page.getByRole('menuitem', { name: 'Delete' })).toBeInViewport();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await reactionButton.tap();

  await expect(getMessageRow(page, 'Price list')).toContainText('👍 1');
});
