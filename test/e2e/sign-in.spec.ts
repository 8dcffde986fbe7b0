import { createAdmin, generateEmail, inviteMember } from '../support/accounts';
import { expect, PHONE_WIDTH, test } from './support';
import { submitEmailAndCode } from './support/sign-in';

test('acceptance check 1: the creator of a workspace is its admin and sees the empty Chats state', async ({
  server,
  openPage,
}) => {
  const page = await openPage(null, '/', { width: PHONE_WIDTH });

  await submitEmailAndCode(page, server, generateEmail());
  await page.getByLabel('Workspace name').fill('Acme');
  await page.getByLabel('Your name').fill('Alice Park');
  await page.getByRole('button', { name: 'Create workspace' }).click();

  await expect(page.getByText('No conversations yet')).toBeVisible();
  await page.getByRole('link', { name: 'More' }).click();
  await expect(page.getByRole('button', { name: 'Admin console' })).toBeVisible();
});

test('the link in an invitation fills in the e-mail address', async ({ server, admin, openPage }) => {
  const { email } = await inviteMember(admin, 'Bob Tanaka', `bob+${generateEmail()}`);
  const { text = '' } = await server.mailbox.waitForMail(email, /invited/);

  const page = await openPage(null, String(text.match(/\/sign-in\?email=\S+/)));

  await expect(page.getByLabel('Work e-mail')).toHaveValue(email);
});

test('signing in returns to the requested address', async ({ server, admin, openPage }) => {
  const page = await openPage(null, '/settings?source=link');

  await submitEmailAndCode(page, server, admin.member.email);
  await page.getByRole('button', { name: 'Acme' }).click();

  await expect(page).toHaveURL('/app/settings?source=link');
});

test('a sign-in link cannot lead to another site', async ({ admin, openPage }) => {
  const page = await openPage(admin, `/sign-in?next=${admin.server.url}/healthz`);

  await expect(page).toHaveURL('/app/chats');
});

test('switching workspace in one tab switches the other', async ({ server, admin, openPage }) => {
  await createAdmin(server, { email: admin.member.email, workspaceName: 'Globex' });
  const page = await openPage(admin, '/settings');
  const otherTab = await page.context().newPage();
  await otherTab.goto('/app/settings');
  await expect(otherTab.getByRole('button', { name: 'Account' })).toContainText('Acme');

  await page.getByRole('button', { name: 'Account' }).click();
  await page.getByRole('menuitem', { name: 'Switch to Globex' }).click();

  await expect(otherTab.getByRole('button', { name: 'Account' })).toContainText('Globex');
  await expect(otherTab).toHaveURL('/app/chats');
});

test('signing out offline signs out every tab, and ends the session when the network returns', async ({
  admin,
  openPage,
}) => {
  const page = await openPage(admin, '/sign-in');
  const context = page.context();
  const otherTab = await context.newPage();
  await otherTab.goto('/app/sign-in');
  await otherTab.getByText('No conversations yet').waitFor();
  await page.getByText('No conversations yet').waitFor();
  await context.route('/auth/**', (route) => route.abort());

  await page.getByRole('button', { name: 'Account' }).click();
  await page.getByText('Sign out').click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(otherTab.getByLabel('Work e-mail')).toBeVisible();
  await context.unrouteAll();
  await page.reload();

  await expect(page.getByLabel('Work e-mail')).toBeVisible();
  await expect.poll(() => context.cookies()).toEqual([]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(admin.id);
});

test('three tabs that refresh their token together all stay signed in', async ({ admin, openPage }) => {
  const page = await openPage(admin, '/settings');
  const tabs = [page, await page.context().newPage(), await page.context().newPage()];

  const responses = tabs.map((tab) => tab.waitForResponse('/workspace'));
  await Promise.all(tabs.map((tab) => tab.goto('/app/settings')));

  expect((await Promise.all(responses)).map((response) => response.status())).toEqual([200, 200, 200]);
});
