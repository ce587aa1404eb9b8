import type { MediaFile } from '../../media/media';

export function encodeDataUrl({ contentType, content }: MediaFile): string {
  // In the PDF thread `content` is a plain Uint8Array.
  return `data:${contentType};base64,${Buffer.from(content).toString('base64')}`;
}
