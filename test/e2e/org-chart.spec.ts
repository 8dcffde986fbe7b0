import { readFile } from 'node:fs/promises';
import { range } from 'es-toolkit';
import { addMember, deactivateMember } from '../support/accounts';
import { createImage } from '../support/files';
import { createDepartment, createSystemLink, importCsv, updateMember } from '../support/organization';
import { expect, PHONE_WIDTH, test } from './support';
import { selectOption } from './support/forms';

/** Mai works in Sales > Hanoi. */
async function createCompany(admin) {
  const sales = await createDepartment(admin, 'Sales');
  const hanoi = await createDepartment(admin, 'Hanoi', { parentId: sales.id });
  const mai = await addMember(admin, 'Nguyễn Mai');
  await updateMember(admin, mai.id, { departmentId: hanoi.id, phone: '+84 24 5550 0101' });
  return { hanoi, mai };
}

test('a member browses the org chart to a colleague and opens their chat', async ({ admin, openPage }) => {
  await createCompany(admin);
  const page = await openPage(admin, '/org', { width: PHONE_WIDTH });
  await page.getByRole('button', { name: 'Sales, 1 member' }).click();
  await page.getByRole('button', { name: 'Hanoi, 1 member' }).click();
  await page.getByRole('button', { name: 'Nguyễn Mai' }).click();
  await page.getByRole('button', { name: 'Chat', exact: true }).click();
  await expect(page).toHaveURL(/\/chats\/[\w-]{36}/);
});

test('browser Back returns to the previous profile on PC', async ({ admin, openPage }) => {
  await createCompany(admin);
  const page = await openPage(admin, '/org');
  await page.getByRole('searchbox', { name: 'Find people' }).fill('nguyen');
  await page.getByRole('button', { name: 'Nguyễn Mai' }).click();
  await expect(page.getByRole('heading', { name: 'Nguyễn Mai' })).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('heading', { name: admin.member.name })).toBeVisible();
});

test('a department link expands the tree and scrolls to the department', async ({ admin, openPage }) => {
  const rows = range(40).map((index) => `m${index}@example.com,Member ${index},Team ${index}`);
  await importCsv(admin, ['email,name,department', ...rows].join('\n'));
  const { hanoi } = await createCompany(admin);
  const page = await openPage(admin, `/org?department=${hanoi.id}`, { width: PHONE_WIDTH });
  await expect(page.getByRole('button', { name: 'Nguyễn Mai' })).toBeInViewport();
});

test('the org chart is readable after a reload with the API unreachable', async ({ admin, openPage }) => {
  const { hanoi } = await createCompany(admin);
  const page = await openPage(admin, `/org?department=${hanoi.id}`);
  await page.waitForFunction(() =>
    ['Hanoi', 'Nguyễn Mai'].every((text) => JSON.stringify(localStorage).includes(text)),
  );
  await page.route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => route.abort(),
  );
  await page.reload();
  await expect(page.getByRole('button', { name: 'Nguyễn Mai' })).toBeVisible();
});

test('Save contact downloads a vCard on PC', async ({ admin, openPage }) => {
  const { mai } = await createCompany(admin);
  const page = await openPage(admin, `/members/${mai.id}`);
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save contact' }).click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain('FN:Nguyễn Mai');
});

test('a member edits their own profile', async ({ admin, openPage }) => {
  const mai = await addMember(admin, 'Mai');
  const page = await openPage(mai, `/members/${mai.id}`);
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Mai Nguyen');
  await page.getByRole('textbox', { name: 'Work starts' }).fill('08:00');
  await page.getByRole('checkbox', { name: 'Sat' }).click();
  await selectOption(page, 'Time zone', 'Asia/Ho Chi Minh', { query: 'vietnam' });
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('heading', { name: 'Mai Nguyen' })).toBeVisible();
  await expect(page.getByText('08:00–18:00 · Mon–Sat')).toBeVisible();
  await expect(page.getByText(/\d\d:\d\d Indochina Time/)).toBeVisible();
});

test("a new photo appears on a colleague's screen", async ({ admin, openPage }) => {
  const mai = await addMember(admin, 'Mai');
  const [page, colleaguePage] = await Promise.all([
    openPage(mai, `/members/${mai.id}`),
    openPage(admin, '/org'),
  ]);
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a photo' }).click();
  const buffer = await createImage(64, 64).png().toBuffer();
  await (await fileChooser).setFiles({ name: 'mai.png', mimeType: 'image/png', buffer });
  await expect(colleaguePage.getByRole('button', { name: /Mai/ }).locator('img')).toHaveJSProperty(
    'naturalWidth',
    64,
  );
});

test('a deactivated member is marked "(left)" on an open profile', async ({ admin, openPage }) => {
  const mai = await addMember(admin, 'Mai');
  const page = await openPage(admin, `/members/${mai.id}`);
  await expect(page.getByRole('heading', { name: 'Mai' })).toBeVisible();
  await deactivateMember(admin, mai.id);
  await expect(page.getByRole('heading', { name: 'Mai (left)' })).toBeVisible();
});

test('an internal system opens in a new tab on PC', async ({ admin, server, openPage }) => {
  const { url } = await createSystemLink(admin, 'Status', `${server.url}/healthz`);
  const page = await openPage(admin, '/systems');
  const newTab = page.context().waitForEvent('page');
  await page.getByRole('button', { name: 'Status' }).click();
  await expect(await newTab).toHaveURL(url);
});
