import type { presenceEvent, PresenceUpdate } from '@/contract/presence';
import type { EventPayload } from '@/contract/socket-event';
import { definePerServer, type ServerContext } from '../../context';
import { broadcastPresence } from './presence-broadcast';

/** Listing a mass reconnect to every device would cost the square of the workspace's size. */
const MAX_ONLINE_UPDATES_PER_EVENT = 50;

const getPendingUpdates = definePerServer(() => new Map<string, Map<string, PresenceUpdate>>());

/** Merges `update` into the workspace's next `presence` event. Call after the commit. */
export function queuePresenceUpdate(
  context: ServerContext,
  workspaceId: string,
  update: PresenceUpdate,
): void {
  const updatesByWorkspaceId = getPendingUpdates(context);
  const updateByMemberId = updatesByWorkspaceId.get(workspaceId) ?? new Map<string, PresenceUpdate>();
  updateByMemberId.set(update.memberId, { ...updateByMemberId.get(update.memberId), ...update });
  updatesByWorkspaceId.set(workspaceId, updateByMemberId);
}

function buildPayload(updates: PresenceUpdate[]): EventPayload<typeof presenceEvent> {
  const onlineUpdateCount = updates.filter(({ isOnline }) => isOnline !== undefined).length;
  if (onlineUpdateCount <= MAX_ONLINE_UPDATES_PER_EVENT) return { updates };
  const otherUpdates = updates.flatMap(({ memberId, isOnline, ...otherFields }) =>
    Object.keys(otherFields).length === 0 ? [] : [{ memberId, ...otherFields }],
  );
  return { updates: otherUpdates, isOnlineStale: true };
}

export async function emitPresenceUpdates(context: ServerContext): Promise<void> {
  const updatesByWorkspaceId = getPendingUpdates(context);
  const broadcasts = Array.from(updatesByWorkspaceId, ([workspaceId, updateByMemberId]) =>
    broadcastPresence(context, workspaceId, buildPayload([...updateByMemberId.values()])),
  );
  updatesByWorkspaceId.clear();
  await Promise.all(broadcasts);
}
