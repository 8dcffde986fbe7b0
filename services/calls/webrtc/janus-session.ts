import {
  janusEvents,
  type JanusRole,
  MEDIA_SOURCES,
  type MediaSource,
  type StreamRequest,
  type SubscribedStream,
} from '@/contract/call-signals';
import { isEqual, noop } from '@/tree-shaken/es-toolkit';
import type { CallTransportOptions, TrackSet } from '../call-transport';
import { TaskQueue } from '../task-queue';
import type { ConnectionMonitor } from './connection-monitor';
import {
  closeConnection,
  createAnswerSdp,
  createOfferSdp,
  openConnection,
  readConnectionAudioLevels,
  replaceSentTracks,
  TRACK_KINDS,
} from './peer-connection';

const SEND_ENCODINGS: Record<MediaSource, RTCRtpEncodingParameters[]> = {
  microphone: [{ active: true }],
  // Janus reads simulcast layers from the highest to the lowest.
  camera: [
    { rid: 'h', active: true, maxBitrate: 900_000, scaleResolutionDownBy: 1 },
    { rid: 'm', active: true, maxBitrate: 300_000, scaleResolutionDownBy: 2 },
    { rid: 'l', active: true, maxBitrate: 100_000, scaleResolutionDownBy: 4 },
  ],
  screen: [{ active: true, maxBitrate: 1_200_000 }],
};

type JanusSessionOptions = CallTransportOptions & { monitor: ConnectionMonitor; onTracksChange: () => void };

/** One attempt to connect through Janus: a connection that sends, and one that receives every other feed. */
export class JanusSession {
  feedId: string | undefined;
  private readonly publisher: RTCPeerConnection;
  private subscriber: RTCPeerConnection | undefined;
  private requestedStreams: StreamRequest[] = [];
  private subscribedStreams: SubscribedStream[] = [];
  /** Janus accepts one negotiation at a time. */
  private readonly signallingQueue: TaskQueue;
  /** Separate, so that muting never waits for the network. */
  private readonly trackQueue = new TaskQueue(noop);

  constructor(private readonly options: JanusSessionOptions) {
    this.signallingQueue = new TaskQueue(() => options.monitor.handleFailure());
    this.publisher = this.openRoleConnection('publisher');
    for (const source of MEDIA_SOURCES) {
      const sendEncodings = SEND_ENCODINGS[source];
      this.publisher.addTransceiver(TRACK_KINDS[source], { direction: 'sendonly', sendEncodings });
    }
    void this.signallingQueue.addTask(() => this.publishFeed());
  }

  setLocalTracks(tracks: TrackSet): void {
    void this.trackQueue.addTask(() => replaceSentTracks(this.publisher, tracks));
  }

  /** `listStreams` is called when the request is dequeued, so a burst of changes costs one negotiation. */
  updateSubscription(listStreams: () => StreamRequest[]): void {
    void this.signallingQueue.addTask(async () => {
      const streams = listStreams();
      if (!isEqual(streams, this.requestedStreams)) await this.subscribeToStreams(streams);
    });
  }

  getFeedTracks(feedId: string | null): TrackSet {
    const transceivers = this.subscriber?.getTransceivers() ?? [];
    const feedStreams = this.subscribedStreams.filter((stream) => stream.feedId === feedId);
    return Object.fromEntries(
      feedStreams.map(({ source, mid }) => [
        source,
        transceivers.find((item) => item.mid === mid)?.receiver.track,
      ]),
    );
  }

  async readFeedAudioLevels(): Promise<Map<string | null | undefined, number>> {
    const { sentLevel } = await readConnectionAudioLevels(this.publisher);
    const { receivedLevels } = await readConnectionAudioLevels(this.subscriber);
    const levelByFeedId = new Map([[this.feedId, sentLevel]]);
    for (const { mid, level } of receivedLevels) {
      levelByFeedId.set(this.subscribedStreams.find((stream) => stream.mid === mid)?.feedId, level);
    }
    return levelByFeedId;
  }

  close(): void {
    this.signallingQueue.close();
    this.trackQueue.close();
    closeConnection(this.publisher);
    closeConnection(this.subscriber);
  }

  private openRoleConnection(role: JanusRole): RTCPeerConnection {
    const { socket, participantId, getIceConfig } = this.options;
    return openConnection(getIceConfig(), {
      onStateChange: () => this.reportConnectionState(),
      onCandidate: (candidate) =>
        void this.signallingQueue.addTask(() =>
          socket.emitEvent(janusEvents.addCandidate, { participantId, role, candidate }),
        ),
    });
  }

  /** The session counts as connected only while both connections are. */
  private reportConnectionState(): void {
    const states = [this.publisher.connectionState, this.subscriber?.connectionState ?? 'connected'];
    this.options.monitor.handleStateChange(states.find((state) => state !== 'connected') ?? 'connected');
  }

  private async publishFeed(): Promise<void> {
    const { socket, participantId } = this.options;
    const sdp = await createOfferSdp(this.publisher);
    const answer = await socket.emitEvent(janusEvents.publishFeed, { participantId, sdp });
    this.feedId = answer.feedId;
    await this.publisher.setRemoteDescription({ type: 'answer', sdp: answer.sdp });
  }

  private async subscribeToStreams(streams: StreamRequest[]): Promise<void> {
    const { socket, participantId } = this.options;
    const subscription = await socket.emitEvent(janusEvents.subscribeToStreams, { participantId, streams });
    if (this.signallingQueue.isClosed) return;
    if (subscription.sdp) {
      const subscriber = (this.subscriber ??= this.openRoleConnection('subscriber'));
      await subscriber.setRemoteDescription({ type: 'offer', sdp: subscription.sdp });
      const sdp = await createAnswerSdp(subscriber);
      await socket.emitEvent(janusEvents.answerSubscription, { participantId, sdp });
    }
    this.requestedStreams = streams;
    this.subscribedStreams = subscription.streams;
    this.options.onTracksChange();
  }
}
