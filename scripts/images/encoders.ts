import sharp from 'sharp';
import type { Size } from '../../src/scene/camera/types';

const TRANSPARENT = '#00000000';
const SILHOUETTE_MARGIN_PX = 16;
const JPEG_QUALITY = 88;

function encodeSilhouettePng(source: Buffer, { width, height }: Size): Promise<Buffer> {
  const marginPx = SILHOUETTE_MARGIN_PX;
  return sharp(source)
    .trim()
    .resize(width - 2 * marginPx, height - 2 * marginPx, { fit: 'contain', background: TRANSPARENT })
    .extend({ top: marginPx, bottom: marginPx, left: marginPx, right: marginPx, background: TRANSPARENT })
    .png({ palette: true })
    .toBuffer();
}

function encodeJpeg(source: Buffer, { width, height }: Size): Promise<Buffer> {
  return sharp(source).resize(width, height).jpeg({ quality: JPEG_QUALITY, chromaSubsampling: '4:4:4' }).toBuffer();
}

export const ENCODERS_BY_FORMAT = { png: encodeSilhouettePng, jpg: encodeJpeg };
