import type { Page } from '@playwright/test';
import type { PushPayload } from '@/contract/notifications';
import { sendClockAction } from '../support/attendance';
import { createDirectChat, fetchNotificationState, listNotifications } from '../support/notifications';
import { expect, PHONE_WIDTH, test } from './support';
import { setVisibility } from './support/visibility';

const NOTIFYING_DEVICE = { serviceWorkers: 'allow' as const, permissions: ['notifications'] };

function listDesktopNotifications(page: Page) {
  return page.evaluate(async () => {
    const notifications = await (await navigator.serviceWorker.ready).getNotifications();
    return notifications.map(({ title, body }) => `${title}: ${body}`);
  });
}

test('a room in a hidden tab notifies and stays unread, until another device reads it', async ({
  server,
  openPage,
}) => {
  const { alice, bob, directRoom } = await createDirectChat(server);
  const page = await openPage(bob, `/chats/${directRoom.id}`, NOTIFYING_DEVICE);
  await page.getByRole('textbox', { name: 'Message' }).waitFor();
  await listDesktopNotifications(page);
  await setVisibility(page, 'hidden');

  const { seq } = await alice.sendMessage(directRoom.id, 'Lunch?');

  await expect.poll(() => listDesktopNotifications(page)).toEqual(['Alice Park: Lunch?']);
  await expect(page).toHaveTitle('(1) Madang');
  await expect(page.locator('link[rel~="icon"]')).toHaveAttribute('href', /^data:image\/png/);
  expect((await bob.syncRooms()).memberships).toContainEqual(expect.objectContaining({ unreadCount: 1 }));

  await bob.readRoom(directRoom.id, seq);

  await expect.poll(() => listDesktopNotifications(page)).toEqual([]);
  await expect(page).toHaveTitle('Madang');
});

test('pressing a desktop notification opens its room', async ({ server, openPage }) => {
  const { alice, bob, directRoom } = await createDirectChat(server);
  const page = await openPage(bob, '/chats', NOTIFYING_DEVICE);
  await page.getByText('Launch', { exact: true }).waitFor();
  await listDesktopNotifications(page);
  await alice.sendMessage(directRoom.id, 'Lunch?');
  await expect.poll(() => listDesktopNotifications(page)).toHaveLength(1);

  // A script cannot click the desktop, and its own event may neither extend the worker's life nor focus a tab.
  await page.context().serviceWorkers()[0]!
    .evaluate(`registration.getNotifications().then(([notification]) => {
    const event = new NotificationEvent('notificationclick', { notification });
    dispatchEvent(Object.assign(event, { waitUntil: (promise) => promise.catch(() => {}) }));
  })`);

  await expect(page).toHaveURL(`/app/chats/${directRoom.id}`);
});

test('messages after a clock-out are held, and summarised at the clock-in', async ({ server, openPage }) => {
  const { alice, bob, directRoom } = await createDirectChat(server);
  await sendClockAction(bob, 'in');
  const page = await openPage(bob, '/chats', { ...NOTIFYING_DEVICE, width: PHONE_WIDTH });
  await listDesktopNotifications(page);
  await page.clock.install();
  await sendClockAction(bob, 'out');
  await page.getByText('Notifications are held until').waitFor();

  await alice.sendMessage(directRoom.id, 'No hurry');
  await alice.sendMessage(directRoom.id, 'Could you check the quote?');
  await page.getByText('Could you check the quote?').waitFor();
  await page.clock.runFor(2000);
  await sendClockAction(bob, 'in');

  await expect.poll(() => listDesktopNotifications(page)).toEqual(['While you were off: 2 messages']);
  await page.getByRole('button', { name: 'While you were off' }).click();
  await page.getByRole('button', { name: /Alice Park.*2 messages/ }).click();
  await expect(page.getByText('No hurry')).toBeVisible();
});

test('"Notify anyway" applies to the next message only', async ({ server, openPage }) => {
  const { alice, bob, directRoom } = await createDirectChat(server);
  await sendClockAction(bob, 'in');
  await sendClockAction(bob, 'out');
  const page = await openPage(alice, `/chats/${directRoom.id}`);
  const notice = page.getByText(/^Off work, back .* at 09:00 their time$/);
  await notice.waitFor();

  await page.getByRole('button', { name: 'Notify anyway' }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill('The site is down');
  await page.keyboard.press('Enter');

  await expect
    .poll(() => listNotifications(bob))
    .toMatchObject([{ type: 'urgentMessage', preview: 'The site is down' }]);
  await expect(notice).toBeVisible();
});

test('the service worker shows a push in the language of its payload', async ({ server, openPage }) => {
  const page = await openPage(null, '/sign-in', NOTIFYING_DEVICE);
  await listDesktopNotifications(page);
  const devTools = await page.context().newCDPSession(page);
  const registrationId = await new Promise<string>((resolve) => {
    devTools.on('ServiceWorker.workerRegistrationUpdated', ({ registrations: [registration] }) => {
      if (registration) resolve(registration.registrationId);
    });
    void devTools.send('ServiceWorker.enable');
  });
  const payload: PushPayload = {
    language: 'es',
    notification: { type: 'dueTodo', todoId: 'todo', preview: 'Informe' },
  };

  await devTools.send('ServiceWorker.deliverPushMessage', {
    origin: server.url,
    registrationId,
    data: JSON.stringify(payload),
  });

  await expect.poll(() => listDesktopNotifications(page)).toEqual(['Vence una tarea: Informe']);
});

test('Settings saves quiet hours and shows that the server has no push', async ({ admin, openPage }) => {
  const page = await openPage(admin, '/settings/notifications');
  await expect(page.getByText('No push: it is not set up')).toBeVisible();

  await page.getByRole('switch', { name: 'Hold in quiet hours' }).click();
  await page.getByRole('button', { name: 'Quiet hours' }).click();
  await page.getByRole('textbox', { name: 'From' }).fill('21:30');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('21:30 – 07:00')).toBeVisible();
  expect((await fetchNotificationState(admin)).settings.holdsInQuietHours).toBe(true);
});
