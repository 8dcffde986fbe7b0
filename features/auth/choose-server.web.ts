import type { ServerChoice } from './sign-in-address';

/** The web app connects only to the server that serves it. */
export function chooseServer(): ServerChoice {
  return { serverUrl: window.location.origin, isEditable: false };
}
