import { jwtDecode } from 'jwt-decode';
import type { AccessTokenClaims } from '@/contract/auth';

const EXPIRY_MARGIN_MS = 30_000;

export type AccessToken = { value: string; memberId: string; refreshAtMs: number };

export function decodeAccessToken(value: string): AccessToken {
  const { sub, exp } = jwtDecode<AccessTokenClaims>(value);
  const refreshAtMs = exp * 1000 - EXPIRY_MARGIN_MS;
  // A new token looks expired when the device clock runs ahead. The server's 401 then triggers the refresh.
  return { value, memberId: sub, refreshAtMs: refreshAtMs > Date.now() ? refreshAtMs : Infinity };
}
