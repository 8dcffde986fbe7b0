import { screen } from '@testing-library/react-native';
import { todoEndpoints } from '@/contract/todos';
import { usageEndpoints } from '@/contract/usage';
import { renderApp, stubEndpoint } from '../support';

test('the To-dos row shows the open count', async () => {
  stubEndpoint(todoEndpoints.listTodos, () => ({ todos: [], openCount: 4, nextOffset: null }));

  await renderApp('/more');

  expect(await screen.findByText('4 open')).toBeOnTheScreen();
});

test.each([
  { storageUsedBytes: 380, seatCount: 5, expected: '38%' },
  { storageUsedBytes: 380, seatCount: 45, expected: '90%' },
])('the Plan usage row shows the higher share, $expected', async ({ expected, ...used }) => {
  const usage = { plan: 'free', storageLimitBytes: 1000, memberLimit: 50, ...used };
  stubEndpoint(usageEndpoints.getUsage, () => ({ usage }));

  await renderApp('/more');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
