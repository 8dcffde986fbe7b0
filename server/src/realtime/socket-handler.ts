import type { z } from 'zod';
import type { ClientEvent, EventResponse } from '@/contract/socket-event';
import type { MemberSocket, ServerContext, SocketActor } from '../context';

type SocketRequest<Payload> = {
  context: ServerContext;
  actor: SocketActor;
  socket: MemberSocket;
  payload: Payload;
};

export type SocketHandler = {
  event: ClientEvent;
  handleEvent: (request: SocketRequest<unknown>) => Promise<unknown>;
};

export function defineSocketHandler<E extends ClientEvent>(
  event: E,
  handleEvent: (request: SocketRequest<z.output<E['request']>>) => Promise<EventResponse<E>>,
): SocketHandler {
  return { event, handleEvent: handleEvent as SocketHandler['handleEvent'] };
}
