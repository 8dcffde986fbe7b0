export { coalesceCalls } from './coalesce-calls';
export { type CallEndpoint, createHistory, type History } from './history';
export { createRoomCache } from './room-cache';
export * from './room-selectors';
export * from './room-state';
export { LATEST_SEQ, type PageAnchor } from './seq-ranges';
export { createSyncEngine, type SyncEngine } from './sync-engine';
export type { SyncState } from './sync-store';
