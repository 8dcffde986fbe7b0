import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState, Platform } from 'react-native';
import { session } from '@/api/session';
import { memberEndpoints } from '@/contract/members';
import { createMentionToken, EVERYONE } from '@/contract/mentions';
import {
  DEFAULT_NOTIFICATION_SETTINGS,
  notificationEndpoints,
  type NotificationState,
} from '@/contract/notifications';
import { membershipChangedEvent, patchEvents, syncEvent } from '@/contract/sync';
import { createLocalPushGateway } from '@/dev/app/local-push-gateway';
import { NOTIFICATION_DELAY_MS } from '@/features/notifications/notification-feed';
import type { CreatePushGateway } from '@/services/push/push-gateway';
import { isSocketConnected } from '@/services/socket';
import { createFakeSocket } from '../../fakes/fake-socket';
import { buildPatch } from '../../support/chat-fixtures';
import { ALICE, BOB, createMessage, createSyncResponse, ROOM_ID } from '../conversation/room-fixtures';
import { renderApp, stubEndpoint } from '../support';

const BANNER_TIMEOUT_MS = NOTIFICATION_DELAY_MS + 500;

type Options = { state?: Partial<NotificationState>; createPushGateway?: CreatePushGateway };

async function renderPhone(path: string, { state, createPushGateway }: Options = {}) {
  AppState.currentState = 'active';
  const socket = createFakeSocket();
  const syncResponse = createSyncResponse({}, [createMessage(1, 'Hello')]);
  socket.stubEvent(syncEvent, () => syncResponse);
  stubEndpoint(memberEndpoints.listMembers, () => ({ members: [ALICE, BOB] }));
  stubEndpoint(notificationEndpoints.getState, () => ({
    settings: DEFAULT_NOTIFICATION_SETTINGS,
    offHours: null,
    summary: null,
    vapidPublicKey: null,
    ...state,
  }));
  await renderApp(path, { services: { createSocket: () => socket, createPushGateway } });
  const advanceTimers = () => act(() => jest.advanceTimersByTimeAsync(BANNER_TIMEOUT_MS));
  await advanceTimers();

  return {
    socket,
    async receiveMessage(body: string) {
      act(() => socket.deliverEvent(patchEvents.messageNew, buildPatch([createMessage(2, body)])));
      await advanceTimers();
    },
    async readOnAnotherDevice() {
      const membership = { ...syncResponse.memberships[0]!, lastReadSeq: 2, membershipRev: 2 };
      act(() => socket.deliverEvent(membershipChangedEvent, { membership, threadReads: [] }));
      await advanceTimers();
    },
  };
}

const queryBanner = () => screen.queryByTestId('notification-banner');

beforeEach(() => {
  jest.mocked(notifee.displayNotification).mockClear();
  jest
    .mocked(notifee.getDisplayedNotifications)
    .mockImplementation(async () =>
      jest
        .mocked(notifee.displayNotification)
        .mock.calls.map(([notification]) => ({ notification, trigger: undefined as never })),
    );
});

test('the open app shows a banner that opens the room', async () => {
  const { receiveMessage } = await renderPhone('/settings');
  await receiveMessage('Lunch?');

  await act(async () => fireEvent.press(queryBanner()!));

  expect(screen).toHavePathname(`/chats/${ROOM_ID}`);
});

test('the room on screen shows no banner', async () => {
  const { receiveMessage } = await renderPhone(`/chats/${ROOM_ID}`);
  await receiveMessage('Lunch?');
  expect(queryBanner()).toBeNull();
});

test('off hours show no banner', async () => {
  const offHours = {
    reason: 'clockedOut',
    until: '2099-01-01T00:00:00.000Z',
    timeZone: 'Asia/Seoul',
  } as const;
  const { receiveMessage } = await renderPhone('/settings', { state: { offHours } });
  await receiveMessage('Lunch?');
  expect(queryBanner()).toBeNull();
});

test('a banner omits a hidden preview', async () => {
  const settings = { ...DEFAULT_NOTIFICATION_SETTINGS, showsPreviews: false };
  const { receiveMessage } = await renderPhone('/settings', { state: { settings } });
  await receiveMessage('Lunch?');
  expect(screen.getByText('New message')).toBeTruthy();
});

test('Settings shows that a phone without a gateway has no push', async () => {
  await renderPhone('/settings/notifications');
  expect(screen.getByText(/This app has no push/)).toBeTruthy();
});

test('without a gateway, a message in the background closes the socket, which enables the digest', async () => {
  const { socket, receiveMessage } = await renderPhone('/settings');
  AppState.currentState = 'background';

  await receiveMessage(createMentionToken(EVERYONE));

  expect(isSocketConnected(socket)).toBe(false);
});

test('signing out unregisters the device from its gateway', async () => {
  const gateway = { register: async () => true, unregister: jest.fn(), onMessage: () => () => {} };
  await renderPhone('/settings', { createPushGateway: () => gateway });

  await act(() => session.signOut());

  expect(gateway.unregister).toHaveBeenCalled();
});

describe('with the local gateway', () => {
  const options = { createPushGateway: createLocalPushGateway };

  test('a message in the background becomes a system notification', async () => {
    const { receiveMessage } = await renderPhone('/settings', options);
    AppState.currentState = 'background';

    await receiveMessage('Lunch?');

    expect(jest.mocked(notifee.displayNotification).mock.calls).toMatchObject([
      [{ title: 'Bob Tanaka', body: 'Lunch?' }],
    ]);
  });

  test('Android shows the system notification without a timer', async () => {
    const { socket } = await renderPhone('/settings', options);
    AppState.currentState = 'background';

    await act(async () =>
      socket.deliverEvent(patchEvents.messageNew, buildPatch([createMessage(2, 'Lunch?')])),
    );

    expect(notifee.displayNotification).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });

  test('reading on another device cancels the system notification', async () => {
    const { receiveMessage, readOnAnotherDevice } = await renderPhone('/settings', options);
    AppState.currentState = 'background';
    await receiveMessage('Lunch?');
    jest.mocked(notifee.cancelNotification).mockClear();

    await readOnAnotherDevice();

    expect(notifee.cancelNotification).toHaveBeenCalledWith(`room:${ROOM_ID}`);
  });

  test('a refused permission offers "Grant in settings"', async () => {
    const refusal = { authorizationStatus: AuthorizationStatus.DENIED } as never;
    jest.mocked(notifee.getNotificationSettings).mockResolvedValue(refusal);
    jest.mocked(notifee.requestPermission).mockResolvedValue(refusal);
    await renderPhone('/settings/notifications', options);

    await act(async () => fireEvent.press(screen.getByText('Allow alerts')));

    expect(screen.getAllByText('Grant in settings')).not.toHaveLength(0);
  });
});
