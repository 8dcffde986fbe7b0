import { expect, PHONE_WIDTH, test } from './support';

test('acceptance check 12: the interface is still in Vietnamese after a restart', async ({
  admin,
  openPage,
}) => {
  const page = await openPage(admin, '/settings', { width: PHONE_WIDTH });
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Tiếng Việt' }).click();
  await expect(page.getByRole('heading', { name: 'Cài đặt' })).toBeVisible();

  await page.goto('/app');

  await expect(page.getByRole('link', { name: 'Trò chuyện' })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'vi');
});

test("the browser's Back returns through the screens opened from the sidebar", async ({
  admin,
  openPage,
}) => {
  const titleByName = { chats: 'Chats', org: 'Org chart', systems: 'Internal systems', settings: 'Settings' };
  const names = ['chats', 'org', 'chats', 'settings', 'org', 'systems', 'settings'] as const;
  const page = await openPage(admin, '/chats');

  async function expectScreen(name: keyof typeof titleByName) {
    await expect(page.getByRole('heading', { name: titleByName[name], exact: true })).toBeVisible();
    await expect(page).toHaveURL(`/app/${name}`);
    // The router writes the history entry in an effect, after the screen has rendered.
    await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 })));
  }

  await expectScreen('chats');
  for (const name of names.slice(1)) {
    await page.getByRole('link', { name: titleByName[name] }).click();
    await expectScreen(name);
  }

  for (const name of names.slice(0, -1).reverse()) {
    await page.goBack();
    await expectScreen(name);
  }
});

test('an unknown address offers the way back to Chats', async ({ admin, openPage }) => {
  const page = await openPage(admin, '/no/such/screen');

  await page.getByRole('button', { name: 'Go to Chats' }).click();

  await expect(page).toHaveURL('/app/chats');
});

test("a member signs out from a phone's drawer", async ({ admin, openPage }) => {
  const page = await openPage(admin, '/chats', { width: PHONE_WIDTH, hasTouch: true, isMobile: true });

  await page.getByRole('button', { name: 'Open menu' }).tap();
  await page.getByRole('button', { name: 'Sign out' }).tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).tap();

  await expect(page.getByLabel('Work e-mail')).toBeVisible();
});

test("the browser's Back returns from a profile opened in a phone's drawer", async ({ admin, openPage }) => {
  const page = await openPage(admin, '/more', { width: PHONE_WIDTH, hasTouch: true, isMobile: true });
  await page.getByRole('button', { name: 'Open menu' }).tap();
  await page.getByRole('button', { name: 'My profile' }).tap();
  await expect(page).toHaveURL(`/app/members/${admin.id}`);

  await page.goBack();

  await expect(page.getByRole('heading', { name: 'More' })).toBeVisible();
});

test("the sidebar shows the member's own presence", async ({ admin, openPage }) => {
  const page = await openPage(admin, '/chats');

  await expect(page.getByRole('button', { name: 'Account' }).getByLabel('Online')).toBeVisible();
});
