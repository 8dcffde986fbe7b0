import { MEDIA_SOURCES, type PeerSignal } from '@/contract/call-signals';
import type { IceConfig } from '@/contract/calls';
import type { TrackSet } from '../call-transport';
import { TaskQueue } from '../task-queue';
import type { ConnectionMonitor } from './connection-monitor';
import {
  closeConnection,
  type ConnectionAudioLevels,
  createAnswerSdp,
  createOfferSdp,
  getTransceiver,
  openConnection,
  readConnectionAudioLevels,
  replaceSentTracks,
  TRACK_KINDS,
} from './peer-connection';

/** The upload budget for the camera, which a mesh encodes and sends once per peer. */
const CAMERA_BITS_PER_SECOND = 1_500_000;

export type OutgoingMedia = { tracks: TrackSet; peerCount: number };

export type MeshSignalling = {
  getIceConfig: () => IceConfig;
  getOutgoingMedia: () => OutgoingMedia;
  sendSignal: (signal: PeerSignal) => void;
};

/** One attempt to connect to one peer: a single offer and answer on its own `RTCPeerConnection`. */
export class MeshConnection {
  private readonly connection: RTCPeerConnection;
  private readonly queue: TaskQueue;

  constructor(
    readonly attempt: number,
    private readonly signalling: MeshSignalling,
    monitor: ConnectionMonitor,
  ) {
    this.queue = new TaskQueue(() => monitor.handleFailure());
    this.connection = openConnection(signalling.getIceConfig(), {
      onStateChange: (state) => monitor.handleStateChange(state),
      // Queued, so that a candidate never precedes the description that it belongs to.
      onCandidate: (candidate) =>
        void this.queue.addTask(async () => signalling.sendSignal({ type: 'candidate', attempt, candidate })),
    });
  }

  sendOffer(): void {
    void this.queue.addTask(async () => {
      for (const source of MEDIA_SOURCES) {
        this.connection.addTransceiver(TRACK_KINDS[source], { direction: 'sendrecv' });
      }
      const sdp = await createOfferSdp(this.connection);
      this.signalling.sendSignal({ type: 'offer', attempt: this.attempt, sdp });
    });
  }

  handleSignal(signal: PeerSignal): void {
    void this.queue.addTask(async () => {
      if (signal.type === 'ready') this.repeatUnansweredOffer();
      if (signal.type === 'offer') await this.answerOffer(signal.sdp);
      if (signal.type === 'answer') await this.acceptAnswer(signal.sdp);
      if (signal.type === 'candidate') await this.connection.addIceCandidate(signal.candidate);
    });
  }

  updateOutgoingMedia(): void {
    void this.queue.addTask(async () => {
      if (!this.connection.remoteDescription) return;
      const { tracks, peerCount } = this.signalling.getOutgoingMedia();
      await replaceSentTracks(this.connection, tracks);
      await this.limitCameraEncoding(peerCount);
    });
  }

  getReceivedTracks(): TrackSet {
    return Object.fromEntries(
      MEDIA_SOURCES.map((source) => [source, getTransceiver(this.connection, source)?.receiver.track]),
    );
  }

  readAudioLevels(): Promise<ConnectionAudioLevels> {
    return readConnectionAudioLevels(this.connection);
  }

  close(): void {
    this.queue.close();
    closeConnection(this.connection);
  }

  /** The local description includes the candidates gathered so far, which the peer missed as well. */
  private repeatUnansweredOffer(): void {
    const { localDescription, remoteDescription } = this.connection;
    if (!localDescription || remoteDescription) return;
    this.signalling.sendSignal({ type: 'offer', attempt: this.attempt, sdp: localDescription.sdp });
  }

  private async answerOffer(offerSdp: string): Promise<void> {
    if (this.connection.remoteDescription) return;
    await this.connection.setRemoteDescription({ type: 'offer', sdp: offerSdp });
    for (const transceiver of this.connection.getTransceivers()) transceiver.direction = 'sendrecv';
    const sdp = await createAnswerSdp(this.connection);
    this.signalling.sendSignal({ type: 'answer', attempt: this.attempt, sdp });
    this.updateOutgoingMedia();
  }

  private async acceptAnswer(sdp: string): Promise<void> {
    await this.connection.setRemoteDescription({ type: 'answer', sdp });
    this.updateOutgoingMedia();
  }

  /** Keeps the total of encoded pixels and bits constant however many peers there are. */
  private async limitCameraEncoding(peerCount: number): Promise<void> {
    const sender = getTransceiver(this.connection, 'camera')?.sender;
    if (!sender) return;
    const parameters = sender.getParameters();
    for (const encoding of parameters.encodings) {
      encoding.maxBitrate = Math.round(CAMERA_BITS_PER_SECOND / peerCount);
      encoding.scaleResolutionDownBy = Math.sqrt(peerCount);
    }
    await sender.setParameters(parameters);
  }
}
