import type { CallMode } from '@/contract/calls';
import type { JoinedCall } from '../call-store';

export type DeviceCallOptions = {
  mode: CallMode;
  /** Called when the platform is about to discard the app, as when a browser tab closes. */
  onUnload: () => void;
};

/** What the operating system or the browser holds for the length of a call. */
export type DeviceCall = { updateAudio: (joinedCall: JoinedCall) => void; stopCall: () => void };
