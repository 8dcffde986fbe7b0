export { session } from './session';
export type { SessionClient } from './session-client';
export type { SessionEndReason, SessionState } from './session-types';
