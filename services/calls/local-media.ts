import { MEDIA_SOURCES, type MediaSource } from '@/contract/call-signals';
import type { MediaState } from '@/contract/calls';
import { omit } from '@/tree-shaken/es-toolkit';
import type { CallMedia, CaptureFailure, CaptureOptions } from './call-media';
import type { TrackSet } from './call-transport';

export type LocalMediaState = {
  tracks: TrackSet;
  isMuted: boolean;
  /** Set while the member can only listen. */
  microphoneFailure?: CaptureFailure;
  captureOptions: Partial<Record<MediaSource, CaptureOptions>>;
};

export type VideoFailureHandler = (source: 'camera' | 'screen', failure: CaptureFailure) => void;

export const INITIAL_LOCAL_MEDIA: LocalMediaState = {
  tracks: {},
  isMuted: false,
  captureOptions: {},
};

export function getMediaState({ tracks, isMuted }: LocalMediaState): MediaState {
  return {
    isMuted: isMuted || !tracks.microphone,
    isCameraOn: Boolean(tracks.camera),
    isSharingScreen: Boolean(tracks.screen),
  };
}

/** A muted microphone is not sent at all, which saves a large meeting one audio stream per listener. */
export function getSentTracks({ tracks, isMuted }: LocalMediaState): TrackSet {
  return isMuted ? omit(tracks, ['microphone']) : tracks;
}

/** Owns the microphone, camera and screen tracks of one call. */
export class LocalMedia {
  state = INITIAL_LOCAL_MEDIA;
  /** Advances when a source stops, which invalidates a capture that is still waiting for the user. */
  private readonly generations: Record<MediaSource, number> = { microphone: 0, camera: 0, screen: 0 };
  private isClosed = false;

  constructor(
    private readonly media: CallMedia,
    private readonly onChange: (state: LocalMediaState) => void,
    private readonly onVideoFailure: VideoFailureHandler,
  ) {}

  /** Stops the source first, because a phone cannot open two cameras at once. */
  async startSource(source: MediaSource, options = this.state.captureOptions[source] ?? {}): Promise<void> {
    if (this.isClosed) return;
    this.stopSource(source);
    const generation = this.generations[source];
    const result = await this.media.captureTrack(source, options);
    if (generation !== this.generations[source]) {
      if ('track' in result) this.media.releaseTrack(result.track);
    } else if ('track' in result) {
      this.addTrack(source, result.track, options);
    } else {
      // The next attempt uses the default device.
      this.setState({ captureOptions: omit(this.state.captureOptions, [source]) });
      if (source === 'microphone') this.setState({ microphoneFailure: result.failure });
      else this.onVideoFailure(source, result.failure);
    }
  }

  stopSource(source: MediaSource): void {
    this.generations[source] += 1;
    const track = this.state.tracks[source];
    if (!track) return;
    this.setState({ tracks: omit(this.state.tracks, [source]) });
    track.onended = null;
    this.media.releaseTrack(track);
  }

  /** Unmuting without a microphone requests it again, which applies a permission granted during the call. */
  async setMuted(isMuted: boolean): Promise<void> {
    const { microphone } = this.state.tracks;
    if (microphone) microphone.enabled = !isMuted;
    this.setState({ isMuted });
    if (!microphone && !isMuted) await this.startSource('microphone');
  }

  close(): void {
    this.isClosed = true;
    MEDIA_SOURCES.forEach((source) => this.stopSource(source));
  }

  private addTrack(source: MediaSource, track: MediaStreamTrack, options: CaptureOptions): void {
    if (source === 'microphone') track.enabled = !this.state.isMuted;
    // A track ends when its device is unplugged or the system's "Stop sharing" is pressed.
    track.onended = () => {
      if (source === 'microphone') void this.startSource(source, {});
      else this.stopSource(source);
    };
    this.setState({
      tracks: { ...this.state.tracks, [source]: track },
      ...(source === 'microphone' && { microphoneFailure: undefined }),
      captureOptions: { ...this.state.captureOptions, [source]: options },
    });
  }

  private setState(update: Partial<LocalMediaState>): void {
    this.state = { ...this.state, ...update };
    if (!this.isClosed) this.onChange(this.state);
  }
}
