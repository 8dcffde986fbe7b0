import { lazy } from 'react';

/** Every signed-in page imports this feature, so the screen has a bundle of its own. */
export const CallScreen = lazy(async () => ({ default: (await import('./CallScreen')).CallScreen }));
