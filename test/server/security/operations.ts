import { sortBy } from 'es-toolkit';
import { buildPath } from '@/contract/endpoint';
import { routes, socketHandlers } from '@/server/src/modules';
import type { ApiClient } from '@/test/support/api-client';
import type { SocketClient } from '@/test/support/socket-client';

/** A socket event's payload is its `body`. */
export type OperationInput = { params?: Record<string, string>; query?: object; body?: unknown };

/** `socket` is absent when the handshake was refused. */
export type Caller = Pick<ApiClient, 'sendRequest'> & {
  socket?: SocketClient['socket'];
  handshakeErrorCode?: string;
};

export type Operation = (typeof OPERATIONS)[number];

/** Every route and socket event, from the lists that `startServer` registers. */
export const OPERATIONS = [
  ...routes.map(({ endpoint }) => ({
    name: `${endpoint.method.toUpperCase()} ${endpoint.path}`,
    isPublic: endpoint.access === 'public',
    schemas: { params: endpoint.params, query: endpoint.query, body: endpoint.body },
    async sendInput(caller: Caller, { params, query, body }: OperationInput) {
      const url = buildPath(endpoint, params);
      return (await caller.sendRequest({ method: endpoint.method, url, params: query, data: body })).data;
    },
  })),
  ...socketHandlers.map(({ event }) => ({
    name: event.name,
    isPublic: false,
    schemas: { params: undefined, query: undefined, body: event.request },
    async sendInput({ socket, handshakeErrorCode }: Caller, { body = {} }: OperationInput) {
      return socket ? socket.emitWithAck(event.name, body) : { error: { code: handshakeErrorCode } };
    },
  })),
];

/** Each entry removes a resource, a call participant, a membership or the session that earlier entries need. */
const DELETION_ORDER = [
  /^DELETE |removals$|^call:(join|leave)$/,
  /^DELETE \/posts\/:id$/,
  /^DELETE \/rooms/,
  /^DELETE \/auth/,
];

export function orderDeletionsLast(operations: Operation[]) {
  return sortBy(operations, [({ name }) => DELETION_ORDER.findLastIndex((pattern) => pattern.test(name))]);
}
