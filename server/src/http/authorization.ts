import type { Request } from 'express';
import type { Endpoint } from '@/contract/endpoint';
import type { Actor, ServerContext } from '../context';
import { ApiError } from '../errors/api-error';
import { type ApiKeyActor, authorizeApiKey } from '../modules/api-keys/api-key-authorization.service';
import { authenticateSession, authenticateToken } from '../modules/auth/authentication.service';
import { getFileCookieSessionId } from '../modules/auth/file-cookie';
import { defineRateLimit } from '../rate-limits/rate-limit';

/** Sized for a whole office that shares one address. */
const addressRequestLimit = defineRateLimit({
  name: 'public-requests-per-address',
  maxCount: 12_000,
  windowSeconds: 60,
  store: 'memory',
  isScaled: true,
});

const memberRequestLimit = defineRateLimit({
  name: 'requests-per-member',
  maxCount: 1200,
  windowSeconds: 60,
  store: 'memory',
  isScaled: true,
});

/** Counted separately, so that a screen full of images cannot exhaust the member's general rate limit. */
const memberFileReadLimit = defineRateLimit({
  name: 'file-reads-per-member',
  maxCount: 3000,
  windowSeconds: 60,
  store: 'memory',
  isScaled: true,
});

export function getClientAddress(request: Request): string {
  // `request.ip` is undefined once the connection has closed.
  return request.ip ?? 'disconnected';
}

export function getBearerToken(request: Request): string | undefined {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
}

/** Authenticates the caller as `access` requires and counts the request against their rate limit. */
export async function authorizeRequest(
  context: ServerContext,
  request: Request,
  { access, scopes = [], acceptsFileCookie }: Endpoint,
): Promise<Actor | ApiKeyActor | undefined> {
  if (access === 'apiKey') return authorizeApiKey(context, getBearerToken(request), scopes);
  if (access === 'public') {
    await addressRequestLimit.consumePoint(context, getClientAddress(request));
    return undefined;
  }
  const bearerToken = getBearerToken(request);
  const cookieSessionId = acceptsFileCookie && !bearerToken && getFileCookieSessionId(request);
  const actor = cookieSessionId
    ? await authenticateSession(context, cookieSessionId)
    : await authenticateToken(context, bearerToken);
  const rateLimit = acceptsFileCookie ? memberFileReadLimit : memberRequestLimit;
  await rateLimit.consumePoint(context, actor.memberId);
  if (access === 'admin' && actor.role !== 'admin') {
    throw new ApiError('forbidden', 'This endpoint requires the admin role.');
  }
  return actor;
}
