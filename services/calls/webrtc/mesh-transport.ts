import { sendSignalEvent, signalReceivedEvent } from '@/contract/call-signals';
import type { Participant } from '@/contract/calls';
import { noop } from '@/tree-shaken/es-toolkit';
import type { AudioLevel, CallTransport, CallTransportOptions, TrackSet } from '../call-transport';
import { TaskQueue } from '../task-queue';
import { MeshPeer } from './mesh-peer';

/** Connects directly to every other participant. The server only relays signals. */
export class MeshTransport implements CallTransport {
  private readonly peers = new Map<string, MeshPeer>();
  private readonly unsubscribe: () => void;
  private localTracks: TrackSet = {};

  constructor(private readonly options: CallTransportOptions) {
    this.unsubscribe = options.socket.subscribeToEvent(signalReceivedEvent, (message) => {
      if (message.recipientId !== options.participantId) return;
      this.peers.get(message.participantId)?.handleSignal(message.signal);
    });
  }

  setParticipants(participants: Participant[]): void {
    const participantIds = participants.map(({ id }) => id);
    const ownIndex = participantIds.indexOf(this.options.participantId);
    for (const [peerId, peer] of this.peers) {
      if (participantIds.includes(peerId)) continue;
      peer.close();
      this.peers.delete(peerId);
    }
    participantIds.forEach((peerId, index) => {
      if (index === ownIndex || this.peers.has(peerId)) return;
      this.peers.set(peerId, this.createPeer(peerId, ownIndex > index));
    });
    this.updateOutgoingMedia();
    this.reportRemoteMedia();
  }

  setLocalTracks(tracks: TrackSet): void {
    this.localTracks = tracks;
    this.updateOutgoingMedia();
  }

  recoverConnections(): void {
    this.peers.forEach((peer) => peer.recoverConnection());
  }

  async readAudioLevels(): Promise<AudioLevel[]> {
    const levelsByPeer = await Promise.all(
      [...this.peers].map(async ([peerId, peer]) => {
        const levels = await peer.connection?.readAudioLevels();
        return [
          { participantId: this.options.participantId, level: levels?.sentLevel ?? 0 },
          { participantId: peerId, level: levels?.receivedLevels[0]?.level ?? 0 },
        ];
      }),
    );
    return levelsByPeer.flat();
  }

  close(): void {
    this.unsubscribe();
    this.peers.forEach((peer) => peer.close());
    this.peers.clear();
  }

  private createPeer(recipientId: string, isOfferer: boolean): MeshPeer {
    const { socket, participantId, getIceConfig } = this.options;
    // The server handles events concurrently, so each signal waits for the previous acknowledgement.
    // A lost signal stalls its attempt, which the peer's monitor then retries.
    const signalQueue = new TaskQueue(noop);
    return new MeshPeer({
      isOfferer,
      getIceConfig,
      getOutgoingMedia: () => ({ tracks: this.localTracks, peerCount: this.peers.size }),
      sendSignal: (signal) =>
        void signalQueue.addTask(() =>
          socket.emitEvent(sendSignalEvent, { participantId, recipientId, signal }),
        ),
      onChange: () => this.reportRemoteMedia(),
    });
  }

  private updateOutgoingMedia(): void {
    this.peers.forEach((peer) => peer.connection?.updateOutgoingMedia());
  }

  private reportRemoteMedia(): void {
    const entries = [...this.peers].map(([peerId, peer]) => [peerId, peer.getRemoteMedia()] as const);
    this.options.onRemoteMediaChange(Object.fromEntries(entries));
  }
}
