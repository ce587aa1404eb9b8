import { millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants';
import type { ServerContext } from '../context';
import { areSignaturesEqual, createSignature } from '../signatures';

const DOCUMENT_URL_LIFETIME_MS = 15 * millisecondsInMinute;

type MediaGrant = { mediaId: string; expiresAtMs: number };

function signGrant(context: ServerContext, { mediaId, expiresAtMs }: MediaGrant): string {
  return createSignature(context.config, ['media', mediaId, expiresAtMs]);
}

function createSignedUrl(context: ServerContext, origin: string, grant: MediaGrant): string {
  return `${origin}/v1/media/${grant.mediaId}?expiresAtMs=${grant.expiresAtMs}&signature=${signGrant(context, grant)}`;
}

/** A URL that stays the same for a week, so that phones cache the image, and is valid for a week after that. */
export function createImageUrl(context: ServerContext, origin: string, mediaId: string): string {
  const weekIndex = Math.floor(context.clock.getCurrentTime().getTime() / millisecondsInWeek);
  return createSignedUrl(context, origin, { mediaId, expiresAtMs: (weekIndex + 2) * millisecondsInWeek });
}

/** A short-lived URL, for a document with prices or personal data. */
export function createDocumentUrl(context: ServerContext, origin: string, mediaId: string): string {
  const expiresAtMs = context.clock.getCurrentTime().getTime() + DOCUMENT_URL_LIFETIME_MS;
  return createSignedUrl(context, origin, { mediaId, expiresAtMs });
}

export function isMediaGrantValid(context: ServerContext, grant: MediaGrant, signature: string): boolean {
  const isExpired = grant.expiresAtMs <= context.clock.getCurrentTime().getTime();
  return !isExpired && areSignaturesEqual(signGrant(context, grant), signature);
}
