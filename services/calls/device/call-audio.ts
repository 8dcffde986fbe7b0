import { combineSubscriptions, type Unsubscribe } from '@/services/socket';
import { noop } from '@/tree-shaken/es-toolkit';
import type { CallController } from '../call-controller';
import { type CallState, selectIncomingCall } from '../call-store';
import { startDeviceCall } from './device-call';
import { startRingback, startRingtone } from './tones';

/** Calls `startEffect` when `isActive` becomes true, and the function that it returned when it stops being so. */
function runWhile(
  { store }: CallController,
  isActive: (state: CallState) => boolean,
  startEffect: () => Unsubscribe,
): Unsubscribe {
  let stopEffect: Unsubscribe | undefined;
  const unsubscribe = store.subscribe(() => {
    if (isActive(store.getState())) {
      stopEffect ??= startEffect();
      return;
    }
    stopEffect?.();
    stopEffect = undefined;
  });
  return combineSubscriptions(unsubscribe, () => stopEffect?.());
}

function followJoinedCall({ store, leaveCall }: CallController): Unsubscribe {
  const mode = store.getState().joinedCall?.requestedMode;
  if (!mode) return noop;
  const deviceCall = startDeviceCall({ mode, onUnload: leaveCall });
  const unsubscribe = store.subscribe(({ joinedCall }) => {
    if (joinedCall) deviceCall.updateAudio(joinedCall);
  });
  return combineSubscriptions(unsubscribe, deviceCall.stopCall);
}

/** Drives the device's audio from the call state. A second incoming call plays no ringtone during the first. */
export function followCallAudio(controller: CallController): Unsubscribe {
  const isRinging = (state: CallState): boolean =>
    !state.joinedCall && Boolean(selectIncomingCall(state, controller.memberId));
  return combineSubscriptions(
    runWhile(controller, isRinging, startRingtone),
    runWhile(
      controller,
      ({ joinedCall }) => Boolean(joinedCall),
      () => followJoinedCall(controller),
    ),
    runWhile(controller, ({ joinedCall }) => joinedCall?.call?.state === 'ringing', startRingback),
  );
}
