import { jwtDecode } from 'jwt-decode';
import type { AccessTokenClaims, SessionGrant } from '@/contract/auth';
import type { SessionIdentity } from './session-types';

const EXPIRY_MARGIN_MS = 30_000;

export type AccessToken = { value: string; memberId: string; historyId: string; refreshAtMs: number };

export function decodeAccessToken({ accessToken: value, historyId }: SessionGrant): AccessToken {
  const { sub, exp } = jwtDecode<AccessTokenClaims>(value);
  const refreshAtMs = exp * 1000 - EXPIRY_MARGIN_MS;
  // A new token looks expired when the device clock runs ahead. The server's 401 then triggers the refresh.
  return { value, memberId: sub, historyId, refreshAtMs: refreshAtMs > Date.now() ? refreshAtMs : Infinity };
}

export function isAccessTokenUsable(token: AccessToken, { member, historyId }: SessionIdentity): boolean {
  return token.memberId === member?.id && token.historyId === historyId && Date.now() < token.refreshAtMs;
}
