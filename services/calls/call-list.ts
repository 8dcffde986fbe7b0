import { callEvents, CALLS_TOPIC, callStateEvent } from '@/contract/calls';
import { changedEvent } from '@/contract/realtime';
import {
  combineSubscriptions,
  type SocketClient,
  subscribeToConnection,
  type Unsubscribe,
} from '@/services/socket';
import { keyBy, noop } from '@/tree-shaken/es-toolkit';
import { type CallStore, mergeCall } from './call-store';

/** Covers a server node that stopped between ending a call and publishing that. */
const REFRESH_INTERVAL_MS = 60_000;

async function refreshCalls(socket: SocketClient, store: CallStore): Promise<void> {
  const callsBeforeRequest = Object.values(store.getState().callsByRoomId);
  const { calls } = await socket.emitEvent(callEvents.listCalls, {});
  const listedIds = calls.map(({ id }) => id);
  // A state that arrived during the request may be newer than the list, so it stays.
  const retainedCalls = Object.values(store.getState().callsByRoomId).filter(
    (call) => listedIds.includes(call.id) || !callsBeforeRequest.includes(call),
  );
  store.setState({ callsByRoomId: keyBy(retainedCalls, ({ roomId }) => roomId) });
  calls.forEach((call) => mergeCall(store, call));
}

/** Keeps `callsByRoomId` current. It is empty while disconnected, so nothing rings that cannot be answered. */
export function trackCalls(socket: SocketClient, store: CallStore): Unsubscribe {
  // A failed request is repeated after the reconnect that follows it.
  const requestRefresh = (): void => void refreshCalls(socket, store).catch(noop);
  requestRefresh();
  const timer = setInterval(() => {
    if (Object.values(store.getState().callsByRoomId).some(({ state }) => state !== 'ended'))
      requestRefresh();
  }, REFRESH_INTERVAL_MS);
  return combineSubscriptions(
    () => clearInterval(timer),
    socket.subscribeToEvent(callStateEvent, (call) => mergeCall(store, call)),
    socket.subscribeToEvent(changedEvent, ({ topic }) => {
      if (topic === CALLS_TOPIC) requestRefresh();
    }),
    subscribeToConnection(socket, (isConnected) => {
      if (isConnected) requestRefresh();
      else store.setState({ callsByRoomId: {} });
    }),
  );
}
