import { hash, randomBytes } from 'node:crypto';

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Only this is stored. A token is random, so it needs no salt or slow hash. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}
