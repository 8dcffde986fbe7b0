import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Call, CallMode } from '@/contract/calls';
import type { RemoteMedia } from './call-transport';
import type { LocalMediaState } from './local-media';

/** This device's part in a call. */
export type JoinedCall = {
  participantId: string;
  roomId: string;
  /** `video` if the member chose to join with the camera on. */
  requestedMode: CallMode;
  /** `null` until the server has accepted the join. */
  call: Call | null;
  isReconnecting: boolean;
  hasRelay: boolean;
  localMedia: LocalMediaState;
  remoteMedia: Record<string, RemoteMedia>;
  /** A phone switches between its loudspeaker and earpiece; a PC selects an output device. */
  audioOutput: { isSpeakerOn: boolean; deviceId?: string };
};

export type CallState = {
  /** The latest call of each room. An ended call stays, so that a delayed state cannot reactivate it. */
  callsByRoomId: Record<string, Call>;
  joinedCall: JoinedCall | null;
};

export type CallStore = StoreApi<CallState>;

export function createCallStore(): CallStore {
  return createStore<CallState>(() => ({ callsByRoomId: {}, joinedCall: null }));
}

export function isNewerCall(call: Call, storedCall: Call | null | undefined): boolean {
  if (!storedCall) return true;
  return call.id === storedCall.id ? call.rev > storedCall.rev : call.startedAt > storedCall.startedAt;
}

export function mergeCall(store: CallStore, call: Call): void {
  const { callsByRoomId } = store.getState();
  if (!isNewerCall(call, callsByRoomId[call.roomId])) return;
  store.setState({ callsByRoomId: { ...callsByRoomId, [call.roomId]: call } });
}

export function selectRoomCall(state: CallState, roomId: string): Call | undefined {
  const call = state.callsByRoomId[roomId];
  return call?.state === 'ended' ? undefined : call;
}

export function selectIncomingCall(state: CallState, memberId: string): Call | undefined {
  return Object.values(state.callsByRoomId).find(
    (call) => call.ringingMemberIds.includes(memberId) && call.roomId !== state.joinedCall?.roomId,
  );
}
