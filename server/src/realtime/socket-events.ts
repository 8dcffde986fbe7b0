import type { MemberSocket } from '../context';
import { defineDomainEvent } from '../events/domain-events';

export const socketConnectedEvent = defineDomainEvent<MemberSocket>('socket.connected');
export const socketDisconnectedEvent = defineDomainEvent<MemberSocket>('socket.disconnected');
