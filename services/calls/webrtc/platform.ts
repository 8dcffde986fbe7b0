import * as WebRtc from 'react-native-webrtc';

// react-native-webrtc implements the subset of the W3C interfaces that this directory uses, under
// its own types. The casts in this file let the rest be written once, against the W3C types.

export function createPeerConnection(configuration: RTCConfiguration): RTCPeerConnection {
  const { iceServers, iceTransportPolicy, bundlePolicy } = configuration;
  const connection = new WebRtc.RTCPeerConnection({ iceServers, iceTransportPolicy, bundlePolicy });
  return connection as unknown as RTCPeerConnection;
}

/** Frees the native stream, which is only a container, and keeps its tracks. */
function extractTracks(stream: WebRtc.MediaStream): MediaStreamTrack[] {
  const tracks = stream.getTracks();
  stream.release(false);
  return tracks as unknown as MediaStreamTrack[];
}

export async function captureUserMedia(constraints: MediaStreamConstraints): Promise<MediaStreamTrack[]> {
  type NativeConstraints = Parameters<typeof WebRtc.mediaDevices.getUserMedia>[0];
  return extractTracks(await WebRtc.mediaDevices.getUserMedia(constraints as NativeConstraints));
}

export async function captureScreen(): Promise<MediaStreamTrack[]> {
  return extractTracks(await WebRtc.mediaDevices.getDisplayMedia({ android: { resolutionScale: 0.6 } }));
}

/** `stop` alone only disables a native track; `release` frees the camera, microphone or projection. */
export function releaseTrack(track: MediaStreamTrack): void {
  track.stop();
  (track as unknown as WebRtc.MediaStreamTrack).release();
}
