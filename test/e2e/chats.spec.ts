import type { Locator, Page } from '@playwright/test';
import { range } from 'es-toolkit';
import { createMentionToken } from '@/contract/mentions';
import { messageEndpoints } from '@/contract/messages';
import { createChatGroup } from '../support/chat';
import { getMessageRow, getTimeline, PHONE, sendText } from './conversation/room-page';
import { expect, test } from './support';

function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

async function chooseMenuItem(page: Page, buttonName: string, itemName: string) {
  await getButton(page, buttonName).click();
  await page.getByRole('menuitem', { name: itemName }).click();
}

function confirmDialog(page: Page, buttonName: string) {
  return getButton(page.getByRole('dialog').or(page.getByRole('alertdialog')), buttonName).click();
}

test('a first direct chat starts from the empty state, and Back returns to the list', async ({
  server,
  openPage,
}) => {
  const { carol } = await createChatGroup(server);
  const page = await openPage(carol, '/chats', PHONE);

  await getButton(page, 'Start a chat').click();
  await page.getByRole('searchbox').fill('tanaka');
  await getButton(page, /Bob Tanaka/).click();
  await sendText(page, 'Hello Bob');
  await getButton(page, 'Back').click();

  await expect(getButton(page, /^Online Bob Tanaka.*You: Hello Bob/)).toBeVisible();
});

test('a new group and a new channel open after they are created', async ({ server, openPage }) => {
  const { carol } = await createChatGroup(server);
  const page = await openPage(carol, '/chats');

  await chooseMenuItem(page, 'New conversation', 'New group');
  await page.getByRole('checkbox', { name: 'Alice Park' }).click();
  await page.getByRole('checkbox', { name: 'Bob Tanaka' }).click();
  await getButton(page, 'Create group').click();
  await expect(page.getByRole('heading', { name: 'Alice Park, Bob Tanaka' })).toBeVisible();

  await chooseMenuItem(page, 'New conversation', 'New channel');
  await page.getByRole('textbox', { name: 'Channel name' }).fill('finance');
  await getButton(page, 'Create channel').click();
  await expect(page.getByRole('heading', { name: 'finance' })).toBeVisible();
});

test('a channel name that is in use is refused beside its field', async ({ server, openPage }) => {
  const { alice, carol } = await createChatGroup(server);
  await alice.createRoom('channel', [], { name: 'general', isPublic: true });
  const page = await openPage(carol, '/chats/new-channel', PHONE);

  await page.getByRole('textbox', { name: 'Channel name' }).fill('General');
  await getButton(page, 'Create channel').click();

  await expect(page.getByRole('alert')).toHaveText(['This name is already in use.']);
});

test('a public channel appears in the browse list, and can be joined and left', async ({
  server,
  openPage,
}) => {
  const { alice, carol } = await createChatGroup(server);
  const page = await openPage(carol, '/chats', PHONE);
  await chooseMenuItem(page, 'New conversation', 'Browse channels');
  await expect(page.getByText('No public channels yet')).toBeVisible();

  await alice.createRoom('channel', [], { name: 'general', isPublic: true });
  await getButton(page, 'Join general').click();
  await expect(getTimeline(page).getByText('Carol Nguyen joined')).toBeVisible();

  await getButton(page, 'Members and details').click();
  await getButton(page, 'Leave').click();
  await confirmDialog(page, 'Leave');
  await expect(getButton(page, 'Start a chat')).toBeVisible();
});

test("muting a room from its row removes it from the tab's total", async ({ server, openPage }) => {
  const { alice, bob, room } = await createChatGroup(server);
  const page = await openPage(bob, '/chats');
  const chatsLink = page.getByRole('link', { name: 'Chats' });
  await alice.sendMessage(room.id, 'Prices are final');
  await expect(chatsLink).toContainText('1');

  await getButton(page, /^Launch/).click({ button: 'right' });
  await page.getByRole('menuitem', { name: 'Mute' }).click();

  await expect(getButton(page, /^Launch.*Muted.*1 unread message/)).toBeVisible();
  await expect(chatsLink).not.toContainText('1');
});

test("the manager's changes in Room details reach another member's list", async ({ server, openPage }) => {
  const { alice, carol, room } = await createChatGroup(server);
  const page = await openPage(alice, `/chats/${room.id}/details`);
  const carolPage = await openPage(carol, '/chats', { ...PHONE, language: 'es' });

  await getButton(page, 'Add members').click();
  await page.getByRole('checkbox', { name: 'Carol Nguyen' }).click();
  await confirmDialog(page, 'Add');
  await expect(getButton(carolPage, /Alice Park añadió a Carol Nguyen/)).toBeVisible();

  await getButton(page, 'Edit name and topic').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Release');
  await confirmDialog(page, 'Save');
  await expect(getButton(carolPage, /^Release/)).toBeVisible();

  await getButton(page, 'Archive').click();
  await confirmDialog(page, 'Archive');
  await carolPage.getByRole('radio', { name: 'Archivados' }).click();
  await expect(getButton(carolPage, /archivó la sala/)).toBeVisible();

  await chooseMenuItem(page, 'Options for Carol Nguyen', 'Remove from room');
  await confirmDialog(page, 'Remove from room');
  await expect(carolPage.getByText('Aún no hay conversaciones')).toBeVisible();
});

test('the mention list and the pin list both open the room at the message', async ({ server, openPage }) => {
  const { alice, bob, room } = await createChatGroup(server);
  const message = await alice.sendMessage(room.id, `Please review, ${createMentionToken(bob.id)}`);
  await alice.callEndpoint(messageEndpoints.pinMessage, { params: message, body: { isPinned: true } });
  const messageUrl = `/app/chats/${room.id}?message=${message.id}`;
  const page = await openPage(bob, '/chats', PHONE);

  await getButton(page, 'Mentions and replies').click();
  await getButton(page, /Mentioned you · Launch/).click();
  await expect(page).toHaveURL(messageUrl);

  await getButton(page, 'Members and details').click();
  await getButton(page, 'Pinned messages').click();
  await getButton(page, /Please review, @Bob Tanaka/).click();
  await expect(page).toHaveURL(messageUrl);
  await expect(getMessageRow(page, 'Please review')).toBeVisible();
});

test('the room list keeps its scroll offset when a room opens beside it', async ({ server, openPage }) => {
  const { alice } = await createChatGroup(server);
  await alice.createRoom('channel', [], { name: 'Oldest' });
  await Promise.all(range(60).map((index) => alice.createRoom('channel', [], { name: `Depot ${index}` })));
  const page = await openPage(alice, '/chats');
  await page.getByText('Depot').first().hover();
  await page.mouse.wheel(0, 10_000);

  await getButton(page, /^Oldest/).click();

  await expect(getButton(page, /^Oldest/).and(page.locator('[aria-current]'))).toBeInViewport();
});
