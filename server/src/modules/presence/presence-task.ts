import type { ServerContext } from '../../context';
import { defineIntervalTask } from '../../jobs/interval-task';
import type { StopFunction } from '../../server-module';
import { removeOwnNode, saveOnlineMembers, sendHeartbeat } from './online.service';
import { emitPresenceUpdates } from './presence-updates';

const FLUSH_INTERVAL_MS = 1000;
const HEARTBEAT_INTERVAL_MS = 10_000;

async function flushPresence(context: ServerContext): Promise<void> {
  await saveOnlineMembers(context);
  await emitPresenceUpdates(context);
}

const startHeartbeats = defineIntervalTask(HEARTBEAT_INTERVAL_MS, sendHeartbeat);
const startFlushes = defineIntervalTask(FLUSH_INTERVAL_MS, flushPresence);

export async function startPresence(context: ServerContext): Promise<StopFunction> {
  await sendHeartbeat(context);
  const stopHeartbeats = await startHeartbeats(context);
  const stopFlushes = await startFlushes(context);
  return async () => {
    await Promise.all([stopHeartbeats(), stopFlushes()]);
    await removeOwnNode(context).catch((error: unknown) => {
      context.logger.warn({ err: error }, 'Presence rows not removed; they expire with the heartbeat');
    });
    await emitPresenceUpdates(context);
  };
}
