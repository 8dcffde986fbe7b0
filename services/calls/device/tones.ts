import InCallManager from 'react-native-incall-manager';
import { RING_TIMEOUT_MS } from '@/contract/calls';

const VIBRATION_STEP_MS = 1_000;
/** The library plays a pattern once, so this one lasts for the whole ring. */
const VIBRATION_PATTERN = Array<number>(RING_TIMEOUT_MS / VIBRATION_STEP_MS).fill(VIBRATION_STEP_MS);

/** Plays the system's ringtone for an incoming call. Returns the function that stops it. */
export function startRingtone(): () => void {
  InCallManager.startRingtone('_DEFAULT_', VIBRATION_PATTERN, 'default', RING_TIMEOUT_MS / 1000);
  return () => InCallManager.stopRingtone();
}

/** Plays the ringback tone until the call is answered. Returns the function that stops it. */
export function startRingback(): () => void {
  InCallManager.startRingback('_DTMF_');
  return () => InCallManager.stopRingback();
}
