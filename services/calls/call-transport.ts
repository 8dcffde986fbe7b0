import type { MediaSource, VideoQuality } from '@/contract/call-signals';
import type { CallTransportKind, IceConfig, Participant } from '@/contract/calls';
import type { SocketClient } from '@/services/socket';

export type TrackSet = Partial<Record<MediaSource, MediaStreamTrack>>;

/** `failed` lasts until a retry connects. The transport keeps retrying in that state. */
export type MediaStatus = 'connecting' | 'connected' | 'failed';

export type RemoteMedia = { status: MediaStatus; tracks: TrackSet };

export type VisibleVideo = { participantId: string; source: 'camera' | 'screen'; quality: VideoQuality };

/** `level` runs from 0 (silence) to 1. */
export type AudioLevel = { participantId: string; level: number };

export type CallTransportOptions = {
  kind: CallTransportKind;
  socket: SocketClient;
  participantId: string;
  getIceConfig: () => IceConfig;
  onRemoteMediaChange: (mediaByParticipantId: Record<string, RemoteMedia>) => void;
};

/** Carries the media of one call between this device and the other participants. */
export type CallTransport = {
  /** `participants` includes this device and is in the order of joining. */
  setParticipants: (participants: Participant[]) => void;
  setLocalTracks: (tracks: TrackSet) => void;
  /** A transport that can select its incoming streams receives no video but `videos`. */
  setVisibleVideos?: (videos: VisibleVideo[]) => void;
  /** Repeats the signalling that may have been lost while the socket was disconnected. */
  recoverConnections: () => void;
  readAudioLevels: () => Promise<AudioLevel[]>;
  close: () => void;
};
