export { addJitter } from './jitter';
export * from './socket-client';
export { createSocketIoClient } from './socket-io-client';
