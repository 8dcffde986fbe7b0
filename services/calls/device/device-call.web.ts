import { compact, noop } from '@/tree-shaken/es-toolkit';
import type { DeviceCall, DeviceCallOptions } from './device-call-types';

function createPlayer(track: MediaStreamTrack): HTMLAudioElement {
  return Object.assign(new Audio(), { autoplay: true, srcObject: new MediaStream([track]) });
}

/** Plays remote audio outside the component tree, so that it continues on every screen and in a hidden tab. */
export function startDeviceCall({ onUnload }: DeviceCallOptions): DeviceCall {
  const players = new Map<MediaStreamTrack, HTMLAudioElement>();

  function playTracks(tracks: MediaStreamTrack[], deviceId = ''): void {
    for (const [track, player] of players) {
      if (tracks.includes(track)) continue;
      player.srcObject = null;
      players.delete(track);
    }
    for (const track of tracks) {
      const player = players.get(track) ?? createPlayer(track);
      players.set(track, player);
      // If the device was unplugged, the player stays on the default output.
      if (deviceId && player.sinkId !== deviceId) player.setSinkId(deviceId).catch(noop);
    }
  }

  window.addEventListener('pagehide', onUnload);
  return {
    updateAudio({ remoteMedia, audioOutput }) {
      playTracks(
        compact(Object.values(remoteMedia).map(({ tracks }) => tracks.microphone)),
        audioOutput.deviceId,
      );
    },
    stopCall() {
      window.removeEventListener('pagehide', onUnload);
      playTracks([]);
    },
  };
}
