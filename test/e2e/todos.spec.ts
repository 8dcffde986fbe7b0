import { todoEndpoints } from '@/contract/todos';
import { expect, PHONE_WIDTH, test } from './support';

function createTodo(account, body) {
  return account.callEndpoint(todoEndpoints.createTodo, { body });
}

test('a to-do is added and completed on a phone', async ({ admin, openPage }) => {
  const page = await openPage(admin, '/todos', { width: PHONE_WIDTH });
  await page.getByRole('button', { name: 'New to-do' }).first().click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Book the room');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('checkbox', { name: 'Book the room' }).click();
  await expect(page.getByText('Nothing to do')).toBeVisible();
  await page.getByRole('radio', { name: 'Done' }).click();
  await expect(page.getByRole('checkbox', { name: 'Book the room' })).toBeChecked();
});

test('editing the title keeps an overdue due date', async ({ admin, openPage }) => {
  await createTodo(admin, { title: 'Draft', dueAt: '2020-03-08T09:30:00Z' });
  const page = await openPage(admin, '/todos', { timezoneId: 'Asia/Seoul' });
  await page.getByRole('button', { name: 'Draft' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Final');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('button', { name: 'Final Overdue · Mar 8, 2020 18:30' })).toBeVisible();
});

test('to-dos are readable after a reload with their endpoint unreachable', async ({ admin, openPage }) => {
  await createTodo(admin, { title: 'Cached item' });
  const page = await openPage(admin, '/todos');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Cached item'));
  await page.route(
    ({ pathname }) => pathname === '/todos',
    (route) => route.abort(),
  );
  await page.reload();
  await expect(page.getByRole('checkbox', { name: 'Cached item' })).toBeVisible();
});

test('a to-do that is saved again after a lost response is stored once', async ({ admin, openPage }) => {
  const page = await openPage(admin, '/todos');
  await page.getByRole('button', { name: 'New to-do' }).first().click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Book the room');
  await page.route(`${admin.server.url}/todos`, (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toBeVisible();

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await admin.callEndpoint(todoEndpoints.listTodos, { query: {} })).openCount).toBe(1);
});
