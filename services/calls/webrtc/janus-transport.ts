import type { StreamRequest } from '@/contract/call-signals';
import type { Participant } from '@/contract/calls';
import type {
  AudioLevel,
  CallTransport,
  CallTransportOptions,
  RemoteMedia,
  TrackSet,
  VisibleVideo,
} from '../call-transport';
import { ConnectionMonitor } from './connection-monitor';
import { JanusSession } from './janus-session';

/** Sends this device's media once, to Janus, and receives everyone's audio but only the visible videos. */
export class JanusTransport implements CallTransport {
  private readonly monitor: ConnectionMonitor;
  private session: JanusSession;
  private participants: Participant[] = [];
  private localTracks: TrackSet = {};
  private visibleVideos: VisibleVideo[] = [];

  constructor(private readonly options: CallTransportOptions) {
    this.monitor = new ConnectionMonitor({
      onStatusChange: () => this.reportRemoteMedia(),
      onRetry: () => this.replaceSession(),
    });
    this.session = this.openSession();
  }

  setParticipants(participants: Participant[]): void {
    this.participants = participants;
    this.updateSubscription();
    this.reportRemoteMedia();
  }

  setLocalTracks(tracks: TrackSet): void {
    this.localTracks = tracks;
    this.session.setLocalTracks(tracks);
  }

  setVisibleVideos(videos: VisibleVideo[]): void {
    this.visibleVideos = videos;
    this.updateSubscription();
  }

  recoverConnections(): void {
    if (this.monitor.status !== 'connected') this.replaceSession();
  }

  async readAudioLevels(): Promise<AudioLevel[]> {
    const levelByFeedId = await this.session.readFeedAudioLevels();
    return this.participants.map(({ id, feedId }) => ({
      participantId: id,
      level: levelByFeedId.get(feedId) ?? 0,
    }));
  }

  close(): void {
    this.monitor.close();
    this.session.close();
  }

  private openSession(): JanusSession {
    this.monitor.startAttempt();
    return new JanusSession({
      ...this.options,
      monitor: this.monitor,
      onTracksChange: () => this.reportRemoteMedia(),
    });
  }

  private replaceSession(): void {
    this.session.close();
    this.session = this.openSession();
    this.session.setLocalTracks(this.localTracks);
  }

  private listOtherParticipants(): Participant[] {
    return this.participants.filter(({ id }) => id !== this.options.participantId);
  }

  private listStreams(): StreamRequest[] {
    return this.listOtherParticipants().flatMap(({ id, feedId }): StreamRequest[] => {
      if (!feedId) return [];
      const videos = this.visibleVideos.filter(({ participantId }) => participantId === id);
      return [
        { feedId, source: 'microphone' },
        ...videos.map(({ source, quality }) => ({ feedId, source, quality })),
      ];
    });
  }

  /** Waits until the server has announced this session's own feed, which shows that Janus is reachable. */
  private updateSubscription(): void {
    const isAnnounced = this.participants.some(({ feedId }) => feedId === this.session.feedId);
    if (isAnnounced) this.session.updateSubscription(() => this.listStreams());
  }

  private getRemoteMedia({ feedId }: Participant): RemoteMedia {
    if (this.monitor.status !== 'connected') return { status: this.monitor.status, tracks: {} };
    const tracks = this.session.getFeedTracks(feedId);
    return { status: tracks.microphone ? 'connected' : 'connecting', tracks };
  }

  private reportRemoteMedia(): void {
    const entries = this.listOtherParticipants().map(
      (other) => [other.id, this.getRemoteMedia(other)] as const,
    );
    this.options.onRemoteMediaChange(Object.fromEntries(entries));
  }
}
