import type { CookieOptions, Request, Response } from 'express';
import { decodeJwt } from 'jose';
import type { AccessTokenClaims, SessionGrant } from '@/contract/auth';
import type { ServerContext } from '../../context';
import { ApiError } from '../../errors/api-error';
import { FILE_COOKIE_NAME, FILE_COOKIE_PATH } from './file-cookie';
import { REFRESH_TOKEN_TTL_DAYS, type TokenGrant } from './sessions.service';

const COOKIE_NAME = 'madang_refresh';
const COOKIE_MAX_AGE_MS = REFRESH_TOKEN_TTL_DAYS * 24 * 60 * 60 * 1000;

type AuthRequest = {
  context: ServerContext;
  request: Request;
  response: Response;
  body: { useCookie: boolean; refreshToken?: string };
};

/** Carries the refresh token in JSON bodies or, for the web app, in an HttpOnly cookie. */
type TokenTransport = {
  /** Empty when the request has no token. */
  refreshToken: string;
  deliverGrant: (grant: TokenGrant) => SessionGrant;
  clearToken: () => void;
};

/** `SameSite` still admits sibling subdomains, so the origin is checked as well. */
function assertSameOrigin({ context, request }: AuthRequest): void {
  const { origin } = request.headers;
  const allowedOrigins = [context.config.PUBLIC_URL, `${request.protocol}://${request.host}`];
  if (origin !== undefined && !allowedOrigins.includes(origin)) {
    throw new ApiError('forbidden', 'The Origin header does not match PUBLIC_URL.');
  }
}

function createCookieTransport({ context, request, response }: AuthRequest): TokenTransport {
  const options: CookieOptions = {
    httpOnly: true,
    sameSite: 'strict',
    secure: context.config.PUBLIC_URL.startsWith('https:'),
    path: '/auth',
  };
  const fileOptions: CookieOptions = { ...options, path: FILE_COOKIE_PATH };
  // cookie-parser decodes a value with the `j:` prefix into an object.
  const cookie: unknown = request.cookies[COOKIE_NAME];
  return {
    refreshToken: typeof cookie === 'string' ? cookie : '',
    deliverGrant({ refreshToken, ...grant }) {
      response.cookie(COOKIE_NAME, refreshToken, { ...options, maxAge: COOKIE_MAX_AGE_MS });
      const { sid: sessionId } = decodeJwt<AccessTokenClaims>(grant.accessToken);
      response.cookie(FILE_COOKIE_NAME, sessionId, {
        ...fileOptions,
        signed: true,
        maxAge: COOKIE_MAX_AGE_MS,
      });
      return grant;
    },
    clearToken: () => response.clearCookie(COOKIE_NAME, options).clearCookie(FILE_COOKIE_NAME, fileOptions),
  };
}

/** Call before any state changes: it throws for a cookie request from another origin. */
export function selectTokenTransport(authRequest: AuthRequest): TokenTransport {
  const { useCookie, refreshToken = '' } = authRequest.body;
  if (!useCookie) return { refreshToken, deliverGrant: (grant) => grant, clearToken: () => {} };
  assertSameOrigin(authRequest);
  return createCookieTransport(authRequest);
}
