import type { Page, Route } from '@playwright/test';
import { range } from 'es-toolkit';
import { type ChatMember, createChatGroup } from '../../support/chat';
import { expect, test } from '../support';
import { setVisibility } from '../support/visibility';
import { getMessageRow, getTimeline, PHONE } from './room-page';

const MAX_ROUNDING_ERROR_PX = 3;

function sendNotes(sender: ChatMember, roomId: string, noteCount: number) {
  return Promise.all(range(noteCount).map((index) => sender.sendMessage(roomId, `Note ${index}.`)));
}

/** Scrolls by `deltaY` while the next page is withheld, and expects no movement when that page arrives. */
async function expectStablePaging(page: Page, direction: 'before' | 'after', deltaY: number) {
  const pendingRoutes: Route[] = [];
  await page.route(`**/messages?${direction}=*`, (route) => void pendingRoutes.push(route), { times: 1 });
  const spinners = getTimeline(page).getByRole('progressbar');
  const spinner = direction === 'before' ? spinners.first() : spinners.last();
  await getTimeline(page).hover();
  await expect(async () => {
    await page.mouse.wheel(0, deltaY);
    await expect(spinner).toBeInViewport({ timeout: 500 });
  }).toPass();
  await expect.poll(() => pendingRoutes.length).toBe(1);

  const edgeSeq = Number(new URL(pendingRoutes[0]!.request().url()).searchParams.get(direction));
  const edgeNote = getTimeline(page).getByText(`Note ${edgeSeq - 1}.`);
  await edgeNote.hover();
  const getEdgeY = async () => (await edgeNote.boundingBox())!.y;
  const expectedY = await getEdgeY();
  await pendingRoutes[0]!.continue();

  await expect(getMessageRow(page, `Note ${edgeSeq - 1 + Math.sign(deltaY)}.`)).toBeVisible();
  await expect.poll(async () => Math.abs((await getEdgeY()) - expectedY)).toBeLessThan(MAX_ROUNDING_ERROR_PX);
}

test('history pages in both directions from a linked message without moving', async ({
  server,
  openPage,
}) => {
  const { alice, bob, room } = await createChatGroup(server);
  const notes = await sendNotes(bob, room.id, 180);
  const page = await openPage(alice, `/chats/${room.id}?message=${notes[70]!.id}`, {
    viewport: { width: 1440, height: 600 },
  });
  await expect(getMessageRow(page, 'Note 70.')).toBeInViewport();

  await expectStablePaging(page, 'before', -5000);
  await expectStablePaging(page, 'after', 9000);

  await page.getByRole('button', { name: 'Jump to latest' }).click();
  await expect(getMessageRow(page, 'Note 179.')).toBeInViewport();
});

test('a long backlog offers a jump to the "New messages" line', async ({ server, openPage }) => {
  const { alice, bob, room } = await createChatGroup(server);
  const notes = await sendNotes(bob, room.id, 100);
  await alice.readRoom(room.id, notes[9]!.seq);
  const page = await openPage(alice, `/chats/${room.id}`, PHONE);
  await expect(getMessageRow(page, 'Note 99.')).toBeInViewport();

  await page.getByRole('button', { name: 'First unread' }).click();

  await expect(page.getByText('New messages')).toBeInViewport();
  await expect(getMessageRow(page, 'Note 10.')).toBeInViewport();
});

test('a link to the first message offers a jump to the latest', async ({ server, openPage }) => {
  const { alice, bob, room } = await createChatGroup(server);
  const notes = await sendNotes(bob, room.id, 22);
  const page = await openPage(alice, `/chats/${room.id}?message=${notes[0]!.id}`, PHONE);

  await page.getByRole('button', { name: 'Jump to latest' }).click();

  await expect(getMessageRow(page, 'Note 21.')).toBeInViewport();
});

test('cached messages are readable after a restart with the server unreachable', async ({
  server,
  openPage,
}) => {
  const { alice, bob, room } = await createChatGroup(server);
  await bob.sendMessage(room.id, 'Gate code 4711');
  const page = await openPage(alice, `/chats/${room.id}`, PHONE);
  await page.waitForFunction(() => JSON.stringify({ ...localStorage }).includes('Gate code 4711'));

  await page.route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => route.abort(),
  );
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.reload();

  await expect(page.getByRole('status').getByText('Offline')).toBeVisible();
  await expect(getMessageRow(page, 'Gate code 4711')).toContainText('Bob Tanaka');
});

test('a hidden tab reads nothing until it is shown', async ({ server, openPage }) => {
  const { alice, bob, room } = await createChatGroup(server);
  const getReadSeq = async () => (await bob.syncRooms()).memberships[0]!.lastReadSeq;
  const readMessage = await alice.sendMessage(room.id, 'Seen');
  const page = await openPage(bob, `/chats/${room.id}`);
  await expect.poll(getReadSeq).toBe(readMessage.seq);

  await setVisibility(page, 'hidden');
  const missed = await alice.sendMessage(room.id, 'Missed');
  await getMessageRow(page, 'Missed').hover();
  expect(await getReadSeq()).toBe(readMessage.seq);

  await setVisibility(page, 'visible');
  await expect.poll(getReadSeq).toBe(missed.seq);
});
