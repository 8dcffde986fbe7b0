import { act, screen, userEvent } from '@testing-library/react-native';
import { assistantEndpoints } from '@/contract/assistant';
import { createFakeSocket } from '@/test/fakes/fake-socket';
import { renderApp, stubEndpoint } from '../support';

// `LegendList` renders no row before a native layout pass.
jest.mock('@legendapp/list/react-native', () => ({
  LegendList: jest.requireActual('react-native').FlatList,
}));

const QUESTION = 'When are expense reports due?';
const CITATION = {
  type: 'post',
  id: '00000000-0000-4000-8000-000000000010',
  title: 'Expenses',
  createdAt: '2027-01-04T00:00:00.000Z',
};
const TURN = {
  id: 1,
  question: QUESTION,
  kind: 'quoted',
  answer: '> On the fifth [1]',
  citations: [CITATION],
};

async function renderAssistant(turns, socket = createFakeSocket()) {
  stubEndpoint(assistantEndpoints.listTurns, () => ({ turns: [...turns], nextCursor: null }));
  await renderApp('/assistant', { services: { createSocket: () => socket } });
}

test('a suggested question shows its answer', async () => {
  const turns: object[] = [];
  stubEndpoint(assistantEndpoints.askQuestion, () => {
    turns.push(TURN);
    return TURN;
  });
  await renderAssistant(turns);

  await userEvent.press(await screen.findByRole('button', { name: QUESTION }));

  expect(await screen.findByText('On the fifth [1]')).toBeOnTheScreen();
});

test('a citation opens its source', async () => {
  await renderAssistant([TURN]);

  await userEvent.press(await screen.findByText('[1] Expenses'));

  expect(screen).toHavePathname(`/workboard/${CITATION.id}`);
});

test('a refused question returns to the field', async () => {
  stubEndpoint(assistantEndpoints.askQuestion, () => ({ error: { code: 'rate_limited' } }));
  await renderAssistant([]);

  await userEvent.press(await screen.findByRole('button', { name: QUESTION }));

  expect(await screen.findByDisplayValue(QUESTION)).toBeOnTheScreen();
});

test('questions are disabled offline', async () => {
  const socket = createFakeSocket();
  await renderAssistant([], socket);
  await screen.findByRole('button', { name: QUESTION, disabled: false });

  act(() => socket.setReachable(false));

  expect(await screen.findByRole('button', { name: QUESTION, disabled: true })).toBeOnTheScreen();
});
