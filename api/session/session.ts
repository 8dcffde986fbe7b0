import { createSessionClient } from './session-client';
import { sessionPlatform } from './session-platform';

/** The app's one session. */
export const session = createSessionClient(sessionPlatform);
