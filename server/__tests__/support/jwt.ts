import { sign, type KeyObject } from 'node:crypto';

/** Signs with SHA-256: ES256 for an elliptic-curve `key`, and RS256 for an RSA one. */
export function signJwt(header: object, payload: object, key: KeyObject): string {
  const content = [header, payload].map(part => Buffer.from(JSON.stringify(part)).toString('base64url')).join('.');
  return `${content}.${sign('sha256', Buffer.from(content), { key, dsaEncoding: 'ieee-p1363' }).toString('base64url')}`;
}
