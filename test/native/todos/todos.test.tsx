import { act, screen, userEvent } from '@testing-library/react-native';
import { todoEndpoints, TODOS_TOPIC } from '@/contract/todos';
import { TodosScreen } from '@/features/todos';
import { i18n } from '@/lib/i18n';
import { invalidateTopic } from '@/lib/query';
import { renderScreen, stubEndpoint } from '../support';

const TODO = {
  id: '00000000-0000-4000-8000-000000000010',
  title: 'Book a room',
  status: 'open',
  dueAt: null,
};

async function renderTodos(initialTodos) {
  let todos = initialTodos;
  stubEndpoint(todoEndpoints.listTodos, ({ query }) => ({
    todos: todos.filter(({ status }) => status === (query as { status: string }).status),
    nextOffset: null,
  }));
  for (const endpoint of [todoEndpoints.createTodo, todoEndpoints.updateTodo]) {
    stubEndpoint(endpoint, ({ body }) => {
      todos = [{ ...TODO, ...body }];
      return { todo: todos[0] };
    });
  }
  await renderScreen(<TodosScreen />);
}

test('a saved to-do appears in the open list', async () => {
  await renderTodos([]);

  await userEvent.press(screen.getAllByRole('button', { name: 'New to-do' })[0]!);
  await userEvent.type(await screen.findByLabelText('Title'), 'Call Mai');
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('checkbox', { name: 'Call Mai' })).not.toBeChecked();
});

test('saving again after a failure repeats the client id', async () => {
  await renderTodos([]);
  const createTodo = stubEndpoint(todoEndpoints.createTodo, () => ({ error: { code: 'unavailable' } }));
  await userEvent.press(screen.getAllByRole('button', { name: 'New to-do' })[0]!);
  await userEvent.type(await screen.findByLabelText('Title'), 'Call Mai');
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  await act(() => jest.advanceTimersByTimeAsync(100));

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  const clientIds = createTodo.mock.calls.map(([{ body }]) => body.clientId);
  expect(clientIds).toEqual([expect.any(String), clientIds[0]]);
});

test('a checked to-do moves to the done list', async () => {
  await renderTodos([TODO]);

  await userEvent.press(await screen.findByRole('checkbox', { name: TODO.title }));
  await screen.findByText('Nothing to do');
  await userEvent.press(screen.getByText('Done'));

  expect(await screen.findByRole('checkbox', { name: TODO.title })).toBeChecked();
});

test('Undo reopens a checked to-do', async () => {
  await renderTodos([TODO]);
  await userEvent.press(await screen.findByRole('checkbox', { name: TODO.title }));
  await screen.findByText('Nothing to do');

  await userEvent.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(await screen.findByRole('checkbox', { name: TODO.title })).not.toBeChecked();
});

test('a failed refetch shows a toast over the cached list', async () => {
  await renderTodos([TODO]);
  await screen.findByText(TODO.title);
  stubEndpoint(todoEndpoints.listTodos, () => ({ error: { code: 'unavailable' } }));

  act(() => void invalidateTopic(TODOS_TOPIC));

  expect(await screen.findByText(i18n.t('errors.unavailable'), {}, { timeout: 10_000 })).toBeOnTheScreen();
  expect(screen.getByText(TODO.title)).toBeOnTheScreen();
});
