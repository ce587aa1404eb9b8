import { createHmac, timingSafeEqual } from 'node:crypto';
import type { ServerConfig } from './config';

/** HMAC-SHA-256 of `values`. The first value names the purpose, so a signature is valid for one purpose only. */
export function createSignature(config: ServerConfig, values: (string | number)[]): string {
  return createHmac('sha256', config.SIGNING_SECRET).update(JSON.stringify(values)).digest('base64url');
}

/** Compares in constant time. */
export function areSignaturesEqual(expected: string, received: string): boolean {
  const expectedBytes = Buffer.from(expected);
  const receivedBytes = Buffer.from(received);
  return expectedBytes.length === receivedBytes.length && timingSafeEqual(expectedBytes, receivedBytes);
}
