import { setTimeout as sleep } from 'node:timers/promises';
import { randomInt, range } from 'es-toolkit';
import { presenceEvent } from '@/contract/presence';
import type { EventPayload } from '@/contract/socket-event';
import type { MemberSocket, ServerContext } from '../../context';
import { getSocketRoomName } from '../../realtime/broadcast';

// One emit to 10,000 sockets blocks the event loop for over 100 ms, and presence emits every second. A large
// workspace therefore gets the event shard by shard, and messages are delivered in the pauses.

const MAX_UNSHARDED_SOCKET_COUNT = 100;
const SHARD_COUNT = 200;
const SOCKETS_PER_SECOND = 5000;
/** A pause lasts at least one turn of the event loop, which is long on a busy node. */
const MIN_SOCKETS_PER_PAUSE = 25;

function getShardRoomName(workspaceId: string, shardIndex: number): string {
  return `presence:${workspaceId}:${shardIndex}`;
}

function countLocalSockets({ io }: ServerContext, roomName: string): number {
  return io.sockets.adapter.rooms.get(roomName)?.size ?? 0;
}

export function joinPresenceShard(socket: MemberSocket): void {
  void socket.join(getShardRoomName(socket.data.actor.workspaceId, randomInt(SHARD_COUNT)));
}

/** This node's sockets set the rate for all nodes. Await one broadcast before the next, to keep their order. */
export async function broadcastPresence(
  context: ServerContext,
  workspaceId: string,
  payload: EventPayload<typeof presenceEvent>,
): Promise<void> {
  const workspaceRoomName = getSocketRoomName('workspace', workspaceId);
  if (countLocalSockets(context, workspaceRoomName) <= MAX_UNSHARDED_SOCKET_COUNT) {
    context.io.to(workspaceRoomName).emit(presenceEvent.name, payload);
    return;
  }
  let socketCountSincePause = 0;
  for (const shardIndex of range(SHARD_COUNT)) {
    const roomName = getShardRoomName(workspaceId, shardIndex);
    context.io.to(roomName).emit(presenceEvent.name, payload);
    socketCountSincePause += countLocalSockets(context, roomName);
    if (socketCountSincePause < MIN_SOCKETS_PER_PAUSE) continue;
    await sleep((1000 * socketCountSincePause) / SOCKETS_PER_SECOND);
    socketCountSincePause = 0;
  }
}
