import { addMember, signInMember } from '../support/accounts';
import { expect, PHONE_WIDTH, test } from './support';

test('a member signs out their other device from Settings', async ({ admin, openPage }) => {
  await signInMember(admin.server, admin.member);
  const page = await openPage(admin, '/settings', { width: PHONE_WIDTH });
  await page.getByRole('button', { name: 'Signed-in devices' }).click();
  await expect(page.getByText('This device', { exact: true })).toBeVisible();
  const signOutButtons = page.getByRole('group').getByRole('button', { name: 'Sign out' });
  const deviceCount = await signOutButtons.count();
  await signOutButtons.first().click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(signOutButtons).toHaveCount(deviceCount - 1);
});

test("an admin signs out a member's device", async ({ admin, openPage }) => {
  await addMember(admin, 'Bob Tanaka');
  const page = await openPage(admin, '/admin/members');
  await page.getByRole('button', { name: 'Actions for Bob Tanaka' }).click();
  await page.getByRole('menuitem', { name: 'Signed-in devices' }).click();
  await page.getByRole('group').getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('No signed-in devices')).toBeVisible();
});
