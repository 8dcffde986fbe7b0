import type { MediaSource } from '@/contract/call-signals';
import type { CallTransport, CallTransportOptions } from './call-transport';

export type CaptureOptions = { deviceId?: string; facingMode?: 'user' | 'environment' };

/** `refused`: the user or the system denied access. `unavailable`: the device is missing or in use. */
export type CaptureFailure = 'refused' | 'unavailable';

export type CaptureResult = { track: MediaStreamTrack } | { failure: CaptureFailure };

/** The part of a call that needs WebRTC. */
export type CallMedia = {
  captureTrack: (source: MediaSource, options: CaptureOptions) => Promise<CaptureResult>;
  releaseTrack: (track: MediaStreamTrack) => void;
  createTransport: (options: CallTransportOptions) => CallTransport;
};
