export const SLOW_REQUEST_THRESHOLD_MS = 8000;

const listeners = new Set<() => void>();

/** Calls `listener` for each GET request that is still pending after `SLOW_REQUEST_THRESHOLD_MS`. */
export function subscribeToSlowReads(listener: () => void): void {
  listeners.add(listener);
}

export function reportSlowRead(): void {
  for (const listener of listeners) listener();
}
