export { addJitter } from './jitter';
export * from './socket-client';
export { createSocketIoClient, type SocketSession } from './socket-io-client';
