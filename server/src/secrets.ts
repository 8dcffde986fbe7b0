import { createHash, createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import type { Config } from './config';

/** Derives a 256-bit key from `SECRET_KEY`. Keys of different `purpose` values are independent. */
export function deriveKey(config: Config, purpose: string): Buffer {
  return createHmac('sha256', config.SECRET_KEY).update(purpose).digest();
}

export function computeHmac(config: Config, purpose: string, value: string): string {
  return createHmac('sha256', deriveKey(config, purpose)).update(value).digest('base64url');
}

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** For 256-bit random tokens only. A guessable value needs `computeHmac`. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** Compares in constant time, whatever the lengths. */
export function isSameSecret(actual: string, expected: string): boolean {
  return timingSafeEqual(Buffer.from(hashToken(actual)), Buffer.from(hashToken(expected)));
}
