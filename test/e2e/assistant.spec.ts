import { askQuestion, createPost } from '../support/search';
import { expect, PHONE_WIDTH, test } from './support';

test('a suggested question gets a quoted answer whose citation opens the post', async ({
  admin,
  openPage,
}) => {
  const { id } = await createPost(admin, { title: 'Handbook', body: 'Expense reports are due on the 5th.' });
  const page = await openPage(admin, '/assistant', { width: PHONE_WIDTH });
  await page.getByRole('button', { name: 'When are expense reports due?' }).click();
  await expect(page.getByText('Expense reports are due on the 5th. [1]')).toBeVisible();
  await page.getByRole('link', { name: '[1] Handbook' }).click();
  await expect(page).toHaveURL(`/app/workboard/${id}`);
});

test('the assistant is disabled offline', async ({ admin, openPage }) => {
  await askQuestion(admin, 'Where do I park?');
  const page = await openPage(admin, '/assistant');
  await expect(page.getByText('I found no source')).toBeVisible();
  await page.getByRole('textbox', { name: 'Ask a question' }).fill('Anything');
  await page.context().setOffline(true);
  await expect(page.getByRole('button', { name: 'Send question' })).toBeDisabled();
});
