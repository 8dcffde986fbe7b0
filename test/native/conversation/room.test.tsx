import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState, TextInput } from 'react-native';
import { memberEndpoints } from '@/contract/members';
import { sendMessageEvent, toggleReactionEvent } from '@/contract/messages';
import { typingEvent } from '@/contract/presence';
import type { Room } from '@/contract/rooms';
import { syncEvent } from '@/contract/sync';
import { RoomGuard } from '@/features/conversation/panes/RoomGuard';
import { RoomPane } from '@/features/conversation/panes/RoomPane';
import { createFakeSocket } from '../../fakes/fake-socket';
import { renderScreen, stubEndpoint } from '../support';
import { ALICE, BOB, createMessage, createSyncResponse, ROOM_ID } from './room-fixtures';

// React Native's Jest mock of TextInput lacks this method.
Object.assign(TextInput.prototype, { setSelection: jest.fn() });

// Jest computes no layout, so a virtualised list would render no rows.
jest.mock('@legendapp/list/react-native', () => ({
  LegendList: jest.requireActual('react-native').FlatList,
}));

async function renderRoom({ room = {}, peer = BOB }: { room?: Partial<Room>; peer?: typeof BOB } = {}) {
  AppState.currentState = 'active';
  const socket = createFakeSocket();
  socket.stubEvent(syncEvent, () => createSyncResponse(room, [createMessage(1, 'Lunch?')]));
  stubEndpoint(memberEndpoints.listMembers, () => ({ members: [ALICE, peer] }));
  await renderScreen(
    <RoomGuard roomId={ROOM_ID}>
      <RoomPane roomId={ROOM_ID} onOpenThread={jest.fn()} onOpenDetails={jest.fn()} />
    </RoomGuard>,
    { services: { createSocket: () => socket } },
  );
  await screen.findByText('Lunch?');
  return socket;
}

function sendText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

test('the Send button sends the text and clears the composer', async () => {
  const socket = await renderRoom();
  socket.stubEvent(sendMessageEvent, ({ clientId, body }) => ({
    message: createMessage(2, body!, { clientId, senderId: ALICE.id }),
  }));

  sendText('At noon');

  expect(await screen.findByRole('button', { name: /1 member has not read this/ })).toBeOnTheScreen();
  expect(socket.listEmittedPayloads(sendMessageEvent)).toMatchObject([{ body: 'At noon' }]);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('the unread count opens the list of members who have not read the message', async () => {
  const socket = await renderRoom();
  socket.stubEvent(sendMessageEvent, ({ clientId, body }) => ({
    message: createMessage(2, body!, { clientId, senderId: ALICE.id }),
  }));
  sendText('At noon');

  fireEvent.press(await screen.findByRole('button', { name: /1 member has not read this/ }));

  await screen.findByText('Not read yet');
  expect(screen.getByText(BOB.name)).toBeOnTheScreen();
});

test('a refused message is sent again by Retry', async () => {
  const socket = await renderRoom();
  sendText('At noon');

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));
  await act(() => jest.advanceTimersByTimeAsync(0));

  const [firstAttempt, secondAttempt] = socket.listEmittedPayloads(sendMessageEvent);
  expect(secondAttempt).toEqual(firstAttempt);
});

test('a refused message is discarded after confirmation', async () => {
  await renderRoom();
  sendText('At noon');

  fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));
  await screen.findByText('Discard this unsent message?');
  fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
  await act(() => jest.advanceTimersByTimeAsync(0));

  expect(screen.queryByText('At noon', { includeHiddenElements: true })).toBeNull();
});

test('a screen reader opens the message menu and reacts', async () => {
  const socket = await renderRoom();
  socket.stubEvent(toggleReactionEvent, () => ({}));

  fireEvent(screen.getByText('Lunch?'), 'accessibilityAction');
  fireEvent.press(await screen.findByRole('button', { name: '👍' }));
  await act(() => jest.advanceTimersByTimeAsync(0));

  expect(socket.listEmittedPayloads(toggleReactionEvent)).toMatchObject([{ emoji: '👍', on: true }]);
});

test('the typing indicator names the member', async () => {
  const socket = await renderRoom();

  act(() => socket.deliverEvent(typingEvent, { roomId: ROOM_ID, parentId: null, memberId: BOB.id }));

  expect(await screen.findByText('Bob Tanaka is typing…')).toBeOnTheScreen();
});

test('an archived room has no composer', async () => {
  await renderRoom({ room: { type: 'group', archived: true } });

  expect(screen.getByText(/archived and read-only/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('the chat with a deactivated member shows "(left)" and no composer', async () => {
  await renderRoom({ peer: { ...BOB, status: 'deactivated', rev: 2 } });

  expect(await screen.findByRole('heading', { name: 'Bob Tanaka (left)' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});
