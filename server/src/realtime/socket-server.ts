import { Server } from 'socket.io';
import { eventRejectedEvent } from '@/contract/realtime';
import type { MemberSocket, ServerContext, SocketServer } from '../context';
import { ApiError, createNotFoundError, serializeError } from '../errors/api-error';
import { parseInput } from '../errors/parse-input';
import { publishDomainEvent } from '../events/domain-events';
import { authenticateToken } from '../modules/auth/authentication.service';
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
  try {
    await memberEventLimit.consumePoint(context, actor.memberId);
    if (!handler) throw createNotFoundError('Event');
    const payload = parseInput(handler.event.request, input);
    return await handler.handleEvent({ context, actor, socket, payload });
  } catch (error) {
    return serializeError(error, context.logger);
  }
}

function acceptConnection(
  context: ServerContext,
  socket: MemberSocket,
  handlerByName: Map<string, SocketHandler>,
): void {
  const { workspaceId, memberId, sessionId } = socket.data.actor;
  void socket.join([
    getSocketRoomName('workspace', workspaceId),
    getSocketRoomName('member', memberId),
    getSocketRoomName('session', sessionId),
  ]);
  socket.onAny(async (eventName: string, ...args: unknown[]) => {
    const acknowledge = args.pop();
    if (typeof acknowledge === 'function') {
      acknowledge(await runHandler(context, socket, handlerByName.get(eventName), args[0]));
      return;
    }
    const error = new ApiError('invalid_request', 'Every event requires an acknowledgement callback.');
    socket.emit(eventRejectedEvent.name, serializeError(error, context.logger));
  });
  socket.on('disconnect', () => publishDomainEvent(context, socketDisconnectedEvent, socket));
  void publishDomainEvent(context, socketConnectedEvent, socket);
}

/** Authenticates each handshake and dispatches events. A refusal is `connect_error` with `data: {error}`. */
export function registerSocketHandlers(context: ServerContext, handlers: SocketHandler[]): void {
  const handlerByName = new Map(handlers.map((handler) => [handler.event.name, handler]));
  context.io.use(async (socket, next) => {
    try {
      socket.data.actor = await authenticateToken(context, socket.handshake.auth.token);
    } catch (error) {
      const data = serializeError(error, context.logger);
      next(Object.assign(new Error(data.error.code), { data }));
      return;
    }
    next();
  });
  context.io.on('connection', (socket) => acceptConnection(context, socket, handlerByName));
}
