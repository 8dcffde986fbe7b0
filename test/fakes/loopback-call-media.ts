import type { MediaSource } from '@/contract/call-signals';
import type { CallMedia, CaptureFailure } from '@/services/calls/call-media';
import type { CallTransport, CallTransportOptions, TrackSet } from '@/services/calls/call-transport';

type Endpoint = { tracks: TrackSet; reportRemoteMedia: () => void };

/** The open transports of this process, by participant id. */
const endpoints = new Map<string, Endpoint>();

function reportToAll() {
  [...endpoints.values()].forEach((endpoint) => endpoint.reportRemoteMedia());
}

/** Passes each participant's track objects to the other participants in the same process. */
function createLoopbackTransport({
  participantId,
  onRemoteMediaChange,
}: CallTransportOptions): CallTransport {
  let peerIds: string[] = [];
  const endpoint: Endpoint = {
    tracks: {},
    reportRemoteMedia() {
      const entries = peerIds.map((id) => {
        const peer = endpoints.get(id);
        return [id, { status: peer ? 'connected' : 'connecting', tracks: peer?.tracks ?? {} }];
      });
      onRemoteMediaChange(Object.fromEntries(entries));
    },
  };
  endpoints.set(participantId, endpoint);
  return {
    setParticipants(participants) {
      peerIds = participants.map(({ id }) => id).filter((id) => id !== participantId);
      reportToAll();
    },
    setLocalTracks(tracks) {
      endpoint.tracks = tracks;
      reportToAll();
    },
    recoverConnections: reportToAll,
    readAudioLevels: async () => [],
    close: () => void endpoints.delete(participantId),
  };
}

export function isTransportOpen(participantId: string) {
  return endpoints.has(participantId);
}

/** One device's media. A test changes `failures` to refuse a source, and `prompt` to delay a capture. */
export function createLoopbackCallMedia() {
  const device = {
    failures: {} as Partial<Record<MediaSource, CaptureFailure>>,
    prompt: Promise.resolve(),
    captureCount: 0,
    openTracks: new Set<MediaStreamTrack>(),
  };
  const media: CallMedia = {
    async captureTrack(source) {
      device.captureCount += 1;
      await device.prompt;
      const failure = device.failures[source];
      if (failure) return { failure };
      const track = { label: source, enabled: true } as MediaStreamTrack;
      device.openTracks.add(track);
      return { track };
    },
    releaseTrack: (track) => void device.openTracks.delete(track),
    createTransport: createLoopbackTransport,
  };
  return { device, loadMedia: async () => media };
}
