import type { MediaStatus } from '../call-transport';

const CONNECT_TIMEOUT_MS = 15_000;
/** A `disconnected` connection often recovers by itself within this time. */
const RETRY_DELAY_MS = 3_000;

type MonitorHandlers = { onStatusChange: () => void; onRetry: () => void };

/** Follows the successive attempts at one connection, and requests a new attempt when one stalls or breaks. */
export class ConnectionMonitor {
  status: MediaStatus = 'connecting';
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isClosed = false;

  constructor(private readonly handlers: MonitorHandlers) {}

  startAttempt(): void {
    if (this.status === 'connected') this.setStatus('connecting');
    this.setTimer(CONNECT_TIMEOUT_MS, () => {
      this.setStatus('failed');
      this.handlers.onRetry();
    });
  }

  handleStateChange(state: RTCPeerConnectionState): void {
    if (state === 'connected') {
      clearTimeout(this.timer);
      this.setStatus('connected');
    } else if (state === 'disconnected' || state === 'failed') {
      this.handleFailure();
    }
  }

  /** The first failure of a working connection counts as reconnecting, as after a network change. */
  handleFailure(): void {
    this.setStatus(this.status === 'connected' ? 'connecting' : 'failed');
    this.setTimer(RETRY_DELAY_MS, this.handlers.onRetry);
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.timer);
  }

  private setTimer(delayMs: number, callback: () => void): void {
    clearTimeout(this.timer);
    if (!this.isClosed) this.timer = setTimeout(callback, delayMs);
  }

  private setStatus(status: MediaStatus): void {
    if (this.isClosed || status === this.status) return;
    this.status = status;
    this.handlers.onStatusChange();
  }
}
