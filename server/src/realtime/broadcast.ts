import type { EventPayload, ServerEvent } from '@/contract/socket-event';
import type { ServerContext } from '../context';

/** Every socket joins one Socket.IO room of each scope. */
export type SocketScope = 'workspace' | 'member' | 'session';

export function getSocketRoomName(scope: SocketScope, id: string): string {
  return `${scope}:${id}`;
}

/** Emits `event` to every socket of the workspaces, members or sessions in `ids`. */
export function emitEvent<E extends ServerEvent>(
  context: ServerContext,
  scope: SocketScope,
  ids: string[],
  event: E,
  payload: EventPayload<E>,
): void {
  // Socket.IO treats an empty room list as "every socket".
  if (ids.length === 0) return;
  context.io.to(ids.map((id) => getSocketRoomName(scope, id))).emit(event.name, payload);
}

export function disconnectSockets(context: ServerContext, scope: SocketScope, id: string): void {
  const sockets = context.io.in(getSocketRoomName(scope, id));
  // The Redis adapter reaches even this node's sockets through Redis, which may be down.
  sockets.local.disconnectSockets(true);
  sockets.disconnectSockets(true);
}
