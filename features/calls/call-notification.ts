import { AppState, Platform } from 'react-native';
import { i18n } from '@/lib/i18n';
import type { CallController } from '@/services/calls/call-controller';
import type { JoinedCall } from '@/services/calls/call-store';
import type { TrackSet } from '@/services/calls/call-transport';
import { TaskQueue } from '@/services/calls/task-queue';
import {
  cancelNotification,
  type LocalNotification,
  type NotificationPress,
  showNotification,
  subscribeToNotificationPresses,
} from '@/services/notifications';
import { combineSubscriptions, type Unsubscribe } from '@/services/socket';
import { isEqual, noop } from '@/tree-shaken/es-toolkit';
import { openCallScreen } from './call-route';
import { formatCallStatus } from './call-text';

const NOTIFICATION_ID = 'ongoing-call';
const END_ACTION_ID = 'end';

function createNotification(joinedCall: JoinedCall, title: string, tracks: TrackSet): LocalNotification {
  const { call, requestedMode } = joinedCall;
  return {
    id: NOTIFICATION_ID,
    channel: { id: NOTIFICATION_ID, name: i18n.t('calls.ongoingChannel'), isUrgent: false },
    title,
    body: `${i18n.t(`calls.${call?.mode ?? requestedMode}`)} · ${formatCallStatus(joinedCall)}`,
    actions: [
      { id: 'return', title: i18n.t('calls.return'), opensApp: true },
      { id: END_ACTION_ID, title: i18n.t('calls.end'), opensApp: false },
    ],
    ongoing: {
      usesMicrophone: Boolean(tracks.microphone),
      usesCamera: Boolean(tracks.camera),
      startedAtMs: call?.answeredAt ? Date.parse(call.answeredAt) : undefined,
    },
  };
}

/** Mirrors the joined call in a notification: always on a phone, and in a browser while the tab is hidden. */
export function followCallNotification(
  controller: CallController,
  getRoomTitle: (roomId: string) => string,
): Unsubscribe {
  // A notification that failed to show is shown again at the next change of the app state.
  const queue = new TaskQueue(noop);
  let shownNotification: LocalNotification | null = null;
  let foregroundTracks: TrackSet = {};

  function getExpectedNotification(): LocalNotification | null {
    const { joinedCall } = controller.store.getState();
    const isInForeground = AppState.currentState === 'active';
    // Android lets a service claim the microphone or the camera only while the app is in the foreground.
    if (isInForeground || !joinedCall) foregroundTracks = joinedCall?.localMedia.tracks ?? {};
    if (!joinedCall || (Platform.OS === 'web' && isInForeground)) return null;
    return createNotification(joinedCall, getRoomTitle(joinedCall.roomId), foregroundTracks);
  }

  function applyNotification(notification: LocalNotification | null): Promise<void> {
    shownNotification = notification;
    return queue.addTask(() =>
      notification ? showNotification(notification) : cancelNotification(NOTIFICATION_ID),
    );
  }

  function handleCallChange(): void {
    const notification = getExpectedNotification();
    if (!isEqual(notification, shownNotification)) void applyNotification(notification);
  }

  function handleAppStateChange(): void {
    if (controller.store.getState().joinedCall) void applyNotification(getExpectedNotification());
  }

  async function handlePress({ notificationId, actionId }: NotificationPress): Promise<void> {
    if (notificationId !== NOTIFICATION_ID) return;
    if (actionId === END_ACTION_ID) await Promise.all([controller.leaveCall(), applyNotification(null)]);
    else if (controller.store.getState().joinedCall) openCallScreen();
  }

  const appStateSubscription = AppState.addEventListener('change', handleAppStateChange);
  return combineSubscriptions(
    controller.store.subscribe(handleCallChange),
    subscribeToNotificationPresses(handlePress),
    () => appStateSubscription.remove(),
  );
}
