import { range } from 'es-toolkit';
import { createChatGroup } from '../support/chat';
import { getMessageRow, PHONE } from './conversation/room-page';
import { expect, test } from './support';

const ROOM_COUNT = 60;

test('a list below the open screen mounts only some of its rows', async ({ server, openPage }) => {
  const { alice, room } = await createChatGroup(server);
  await Promise.all(
    range(ROOM_COUNT).map((index) => alice.createRoom('channel', [], { name: `Depot ${index}` })),
  );
  await alice.sendMessage(room.id, 'Gate code 4711');
  const page = await openPage(alice, '/chats', PHONE);

  await page.getByText('Gate code 4711').click();
  await getMessageRow(page, 'Gate code 4711').hover();

  await expect(page.getByText('Depot').first()).toBeHidden();
  expect(await page.getByText('Depot').count()).toBeLessThan(ROOM_COUNT / 2);
});
