import type { Config } from '../../config';
import { computeHmac, isSameSecret } from '../../secrets';

/** `generation` counts the rotations since the sign-in. */
export type RefreshTokenClaims = { sessionId: string; generation: number };

/** Signed instead of stored, so that a token issued after a backup is still valid after its restore. */
export function signRefreshToken(config: Config, { sessionId, generation }: RefreshTokenClaims): string {
  const payload = `${sessionId}.${generation}`;
  return `${payload}.${computeHmac(config, 'refresh-token', payload)}`;
}

/** Returns `undefined` unless this deployment signed `token`. */
export function verifyRefreshToken(config: Config, token: string): RefreshTokenClaims | undefined {
  const [sessionId = '', generation] = token.split('.');
  const claims = { sessionId, generation: Number(generation) };
  return isSameSecret(token, signRefreshToken(config, claims)) ? claims : undefined;
}
