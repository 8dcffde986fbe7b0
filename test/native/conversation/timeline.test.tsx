import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState, type FlatListProps, TextInput } from 'react-native';
import type { IconProps } from '@/components/ui/Icon';
import type { TextProps } from '@/components/ui/Text';
import { memberEndpoints, MEMBERS_TOPIC } from '@/contract/members';
import { messageEndpoints } from '@/contract/messages';
import { presenceEvent, typingEvent } from '@/contract/presence';
import { changedEvent } from '@/contract/realtime';
import { patchEvents, syncEvent } from '@/contract/sync';
import { RoomRow } from '@/features/chats/list/RoomRow';
import { RoomGuard } from '@/features/conversation/panes/RoomGuard';
import { RoomPane } from '@/features/conversation/panes/RoomPane';
import { createFakeSocket } from '../../fakes/fake-socket';
import {
  buildMessage,
  buildMessages,
  buildPatch,
  buildResetResponse,
  MY_ID,
  PEER_ID,
  ROOM_ID,
} from '../../support/chat-fixtures';
import { createMember, renderScreen, stubEndpoint } from '../support';

// React Native's Jest mock of TextInput lacks this method.
Object.assign(TextInput.prototype, { setSelection: jest.fn() });

// Jest computes no layout. Like Legend List during its initial scroll, this list never calls `onStartReached`.
jest.mock('@legendapp/list/react-native', () => {
  const { FlatList } = jest.requireActual('react-native');
  return {
    LegendList: (props: FlatListProps<unknown>) => (
      <FlatList {...props} testID="message-list" onStartReached={undefined} />
    ),
  };
});

/** The content of each `Text` and the name of each `Icon` that rendered. */
let mockRenderedContents: string[] = [];
jest.mock('@/components/ui/Text', () => {
  const { Text } = jest.requireActual('@/components/ui/Text');
  return {
    Text(props: TextProps) {
      mockRenderedContents.push([props.children].flat().filter(Boolean).join(''));
      return <Text {...props} />;
    },
  };
});
jest.mock('@/components/ui/Icon', () => {
  const actualModule = jest.requireActual('@/components/ui/Icon');
  return {
    ...actualModule,
    Icon(props: IconProps) {
      mockRenderedContents.push(props.name);
      return <actualModule.Icon {...props} />;
    },
  };
});

const ALICE = createMember({ id: MY_ID });
const BOB = createMember({ id: PEER_ID, name: 'Bob Tanaka' });
const CAROL = createMember({ id: 'carol', name: 'Carol Nguyen' });
const OTHER_ROOM_ID = 'other-room';

let socket: ReturnType<typeof createFakeSocket>;

/** Runs `triggerEvent` and the work that follows it. Returns what rendered. */
async function listRenders(triggerEvent: () => void) {
  mockRenderedContents = [];
  act(triggerEvent);
  await act(() => jest.advanceTimersByTimeAsync(100));
  return mockRenderedContents;
}

// A group with messages 3 and 4 loaded, beside its row in the room list.
beforeEach(async () => {
  AppState.currentState = 'active';
  socket = createFakeSocket();
  socket.stubEvent(syncEvent, () =>
    buildResetResponse(
      { messages: buildMessages(3, 4), memberIds: [ALICE.id, BOB.id, CAROL.id] },
      { room: { id: OTHER_ROOM_ID } },
    ),
  );
  stubEndpoint(memberEndpoints.listMembers, () => ({ members: [ALICE, BOB, CAROL] }));
  await renderScreen(
    <RoomGuard roomId={ROOM_ID}>
      <RoomRow roomId={ROOM_ID} isSelected />
      <RoomPane roomId={ROOM_ID} onOpenThread={jest.fn()} onOpenDetails={jest.fn()} />
    </RoomGuard>,
    { member: ALICE, services: { createSocket: () => socket } },
  );
  await screen.findByText('Bob Tanaka');
  await act(() => jest.advanceTimersByTimeAsync(100));
});

describe('renders', () => {
  test('a keystroke renders only the draft preview', async () => {
    fireEvent.changeText(screen.getByLabelText('Message'), 'A');

    const renders = await listRenders(() => fireEvent.changeText(screen.getByLabelText('Message'), 'At'));

    expect(renders).toEqual(['Draft: At']);
  });

  test.each(['Message 4', 'Launch', 'arrow-up'])(
    'an arriving message does not render "%s"',
    async (content) => {
      const patch = buildPatch([buildMessage(5)]);

      const renders = await listRenders(() => socket.deliverEvent(patchEvents.messageNew, patch));

      expect(renders).toContain('Message 5');
      expect(renders).not.toContain(content);
    },
  );

  test('a receipt renders only the changed count and its time', async () => {
    const receipt = { roomId: ROOM_ID, memberId: CAROL.id, lastReadSeq: 3, hasLeft: false, rev: 5 };
    const patch = { roomId: ROOM_ID, fromRev: 4, toRev: 5, lastSeq: 4, members: [receipt], messages: [] };

    const renders = await listRenders(() => socket.deliverEvent(patchEvents.receiptRead, patch));

    expect(renders).toEqual(['1', expect.stringMatching(/^\d\d:\d\d$/)]);
  });

  test('a reaction renders no other row', async () => {
    const message = buildMessage(4, { rev: 5, reactions: [{ emoji: '👍', memberIds: [CAROL.id] }] });

    const renders = await listRenders(() =>
      socket.deliverEvent(patchEvents.roomChanged, buildPatch([message])),
    );

    expect(renders).toContain('👍 1');
    // Only the row of message 3 shows the name.
    expect(renders).not.toContain('Bob Tanaka');
  });

  test('a message in another room renders nothing', async () => {
    const patch = buildPatch([buildMessage(1, { roomId: OTHER_ROOM_ID })]);

    expect(await listRenders(() => socket.deliverEvent(patchEvents.messageNew, patch))).toEqual([]);
  });

  test('a presence batch renders nothing in a group', async () => {
    const updates = [{ memberId: BOB.id, isOnline: true }];

    expect(await listRenders(() => socket.deliverEvent(presenceEvent, { updates }))).toEqual([]);
  });

  test('a typing event renders only the indicator', async () => {
    const payload = { roomId: ROOM_ID, parentId: null, memberId: BOB.id };

    expect(await listRenders(() => socket.deliverEvent(typingEvent, payload))).toEqual([
      'Bob Tanaka is typing…',
    ]);
  });

  test('a profile change of a member who is not on screen renders nothing', async () => {
    const members = [{ ...CAROL, title: 'Buyer', rev: 2 }];
    const listMembers = stubEndpoint(memberEndpoints.listMembers, () => ({ members }));

    const renders = await listRenders(() => socket.deliverEvent(changedEvent, { topic: MEMBERS_TOPIC }));

    expect(listMembers.mock.calls).toMatchObject([[{ query: { sinceRev: 1 } }]]);
    expect(renders).toEqual([]);
  });

  test('a deactivation renders the lower unread counts', async () => {
    stubEndpoint(memberEndpoints.listMembers, () => ({
      members: [{ ...CAROL, status: 'deactivated', rev: 2 }],
    }));

    const renders = await listRenders(() => socket.deliverEvent(changedEvent, { topic: MEMBERS_TOPIC }));

    expect(renders).toEqual(['1', expect.any(String), '1', expect.any(String)]);
  });
});

describe('at the top of the list', () => {
  const olderPage = { messages: buildMessages(1, 2), hasOlder: false, hasNewer: true, threadReads: [] };

  async function scrollToTop() {
    fireEvent.scroll(screen.getByTestId('message-list'), {
      nativeEvent: {
        contentOffset: { x: 0, y: 0 },
        contentSize: { width: 360, height: 2000 },
        layoutMeasurement: { width: 360, height: 600 },
      },
    });
    await act(() => jest.advanceTimersByTimeAsync(100));
  }

  test('a scroll event loads the older page', async () => {
    stubEndpoint(messageEndpoints.listMessages, () => olderPage);

    await scrollToTop();

    expect(await screen.findByText('Message 1')).toBeOnTheScreen();
  });

  test('further scroll events share the pending request', async () => {
    const listMessages = stubEndpoint(messageEndpoints.listMessages, () => new Promise(() => {}));

    await scrollToTop();
    await scrollToTop();

    expect(listMessages).toHaveBeenCalledTimes(1);
  });

  test('further scroll events do not repeat a failed request', async () => {
    const listMessages = stubEndpoint(messageEndpoints.listMessages, () => ({
      error: { code: 'unavailable' },
    }));

    await scrollToTop();
    await scrollToTop();

    expect(listMessages).toHaveBeenCalledTimes(1);
  });

  test('the button repeats a failed request', async () => {
    await scrollToTop();
    stubEndpoint(messageEndpoints.listMessages, () => olderPage);

    fireEvent.press(screen.getByRole('button', { name: /Load/ }));

    expect(await screen.findByText('Message 1')).toBeOnTheScreen();
  });
});
