import { createProcessLock } from './process-lock';

/** The phone app is the only process that uses its storage. */
export const runExclusive = createProcessLock();
