import { act, screen, userEvent } from '@testing-library/react-native';
import { searchEndpoints } from '@/contract/search';
import { createFakeSocket } from '@/test/fakes/fake-socket';
import { createMember, renderApp, stubEndpoint } from '../support';

const NO_RESULTS = { members: [], departments: [], messages: [], files: [], posts: [], groupsWithMore: [] };
const POST_RESULT = {
  id: '00000000-0000-4000-8000-000000000010',
  authorId: createMember().id,
  createdAt: '2027-01-04T00:00:00.000Z',
  heading: { text: 'Budget review', ranges: [{ start: 0, end: 3 }] },
  snippet: { text: '', ranges: [] },
};

async function typeQuery(results) {
  stubEndpoint(searchEndpoints.searchWorkspace, () => results);
  await renderApp('/search');
  await userEvent.type(await screen.findByPlaceholderText('Search'), 'bud');
}

test('a result opens its source', async () => {
  await typeQuery({ ...NO_RESULTS, posts: [POST_RESULT] });

  await userEvent.press(await screen.findByText('Budget review'));

  expect(screen).toHavePathname(`/workboard/${POST_RESULT.id}`);
});

test('a query without matches shows the empty state', async () => {
  await typeQuery(NO_RESULTS);

  expect(await screen.findByText('No results')).toBeOnTheScreen();
});

test('the room in the address limits the search to that room', async () => {
  const roomId = '00000000-0000-4000-8000-000000000020';
  const handleSearch = jest.fn(() => NO_RESULTS);
  stubEndpoint(searchEndpoints.searchWorkspace, handleSearch);

  await renderApp(`/search?room=${roomId}&q=bud`);
  await screen.findByText('No results');

  expect(handleSearch.mock.lastCall).toMatchObject([{ query: { q: 'bud', roomId } }]);
});

test('"Clear filters" is disabled once no filter is set', async () => {
  await renderApp('/search?room=00000000-0000-4000-8000-000000000020');
  await userEvent.press(await screen.findByRole('button', { name: 'Filters' }));

  await userEvent.press(await screen.findByRole('button', { name: 'Clear filters', disabled: false }));

  expect(screen.getByRole('button', { name: 'Clear filters' })).toBeDisabled();
});

test('search is disabled offline', async () => {
  const socket = createFakeSocket();
  await renderApp('/search', { services: { createSocket: () => socket } });

  act(() => socket.setReachable(false));

  expect(await screen.findByText('Search needs a connection')).toBeOnTheScreen();
});
