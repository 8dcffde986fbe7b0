import type { PeerSignal } from '@/contract/call-signals';
import type { RemoteMedia } from '../call-transport';
import { ConnectionMonitor } from './connection-monitor';
import { MeshConnection, type MeshSignalling } from './mesh-connection';

type MeshPeerOptions = MeshSignalling & { isOfferer: boolean; onChange: () => void };

/**
 * Keeps this device connected to one other participant. Only one of the two sends offers, so offers
 * never collide. It replaces a broken connection with a new one, which also handles a network change.
 */
export class MeshPeer {
  connection: MeshConnection | undefined;
  private readonly monitor: ConnectionMonitor;

  constructor(private readonly options: MeshPeerOptions) {
    this.monitor = new ConnectionMonitor({
      onStatusChange: options.onChange,
      onRetry: () => this.startAttempt(),
    });
    this.startAttempt();
  }

  getRemoteMedia(): RemoteMedia {
    const { status } = this.monitor;
    return { status, tracks: (status === 'connected' && this.connection?.getReceivedTracks()) || {} };
  }

  handleSignal(signal: PeerSignal): void {
    if (signal.type === 'offer' && !this.options.isOfferer && signal.attempt > this.getAttempt()) {
      // A running timeout is not restarted, or the peer's retries would postpone it indefinitely.
      if (this.monitor.status === 'connected') this.monitor.startAttempt();
      this.replaceConnection(signal.attempt);
    }
    if (signal.type === 'ready' || signal.attempt === this.getAttempt())
      this.connection?.handleSignal(signal);
  }

  recoverConnection(): void {
    if (this.monitor.status !== 'connected') this.startAttempt();
  }

  close(): void {
    this.monitor.close();
    this.connection?.close();
  }

  private getAttempt(): number {
    return this.connection?.attempt ?? 0;
  }

  private startAttempt(): void {
    this.monitor.startAttempt();
    if (this.options.isOfferer) this.replaceConnection(this.getAttempt() + 1).sendOffer();
    // The peer's offer may have arrived before the call state that lists the peer.
    else this.options.sendSignal({ type: 'ready' });
  }

  private replaceConnection(attempt: number): MeshConnection {
    this.connection?.close();
    this.connection = new MeshConnection(attempt, this.options, this.monitor);
    return this.connection;
  }
}
