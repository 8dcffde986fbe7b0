import { hasErrorCode } from '@/api/http/api-error';
import { type Call, type CallAccess, callEvents, type CallMode, mediaStateSchema } from '@/contract/calls';
import {
  combineSubscriptions,
  type SocketClient,
  subscribeToConnection,
  type Unsubscribe,
} from '@/services/socket';
import { isEqual, noop } from '@/tree-shaken/es-toolkit';
import { startHeartbeat } from './call-heartbeat';
import type { CallMedia } from './call-media';
import { type CallStore, isNewerCall, type JoinedCall, mergeCall } from './call-store';
import type { CallTransport } from './call-transport';
import {
  getMediaState,
  getSentTracks,
  INITIAL_LOCAL_MEDIA,
  LocalMedia,
  type LocalMediaState,
  type VideoFailureHandler,
} from './local-media';
import { TaskQueue } from './task-queue';

/** Why this device's part in a call ended without the member leaving. `moved` means to another device. */
export type CallEndReason = 'ended' | 'unanswered' | 'moved' | 'disconnected';

export type CallTarget = { roomId: string; mode: CallMode; callId?: string };

export type CallDependencies = {
  memberId: string;
  socket: SocketClient;
  generateId: () => string;
  loadMedia: () => Promise<CallMedia>;
  onCallEnd: (reason: CallEndReason) => void;
  onVideoFailure: VideoFailureHandler;
};

/** This device's part in one call, from capturing the microphone to the teardown. */
export class CallSession {
  localMedia: LocalMedia | undefined;
  transport: CallTransport | undefined;
  private state: JoinedCall;
  private unsubscribe: Unsubscribe = noop;
  private isClosed = false;
  private readonly mediaStateQueue = new TaskQueue((error) => this.handleMediaStateError(error));

  constructor(
    private readonly dependencies: CallDependencies,
    private readonly store: CallStore,
    private readonly target: CallTarget,
  ) {
    this.state = {
      participantId: dependencies.generateId(),
      roomId: target.roomId,
      requestedMode: target.mode,
      call: null,
      isReconnecting: false,
      hasRelay: false,
      localMedia: INITIAL_LOCAL_MEDIA,
      remoteMedia: {},
      audioOutput: { isSpeakerOn: target.mode === 'video' },
    };
  }

  /** A failed capture does not fail the join: the member takes part without that source. */
  async joinCall(): Promise<void> {
    const { socket, loadMedia, onVideoFailure } = this.dependencies;
    this.store.setState({ joinedCall: this.state });
    const media = await loadMedia();
    if (this.isClosed) return;
    this.localMedia = new LocalMedia(media, (state) => this.handleLocalMediaChange(state), onVideoFailure);
    await this.localMedia.startSource('microphone');
    if (this.target.mode === 'video') await this.localMedia.startSource('camera');
    if (this.isClosed) return;

    const { participantId, localMedia } = this.state;
    const request = { ...this.target, participantId, media: getMediaState(localMedia) };
    const access = await socket.emitEvent(callEvents.joinCall, request);
    if (this.isClosed) await this.sendLeave();
    else this.connectMedia(media, access);
  }

  setAudioOutput(audioOutput: Partial<JoinedCall['audioOutput']>): void {
    this.setState({ audioOutput: { ...this.state.audioOutput, ...audioOutput } });
  }

  /** The only teardown. It releases everything before it waits for the server, and is safe to repeat. */
  async leaveCall(): Promise<void> {
    if (this.isClosed) return;
    this.isClosed = true;
    this.unsubscribe();
    this.mediaStateQueue.close();
    this.transport?.close();
    this.localMedia?.close();
    this.store.setState({ joinedCall: null });
    await this.sendLeave();
  }

  /** If this fails, the server removes the participant when its heartbeats stop. */
  private async sendLeave(): Promise<void> {
    const { participantId } = this.state;
    await this.dependencies.socket.emitEvent(callEvents.leaveCall, { participantId }).catch(noop);
  }

  private connectMedia(media: CallMedia, { call, iceConfig }: CallAccess): void {
    const { socket } = this.dependencies;
    const { participantId } = this.state;
    let currentIceConfig = iceConfig;
    this.transport = media.createTransport({
      kind: call.transport,
      socket,
      participantId,
      getIceConfig: () => currentIceConfig,
      onRemoteMediaChange: (remoteMedia) => this.setState({ remoteMedia }),
    });
    this.transport.setLocalTracks(getSentTracks(this.state.localMedia));
    this.transport.setParticipants(call.participants);
    this.setState({ call, hasRelay: iceConfig.iceServers.length > 0 });
    mergeCall(this.store, call);
    this.unsubscribe = combineSubscriptions(
      this.store.subscribe(() => this.applyStoredCall()),
      subscribeToConnection(socket, (isConnected) => {
        this.setState({ isReconnecting: !isConnected });
        if (isConnected) this.transport?.recoverConnections();
      }),
      startHeartbeat({
        socket,
        participantId,
        onResponse: (access) => {
          currentIceConfig = access.iceConfig;
          mergeCall(this.store, access.call);
          if (!this.isMediaStateStored()) this.sendMediaState();
        },
        onRemoved: () => this.endSession('disconnected'),
      }),
    );
    this.applyStoredCall();
    if (!this.isMediaStateStored()) this.sendMediaState();
  }

  private applyStoredCall(): void {
    const call = this.store.getState().callsByRoomId[this.target.roomId];
    if (!call || !isNewerCall(call, this.state.call)) return;
    if (!call.participants.some(({ id }) => id === this.state.participantId)) {
      this.endSession(this.getEndReason(call));
      return;
    }
    this.setState({ call });
    this.transport?.setParticipants(call.participants);
  }

  private getEndReason(call: Call): CallEndReason {
    if (call.state === 'ended') return call.answeredAt ? 'ended' : 'unanswered';
    const isOnOtherDevice = call.participants.some(({ memberId }) => memberId === this.dependencies.memberId);
    return isOnOtherDevice ? 'moved' : 'disconnected';
  }

  private endSession(reason: CallEndReason): void {
    void this.leaveCall();
    this.dependencies.onCallEnd(reason);
  }

  private handleLocalMediaChange(localMedia: LocalMediaState): void {
    this.setState({ localMedia });
    this.transport?.setLocalTracks(getSentTracks(localMedia));
    if (this.state.call) this.sendMediaState();
  }

  private isMediaStateStored(): boolean {
    const participant = this.state.call?.participants.find(({ id }) => id === this.state.participantId);
    return isEqual(mediaStateSchema.parse(participant), getMediaState(this.state.localMedia));
  }

  private sendMediaState(): void {
    void this.mediaStateQueue.addTask(() => {
      const { participantId, localMedia } = this.state;
      const request = { participantId, media: getMediaState(localMedia) };
      return this.dependencies.socket.emitEvent(callEvents.updateMedia, request);
    });
  }

  /** After any other error, the next heartbeat sends the state again. */
  private handleMediaStateError(error: unknown): void {
    if (!hasErrorCode(error, 'call_full')) return;
    this.localMedia?.stopSource('camera');
    this.localMedia?.stopSource('screen');
  }

  private setState(update: Partial<JoinedCall>): void {
    if (this.isClosed) return;
    this.state = { ...this.state, ...update };
    this.store.setState({ joinedCall: this.state });
  }
}
