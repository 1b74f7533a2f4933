import {createHash, createHmac, timingSafeEqual} from 'node:crypto';
import type {ServerConfig} from './config';

/** Returns the hex HMAC-SHA-256 of `parts`. The first part names the purpose. */
export function computeHmac(config: ServerConfig, ...parts: string[]): string {
  return createHmac('sha256', config.signingSecret)
    .update(JSON.stringify(parts))
    .digest('hex');
}

/** Compares two strings in constant time. */
export function areSecretsEqual(first: string, second: string): boolean {
  const computeDigest = (text: string): Buffer =>
    createHash('sha256').update(text).digest();
  return timingSafeEqual(computeDigest(first), computeDigest(second));
}

/** Returns a deterministic document id for `parts`. It is not secret. */
export function deriveId(...parts: (string | null)[]): string {
  return createHash('sha256')
    .update(JSON.stringify(parts))
    .digest('hex')
    .slice(0, 32);
}
