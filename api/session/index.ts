export { session } from './session';
export type { SessionState } from './session-types';
