import { random } from '@/tree-shaken/es-toolkit';

/** Returns `delayMs` plus or minus half, so that devices do not all reach the server at the same moment. */
export function addJitter(delayMs: number): number {
  return delayMs * random(0.5, 1.5);
}
