import { Server } from 'socket.io';
import { eventRejectedEvent } from '@/contract/realtime';
import type { MemberSocket, ServerContext, SocketServer } from '../context';
import { ApiError, createNotFoundError, serializeError } from '../errors/api-error';
import { parseInput } from '../errors/parse-input';
import { publishDomainEvent } from '../events/domain-events';
import { authenticateToken } from '../modules/auth/authentication.service';
import { getMetrics } from '../monitoring/metrics';
import { defineRateLimit } from '../rate-limits/rate-limit';
import { getSocketRoomName } from './broadcast';
import { socketConnectedEvent, socketDisconnectedEvent } from './socket-events';
import type { SocketHandler } from './socket-handler';

const MAX_FRAME_BYTES = 1024 * 1024;

const memberEventLimit = defineRateLimit({
  name: 'socket-events-per-member',
  maxCount: 600,
  windowSeconds: 10,
  store: 'memory',
  isScaled: true,
});

type Dispatcher = {
  handlerByName: Map<string, SocketHandler>;
  pendingResponses: Set<Promise<unknown>>;
  isDraining: boolean;
};

export function createSocketServer(): SocketServer {
  return new Server({ transports: ['websocket'], serveClient: false, maxHttpBufferSize: MAX_FRAME_BYTES });
}

/** Returns the acknowledgement for one event: the handler's result or `{error}`. */
async function runHandler(
  context: ServerContext,
  socket: MemberSocket,
  handler: SocketHandler | undefined,
  input: unknown,
): Promise<unknown> {
  const { actor } = socket.data;
  const event = handler?.event.name ?? 'unknown';
  const stopTimer = getMetrics(context)?.eventDuration.startTimer({ event });
  try {
    await memberEventLimit.consumePoint(context, actor.memberId);
    if (!handler) throw createNotFoundError('Event');
    const payload = parseInput(handler.event.request, input);
    const result = await handler.handleEvent({ context, actor, socket, payload });
    stopTimer?.({ outcome: 'ok' });
    return result;
  } catch (error) {
    const refusal = serializeError(error, context.logger.child({ event }));
    stopTimer?.({ outcome: refusal.error.code });
    return refusal;
  }
}

function acceptConnection(context: ServerContext, socket: MemberSocket, dispatcher: Dispatcher): void {
  const { workspaceId, memberId, sessionId } = socket.data.actor;
  void socket.join([
    getSocketRoomName('workspace', workspaceId),
    getSocketRoomName('member', memberId),
    getSocketRoomName('session', sessionId),
  ]);
  socket.onAny(async (eventName: string, ...args: unknown[]) => {
    // The disconnect follows, and the device then repeats the event on its next connection.
    if (dispatcher.isDraining) return;
    const acknowledge = args.pop();
    if (typeof acknowledge !== 'function') {
      const error = new ApiError('invalid_request', 'Every event requires an acknowledgement callback.');
      socket.emit(eventRejectedEvent.name, serializeError(error, context.logger));
      return;
    }
    const response = runHandler(context, socket, dispatcher.handlerByName.get(eventName), args[0]);
    dispatcher.pendingResponses.add(response);
    acknowledge(await response);
    dispatcher.pendingResponses.delete(response);
  });
  socket.on('disconnect', () => publishDomainEvent(context, socketDisconnectedEvent, socket));
  void publishDomainEvent(context, socketConnectedEvent, socket);
}

/**
 * Authenticates each handshake and dispatches events. A refusal is `connect_error` with `data: {error}`.
 * `drainSockets` acknowledges the events in progress and then disconnects this node's sockets.
 */
export function registerSocketHandlers(
  context: ServerContext,
  handlers: SocketHandler[],
): { drainSockets: () => Promise<void> } {
  const dispatcher: Dispatcher = {
    handlerByName: new Map(handlers.map((handler) => [handler.event.name, handler])),
    pendingResponses: new Set(),
    isDraining: false,
  };
  context.io.use(async (socket, next) => {
    try {
      socket.data.actor = await authenticateToken(context, socket.handshake.auth.token);
    } catch (error) {
      const data = serializeError(error, context.logger);
      next(Object.assign(new Error(data.error.code), { data }));
      return;
    }
    // `fetchSockets` sends each socket's handshake through Redis.
    delete socket.handshake.auth.token;
    next();
  });
  context.io.on('connection', (socket) => {
    if (dispatcher.isDraining) socket.disconnect(true);
    else acceptConnection(context, socket, dispatcher);
  });
  return {
    async drainSockets() {
      dispatcher.isDraining = true;
      await Promise.all(dispatcher.pendingResponses);
      context.io.local.disconnectSockets(true);
    },
  };
}
