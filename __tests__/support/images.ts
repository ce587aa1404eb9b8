import type { LocalImage } from '../../src/services/files';

export const PIXEL_PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

export const PIXEL_IMAGE: LocalImage = {
  uri: `data:image/png;base64,${PIXEL_PNG_BASE64}`,
  name: 'pixel.png',
  mimeType: 'image/png',
  widthPx: 1,
  heightPx: 1,
};
