export * from './chat-paths';
export * from './message-text';
export * from './room-list';
export * from './room-title';
