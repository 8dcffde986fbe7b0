import type { Request } from 'express';

/**
 * An `img` element or a download link cannot send a bearer token, so the web app reads files with this signed
 * HttpOnly cookie. It holds the session id, and only endpoints with `acceptsFileCookie` accept it.
 */
export const FILE_COOKIE_NAME = 'madang_files';
export const FILE_COOKIE_PATH = '/files';

export function getFileCookieSessionId(request: Request): string | undefined {
  // cookie-parser gives `false` for a wrong signature.
  const sessionId: unknown = request.signedCookies[FILE_COOKIE_NAME];
  return typeof sessionId === 'string' ? sessionId : undefined;
}
