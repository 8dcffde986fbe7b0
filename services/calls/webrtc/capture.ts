import type { MediaSource } from '@/contract/call-signals';
import type { CaptureOptions, CaptureResult } from '../call-media';
import { captureScreen, captureUserMedia } from './platform';

/** The smallest size for which WebRTC encodes three simulcast layers. */
const CAMERA_CONSTRAINTS = { width: 960, height: 540, frameRate: 24 };

/** Browsers report a refusal as the first, react-native-webrtc as either. */
const REFUSAL_ERROR_NAMES = ['NotAllowedError', 'SecurityError'];

const captureFunctions: Record<MediaSource, (options: CaptureOptions) => Promise<MediaStreamTrack[]>> = {
  microphone: ({ deviceId }) =>
    captureUserMedia({ audio: deviceId ? { deviceId: { exact: deviceId } } : true }),
  camera: ({ deviceId, facingMode = 'user' }) => {
    const selection = deviceId ? { deviceId: { exact: deviceId } } : { facingMode };
    return captureUserMedia({ video: { ...CAMERA_CONSTRAINTS, ...selection } });
  },
  screen: captureScreen,
};

export async function captureTrack(source: MediaSource, options: CaptureOptions): Promise<CaptureResult> {
  try {
    const [track] = await captureFunctions[source](options);
    return track ? { track } : { failure: 'unavailable' };
  } catch (error) {
    // Android puts the reason for a cancelled screen capture in `message`.
    const { name, message } = error as Error;
    const isRefused = REFUSAL_ERROR_NAMES.includes(name) || REFUSAL_ERROR_NAMES.includes(message);
    return { failure: isRefused ? 'refused' : 'unavailable' };
  }
}
