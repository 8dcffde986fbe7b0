import { createProcessLock, type RunExclusive } from './process-lock';

const runWithWebLock: RunExclusive = async (lockName, task) => await navigator.locks.request(lockName, task);

/** Tabs share storage and cookies. Browsers offer Web Locks only over HTTPS and on localhost. */
export const runExclusive = window.isSecureContext ? runWithWebLock : createProcessLock();
