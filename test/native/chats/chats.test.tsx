import { range } from 'es-toolkit';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { useEffect, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { session } from '@/api/session';
import { MemberPicker } from '@/components/members';
import { memberEndpoints } from '@/contract/members';
import { readRoomEvent } from '@/contract/messages';
import { patchEvents, syncEvent } from '@/contract/sync';
import { ChatsScreen } from '@/features/chats';
import { RoomDetailsPane } from '@/features/chats/deferred';
import { useChatListStore } from '@/features/chats/list/chat-list-store';
import { useChatServices, useRoomIds, useRoomSummary, useTimeline } from '@/lib/hooks/chat';
import type { OutgoingMessage } from '@/services/outbox';
import { createFakeSocket } from '../../fakes/fake-socket';
import {
  buildMessage,
  buildPatch,
  buildResetResponse,
  MY_ID,
  PEER_ID,
  ROOM_ID,
  type RoomFixture,
} from '../../support/chat-fixtures';
import { createGrant, createMember, renderScreen, SERVER_URL, stubEndpoint } from '../support';

const member = createMember({ id: MY_ID });
const peer = createMember({ id: PEER_ID, name: 'Bob Tanaka' });

async function renderWithRooms(element: ReactElement, rooms: RoomFixture[], members = [member, peer]) {
  const socket = createFakeSocket();
  socket.stubEvent(syncEvent, () => buildResetResponse(...rooms));
  stubEndpoint(memberEndpoints.listMembers, () => ({ members }));
  await renderScreen(element, { member, services: { createSocket: () => socket } });
  return socket;
}

test('a member without rooms sees the empty state with a start button', async () => {
  await renderWithRooms(<ChatsScreen />, []);
  expect(await screen.findByRole('button', { name: 'Start a chat' })).toBeOnTheScreen();
});

test('an unreachable server shows the Offline banner', async () => {
  const socket = await renderWithRooms(<ChatsScreen />, []);
  await act(async () => socket.setReachable(false));
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('a list that is too short for the stored scroll offset shows all its rooms', async () => {
  function ScrolledChatsScreen() {
    const hasRooms = useRoomIds().length > 0;
    useEffect(() => useChatListStore.setState({ scrollOffset: 500 }), []);
    return hasRooms && <ChatsScreen />;
  }
  const rooms = range(3).map((index) => ({ room: { id: `room-${index}`, name: `Depot ${index}` } }));

  await renderWithRooms(<ScrolledChatsScreen />, rooms);

  expect(await screen.findAllByText(/^Depot/)).toHaveLength(3);
});

test('the filter resets when another member signs in', async () => {
  await renderScreen(<></>, { member });
  useChatListStore.setState({ filter: 'unread' });

  await act(() => session.signIn(SERVER_URL, async () => createGrant(peer)));

  expect(useChatListStore.getState().filter).toBe('all');
});

describe('a refused message', () => {
  function ChatsScreenWithSend({ message }: { message: OutgoingMessage }) {
    const { outbox } = useChatServices();
    useEffect(() => void outbox.enqueueMessage(message), [outbox, message]);
    return <ChatsScreen />;
  }

  test('for a room that the member is no longer in can be copied from the chat list', async () => {
    await renderWithRooms(<ChatsScreenWithSend message={{ roomId: ROOM_ID, body: 'At noon' }} />, []);
    fireEvent.press(await screen.findByText('At noon'));
    expect(await screen.findByRole('menuitem', { name: 'Copy text' })).toBeOnTheScreen();
  });

  test('in a thread appears in the chat list', async () => {
    const parent = buildMessage(1);
    const reply = { roomId: ROOM_ID, parentId: parent.id, body: 'At noon' };
    await renderWithRooms(<ChatsScreenWithSend message={reply} />, [{ messages: [parent] }]);
    expect(await screen.findByText('At noon')).toBeOnTheScreen();
  });
});

describe('a room row', () => {
  async function renderRow() {
    const socket = await renderWithRooms(<ChatsScreen />, [{ messages: [buildMessage(1)] }]);
    // The list renders no rows until it has a size.
    const layout = { x: 0, y: 0, width: 360, height: 600 };
    const list = await waitFor(() => screen.UNSAFE_getByType(ScrollView));
    fireEvent(list, 'layout', { nativeEvent: { layout } });
    return socket;
  }

  test('previews an arriving message', async () => {
    const socket = await renderRow();
    await act(async () => socket.deliverEvent(patchEvents.messageNew, buildPatch([buildMessage(2)])));
    expect(await screen.findByText('Bob Tanaka: Message 2')).toBeOnTheScreen();
  });

  test('is marked as read from its long-press menu', async () => {
    const socket = await renderRow();
    fireEvent(await screen.findByText('Launch'), 'longPress');
    const menuItem = await screen.findByRole('menuitem', { name: 'Mark as read' });
    await act(async () => fireEvent.press(menuItem));
    expect(socket.listEmittedPayloads(readRoomEvent)).toEqual([{ roomId: ROOM_ID, seq: 1 }]);
  });
});

test.each([
  [MY_ID, 1],
  [PEER_ID, 0],
])('Room details offers Archive only to the manager (%s)', async (managerId, expectedCount) => {
  await renderWithRooms(<RoomDetailsPane roomId={ROOM_ID} />, [{ room: { managerId } }]);
  await screen.findByRole('button', { name: 'Leave' });
  expect(screen.queryAllByRole('button', { name: 'Archive' })).toHaveLength(expectedCount);
});

test("another member's receipt renders neither the list, the row nor the timeline", async () => {
  const recordRender = jest.fn();
  function Subscriber() {
    recordRender(useRoomIds(), useRoomSummary(ROOM_ID)?.unreadCount, useTimeline({ roomId: ROOM_ID }).status);
    return null;
  }
  const socket = await renderWithRooms(<Subscriber />, [{ messages: [buildMessage(1)] }]);
  expect(recordRender).toHaveBeenLastCalledWith([ROOM_ID], 1, 'ready');
  recordRender.mockClear();

  const receipt = { roomId: ROOM_ID, memberId: PEER_ID, lastReadSeq: 1, hasLeft: false, rev: 2 };
  const patch = { roomId: ROOM_ID, fromRev: 1, toRev: 2, lastSeq: 1, members: [receipt], messages: [] };
  await act(async () => socket.deliverEvent(patchEvents.receiptRead, patch));

  expect(recordRender).not.toHaveBeenCalled();
});

describe('the member picker with 10,000 members', () => {
  const members = range(10_000).map((index) =>
    createMember({ id: `member-${index}`, name: `Trần ${index}` }),
  );
  const picker = <MemberPicker selectedIds={[]} onSelect={jest.fn()} />;

  test('renders only the first rows', async () => {
    await renderWithRooms(picker, [], members);
    expect((await screen.findAllByRole('checkbox')).length).toBeLessThan(50);
  });

  test('finds a name typed without its accents', async () => {
    await renderWithRooms(picker, [], members);
    fireEvent.changeText(screen.getByLabelText('Search by name, title or e-mail'), 'tran 9876');
    expect(await screen.findByText('Trần 9876')).toBeOnTheScreen();
  });
});
