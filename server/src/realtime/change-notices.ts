import { changedEvent } from '@/contract/realtime';
import { definePerServer, type ServerContext } from '../context';
import { emitEvent, type SocketScope } from './broadcast';

const THROTTLE_INTERVAL_MS = 500;

/** A key is present during its throttle interval. Its value is whether another change arrived in it. */
const getThrottleState = definePerServer(() => new Map<string, boolean>());

/** Makes devices refetch `topic`, at most once per interval however many rows change. Call after commit. */
export function publishChange(context: ServerContext, scope: SocketScope, id: string, topic: string): void {
  const hasPendingChangeByKey = getThrottleState(context);
  const key = `${id}:${topic}`;
  if (hasPendingChangeByKey.has(key)) {
    hasPendingChangeByKey.set(key, true);
    return;
  }
  hasPendingChangeByKey.set(key, false);
  emitEvent(context, scope, [id], changedEvent, { topic });
  setTimeout(() => {
    const hasPendingChange = hasPendingChangeByKey.get(key);
    hasPendingChangeByKey.delete(key);
    if (hasPendingChange) publishChange(context, scope, id, topic);
  }, THROTTLE_INTERVAL_MS).unref();
}
