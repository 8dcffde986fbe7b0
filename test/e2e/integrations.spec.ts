import { IncomingWebhook } from '@slack/webhook';
import { startPartnerServer } from '../fakes/partner-server';
import { addMember } from '../support/accounts';
import { buildCalendar, buildSyncEvent } from '../support/calendars';
import { connectIntegration, createAlertChannel, testIntegration } from '../support/integrations';
import { test as baseTest, expect, PHONE_WIDTH } from './support';
import { selectOption } from './support/forms';

const test = baseTest.extend({
  serverSettings: { OUTBOUND_ALLOW: '127.0.0.1' },
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  partner: async ({}, provide) => {
    const partner = await startPartnerServer();
    partner.state.calendar = buildCalendar();
    await provide(partner);
    partner.close();
  },
});

async function fillNewIntegration(page, kindName, label) {
  await page.getByRole('button', { name: kindName }).click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill(label);
  await selectOption(page, 'Room', 'alerts');
}

test('an admin corrects a mistyped address, tests the calendar and disconnects it', async ({
  admin,
  partner,
  openPage,
}) => {
  await createAlertChannel(admin);
  const page = await openPage(admin, '/admin/integrations');
  const addressField = page.getByRole('textbox', { name: 'Web address' });
  const connectButton = page.getByRole('button', { name: 'Connect', exact: true });
  const card = page.getByRole('group', { name: 'Team calendar' });

  await fillNewIntegration(page, 'Calendar', 'Team calendar');
  await addressField.fill(`${partner.url}/mistyped.ics`);
  await connectButton.click();
  await expect(page.getByRole('dialog').getByText('Nothing was found at this address.')).toBeVisible();

  await addressField.fill(`${partner.url}/calendar.ics`);
  await connectButton.click();
  await card.getByRole('button', { name: 'Test' }).click();
  await expect(page.getByText('A test alert was posted in the room.')).toBeVisible();

  await card.getByRole('button', { name: 'Disconnect' }).click();
  await page.getByLabel('Disconnect “Team calendar”?').getByRole('button', { name: 'Disconnect' }).click();
  await expect(card).toContainText('Disconnected');
});

test("a new webhook's message reaches the open feed, and opens in its room", async ({ admin, openPage }) => {
  const bob = await addMember(admin);
  await createAlertChannel(admin, { memberIds: [bob.id] });
  const feedPage = await openPage(bob, '/integrations', { width: PHONE_WIDTH });
  await expect(feedPage.getByText('No alerts yet')).toBeVisible();
  const adminPage = await openPage(admin, '/admin/integrations', { width: PHONE_WIDTH });
  await fillNewIntegration(adminPage, 'Webhook', 'Build server');
  await adminPage.getByRole('button', { name: 'Connect', exact: true }).click();
  await expect(adminPage.getByRole('button', { name: 'Copy the webhook address' })).toBeInViewport();

  await new IncomingWebhook(await adminPage.getByText('/webhooks/').innerText()).send('Build passed');

  await feedPage.getByRole('button', { name: 'Build passed' }).click();
  await expect(feedPage.getByText('Build server · ')).toBeVisible();
});

test('More counts new alerts until the feed is opened', async ({ admin, openPage }) => {
  await testIntegration(admin, await connectIntegration(admin));
  const page = await openPage(admin, '/more', { width: PHONE_WIDTH });

  await page.getByRole('button', { name: 'Integrations 1 new' }).click();
  await page.getByRole('button', { name: 'Team tool' }).waitFor();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Integrations', exact: true })).toBeVisible();
});

test('each reader sees an alert in their own language and time zone', async ({
  admin,
  partner,
  openPage,
}) => {
  const bob = await addMember(admin);
  const targetRoomId = await createAlertChannel(admin, { memberIds: [bob.id] });
  const calendar = await connectIntegration(admin, {
    kind: 'calendar',
    targetRoomId,
    url: `${partner.url}/calendar.ics`,
  });
  partner.state.calendar = buildCalendar(buildSyncEvent('DTSTART:20990115T080000Z'));
  await testIntegration(admin, calendar);

  const tokyoPage = await openPage(admin, `/chats/${targetRoomId}`, {
    language: 'ja',
    timezoneId: 'Asia/Tokyo',
  });
  const madridPage = await openPage(bob, '/integrations', { language: 'es', timezoneId: 'Europe/Madrid' });

  await expect(tokyoPage.getByText(/2099年1月15日.*17:00/)).toBeVisible();
  await expect(madridPage.getByText(/Nuevo evento: Weekly sync.*09:00/)).toBeVisible();
});
