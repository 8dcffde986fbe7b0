import { createChatGroup } from '../../support/chat';
import { expect, test } from '../support';
import {
  chooseMessageAction,
  getComposer,
  getMessageRow,
  getTimeline,
  PC,
  PHONE,
  sendText,
} from './room-page';

for (const device of [PHONE, PC]) {
  test(`acceptance check 2: "1" shows until the recipient opens the room, at ${device.width} px`, async ({
    server,
    openPage,
  }) => {
    const { alice, bob } = await createChatGroup(server);
    const room = await alice.createRoom('direct', [bob]);
    const page = await openPage(alice, `/chats/${room.id}`, device);
    const unreadCount = getMessageRow(page, 'Lunch?').getByText('1', { exact: true });

    await sendText(page, 'Lunch?');
    await expect(unreadCount).toBeVisible();

    await openPage(bob, `/chats/${room.id}`, device);
    await expect(unreadCount).toBeHidden();
  });

  test(`acceptance check 3: a double tap makes a to-do that links to its message, at ${device.width} px`, async ({
    server,
    openPage,
  }) => {
    const { alice, bob, room } = await createChatGroup(server);
    const message = await bob.sendMessage(room.id, 'Book the venue');
    const page = await openPage(alice, `/chats/${room.id}`, device);

    await getTimeline(page).getByText('Book the venue').dblclick();
    await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
    await expect(page.getByRole('dialog')).toBeHidden();

    await page.goto('/app/todos');
    await expect(page.getByText('Book the venue')).toBeVisible();
    await page.getByRole('button', { name: 'Go to message' }).click();
    await expect(page).toHaveURL(`/app/chats/${room.id}?message=${message.id}`);
    await expect(getMessageRow(page, 'Book the venue')).toBeInViewport();
  });

  test(`acceptance check 4: a reply is counted on its parent and absent from the room, at ${device.width} px`, async ({
    server,
    openPage,
  }) => {
    const { alice, bob } = await createChatGroup(server);
    const room = await alice.createRoom('channel', [bob], { name: 'release' });
    await bob.sendMessage(room.id, 'Which date?');
    const page = await openPage(alice, `/chats/${room.id}`, device);

    await chooseMessageAction(page, 'Which date?', 'Reply in thread');
    await sendText(page, '18 March', 'Reply');
    await expect(getMessageRow(getTimeline(page, 'Thread'), '18 March')).toBeVisible();
    await page.getByRole('button', { name: device === PHONE ? 'Back' : 'Close' }).click();

    await expect(getMessageRow(page, 'Which date?').getByRole('button', { name: '1 reply' })).toBeVisible();
    await expect(getMessageRow(page, '18 March')).toHaveCount(0);
  });

  test(`acceptance check 5: offline messages are pending, then sent once in order, at ${device.width} px`, async ({
    server,
    openPage,
  }) => {
    const { alice, bob, room } = await createChatGroup(server);
    const bodies = ['first', 'second', 'third'];
    const page = await openPage(alice, `/chats/${room.id}`, device);
    await getComposer(page).waitFor();

    await page.context().setOffline(true);
    await expect(page.getByRole('status').getByText('Offline')).toBeVisible();
    for (const body of bodies) await sendText(page, body);
    await expect(getMessageRow(page, 'Pending')).toContainText(bodies);

    await page.context().setOffline(false);
    await expect(getMessageRow(page, 'Pending')).toHaveCount(0);
    await expect(page.getByRole('article')).toHaveText(bodies.map((body) => new RegExp(body)));
    expect((await bob.listMessages(room.id)).map(({ body }) => body)).toEqual(bodies);
  });
}
