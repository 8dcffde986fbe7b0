import { addMember } from '../support/accounts';
import { createPost } from '../support/search';
import { expect, PHONE_WIDTH, test } from './support';

test('a new post with Markdown and a file appears live for a colleague', async ({ admin, openPage }) => {
  const readerPage = await openPage(await addMember(admin), '/workboard', { width: PHONE_WIDTH });
  await expect(readerPage.getByText('Share the first update')).toBeVisible();

  const page = await openPage(admin, '/workboard/new');
  await page.getByRole('textbox', { name: 'Title' }).fill('Office move');
  await page.getByRole('textbox', { name: 'Text' }).fill('We move on **Monday**.');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /Attach/ }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'plan.bin', mimeType: 'application/octet-stream', buffer: Buffer.from('plan') });
  await expect(page.getByText('plan.bin')).toBeVisible();
  await page.getByRole('button', { name: 'Publish' }).click();

  await expect(page).toHaveURL(/\/workboard$/);
  await expect(readerPage.getByRole('article', { name: 'Office move' })).toContainText(
    /We move on Monday\..*plan\.bin/,
  );
});

test('Shift+Enter breaks the line of a comment and Enter sends it', async ({ admin, openPage }) => {
  const { id } = await createPost(admin);
  const page = await openPage(admin, `/workboard/${id}`);
  const input = page.getByRole('textbox', { name: 'Write a comment' });
  for (const key of ['a', 'Shift+Enter', 'b']) await input.press(key);
  await expect(input).toHaveValue('a\nb');
  await input.press('Enter');
  await expect(input).toHaveValue('');
});

test('a comment appears under its post', async ({ admin, openPage }) => {
  const { id } = await createPost(admin);
  const page = await openPage(admin, `/workboard/${id}`, { width: PHONE_WIDTH });
  await page.getByRole('textbox', { name: 'Write a comment' }).fill('Sounds good');
  await page.getByRole('button', { name: 'Send comment' }).click();
  await expect(page.getByRole('textbox', { name: 'Write a comment' })).toBeEmpty();
  await expect(page.getByText('Sounds good')).toBeVisible();
});

test('an admin removes the post of another member', async ({ admin, openPage }) => {
  const { id } = await createPost(await addMember(admin));
  const page = await openPage(admin, `/workboard/${id}`);
  await page.getByRole('button', { name: 'Post actions' }).click();
  await page.getByRole('menuitem', { name: 'Delete' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('This post was deleted')).toBeVisible();
});

test("Enter in a post's title leaves the title unchanged", async ({ admin, openPage }) => {
  const page = await openPage(admin, '/workboard/new');
  const titleInput = page.getByRole('textbox', { name: 'Title' });
  await titleInput.fill('Move');

  for (const key of ['ArrowLeft', 'Enter']) await titleInput.press(key);

  await expect(titleInput).toHaveValue('Move');
});
