import { callEvents } from '@/contract/calls';
import { combineSubscriptions, type Unsubscribe } from '@/services/socket';
import { trackCalls } from './call-list';
import { type CallDependencies, CallSession, type CallTarget } from './call-session';
import { type CallStore, createCallStore } from './call-store';

/** The calls of one signed-in member. A device is in at most one call at a time. */
export type CallController = {
  memberId: string;
  store: CallStore;
  /** The session of the current or most recent call. */
  getSession: () => CallSession | undefined;
  /** Leaves any other call first. Rejects with an `ApiError` if the server refuses. */
  joinCall: (target: CallTarget) => Promise<void>;
  declineCall: (callId: string) => Promise<void>;
  leaveCall: () => Promise<void>;
  /** Follows the calls of the member's rooms. The returned function stops that and leaves any call. */
  startController: () => Unsubscribe;
};

export function createCallController(dependencies: CallDependencies): CallController {
  const { memberId, socket } = dependencies;
  const store = createCallStore();
  let currentSession: CallSession | undefined;

  async function leaveCall(): Promise<void> {
    await currentSession?.leaveCall();
  }

  async function joinCall(target: CallTarget): Promise<void> {
    if (store.getState().joinedCall?.roomId === target.roomId) return;
    void leaveCall();
    const session = new CallSession(dependencies, store, target);
    currentSession = session;
    try {
      await session.joinCall();
    } catch (error) {
      void session.leaveCall();
      throw error;
    }
  }

  async function declineCall(callId: string): Promise<void> {
    await socket.emitEvent(callEvents.declineCall, { callId });
  }

  function startController(): Unsubscribe {
    return combineSubscriptions(trackCalls(socket, store), () => void leaveCall());
  }

  return {
    memberId,
    store,
    getSession: () => currentSession,
    joinCall,
    declineCall,
    leaveCall,
    startController,
  };
}
