import InCallManager from 'react-native-incall-manager';
import type { CallMode } from '@/contract/calls';
import type { DeviceCall, DeviceCallOptions } from './device-call-types';

function setSpeakerOn(isSpeakerOn: boolean, mode: CallMode): void {
  // `null` restores the default route, which prefers a headset. The library documents it but types it as boolean.
  const isDefaultRoute = !isSpeakerOn && mode === 'voice';
  InCallManager.setForceSpeakerphoneOn((isDefaultRoute ? null : isSpeakerOn) as boolean);
}

/** Takes the audio focus, the proximity sensor and a wake lock. Native WebRTC plays remote audio by itself. */
export function startDeviceCall({ mode }: DeviceCallOptions): DeviceCall {
  let isSpeakerOn = mode === 'video';
  InCallManager.start({ media: mode === 'video' ? 'video' : 'audio' });
  return {
    updateAudio({ audioOutput }) {
      if (audioOutput.isSpeakerOn === isSpeakerOn) return;
      isSpeakerOn = audioOutput.isSpeakerOn;
      setSpeakerOn(isSpeakerOn, mode);
    },
    stopCall: () => InCallManager.stop(),
  };
}
