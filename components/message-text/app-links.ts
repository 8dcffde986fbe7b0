import { session } from '@/api/session';

/** Returns the address at which the server's web app shows the route `path`. */
export function getAppUrl(path: string): string {
  return `${session.getServerUrl()}/app${path}`;
}

/** Returns the route of a link into this server's app, or `null` for any other link. */
export function getAppPath(url: string): string | null {
  const baseUrl = getAppUrl('');
  const path = url.slice(baseUrl.length);
  // `//host` would be an external address to the router.
  return url.startsWith(baseUrl) && /^\/\w/.test(path) ? path : null;
}
