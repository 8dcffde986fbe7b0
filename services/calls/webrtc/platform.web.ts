const SCREEN_CONSTRAINTS: MediaTrackConstraints = {
  width: { max: 1920 },
  height: { max: 1080 },
  frameRate: { max: 10 },
};

export function createPeerConnection(configuration: RTCConfiguration): RTCPeerConnection {
  return new RTCPeerConnection(configuration);
}

export async function captureUserMedia(constraints: MediaStreamConstraints): Promise<MediaStreamTrack[]> {
  return (await navigator.mediaDevices.getUserMedia(constraints)).getTracks();
}

export async function captureScreen(): Promise<MediaStreamTrack[]> {
  return (await navigator.mediaDevices.getDisplayMedia({ video: SCREEN_CONSTRAINTS })).getTracks();
}

export function releaseTrack(track: MediaStreamTrack): void {
  track.stop();
}
