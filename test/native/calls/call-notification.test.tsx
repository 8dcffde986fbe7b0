import notifee, { AndroidForegroundServiceType as ServiceType, EventType } from '@notifee/react-native';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState, type AppStateStatus, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { type Call, callEvents, callStateEvent } from '@/contract/calls';
import { createMentionToken, EVERYONE } from '@/contract/mentions';
import { patchEvents } from '@/contract/sync';
import { registerNotificationHandlers } from '@/services/notifications';
import { isSocketConnected } from '@/services/socket';
import { createFakeSocket } from '../../fakes/fake-socket';
import { createLoopbackCallMedia } from '../../fakes/loopback-call-media';
import { buildPatch } from '../../support/chat-fixtures';
import { createMessage } from '../conversation/room-fixtures';
import { createMember, renderApp } from '../support';

const member = createMember();
const CALLER = {
  id: 'participant',
  memberId: 'caller',
  isMuted: false,
  isCameraOn: true,
  isSharingScreen: false,
  feedId: null,
};
const RINGING_CALL: Call = {
  id: 'call',
  roomId: 'room',
  mode: 'video',
  state: 'ringing',
  transport: 'mesh',
  startedBy: CALLER.memberId,
  startedAt: '2027-03-08T09:00:00.000Z',
  answeredAt: null,
  endedAt: null,
  rev: 1,
  ringingMemberIds: [member.id],
  participants: [CALLER],
};

function setAppState(status: AppStateStatus) {
  AppState.currentState = status;
}

function getLastNotification() {
  return jest.mocked(notifee.displayNotification).mock.lastCall![0];
}

/** Calls the handler that the app registered for events that arrive while it is in the background. */
async function pressNotificationAction(title: string) {
  const [handleBackgroundEvent] = jest.mocked(notifee.onBackgroundEvent).mock.lastCall!;
  const notification = getLastNotification();
  const { pressAction } = notification.android!.actions!.find((action) => action.title === title)!;
  await act(() =>
    handleBackgroundEvent({ type: EventType.ACTION_PRESS, detail: { notification, pressAction } }),
  );
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

async function answerVideoMeeting(failures = {}) {
  const socket = createFakeSocket();
  const { device, loadMedia } = createLoopbackCallMedia();
  device.failures = failures;
  socket.stubEvent(callEvents.joinCall, ({ participantId, media }) => ({
    call: {
      ...RINGING_CALL,
      state: 'active',
      answeredAt: RINGING_CALL.startedAt,
      rev: 2,
      ringingMemberIds: [],
      participants: [CALLER, { ...media, id: participantId, memberId: member.id, feedId: null }],
    },
    iceConfig: { iceServers: [], iceTransportPolicy: 'all' },
  }));
  await renderApp('/more', { services: { createSocket: () => socket, loadCallMedia: loadMedia } });
  act(() => socket.deliverEvent(callStateEvent, RINGING_CALL));
  await pressButton('Answer');
  return { socket, device };
}

beforeEach(() => {
  jest.clearAllMocks();
  setAppState('active');
  registerNotificationHandlers();
});

test('acceptance check 9: End in the notification ends the meeting from the background', async () => {
  const { socket, device } = await answerVideoMeeting();
  expect(device.openTracks.size).toBe(2);
  setAppState('background');

  await pressNotificationAction('End');

  expect(socket.listEmittedPayloads(callEvents.leaveCall)).toHaveLength(1);
  expect(device.openTracks.size).toBe(0);
  expect(InCallManager.stop).toHaveBeenCalledTimes(1);
  expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
  expect(notifee.cancelNotification).toHaveBeenCalledWith(getLastNotification().id);
});

test('the ongoing notification shows the status of the meeting', async () => {
  await answerVideoMeeting();

  expect(getLastNotification()).toMatchObject({
    body: 'Video meeting · 2 participants',
    android: { asForegroundService: true, ongoing: true, showChronometer: true },
  });
});

test('Return in the notification opens the call screen', async () => {
  await answerVideoMeeting();
  act(() => router.back());
  expect(screen).toHavePathname('/more');

  await pressNotificationAction('Return');

  expect(screen).toHavePathname('/call');
});

test('the foreground service claims the microphone only once it is granted', async () => {
  const { device } = await answerVideoMeeting({ microphone: 'refused', camera: 'refused' });
  const listServiceTypes = () => getLastNotification().android!.foregroundServiceTypes;
  expect(listServiceTypes()).toEqual([ServiceType.FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK]);

  device.failures = {};
  await pressButton('Unmute');

  expect(listServiceTypes()).toContain(ServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE);
});

test('the speaker control switches a video meeting to the earpiece', async () => {
  await answerVideoMeeting();

  await pressButton('Turn off speaker');

  expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenLastCalledWith(false);
});

test('only Android offers to share the screen', async () => {
  await answerVideoMeeting();

  expect(screen.queryAllByRole('button', { name: 'Share screen' })).toHaveLength(
    Platform.OS === 'android' ? 1 : 0,
  );
});

test('a message in the background leaves the socket open during a meeting', async () => {
  const { socket } = await answerVideoMeeting();
  setAppState('background');

  await act(async () =>
    socket.deliverEvent(patchEvents.messageNew, buildPatch([createMessage(1, createMentionToken(EVERYONE))])),
  );

  expect(isSocketConnected(socket)).toBe(true);
});
