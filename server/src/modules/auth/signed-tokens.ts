import { errors, type JWTPayload, jwtVerify, SignJWT } from 'jose';
import type { AccessTokenClaims } from '@/contract/auth';
import { definePerServer, type ServerContext } from '../../context';
import { ApiError } from '../../errors/api-error';
import { deriveKey } from '../../secrets';

/** The `aud` claim keeps one kind of token from being accepted as the other. */
const TTL_SECONDS_BY_AUDIENCE = { access: 15 * 60, ticket: 10 * 60 };
type Audience = keyof typeof TTL_SECONDS_BY_AUDIENCE;

const getSigningKey = definePerServer(({ config }) =>
  crypto.subtle.importKey('raw', deriveKey(config, 'jwt'), { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]),
);

async function signToken(context: ServerContext, audience: Audience, claims: JWTPayload): Promise<string> {
  const issuedAtSeconds = Math.floor(context.clock.now().getTime() / 1000);
  return new SignJWT(claims)
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience(audience)
    .setJti(crypto.randomUUID())
    .setIssuedAt(issuedAtSeconds)
    .setExpirationTime(issuedAtSeconds + TTL_SECONDS_BY_AUDIENCE[audience])
    .sign(await getSigningKey(context));
}

async function verifyToken<Claims>(
  context: ServerContext,
  audience: Audience,
  token: string,
): Promise<Claims> {
  const options = { audience, algorithms: ['HS256'], currentDate: context.clock.now() };
  const { payload } = await jwtVerify<Claims>(token, await getSigningKey(context), options);
  return payload;
}

export function signAccessToken(
  context: ServerContext,
  claims: Omit<AccessTokenClaims, 'exp'>,
): Promise<string> {
  return signToken(context, 'access', claims);
}

export async function verifyAccessToken(context: ServerContext, token: string): Promise<AccessTokenClaims> {
  try {
    return await verifyToken<AccessTokenClaims>(context, 'access', token);
  } catch (error) {
    if (error instanceof errors.JWTExpired) throw new ApiError('token_expired', 'The access token expired.');
    throw new ApiError('unauthorized', 'The access token is invalid.');
  }
}

export function signTicket(context: ServerContext, email: string): Promise<string> {
  return signToken(context, 'ticket', { sub: email });
}

/** Returns the e-mail address that `ticket` proves. */
export async function verifyTicket(context: ServerContext, ticket: string): Promise<string> {
  try {
    return (await verifyToken<{ sub: string }>(context, 'ticket', ticket)).sub;
  } catch {
    throw new ApiError('invalid_ticket', 'The ticket is invalid or expired.');
  }
}
