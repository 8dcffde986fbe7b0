import { session } from '@/api/session';
import { sessionPlatform } from '@/api/session/session-platform';
import { type ServerChoice, serverUrlSchema } from './sign-in-address';

/** Prefers the invite link, then the last server used, then the build setting. Only the last is hidden. */
export function chooseServer(linkedServer: unknown): ServerChoice {
  // Showing the origin keeps a link such as `https://trusted.example@other.example` from misleading.
  const serverUrl = serverUrlSchema.safeParse(linkedServer).data ?? session.store.getState().serverUrl ?? '';
  return { serverUrl, isEditable: serverUrl !== sessionPlatform.defaultServerUrl };
}
