import { type IceCandidate, MEDIA_SOURCES, type MediaSource } from '@/contract/call-signals';
import type { IceConfig } from '@/contract/calls';
import type { TrackSet } from '../call-transport';
import { createPeerConnection } from './platform';

type ConnectionHandlers = {
  onCandidate: (candidate: IceCandidate) => void;
  onStateChange: (state: RTCPeerConnectionState) => void;
};

type AudioStats = { type: string; kind?: string; mid?: string; audioLevel?: number };

export type ConnectionAudioLevels = { sentLevel: number; receivedLevels: { mid?: string; level: number }[] };

export const TRACK_KINDS: Record<MediaSource, 'audio' | 'video'> = {
  microphone: 'audio',
  camera: 'video',
  screen: 'video',
};

export function openConnection(iceConfig: IceConfig, handlers: ConnectionHandlers): RTCPeerConnection {
  const connection = createPeerConnection({ ...iceConfig, bundlePolicy: 'max-bundle' });
  connection.onconnectionstatechange = () => handlers.onStateChange(connection.connectionState);
  connection.onicecandidate = (event) => {
    if (!event.candidate?.candidate) return;
    const { candidate, sdpMid = null, sdpMLineIndex = null } = event.candidate;
    handlers.onCandidate({ candidate, sdpMid, sdpMLineIndex });
  };
  return connection;
}

/** Removes the handlers first, because a native connection still emits events after `close`. */
export function closeConnection(connection: RTCPeerConnection | undefined): void {
  if (!connection) return;
  connection.onconnectionstatechange = null;
  connection.onicecandidate = null;
  connection.close();
}

export async function createOfferSdp(connection: RTCPeerConnection): Promise<string> {
  const offer = await connection.createOffer();
  await connection.setLocalDescription(offer);
  return offer.sdp ?? '';
}

export async function createAnswerSdp(connection: RTCPeerConnection): Promise<string> {
  const answer = await connection.createAnswer();
  await connection.setLocalDescription(answer);
  return answer.sdp ?? '';
}

export function getTransceiver(
  connection: RTCPeerConnection,
  source: MediaSource,
): RTCRtpTransceiver | undefined {
  return connection.getTransceivers()[MEDIA_SOURCES.indexOf(source)];
}

export async function replaceSentTracks(connection: RTCPeerConnection, tracks: TrackSet): Promise<void> {
  for (const source of MEDIA_SOURCES) {
    const sender = getTransceiver(connection, source)?.sender;
    const track = tracks[source] ?? null;
    if (sender && sender.track !== track) await sender.replaceTrack(track);
  }
}

export async function readConnectionAudioLevels(
  connection: RTCPeerConnection | undefined,
): Promise<ConnectionAudioLevels> {
  const levels: ConnectionAudioLevels = { sentLevel: 0, receivedLevels: [] };
  if (connection?.connectionState !== 'connected') return levels;
  (await connection.getStats()).forEach(({ type, kind, mid, audioLevel = 0 }: AudioStats) => {
    if (kind !== 'audio') return;
    if (type === 'media-source') levels.sentLevel = audioLevel;
    if (type === 'inbound-rtp') levels.receivedLevels.push({ mid, level: audioLevel });
  });
  return levels;
}
