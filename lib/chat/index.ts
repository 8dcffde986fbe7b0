export * from './chat-paths';
export { formatMemberNames } from './member-names';
export * from './message-text';
export * from './room-list';
export * from './room-title';
