import { hasErrorCode } from '@/api/http/api-error';
import {
  CALL_PING_INTERVAL_MS,
  type CallAccess,
  callEvents,
  callPingEvent,
  CALLS_TOPIC,
} from '@/contract/calls';
import { changedEvent } from '@/contract/realtime';
import {
  combineSubscriptions,
  type SocketClient,
  subscribeToConnection,
  type Unsubscribe,
} from '@/services/socket';

const SILENCE_TIMEOUT_MS = CALL_PING_INTERVAL_MS * 2.5;
/** By this many consecutive timeouts, the server has removed the participant. */
const MAX_TIMEOUT_COUNT = 4;

type HeartbeatOptions = {
  socket: SocketClient;
  participantId: string;
  onResponse: (access: CallAccess) => void;
  onRemoved: () => void;
};

/** Keeps the participant in its call by answering the server's pings, across reconnects. */
export function startHeartbeat({
  socket,
  participantId,
  onResponse,
  onRemoved,
}: HeartbeatOptions): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  // A network change leaves the socket half-open, which Socket.IO would notice too late for the call.
  function watchForSilence(timeoutCount: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      if (timeoutCount + 1 === MAX_TIMEOUT_COUNT) return onRemoved();
      socket.openConnection();
      watchForSilence(timeoutCount + 1);
    }, SILENCE_TIMEOUT_MS);
  }

  async function sendHeartbeat(): Promise<void> {
    try {
      const access = await socket.emitEvent(callEvents.sendHeartbeat, { participantId });
      if (isStopped) return;
      watchForSilence(0);
      onResponse(access);
    } catch (error) {
      // After any other error, the next ping or the silence timeout tries again.
      if (!isStopped && hasErrorCode(error, 'not_found')) onRemoved();
    }
  }

  watchForSilence(0);
  return combineSubscriptions(
    socket.subscribeToEvent(callPingEvent, sendHeartbeat),
    socket.subscribeToEvent(changedEvent, ({ topic }) => {
      if (topic === CALLS_TOPIC) void sendHeartbeat();
    }),
    subscribeToConnection(socket, (isConnected) => {
      if (isConnected) void sendHeartbeat();
    }),
    () => {
      isStopped = true;
      clearTimeout(timer);
    },
  );
}
